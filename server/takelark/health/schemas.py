from typing import Literal

from takelark.schemas import Schema


class HealthResponse(Schema):
    status: Literal["ok"]
