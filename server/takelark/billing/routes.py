from apiflask import APIBlueprint

from takelark.accounts.sessions import get_current_user_id, session_auth
from takelark.billing.catalog import ACTION_COSTS
from takelark.billing.ledger import get_credit_balance
from takelark.billing.purchases import find_active_plan
from takelark.billing.schemas import CreditsResponse
from takelark.services import get_services

blueprint = APIBlueprint("billing", __name__)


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
