from apiflask import APIBlueprint

from takelark.errors import ApiError
from takelark.health.schemas import HealthResponse
from takelark.health.service import list_unavailable_dependencies

blueprint = APIBlueprint("health", __name__)


@blueprint.get("/health")
@blueprint.output(HealthResponse)
def get_health() -> HealthResponse:
    """Answer while the process runs, without contacting another server."""
    return HealthResponse(status="ok")


@blueprint.get("/ready")
@blueprint.output(HealthResponse)
def get_readiness() -> HealthResponse:
    """Check PostgreSQL, Redis and storage. A 503 names those that are unavailable."""
    if names := list_unavailable_dependencies():
        raise ApiError(503, "not_ready", f"Unavailable: {', '.join(names)}")
    return HealthResponse(status="ok")
