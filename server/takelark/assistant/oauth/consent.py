"""The consent page. The connector code is its only credential: it sets and reads no cookie."""

from urllib.parse import urlsplit

from apiflask import APIBlueprint
from authlib.oauth2 import OAuth2Error
from authlib.oauth2.rfc6749 import InvalidRequestError
from flask import Response, render_template, request, send_file
from flask_limiter import RateLimitExceeded

from takelark.assistant.codes import consume_connector_code
from takelark.assistant.links import publish_connector_change
from takelark.assistant.models import ASSISTANT_NAMES, Assistant
from takelark.assistant.oauth.documents import DocumentUnavailableError
from takelark.assistant.oauth.redirects import identify_assistant
from takelark.assistant.oauth.server import authorization_server
from takelark.database import db
from takelark.errors import ApiError
from takelark.media.fonts import find_font
from takelark.rate_limits import limiter
from takelark.services import get_settings

LIMIT_PERIOD = "10 minutes"
MAX_FAILURE_COUNT_PER_ADDRESS = 10
# Bounds guessing from many addresses.
MAX_FAILURE_COUNT_PER_SERVER = 2000
FONT_MAX_AGE_SECONDS = 30 * 24 * 60 * 60
PAGE_HEADERS = {
    # Without form-action, which Chrome would also apply to the assistant's own redirects.
    "Content-Security-Policy": "default-src 'self'; base-uri 'none'; frame-ancestors 'none'",
    "Cache-Control": "no-store",
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
}

blueprint = APIBlueprint(
    "consent",
    __name__,
    url_prefix="/oauth",
    template_folder="templates",
    static_folder="static",
    enable_openapi=False,
)


def _is_cancelled() -> bool:
    return "cancel" in request.form


def _is_failure(response: Response) -> bool:
    return response.status_code == 400


@blueprint.get("/authorize")
def show_consent_page() -> Response:
    return _render_form(str(authorization_server.get_consent_grant().redirect_uri))


@blueprint.post("/authorize")
@limiter.limit(
    f"{MAX_FAILURE_COUNT_PER_ADDRESS} per {LIMIT_PERIOD}",
    exempt_when=_is_cancelled,
    deduct_when=_is_failure,
)
@limiter.limit(
    lambda: f"{MAX_FAILURE_COUNT_PER_SERVER} per {LIMIT_PERIOD}",
    key_func=lambda: "server",
    exempt_when=_is_cancelled,
    deduct_when=_is_failure,
)
def submit_consent() -> Response:
    if request.origin not in (None, get_settings().public_url):
        raise InvalidRequestError("The form was sent from another origin.", status_code=403)
    grant = authorization_server.get_consent_grant()
    if _is_cancelled():
        return authorization_server.create_authorization_response(grant=grant)
    try:
        user_id = consume_connector_code(request.form.get("code", ""))
    except ApiError as error:
        return _render_form(str(grant.redirect_uri), error.status_code, error.message)
    response = authorization_server.create_authorization_response(grant=grant, grant_user=user_id)
    db.session.commit()
    publish_connector_change(user_id)
    return response


@blueprint.get("/fonts/<any(Roboto_400Regular, Roboto_700Bold, Roboto_900Black):font_face>.ttf")
def download_font(font_face: str) -> Response:
    font_path = find_font(get_settings().font_directory, font_face)
    return send_file(font_path.resolve(), max_age=FONT_MAX_AGE_SECONDS)


@blueprint.errorhandler(OAuth2Error)
def handle_oauth_error(error: OAuth2Error) -> Response:
    """Return the error to a verified redirect URI, or else explain it to the owner."""
    if error.redirect_uri:
        return authorization_server.handle_error_response(request, error)
    return _render_page(
        "consent_error.html",
        400 if error.status_code == 401 else error.status_code,
        title="This link doesn't work",
        message="Go back to your assistant, remove the Takelark connector and add it again.",
    )


@blueprint.errorhandler(DocumentUnavailableError)
def handle_unavailable_document(error: DocumentUnavailableError) -> Response:
    return _render_page(
        "consent_error.html",
        error.status_code,
        title="We couldn't check your assistant",
        message="It didn't answer when we asked who it is. Try again in a minute.",
        retry_url=request.full_path,
    )


@blueprint.errorhandler(RateLimitExceeded)
def handle_rate_limit(_error: RateLimitExceeded) -> Response:
    return _render_page(
        "consent_error.html",
        429,
        title="Too many tries",
        message=f"Wait {LIMIT_PERIOD}, get a new code in the app, and try again.",
        retry_url=request.full_path,
    )


def _render_form(redirect_uri: str, status_code: int = 200, error: str | None = None) -> Response:
    assistant = identify_assistant(redirect_uri)
    assert assistant is not None, f"{redirect_uri=} was not verified"
    return _render_page(
        "consent_form.html",
        status_code,
        assistant_name=ASSISTANT_NAMES[assistant],
        is_desktop=assistant is Assistant.DESKTOP,
        redirect_host=urlsplit(redirect_uri).hostname,
        typed_code=request.form.get("code", ""),
        error=error,
    )


def _render_page(template_name: str, status_code: int, **context: object) -> Response:
    return Response(render_template(template_name, **context), status_code, PAGE_HEADERS)
