"""The routes and periodic tasks of every feature package."""

from takelark.accounts import routes as accounts_routes
from takelark.accounts import tasks as accounts_tasks
from takelark.assets import routes as assets_routes
from takelark.assets import tasks as assets_tasks
from takelark.assistant import routes as assistant_routes
from takelark.assistant import tasks as assistant_tasks
from takelark.assistant.mcp import routes as mcp_routes
from takelark.assistant.oauth import consent
from takelark.assistant.oauth import routes as oauth_routes
from takelark.billing import routes as billing_routes
from takelark.billing import tasks as billing_tasks
from takelark.brands import routes as brands_routes
from takelark.connections import routes as connections_routes
from takelark.connections import tasks as connections_tasks
from takelark.edits import routes as edits_routes
from takelark.files import tasks as files_tasks
from takelark.health import routes as health_routes
from takelark.ideas import routes as ideas_routes
from takelark.ideas import tasks as ideas_tasks
from takelark.outbox import tasks as outbox_tasks
from takelark.posts import routes as posts_routes
from takelark.posts import tasks as posts_tasks
from takelark.renders import routes as renders_routes
from takelark.renders import tasks as renders_tasks
from takelark.shoots import routes as shoots_routes

BLUEPRINTS = (
    accounts_routes.blueprint,
    assets_routes.blueprint,
    assistant_routes.blueprint,
    billing_routes.blueprint,
    brands_routes.blueprint,
    connections_routes.blueprint,
    consent.blueprint,
    edits_routes.blueprint,
    health_routes.blueprint,
    ideas_routes.blueprint,
    mcp_routes.blueprint,
    oauth_routes.blueprint,
    posts_routes.blueprint,
    renders_routes.blueprint,
    shoots_routes.blueprint,
)

SCHEDULE = {
    **accounts_tasks.SCHEDULE,
    **assets_tasks.SCHEDULE,
    **assistant_tasks.SCHEDULE,
    **billing_tasks.SCHEDULE,
    **connections_tasks.SCHEDULE,
    **files_tasks.SCHEDULE,
    **ideas_tasks.SCHEDULE,
    **outbox_tasks.SCHEDULE,
    **posts_tasks.SCHEDULE,
    **renders_tasks.SCHEDULE,
}
