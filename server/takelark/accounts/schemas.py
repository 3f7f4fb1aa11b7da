import uuid
from datetime import datetime
from typing import Annotated

from pydantic import BeforeValidator, EmailStr, StringConstraints

from takelark.schemas import Schema

CODE_LENGTH = 6


def _normalize_email(value: object) -> object:
    return value.strip().lower() if isinstance(value, str) else value


Email = Annotated[EmailStr, BeforeValidator(_normalize_email)]
Code = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, pattern=r"^[0-9]+$", min_length=CODE_LENGTH, max_length=CODE_LENGTH
    ),
]


class CodeRequest(Schema):
    email: Email


class VerifyRequest(Schema):
    email: Email
    code: Code


class SessionResponse(Schema):
    token: str
    user_id: uuid.UUID


class AccountResponse(Schema):
    id: uuid.UUID
    email: str
    created_at: datetime
