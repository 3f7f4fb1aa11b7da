"""The values of the examples' placeholders."""

import uuid
from datetime import timedelta
from functools import cached_property

from sqlalchemy import select, update

from takelark.accounts.codes import create_sign_in_code, generate_code
from takelark.accounts.models import SignInCode
from takelark.assistant.models import Assistant, AssistantLink
from takelark.billing.catalog import PRODUCTS
from takelark.billing.ledger import grant_pack_credits
from takelark.database import Base, db
from takelark.integrations.publishers.errors import ErrorKind
from takelark.posts.models import Delivery, PostState
from takelark.services import get_current_time
from takelark.shoots.models import Shoot
from tests.fixtures.publishing import POST_OPTIONS, connect_account, obtain_return_token
from tests.fixtures.shoots import build_asset_request, create_shoot, send_parts


def read_all_rows():
    return {
        table.name: db.session.execute(select(table).order_by(*table.primary_key)).all()
        for table in Base.metadata.sorted_tables
    }


class Records:
    """One account with a brand and credits. Each other record is created when it is first read."""

    pack_name = next(product.id for product in PRODUCTS.values() if product.kind == "pack")

    def __init__(self, client, user_id, ingest_photo, create_finished_render):
        self._client = client
        self._user_id = user_id
        self._ingest_photo = ingest_photo
        self._create_finished_render = create_finished_render
        self.future_date = str(get_current_time().date() + timedelta(days=7))
        grant_pack_credits(user_id, 100)
        client.put("/brand", json={"name": "Rye & Rise", "description": "We bake sourdough."})

    @cached_property
    def sign_in_code(self):
        sign_in_code_id = create_sign_in_code("baker@example.com")
        return generate_code(db.session.get_one(SignInCode, sign_in_code_id))

    @cached_property
    def shoot_id(self):
        return create_shoot(self._client, script="This loaf takes three days.\nCome and try it.")

    @cached_property
    def empty_shoot_id(self):
        return create_shoot(self._client)

    @cached_property
    def asset_id(self):
        return self._ingest_photo(self.shoot_id, self._client)["id"]

    @cached_property
    def logo_id(self):
        return self._ingest_photo(None, self._client)["id"]

    @cached_property
    def uploading_asset_id(self):
        body = build_asset_request(self.shoot_id)
        upload = self._client.post("/assets", json=body).json
        send_parts(self._client, upload, bytes(body["sizeBytes"]))
        return body["id"]

    @cached_property
    def render_id(self):
        shoot = Shoot(user_id=self._user_id)
        return str(self._create_finished_render(user_id=self._user_id, shoot=shoot).id)

    @cached_property
    def idea_id(self):
        return self._client.post("/ideas", json={"id": uuid.uuid4(), "title": "Rye"}).json["id"]

    @cached_property
    def job_id(self):
        return self._client.post("/idea-batches", json={"id": uuid.uuid4()}).json["id"]

    @cached_property
    def receipt(self):
        order = {"customerId": "customer", "accountId": self._user_id, "productId": self.pack_name}
        return self._client.post("/dev/store/orders", json=order).json["receipt"]

    @cached_property
    def return_token(self):
        return obtain_return_token(self._client, "youtube")

    @cached_property
    def account_id(self):
        return connect_account(self._client, "tiktok")

    @cached_property
    def link_id(self):
        link = AssistantLink(user_id=self._user_id, client=Assistant.CLAUDE, client_id="client")
        db.session.add(link)
        db.session.commit()
        return str(link.id)

    @cached_property
    def post_id(self):
        body = {
            "renderId": self.render_id,
            "accountIds": [self.account_id],
            "options": POST_OPTIONS,
            "scheduledAt": (get_current_time() + timedelta(days=1)).isoformat(),
        }
        return self._client.put(f"/posts/{uuid.uuid4()}", json=body).json["id"]

    @cached_property
    def failed_post_id(self):
        db.session.execute(
            update(Delivery)
            .filter_by(post_id=self.post_id)
            .values(state=PostState.FAILED, error_kind=ErrorKind.RECONNECT, next_attempt_at=None)
        )
        return self.post_id
