"""Platform failures, classified by what the caller does next."""

from enum import StrEnum, auto

VIDEO_REFUSED_REASON = "The video was refused. Export it again and schedule a new post."
CAPTION_REFUSED_REASON = "The caption was refused. Change it and schedule a new post."
ACCOUNT_RESTRICTED_REASON = "This account can't post right now. Open its app to see why."
DUPLICATE_REASON = "This video is already on the account."
SCOPE_DECLINED_REASON = "We need your permission to post. Connect again and allow everything."


class ErrorKind(StrEnum):
    RECONNECT = auto()
    TRANSIENT = auto()
    DAILY_LIMIT = auto()
    PERMANENT = auto()
    # The post may be live, and the platform offers no way to check.
    OUTCOME_UNKNOWN = auto()


class PlatformError(Exception):
    """`detail` is for the log and holds no token. `reason` is in the owner's words.

    `is_ambiguous` is set when the request may have taken effect despite the error.
    """

    def __init__(self, kind: ErrorKind, detail: str, reason: str | None = None) -> None:
        super().__init__(f"kind={kind} {detail}")
        self.kind = kind
        self.reason = reason
        self.is_ambiguous = kind is ErrorKind.OUTCOME_UNKNOWN


def check_scopes(granted_scopes: list[str], required_scopes: tuple[str, ...]) -> None:
    if missing_scopes := set(required_scopes) - set(granted_scopes):
        raise PlatformError(ErrorKind.PERMANENT, f"{missing_scopes=}", SCOPE_DECLINED_REASON)
