import pytest
from werkzeug import Response

from takelark.integrations.publishers.interface import Platform
from takelark.integrations.writing.factory import create_script_writer
from takelark.integrations.writing.interface import (
    BrandProfile,
    RewriteGoal,
    WriterBusyError,
    WriterError,
)

BRAND = BrandProfile(
    name="Rye & Rise", description="Loaves are $4.50.", audience="Locals", tone="Warm"
)
LINE = "We mix, fold and chill the dough overnight before it is baked."


def build_script(hook="This loaf takes three days."):
    lines = [{"text": text, "broll": None} for text in [hook, *[LINE] * 6]]
    return {"main_shot": "At the counter", "lines": lines}


def write_script(writer):
    return writer.write_script(BRAND, "Sourdough", "Why it is slow", pace_wpm=140)


def test_request_names_the_model_key_and_schema(chat_writer, fake_model):
    fake_model.add_reply(build_script())

    write_script(chat_writer)

    [request] = fake_model.requests
    assert request.path == "/v1/chat/completions"
    assert request.headers["Authorization"] == "Bearer test-key"
    assert request.json["model"] == "test-model"
    schema = request.json["response_format"]["json_schema"]["schema"]
    assert (schema["required"], schema["additionalProperties"]) == (["main_shot", "lines"], False)


def test_script_prompt_holds_the_brand_and_the_length_for_the_pace(chat_writer, fake_model):
    fake_model.add_reply(build_script())

    write_script(chat_writer)

    inputs = fake_model.get_inputs(0)
    assert inputs["brand"] == BRAND.model_dump()
    assert (inputs["min_word_count"], inputs["max_word_count"]) == (70, 105)


def test_rate_limited_request_is_sent_again(chat_writer, fake_model):
    fake_model.responses.append(Response(status=429))
    fake_model.add_reply(build_script())

    assert write_script(chat_writer).main_shot == "At the counter"


def test_lasting_rate_limit_raises_busy(chat_writer, fake_model):
    fake_model.responses.extend([Response(status=429)] * 3)

    with pytest.raises(WriterBusyError):
        write_script(chat_writer)


def test_slow_model_raises_busy(fake_model, monkeypatch):
    monkeypatch.setenv("LLM_TIMEOUT_SECONDS", "0.2")

    with pytest.raises(WriterBusyError):
        write_script(create_script_writer())


@pytest.mark.parametrize(
    ("reply", "expected_reason"),
    [
        ('{"main_shot": "At the', "Invalid JSON"),
        ({"lines": []}, "main_shot"),
        (build_script("Get 20% off today."), "20%"),
        (build_script("Loaves are $3."), "$3"),
        (build_script(LINE * 20), "word_count"),
    ],
)
def test_invalid_reply_goes_back_with_its_reason(chat_writer, fake_model, reply, expected_reason):
    fake_model.add_reply(reply)
    fake_model.add_reply(build_script())

    draft = write_script(chat_writer)

    assert expected_reason in fake_model.requests[1].json["messages"][-1]["content"]
    assert draft.lines[0].text == "This loaf takes three days."


def test_second_broken_reply_raises(chat_writer, fake_model):
    fake_model.add_reply("{")
    fake_model.add_reply("Sure! Here is your script.")

    with pytest.raises(WriterError, match="attempt_count=2"):
        write_script(chat_writer)


@pytest.mark.parametrize("response", [Response("<html>"), Response(status=401)])
def test_response_that_is_no_completion_raises(chat_writer, fake_model, response):
    fake_model.responses.append(response)

    with pytest.raises(WriterError):
        write_script(chat_writer)


def test_price_from_the_brand_is_accepted(chat_writer, fake_model):
    fake_model.add_reply(build_script("A loaf is $4.50."))

    assert write_script(chat_writer).lines[0].text == "A loaf is $4.50."


def test_line_break_inside_a_line_is_removed(chat_writer, fake_model):
    fake_model.add_reply(build_script("Three days.\nOne loaf."))

    assert write_script(chat_writer).lines[0].text == "Three days. One loaf."


def test_new_hook_changes_only_the_first_line(chat_writer, fake_model):
    fake_model.add_reply({"hook": "Why wait?"})

    lines = chat_writer.rewrite_script(BRAND, ["Hello.", LINE], RewriteGoal.NEW_HOOK)

    assert [line.text for line in lines] == ["Why wait?", LINE]


def test_rewrite_that_is_not_shorter_is_requested_again(chat_writer, fake_model):
    fake_model.add_reply({"lines": [{"text": LINE, "source_index": 0}]})
    fake_model.add_reply({"lines": [{"text": "We chill it.", "source_index": 0}]})

    [line] = chat_writer.rewrite_script(BRAND, [LINE], RewriteGoal.SHORTER)

    assert line.text == "We chill it."


def test_captions_that_lack_a_platform_are_requested_again(chat_writer, fake_model):
    fake_model.add_reply({"captions": [{"platform": "youtube", "text": "Bread."}]})
    fake_model.add_reply({"captions": [{"platform": "tiktok", "text": "Slow bread."}]})

    captions = chat_writer.write_captions(BRAND, "Sourdough", LINE, [Platform.TIKTOK])

    assert captions == {Platform.TIKTOK: "Slow bread."}


def test_no_base_url_gives_no_writer(monkeypatch):
    monkeypatch.delenv("LLM_BASE_URL", raising=False)

    assert create_script_writer() is None


def test_missing_model_setting_is_named(fake_model, monkeypatch):
    monkeypatch.delenv("LLM_MODEL")

    with pytest.raises(ValueError, match="LLM_MODEL"):
        create_script_writer()
