"""The Graph API conventions that the fake Instagram and Facebook share."""

from typing import NoReturn

from flask import request

from dev.platforms.oauth import abort_with_json, find_token
from dev.platforms.state import Token, Upload, get_state
from takelark.integrations.publishers.interface import Platform

SHORT_LIFETIME_SECONDS = 60 * 60
LONG_LIFETIME_SECONDS = 60 * 24 * 60 * 60


def abort_with_graph_error(message: str, code: int, subcode: int | None = None) -> NoReturn:
    error = {"message": message, "type": "OAuthException", "code": code, "error_subcode": subcode}
    abort_with_json(400, {"error": error})


def require_graph_token(platform: Platform, parameter: str = "access_token") -> Token:
    token = find_token(platform, request.values.get(parameter, ""))
    if token is None:
        abort_with_graph_error("Error validating access token", 190, 463)
    return token


def require_graph_upload(upload_id: str) -> Upload:
    upload = get_state().uploads.get(upload_id)
    if upload is None:
        abort_with_graph_error("Unknown object", 100, 33)
    return upload
