"""The base class and field types of request and response schemas."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

# PostgreSQL cannot store NUL in text or JSON.
Text = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]
TrimmedText = Annotated[Text, StringConstraints(strip_whitespace=True)]
Int32 = Annotated[int, Field(strict=True, ge=-(2**31), le=2**31 - 1)]


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, from_attributes=True, allow_inf_nan=False
    )
