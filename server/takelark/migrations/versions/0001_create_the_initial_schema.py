"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "ideas",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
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
        op.f("ix_ideas_user_id_planned_date"), "ideas", ["user_id", "planned_date"], unique=False
    )
    op.create_index(
        op.f("ix_ideas_user_id_sequence_number"),
        "ideas",
        ["user_id", "sequence_number"],
        unique=False,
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
        "credit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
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
        op.f("ix_credit_entries_user_id_sequence_number"),
        "credit_entries",
        ["user_id", "sequence_number"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_credit_entries_user_id_sequence_number"), table_name="credit_entries")
    op.drop_index(op.f("ix_credit_entries_user_id"), table_name="credit_entries")
    op.drop_index(op.f("ix_credit_entries_plan_period_id"), table_name="credit_entries")
    op.drop_table("credit_entries")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_index(op.f("ix_purchases_user_id"), table_name="purchases")
    op.drop_index(op.f("ix_purchases_next_check_at"), table_name="purchases")
    op.drop_table("purchases")
    op.drop_index(op.f("ix_plan_periods_user_id"), table_name="plan_periods")
    op.drop_table("plan_periods")
    op.drop_index(op.f("ix_ideas_user_id_sequence_number"), table_name="ideas")
    op.drop_index(op.f("ix_ideas_user_id_planned_date"), table_name="ideas")
    op.drop_index(op.f("ix_ideas_user_id"), table_name="ideas")
    op.drop_table("ideas")
    op.drop_table("users")
