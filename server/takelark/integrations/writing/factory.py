from pydantic import Field, SecretStr

from takelark.integrations.writing.chat_client import ChatClient
from takelark.integrations.writing.chat_writer import ChatScriptWriter
from takelark.integrations.writing.interface import ScriptWriter
from takelark.settings import EnvironmentSettings


class LlmSettings(EnvironmentSettings):
    # The endpoint's URL without the final /chat/completions.
    llm_base_url: str | None = Field(default=None, pattern=r"^https?://")
    llm_model: str | None = None
    llm_api_key: SecretStr | None = None
    llm_timeout_seconds: float = Field(default=120, gt=0)


def create_script_writer() -> ScriptWriter | None:
    """Return the writer for the operator's model, or None if LLM_BASE_URL is not set."""
    settings = LlmSettings()
    if settings.llm_base_url is None:
        return None
    if settings.llm_model is None:
        raise ValueError("LLM_MODEL is required when LLM_BASE_URL is set")
    return ChatScriptWriter(
        ChatClient(
            settings.llm_base_url,
            settings.llm_model,
            settings.llm_api_key,
            settings.llm_timeout_seconds,
        )
    )
