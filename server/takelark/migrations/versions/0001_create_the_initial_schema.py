"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "file_deletions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("prefix", sa.Text(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_file_deletions")),
    )
    op.create_index(op.f("ix_file_deletions_due_at"), "file_deletions", ["due_at"], unique=False)
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("mailbox", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("is_sent", sa.Boolean(), nullable=False),
        sa.Column("is_used", sa.Boolean(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(op.f("ix_sign_in_codes_email"), "sign_in_codes", ["email"], unique=False)
    op.create_index(op.f("ix_sign_in_codes_mailbox"), "sign_in_codes", ["mailbox"], unique=False)
    op.create_table(
        "token_revocations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "platform",
            sa.Enum(
                "instagram",
                "tiktok",
                "youtube",
                "linkedin",
                "facebook",
                name="platform",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("grantor_id", sa.Text(), nullable=False),
        sa.Column("encrypted_tokens", sa.Text(), nullable=False),
        sa.Column("access_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_rejected", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_token_revocations")),
    )
    op.create_index(
        op.f("ix_token_revocations_due_at"), "token_revocations", ["due_at"], unique=False
    )
    op.create_index(
        op.f("ix_token_revocations_grantor_id"), "token_revocations", ["grantor_id"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "assistant_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "client",
            sa.Enum("claude", "chatgpt", "desktop", name="assistant", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_revoked", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_assistant_links_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_assistant_links")),
    )
    op.create_index(
        op.f("ix_assistant_links_user_id"), "assistant_links", ["user_id"], unique=False
    )
    op.create_table(
        "connection_attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum(
                "instagram",
                "tiktok",
                "youtube",
                "linkedin",
                "facebook",
                name="platform",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_state_used", sa.Boolean(), nullable=False),
        sa.Column("encrypted_grants", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_connection_attempts_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_connection_attempts")),
    )
    op.create_index(
        op.f("ix_connection_attempts_user_id"), "connection_attempts", ["user_id"], unique=False
    )
    op.create_table(
        "connector_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_connector_codes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_connector_codes")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_connector_codes_code_hash")),
        sa.UniqueConstraint("user_id", name=op.f("uq_connector_codes_user_id")),
    )
    op.create_index(
        op.f("ix_connector_codes_user_id"), "connector_codes", ["user_id"], unique=False
    )
    op.create_table(
        "ideas",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column(
            "source",
            sa.Enum("ai", "user", "assistant", name="ideasource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("planned_date", sa.Date(), nullable=True),
        sa.Column("is_dismissed", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_ideas_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ideas")),
    )
    op.create_index(op.f("ix_ideas_user_id"), "ideas", ["user_id"], unique=False)
    op.create_index(
        op.f("ix_ideas_user_id_created_at_id"),
        "ideas",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_ideas_user_id_planned_date"), "ideas", ["user_id", "planned_date"], unique=False
    )
    op.create_table(
        "outbox_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_outbox_messages_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_messages")),
    )
    op.create_index(op.f("ix_outbox_messages_due_at"), "outbox_messages", ["due_at"], unique=False)
    op.create_index(
        op.f("ix_outbox_messages_user_id"), "outbox_messages", ["user_id"], unique=False
    )
    op.create_table(
        "plan_periods",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("payment_key", sa.Text(), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_plan_periods_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_plan_periods")),
        sa.UniqueConstraint("payment_key", name=op.f("uq_plan_periods_payment_key")),
    )
    op.create_index(op.f("ix_plan_periods_user_id"), "plan_periods", ["user_id"], unique=False)
    op.create_table(
        "purchases",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "store",
            sa.Enum("app_store", "google_play", name="store", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column("product_id", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("plan", "pack", name="productkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "paid",
                "grace_period",
                "expired",
                "refunded",
                name="purchasestate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("will_renew", sa.Boolean(), nullable=False),
        sa.Column("is_sandbox", sa.Boolean(), nullable=False),
        sa.Column("is_acknowledged", sa.Boolean(), nullable=False),
        sa.Column("next_check_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_purchases_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_purchases")),
        sa.UniqueConstraint("store", "reference", name=op.f("uq_purchases_store_reference")),
    )
    op.create_index(
        op.f("ix_purchases_next_check_at"), "purchases", ["next_check_at"], unique=False
    )
    op.create_index(op.f("ix_purchases_user_id"), "purchases", ["user_id"], unique=False)
    op.create_table(
        "social_accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("remote_id", sa.Text(), nullable=False),
        sa.Column("handle", sa.Text(), nullable=False),
        sa.Column("is_expiry_mailed", sa.Boolean(), nullable=False),
        sa.Column("checked_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "platform",
            sa.Enum(
                "instagram",
                "tiktok",
                "youtube",
                "linkedin",
                "facebook",
                name="platform",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("grantor_id", sa.Text(), nullable=False),
        sa.Column("encrypted_tokens", sa.Text(), nullable=False),
        sa.Column("access_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_rejected", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_social_accounts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_social_accounts")),
        sa.UniqueConstraint(
            "user_id", "platform", name=op.f("uq_social_accounts_user_id_platform")
        ),
    )
    op.create_index(
        op.f("ix_social_accounts_checked_at"), "social_accounts", ["checked_at"], unique=False
    )
    op.create_index(
        op.f("ix_social_accounts_grantor_id"), "social_accounts", ["grantor_id"], unique=False
    )
    op.create_index(
        op.f("ix_social_accounts_user_id"), "social_accounts", ["user_id"], unique=False
    )
    op.create_table(
        "tool_calls",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("tool_name", sa.Text(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column("arguments_hash", sa.Text(), nullable=False),
        sa.Column("result", sa.JSON(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_tool_calls_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tool_calls")),
        sa.UniqueConstraint(
            "user_id",
            "tool_name",
            "idempotency_key",
            name=op.f("uq_tool_calls_user_id_tool_name_idempotency_key"),
        ),
    )
    op.create_index(op.f("ix_tool_calls_user_id"), "tool_calls", ["user_id"], unique=False)
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "assistant_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("link_id", sa.Uuid(), nullable=False),
        sa.Column("access_token_hash", sa.Text(), nullable=False),
        sa.Column("refresh_token_hash", sa.Text(), nullable=False),
        sa.Column("rotated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["link_id"],
            ["assistant_links.id"],
            name=op.f("fk_assistant_tokens_link_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_assistant_tokens")),
        sa.UniqueConstraint(
            "access_token_hash", name=op.f("uq_assistant_tokens_access_token_hash")
        ),
        sa.UniqueConstraint(
            "refresh_token_hash", name=op.f("uq_assistant_tokens_refresh_token_hash")
        ),
    )
    op.create_index(
        op.f("ix_assistant_tokens_link_id"), "assistant_tokens", ["link_id"], unique=False
    )
    op.create_table(
        "authorization_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("redirect_uri", sa.Text(), nullable=False),
        sa.Column("code_challenge", sa.Text(), nullable=False),
        sa.Column("link_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["link_id"],
            ["assistant_links.id"],
            name=op.f("fk_authorization_codes_link_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_authorization_codes_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_authorization_codes")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_authorization_codes_code_hash")),
    )
    op.create_index(
        op.f("ix_authorization_codes_link_id"), "authorization_codes", ["link_id"], unique=False
    )
    op.create_index(
        op.f("ix_authorization_codes_user_id"), "authorization_codes", ["user_id"], unique=False
    )
    op.create_table(
        "credit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("delta", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("plan", "pack", name="productkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "reason",
            sa.Enum(
                "signup",
                "operator_grant",
                "pack_purchase",
                "plan_grant",
                "plan_expiry",
                "store_refund",
                "charge_refund",
                "ideas",
                "script",
                "rewrite",
                "render",
                name="creditreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column("plan_period_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["plan_period_id"],
            ["plan_periods.id"],
            name=op.f("fk_credit_entries_plan_period_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_credit_entries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_credit_entries")),
        sa.UniqueConstraint(
            "user_id",
            "idempotency_key",
            "kind",
            name=op.f("uq_credit_entries_user_id_idempotency_key_kind"),
        ),
    )
    op.create_index(
        op.f("ix_credit_entries_plan_period_id"), "credit_entries", ["plan_period_id"], unique=False
    )
    op.create_index(op.f("ix_credit_entries_user_id"), "credit_entries", ["user_id"], unique=False)
    op.create_index(
        op.f("ix_credit_entries_user_id_created_at_id"),
        "credit_entries",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "shoots",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "source",
            sa.Enum("user", "ai", "assistant", name="shootsource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("assistant_name", sa.Text(), nullable=True),
        sa.Column("idea_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("script", sa.Text(), nullable=False),
        sa.Column("shot_list", sa.JSON(), nullable=False),
        sa.Column("pace_wpm", sa.Integer(), nullable=False),
        sa.Column("pace_changed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_recap", sa.Boolean(), nullable=False),
        sa.Column("asset_order", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("chunks_used_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["idea_id"], ["ideas.id"], name=op.f("fk_shoots_idea_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_shoots_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shoots")),
    )
    op.create_index(op.f("ix_shoots_chunks_used_at"), "shoots", ["chunks_used_at"], unique=False)
    op.create_index(op.f("ix_shoots_idea_id"), "shoots", ["idea_id"], unique=False)
    op.create_index(op.f("ix_shoots_user_id"), "shoots", ["user_id"], unique=False)
    op.create_index(
        op.f("ix_shoots_user_id_pace_changed_at"),
        "shoots",
        ["user_id", "pace_changed_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_shoots_user_id_updated_at_id"),
        "shoots",
        ["user_id", "updated_at", "id"],
        unique=False,
    )
    op.create_table(
        "assets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("shoot_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum("take", "video", "photo", name="assetkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "role",
            sa.Enum("main", "broll", "logo", name="assetrole", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("mime", sa.Text(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=False),
        sa.Column("shot_index", sa.Integer(), nullable=True),
        sa.Column("look", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("is_kept", sa.Boolean(), nullable=False),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.Column("directory_id", sa.Uuid(), nullable=False),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("upload_id", sa.Text(), nullable=True),
        sa.Column("upload_resumed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("media_info", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("width", sa.Integer(), nullable=True),
        sa.Column("height", sa.Integer(), nullable=True),
        sa.Column("duration_ms", sa.Integer(), nullable=True),
        sa.Column("has_alpha", sa.Boolean(), nullable=True),
        sa.Column("is_animated", sa.Boolean(), nullable=True),
        sa.Column("has_audio", sa.Boolean(), nullable=True),
        sa.Column("audio_peak_db", sa.Double(), nullable=True),
        sa.Column("source_key", sa.Text(), nullable=True),
        sa.Column("thumbnail_key", sa.Text(), nullable=True),
        sa.Column("proxy_key", sa.Text(), nullable=True),
        sa.Column("filmstrip_key", sa.Text(), nullable=True),
        sa.Column("filmstrip_layout", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("words", sa.JSON(), nullable=False),
        sa.Column("word_count", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["shoot_id"], ["shoots.id"], name=op.f("fk_assets_shoot_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_assets_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_assets")),
    )
    op.create_index(op.f("ix_assets_shoot_id"), "assets", ["shoot_id"], unique=False)
    op.create_index(
        op.f("ix_assets_upload_resumed_at"),
        "assets",
        ["upload_resumed_at"],
        unique=False,
        postgresql_where=sa.text("upload_id IS NOT NULL"),
    )
    op.create_index(op.f("ix_assets_user_id"), "assets", ["user_id"], unique=False)
    op.create_table(
        "edits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("shoot_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("content", sa.JSON(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column("saved_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["shoot_id"], ["shoots.id"], name=op.f("fk_edits_shoot_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_edits_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_edits")),
        sa.UniqueConstraint("shoot_id", name=op.f("uq_edits_shoot_id")),
    )
    op.create_index(op.f("ix_edits_user_id"), "edits", ["user_id"], unique=False)
    op.create_table(
        "prerenders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("shoot_id", sa.Uuid(), nullable=False),
        sa.Column("timeline", sa.JSON(), nullable=False),
        sa.Column("timeline_hash", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "queued", "running", "done", "failed", name="jobstate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("enqueued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("error", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["shoot_id"], ["shoots.id"], name=op.f("fk_prerenders_shoot_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_prerenders_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_prerenders")),
        sa.UniqueConstraint("user_id", name=op.f("uq_prerenders_user_id")),
    )
    op.create_index(op.f("ix_prerenders_shoot_id"), "prerenders", ["shoot_id"], unique=False)
    op.create_index(op.f("ix_prerenders_state"), "prerenders", ["state"], unique=False)
    op.create_index(op.f("ix_prerenders_user_id"), "prerenders", ["user_id"], unique=False)
    op.create_table(
        "renders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("shoot_id", sa.Uuid(), nullable=False),
        sa.Column("edit_version", sa.Integer(), nullable=False),
        sa.Column("fingerprint", sa.Text(), nullable=True),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("timeline", sa.JSON(), nullable=False),
        sa.Column("timeline_hash", sa.Text(), nullable=False),
        sa.Column("duration_ms", sa.Integer(), nullable=False),
        sa.Column("progress", sa.Double(), nullable=False),
        sa.Column("cover_frame", sa.Integer(), nullable=False),
        sa.Column("directory_id", sa.Uuid(), nullable=False),
        sa.Column("output_key", sa.Text(), nullable=True),
        sa.Column("cover_key", sa.Text(), nullable=True),
        sa.Column("thumbnail_key", sa.Text(), nullable=True),
        sa.Column("size_bytes", sa.BigInteger(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "queued", "running", "done", "failed", name="jobstate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("enqueued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("error", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["shoot_id"], ["shoots.id"], name=op.f("fk_renders_shoot_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_renders_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_renders")),
    )
    op.create_index(
        op.f("ix_renders_shoot_id_requested_at"),
        "renders",
        ["shoot_id", "requested_at"],
        unique=False,
    )
    op.create_index(op.f("ix_renders_state"), "renders", ["state"], unique=False)
    op.create_index(op.f("ix_renders_user_id"), "renders", ["user_id"], unique=False)
    op.create_table(
        "transcripts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("shoot_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Text(), nullable=False),
        sa.Column("words", sa.JSON(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["shoot_id"], ["shoots.id"], name=op.f("fk_transcripts_shoot_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_transcripts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_transcripts")),
        sa.UniqueConstraint("shoot_id", name=op.f("uq_transcripts_shoot_id")),
    )
    op.create_index(op.f("ix_transcripts_user_id"), "transcripts", ["user_id"], unique=False)
    op.create_table(
        "writing_jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "ideas",
                "script",
                "rewrite",
                "captions",
                name="writingkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("shoot_id", sa.Uuid(), nullable=True),
        sa.Column("parameters", sa.JSON(), nullable=False),
        sa.Column("rewrite", sa.JSON(), nullable=True),
        sa.Column("captions", sa.JSON(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "queued", "running", "done", "failed", name="jobstate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("enqueued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("error", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["shoot_id"], ["shoots.id"], name=op.f("fk_writing_jobs_shoot_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_writing_jobs_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_writing_jobs")),
    )
    op.create_index(op.f("ix_writing_jobs_shoot_id"), "writing_jobs", ["shoot_id"], unique=False)
    op.create_index(op.f("ix_writing_jobs_state"), "writing_jobs", ["state"], unique=False)
    op.create_index(op.f("ix_writing_jobs_user_id"), "writing_jobs", ["user_id"], unique=False)
    op.create_table(
        "brands",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("audience", sa.Text(), nullable=False),
        sa.Column("tone", sa.Text(), nullable=False),
        sa.Column("colors", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("heading_font", sa.Text(), nullable=False),
        sa.Column("body_font", sa.Text(), nullable=False),
        sa.Column("logo_asset_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["logo_asset_id"],
            ["assets.id"],
            name=op.f("fk_brands_logo_asset_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_brands_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_brands")),
        sa.UniqueConstraint("user_id", name=op.f("uq_brands_user_id")),
    )
    op.create_index(op.f("ix_brands_logo_asset_id"), "brands", ["logo_asset_id"], unique=False)
    op.create_index(op.f("ix_brands_user_id"), "brands", ["user_id"], unique=False)
    op.create_table(
        "cover_jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("render_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "queued", "running", "done", "failed", name="jobstate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("enqueued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("error", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["render_id"], ["renders.id"], name=op.f("fk_cover_jobs_render_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_cover_jobs_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cover_jobs")),
    )
    op.create_index(op.f("ix_cover_jobs_render_id"), "cover_jobs", ["render_id"], unique=False)
    op.create_index(op.f("ix_cover_jobs_state"), "cover_jobs", ["state"], unique=False)
    op.create_index(op.f("ix_cover_jobs_user_id"), "cover_jobs", ["user_id"], unique=False)
    op.create_table(
        "ingest_jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("asset_id", sa.Uuid(), nullable=False),
        sa.Column(
            "step",
            sa.Enum(
                "probe", "transcribe", "proxy", name="ingeststep", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "queued", "running", "done", "failed", name="jobstate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("enqueued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("error", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["asset_id"], ["assets.id"], name=op.f("fk_ingest_jobs_asset_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_ingest_jobs_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ingest_jobs")),
        sa.UniqueConstraint("asset_id", "step", name=op.f("uq_ingest_jobs_asset_id_step")),
    )
    op.create_index(op.f("ix_ingest_jobs_state"), "ingest_jobs", ["state"], unique=False)
    op.create_index(op.f("ix_ingest_jobs_user_id"), "ingest_jobs", ["user_id"], unique=False)
    op.create_table(
        "posts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("render_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("caption", sa.Text(), nullable=False),
        sa.Column("captions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("options", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["render_id"], ["renders.id"], name=op.f("fk_posts_render_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_posts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_posts")),
    )
    op.create_index(op.f("ix_posts_render_id"), "posts", ["render_id"], unique=False)
    op.create_index(op.f("ix_posts_user_id"), "posts", ["user_id"], unique=False)
    op.create_index(
        op.f("ix_posts_user_id_scheduled_at"), "posts", ["user_id", "scheduled_at"], unique=False
    )
    op.create_table(
        "deliveries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=True),
        sa.Column(
            "platform",
            sa.Enum(
                "instagram",
                "tiktok",
                "youtube",
                "linkedin",
                "facebook",
                name="platform",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "publishing",
                "scheduled",
                "failed",
                "published",
                "cancelled",
                name="poststate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("checkpoint", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("enqueued_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("permalink", sa.Text(), nullable=True),
        sa.Column(
            "error_kind",
            sa.Enum(
                "reconnect",
                "transient",
                "daily_limit",
                "permanent",
                "outcome_unknown",
                name="errorkind",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("is_retried", sa.Boolean(), nullable=False),
        sa.Column("is_mail_due", sa.Boolean(), nullable=False),
        sa.Column("is_failure_dismissed", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["social_accounts.id"],
            name=op.f("fk_deliveries_account_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_deliveries_post_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_deliveries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deliveries")),
    )
    op.create_index(op.f("ix_deliveries_account_id"), "deliveries", ["account_id"], unique=False)
    op.create_index(
        op.f("ix_deliveries_is_mail_due"),
        "deliveries",
        ["is_mail_due"],
        unique=False,
        postgresql_where="is_mail_due",
    )
    op.create_index(
        op.f("ix_deliveries_next_attempt_at"), "deliveries", ["next_attempt_at"], unique=False
    )
    op.create_index(op.f("ix_deliveries_post_id"), "deliveries", ["post_id"], unique=False)
    op.create_index(op.f("ix_deliveries_user_id"), "deliveries", ["user_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_deliveries_user_id"), table_name="deliveries")
    op.drop_index(op.f("ix_deliveries_post_id"), table_name="deliveries")
    op.drop_index(op.f("ix_deliveries_next_attempt_at"), table_name="deliveries")
    op.drop_index(
        op.f("ix_deliveries_is_mail_due"), table_name="deliveries", postgresql_where="is_mail_due"
    )
    op.drop_index(op.f("ix_deliveries_account_id"), table_name="deliveries")
    op.drop_table("deliveries")
    op.drop_index(op.f("ix_posts_user_id_scheduled_at"), table_name="posts")
    op.drop_index(op.f("ix_posts_user_id"), table_name="posts")
    op.drop_index(op.f("ix_posts_render_id"), table_name="posts")
    op.drop_table("posts")
    op.drop_index(op.f("ix_ingest_jobs_user_id"), table_name="ingest_jobs")
    op.drop_index(op.f("ix_ingest_jobs_state"), table_name="ingest_jobs")
    op.drop_table("ingest_jobs")
    op.drop_index(op.f("ix_cover_jobs_user_id"), table_name="cover_jobs")
    op.drop_index(op.f("ix_cover_jobs_state"), table_name="cover_jobs")
    op.drop_index(op.f("ix_cover_jobs_render_id"), table_name="cover_jobs")
    op.drop_table("cover_jobs")
    op.drop_index(op.f("ix_brands_user_id"), table_name="brands")
    op.drop_index(op.f("ix_brands_logo_asset_id"), table_name="brands")
    op.drop_table("brands")
    op.drop_index(op.f("ix_writing_jobs_user_id"), table_name="writing_jobs")
    op.drop_index(op.f("ix_writing_jobs_state"), table_name="writing_jobs")
    op.drop_index(op.f("ix_writing_jobs_shoot_id"), table_name="writing_jobs")
    op.drop_table("writing_jobs")
    op.drop_index(op.f("ix_transcripts_user_id"), table_name="transcripts")
    op.drop_table("transcripts")
    op.drop_index(op.f("ix_renders_user_id"), table_name="renders")
    op.drop_index(op.f("ix_renders_state"), table_name="renders")
    op.drop_index(op.f("ix_renders_shoot_id_requested_at"), table_name="renders")
    op.drop_table("renders")
    op.drop_index(op.f("ix_prerenders_user_id"), table_name="prerenders")
    op.drop_index(op.f("ix_prerenders_state"), table_name="prerenders")
    op.drop_index(op.f("ix_prerenders_shoot_id"), table_name="prerenders")
    op.drop_table("prerenders")
    op.drop_index(op.f("ix_edits_user_id"), table_name="edits")
    op.drop_table("edits")
    op.drop_index(op.f("ix_assets_user_id"), table_name="assets")
    op.drop_index(
        op.f("ix_assets_upload_resumed_at"),
        table_name="assets",
        postgresql_where=sa.text("upload_id IS NOT NULL"),
    )
    op.drop_index(op.f("ix_assets_shoot_id"), table_name="assets")
    op.drop_table("assets")
    op.drop_index(op.f("ix_shoots_user_id_updated_at_id"), table_name="shoots")
    op.drop_index(op.f("ix_shoots_user_id_pace_changed_at"), table_name="shoots")
    op.drop_index(op.f("ix_shoots_user_id"), table_name="shoots")
    op.drop_index(op.f("ix_shoots_idea_id"), table_name="shoots")
    op.drop_index(op.f("ix_shoots_chunks_used_at"), table_name="shoots")
    op.drop_table("shoots")
    op.drop_index(op.f("ix_credit_entries_user_id_created_at_id"), table_name="credit_entries")
    op.drop_index(op.f("ix_credit_entries_user_id"), table_name="credit_entries")
    op.drop_index(op.f("ix_credit_entries_plan_period_id"), table_name="credit_entries")
    op.drop_table("credit_entries")
    op.drop_index(op.f("ix_authorization_codes_user_id"), table_name="authorization_codes")
    op.drop_index(op.f("ix_authorization_codes_link_id"), table_name="authorization_codes")
    op.drop_table("authorization_codes")
    op.drop_index(op.f("ix_assistant_tokens_link_id"), table_name="assistant_tokens")
    op.drop_table("assistant_tokens")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_index(op.f("ix_tool_calls_user_id"), table_name="tool_calls")
    op.drop_table("tool_calls")
    op.drop_index(op.f("ix_social_accounts_user_id"), table_name="social_accounts")
    op.drop_index(op.f("ix_social_accounts_grantor_id"), table_name="social_accounts")
    op.drop_index(op.f("ix_social_accounts_checked_at"), table_name="social_accounts")
    op.drop_table("social_accounts")
    op.drop_index(op.f("ix_purchases_user_id"), table_name="purchases")
    op.drop_index(op.f("ix_purchases_next_check_at"), table_name="purchases")
    op.drop_table("purchases")
    op.drop_index(op.f("ix_plan_periods_user_id"), table_name="plan_periods")
    op.drop_table("plan_periods")
    op.drop_index(op.f("ix_outbox_messages_user_id"), table_name="outbox_messages")
    op.drop_index(op.f("ix_outbox_messages_due_at"), table_name="outbox_messages")
    op.drop_table("outbox_messages")
    op.drop_index(op.f("ix_ideas_user_id_planned_date"), table_name="ideas")
    op.drop_index(op.f("ix_ideas_user_id_created_at_id"), table_name="ideas")
    op.drop_index(op.f("ix_ideas_user_id"), table_name="ideas")
    op.drop_table("ideas")
    op.drop_index(op.f("ix_connector_codes_user_id"), table_name="connector_codes")
    op.drop_table("connector_codes")
    op.drop_index(op.f("ix_connection_attempts_user_id"), table_name="connection_attempts")
    op.drop_table("connection_attempts")
    op.drop_index(op.f("ix_assistant_links_user_id"), table_name="assistant_links")
    op.drop_table("assistant_links")
    op.drop_table("users")
    op.drop_index(op.f("ix_token_revocations_grantor_id"), table_name="token_revocations")
    op.drop_index(op.f("ix_token_revocations_due_at"), table_name="token_revocations")
    op.drop_table("token_revocations")
    op.drop_index(op.f("ix_sign_in_codes_mailbox"), table_name="sign_in_codes")
    op.drop_index(op.f("ix_sign_in_codes_email"), table_name="sign_in_codes")
    op.drop_table("sign_in_codes")
    op.drop_index(op.f("ix_file_deletions_due_at"), table_name="file_deletions")
    op.drop_table("file_deletions")
