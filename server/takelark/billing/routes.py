from apiflask import APIBlueprint
from sqlalchemy import select

from takelark.accounts.sessions import get_current_user_id, session_auth
from takelark.billing.catalog import ACTION_COSTS, PRODUCTS
from takelark.billing.commands import grant_credits
from takelark.billing.ledger import get_credit_balance
from takelark.billing.models import CreditEntry, Purchase
from takelark.billing.purchases import find_active_plan, redeem_receipt
from takelark.billing.schemas import (
    CatalogResponse,
    CreditHistoryResponse,
    CreditsResponse,
    PurchaseRequest,
    PurchaseResponse,
)
from takelark.billing.tasks import check_purchase
from takelark.database import db
from takelark.events import publish_change
from takelark.paging import PageQuery, fetch_page
from takelark.queues import enqueue_task
from takelark.rate_limits import limiter
from takelark.services import get_services, get_settings

blueprint = APIBlueprint("billing", __name__, cli_group="credits")
blueprint.cli.add_command(grant_credits)


@blueprint.get("/credits")
@blueprint.auth_required(session_auth)
@blueprint.output(CreditsResponse)
def get_credits() -> dict[str, object]:
    user_id = get_current_user_id()
    balance = get_credit_balance(user_id)
    return {
        "plan_credits": balance.plan_credits,
        "pack_credits": balance.pack_credits,
        "total_credits": balance.total_credits,
        "plan": find_active_plan(user_id),
        "costs": ACTION_COSTS,
        "is_writing_available": get_services().script_writer is not None,
    }


@blueprint.get("/credits/history")
@blueprint.auth_required(session_auth)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(CreditHistoryResponse)
def list_credit_entries(query: PageQuery) -> dict[str, object]:
    statement = select(CreditEntry).where(
        CreditEntry.user_id == get_current_user_id(), CreditEntry.delta != 0
    )
    entries, next_cursor = fetch_page(statement, CreditEntry.created_at, query)
    return {"items": entries, "next_cursor": next_cursor}


@blueprint.get("/products")
@blueprint.auth_required(session_auth)
@blueprint.output(CatalogResponse)
def get_catalog() -> dict[str, object]:
    settings = get_settings()
    return {
        "products": list(PRODUCTS.values()),
        "stores": list(get_services().receipt_verifiers),
        "terms_url": settings.terms_url,
        "privacy_url": settings.privacy_url,
    }


@blueprint.post("/purchases")
@blueprint.auth_required(session_auth)
@limiter.limit("60 per minute", key_func=lambda: str(get_current_user_id()))
@blueprint.input(PurchaseRequest, arg_name="body")
@blueprint.output(PurchaseResponse)
def redeem_purchase(body: PurchaseRequest) -> Purchase:
    user_id = get_current_user_id()
    purchase = redeem_receipt(user_id, body.store, body.product_id, body.receipt)
    db.session.commit()
    publish_change(user_id, "credits")
    # The job acknowledges the purchase, now that its credits are committed.
    enqueue_task(check_purchase, purchase.id)
    return purchase
