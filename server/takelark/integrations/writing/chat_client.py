"""A client for a chat-completions endpoint that supports JSON schemas."""

import json
import re
from collections.abc import Callable, Mapping
from typing import Any, TypeVar

import requests
from pydantic import BaseModel, Field, SecretStr, ValidationError
from requests.adapters import HTTPAdapter
from urllib3.util import Retry

from takelark.integrations.writing.interface import WriterBusyError, WriterError

MAX_REPLY_ATTEMPT_COUNT = 2
RETRY_POLICY = Retry(
    total=2,
    read=False,
    allowed_methods=["POST"],
    status_forcelist=[429, 500, 502, 503, 504],
    backoff_factor=0.5,
    retry_after_max=20,
)
# A price or a percentage. The group that matches holds its number.
FIGURE_PATTERN = re.compile(r"[$£€¥₹] ?(\d+(?:[.,]\d+)*)|(\d+(?:[.,]\d+)*) ?(?:[%€]|percent)")
NUMBER_PATTERN = re.compile(r"\d+(?:[.,]\d+)*")

ReplyT = TypeVar("ReplyT", bound=BaseModel)


class _Message(BaseModel):
    content: str


class _Choice(BaseModel):
    message: _Message


class _Completion(BaseModel):
    choices: list[_Choice] = Field(min_length=1)


class ChatClient:
    def __init__(
        self, base_url: str, model: str, api_key: SecretStr | None, timeout_seconds: float
    ) -> None:
        self._url = f"{base_url.rstrip('/')}/chat/completions"
        self._model = model
        self._headers = {"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {}
        self._timeout_seconds = timeout_seconds

    def request_reply(
        self,
        instructions: str,
        inputs: Mapping[str, object],
        reply_type: type[ReplyT],
        validate_reply: Callable[[ReplyT], None] = lambda _reply: None,
    ) -> ReplyT:
        """Return a valid reply. An invalid one goes back to the model once, with the reason.

        `validate_reply` raises ValueError for a fault that the schema cannot express.
        """
        input_text = json.dumps(inputs, ensure_ascii=False)
        messages = [
            {"role": "system", "content": instructions},
            {"role": "user", "content": input_text},
        ]
        for _ in range(MAX_REPLY_ATTEMPT_COUNT):
            content = self._fetch_completion(messages, reply_type)
            try:
                reply = reply_type.model_validate_json(content)
                _reject_invented_figures(reply.model_dump_json(), input_text)
                validate_reply(reply)
            except ValueError as error:
                messages += [
                    {"role": "assistant", "content": content},
                    {"role": "user", "content": f"Correct this and reply again: {error}"},
                ]
            else:
                return reply
        raise WriterError(
            f"No valid {reply_type.__name__} in attempt_count={MAX_REPLY_ATTEMPT_COUNT}"
        )

    def _fetch_completion(self, messages: list[dict[str, str]], reply_type: type[BaseModel]) -> str:
        schema = reply_type.model_json_schema()
        body: dict[str, Any] = {
            "model": self._model,
            "messages": messages,
            "response_format": {
                "type": "json_schema",
                "json_schema": {"name": reply_type.__name__, "strict": True, "schema": schema},
            },
        }
        try:
            with requests.Session() as session:
                session.mount(self._url, HTTPAdapter(max_retries=RETRY_POLICY))
                response = session.post(
                    self._url, json=body, headers=self._headers, timeout=self._timeout_seconds
                )
            response.raise_for_status()
            return _Completion.model_validate_json(response.content).choices[0].message.content
        except (requests.Timeout, requests.exceptions.RetryError) as error:
            raise WriterBusyError(str(error)) from error
        except requests.RequestException as error:
            raise WriterError(str(error)) from error
        except ValidationError as error:
            raise WriterError("The response body is not a chat completion") from error


def _reject_invented_figures(reply_text: str, input_text: str) -> None:
    known_numbers = set(NUMBER_PATTERN.findall(input_text))
    for match in FIGURE_PATTERN.finditer(reply_text):
        if (match[1] or match[2]) not in known_numbers:
            raise ValueError(f"figure={match[0]!r} is not in the input")
