from unittest.mock import Mock

import pytest


@pytest.fixture
def get_transcript(client, shoot_id):
    return lambda: client.get(f"/shoots/{shoot_id}/transcript").json


def get_text(transcript):
    return " ".join(word["text"] for word in transcript["words"])


def test_take_joins_the_transcript_only_after_keep(client, ingest_asset, get_transcript):
    take = ingest_asset(kind="take", isKept=False)
    assert get_transcript()["words"] == []

    client.patch(f"/assets/{take['id']}", json={"isKept": True})

    assert get_text(get_transcript()) == "Fresh bread every morning."


@pytest.mark.parametrize("change", [{"isArchived": True}, {"role": "broll"}])
def test_footage_leaves_and_returns_with_the_same_words(
    client, ingest_asset, get_transcript, change
):
    path = f"/assets/{ingest_asset()['id']}"
    expected = get_transcript()

    client.patch(path, json=change)
    assert get_transcript()["words"] == []

    client.patch(path, json={"isArchived": False, "role": "main"})
    assert get_transcript() == expected


def test_broll_is_transcribed_when_it_becomes_main(
    client, ingest_asset, run_queued_tasks, get_transcript
):
    asset = ingest_asset(role="broll")

    client.patch(f"/assets/{asset['id']}", json={"role": "main"})
    run_queued_tasks()

    assert get_text(get_transcript()) == "Fresh bread every morning."


def test_script_edit_rematches_lines_and_keeps_word_ids(
    client, shoot_id, ingest_asset, get_transcript
):
    ingest_asset()
    expected = [(word["id"], 1) for word in get_transcript()["words"]]

    client.put(f"/shoots/{shoot_id}", json={"script": "Hello there.\nFresh bread every morning."})

    assert [(word["id"], word["scriptLineIndex"]) for word in get_transcript()["words"]] == expected


def test_footage_plays_in_the_asset_order(
    client, shoot_id, ingest_asset, fake_recognizer, get_transcript
):
    ingest_asset()
    fake_recognizer.text = "Come and visit us."
    second_id = ingest_asset()["id"]

    client.put(f"/shoots/{shoot_id}", json={"assetOrder": [second_id]})

    assert get_text(get_transcript()) == "Come and visit us. Fresh bread every morning."


def test_footage_without_speech_is_listed(ingest_asset, fake_recognizer, get_transcript):
    fake_recognizer.text = ""

    asset = ingest_asset()

    assert get_transcript()["assetIds"] == [asset["id"]]


def test_unchanged_transcript_is_not_rebuilt(ingest_asset, get_transcript, monkeypatch):
    ingest_asset()
    expected = get_transcript()

    monkeypatch.setattr("takelark.shoots.transcripts.build_transcript", Mock(return_value=[]))

    assert get_transcript() == expected
