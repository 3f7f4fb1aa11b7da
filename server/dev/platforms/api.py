"""Serves the five fake APIs to loopback callers, with their control routes for tests."""

import threading
from ipaddress import ip_address
from pathlib import Path
from typing import cast

from apiflask import APIBlueprint
from flask import abort, g, request
from flask.typing import ResponseReturnValue

from dev.platforms import facebook, instagram, linkedin, tiktok, youtube
from dev.platforms.state import Fault, PlatformState, get_state
from dev.settings import DevSettings
from takelark.integrations.publishers.interface import Platform
from takelark.services import get_settings

blueprint = APIBlueprint("api", __name__, url_prefix="/api", enable_openapi=False)
for module in (facebook, instagram, linkedin, tiktok, youtube):
    blueprint.register_blueprint(module.blueprint)

state_lock = threading.Lock()


@blueprint.before_request
def load_state() -> None:
    if not ip_address(str(request.remote_addr)).is_loopback:
        abort(404)
    state_lock.acquire()
    path = _get_state_path()
    g.platform_state = PlatformState()
    if path.exists():
        g.platform_state = PlatformState.model_validate_json(path.read_bytes())


@blueprint.teardown_request
def save_state(_error: BaseException | None) -> None:
    if "platform_state" not in g:
        return
    try:
        _get_state_path().parent.mkdir(parents=True, exist_ok=True)
        _get_state_path().write_text(g.pop("platform_state").model_dump_json(), encoding="utf-8")
    finally:
        state_lock.release()


@blueprint.get("/posts")
def list_published_posts() -> ResponseReturnValue:
    return [post.upload.model_dump(mode="json") for post in get_state().posts]


@blueprint.post("/faults")
def add_fault() -> ResponseReturnValue:
    body = request.get_json()
    get_state().faults.append((Platform(body["platform"]), Fault(body["fault"])))
    return "", 204


@blueprint.post("/revocations")
def revoke_access() -> ResponseReturnValue:
    """Act as a user who removes the app in the platform's own settings."""
    body = request.get_json()
    get_state().revoke_tokens(Platform(body["platform"]), body["username"])
    return "", 204


def _get_state_path() -> Path:
    return cast(DevSettings, get_settings()).data_directory / "platforms.json"
