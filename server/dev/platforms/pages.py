"""Stateless pages in place of the platforms' consent screens and live posts.

A phone's browser opens them, so unlike the fake APIs they are served at PUBLIC_URL.
"""

import re
from urllib.parse import urlencode

from apiflask import APIBlueprint
from flask import Response, abort, make_response, redirect, render_template, request
from flask.typing import ResponseReturnValue

from dev.platforms.oauth import CLIENT_ID, DEFAULT_USERNAME, Authorization, create_code
from takelark.services import get_settings

APP_URL = "takelark://"
PREVIEW_COOKIE = "preview_url"
PREVIEW_URL_PATTERN = re.compile(r"http://localhost:\d+/")

blueprint = APIBlueprint(
    "pages", __name__, url_prefix="/pages", template_folder="templates", enable_openapi=False
)


@blueprint.get("/<path:address>")
def show_page(address: str) -> Response:
    scopes = re.findall(r"[^ ,]+", request.args.get("scope", ""))
    response = make_response(
        render_template(
            "platform_page.html", address=address, scopes=scopes, username=DEFAULT_USERNAME
        )
    )
    if preview_url := PREVIEW_URL_PATTERN.match(request.referrer or ""):
        response.set_cookie(PREVIEW_COOKIE, preview_url[0])
    return response


@blueprint.post("/<path:address>")
def submit_consent(address: str) -> ResponseReturnValue:
    redirect_uri = request.args["redirect_uri"]
    id_parameter = "client_key" if address.startswith("www.tiktok.com/") else "client_id"
    is_registered = redirect_uri.startswith(f"{get_settings().public_url}/")
    if request.args[id_parameter] != CLIENT_ID or not is_registered:
        abort(400)
    query = {"state": request.args["state"]}
    if request.form["decision"] == "allow":
        authorization = Authorization(
            username=request.form["username"],
            scopes=request.form.getlist("scope"),
            redirect_uri=redirect_uri,
        )
        query["code"] = create_code(authorization)
    else:
        query["error"] = "access_denied"
    return redirect(f"{redirect_uri}?{urlencode(query)}")


@blueprint.after_app_request
def redirect_deep_link_to_preview(response: Response) -> Response:
    """A desktop browser cannot open the app's scheme, so it returns to the preview it came from."""
    preview_url = request.cookies.get(PREVIEW_COOKIE)
    if preview_url and (response.location or "").startswith(APP_URL):
        response.location = preview_url + response.location.removeprefix(APP_URL)
    return response
