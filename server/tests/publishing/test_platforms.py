"""Each real client against its fake platform, through the scheduler."""

import random
import re
import zlib

import pytest

from takelark.integrations.publishers.interface import Platform
from tests.fixtures.publishing import (
    add_fault,
    advance_clock,
    connect_account,
    get_delivery,
    get_social_account,
    list_live_posts,
    revoke_access,
)

for_each_platform = pytest.mark.parametrize("platform", list(Platform))

PERMALINK_PATTERNS = {
    "instagram": r"www\.instagram\.com/reel/\d+/",
    "tiktok": r"www\.tiktok\.com/@ryeandrise",
    "youtube": r"www\.youtube\.com/shorts/\d+",
    "linkedin": r"www\.linkedin\.com/feed/update/urn:li:ugcPost:\d+",
    "facebook": r"www\.facebook\.com/reel/\d+",
}


@for_each_platform
def test_due_post_is_published_with_its_permalink(client, schedule_post, run_scheduler, platform):
    post_id = schedule_post(platform)

    run_scheduler()

    delivery = get_delivery(client, post_id)
    assert delivery["state"] == "published"
    assert re.search(f"/{PERMALINK_PATTERNS[platform]}$", delivery["permalink"])


@for_each_platform
def test_video_of_several_chunks_arrives_intact(
    client, create_finished_render, schedule_post, run_scheduler, platform
):
    content = random.Random(1).randbytes(9_000_001)
    schedule_post(platform, render=create_finished_render(content=content))

    run_scheduler()

    assert [post["checksum"] for post in list_live_posts(client)] == [zlib.crc32(content)]


@for_each_platform
def test_caption_arrives_as_typed(client, schedule_post, run_scheduler, platform):
    caption = (
        "Café (50% off) & more 🍞\n@maya [a_b] *{c}* \\ ~|# #1 #bakery https://a.example/?x=1#y"
    )
    schedule_post(platform, caption=caption)

    run_scheduler()

    assert [post["caption"] for post in list_live_posts(client)] == [caption]


@for_each_platform
def test_revoked_token_fails_the_post_and_expires_the_account(
    client, schedule_post, run_scheduler, platform
):
    post_id = schedule_post(platform)
    revoke_access(client, platform)

    run_scheduler()

    delivery = get_delivery(client, post_id)
    assert (delivery["state"], delivery["reason"]) == ("failed", "Reconnect account")
    assert get_social_account(client, platform)["status"] == "expired"


@for_each_platform
def test_token_revoked_during_publishing_gives_one_post_after_the_retry(
    client, schedule_post, run_scheduler, platform
):
    post_id = schedule_post(platform)
    run_scheduler(tick_count=1)
    revoke_access(client, platform)
    run_scheduler()

    connect_account(client, platform)
    client.post(f"/posts/{post_id}/retry")
    run_scheduler()

    assert get_delivery(client, post_id)["state"] == "published"
    assert len(list_live_posts(client)) == 1


@pytest.mark.parametrize("platform", ["tiktok", "youtube"])
def test_expired_access_token_is_refreshed(client, schedule_post, run_scheduler, platform):
    post_id = schedule_post(platform)
    advance_clock(days=2)

    run_scheduler()

    assert get_delivery(client, post_id)["state"] == "published"


@for_each_platform
def test_rate_limited_post_is_published_once_later(client, schedule_post, run_scheduler, platform):
    post_id = schedule_post(platform)
    add_fault(client, platform, "rate_limit")

    run_scheduler(tick_count=8)

    assert get_delivery(client, post_id)["state"] == "published"
    assert len(list_live_posts(client)) == 1


@pytest.mark.parametrize("platform", ["instagram", "tiktok", "youtube", "linkedin"])
def test_daily_limit_delays_the_post_and_says_why(client, schedule_post, run_scheduler, platform):
    post_id = schedule_post(platform)
    add_fault(client, platform, "daily_limit")

    run_scheduler(tick_count=3)

    delivery = get_delivery(client, post_id)
    assert delivery["state"] == "publishing"
    assert "daily limit" in delivery["reason"]


@for_each_platform
def test_rejected_video_fails_permanently(client, schedule_post, run_scheduler, platform):
    post_id = schedule_post(platform)
    add_fault(client, platform, "video_rejected")

    run_scheduler()

    delivery = get_delivery(client, post_id)
    assert (delivery["errorKind"], delivery["isRetryable"]) == ("permanent", False)
    assert delivery["reason"].startswith("The video was refused.")


@pytest.mark.parametrize(
    ("platform", "expected_outcome"),
    [
        ("instagram", ("published", None)),
        ("youtube", ("published", None)),
        ("facebook", ("published", None)),
        ("tiktok", ("failed", "outcome_unknown")),
        ("linkedin", ("failed", "outcome_unknown")),
    ],
)
def test_error_after_publishing_is_not_sent_again(
    client, schedule_post, run_scheduler, platform, expected_outcome
):
    post_id = schedule_post(platform)
    add_fault(client, platform, "error_after_publishing")

    run_scheduler()

    delivery = get_delivery(client, post_id)
    assert (delivery["state"], delivery["errorKind"]) == expected_outcome
    assert len(list_live_posts(client)) == 1


def test_public_tiktok_post_gets_its_permalink_after_moderation(
    client, schedule_post, run_scheduler
):
    post_id = schedule_post("tiktok", options={"tiktok": {"privacy": "PUBLIC_TO_EVERYONE"}})

    run_scheduler()

    assert re.search(r"/@ryeandrise/video/\d{19}$", get_delivery(client, post_id)["permalink"])


def test_failed_permalink_read_leaves_the_post_published(client, schedule_post, run_scheduler):
    post_id = schedule_post("tiktok", options={"tiktok": {"privacy": "PUBLIC_TO_EVERYONE"}})
    run_scheduler(tick_count=3)
    revoke_access(client, "tiktok")

    run_scheduler()

    assert get_delivery(client, post_id)["state"] == "published"


def test_tiktok_interactions_need_both_the_owner_and_the_creator_setting(
    client, schedule_post, run_scheduler
):
    tiktok = {"privacy": "SELF_ONLY", "isCommentAllowed": True, "isStitchAllowed": True}
    schedule_post("tiktok", options={"tiktok": tiktok})

    run_scheduler()

    fields = list_live_posts(client)[0]["fields"]
    disabled_names = [name for name in ("comment", "duet", "stitch") if fields[f"disable_{name}"]]
    assert disabled_names == ["duet", "stitch"]


def test_youtube_receives_the_title_and_the_audience(client, schedule_post, run_scheduler):
    schedule_post("youtube")

    run_scheduler()

    assert list_live_posts(client)[0]["fields"] == {
        "title": "Sourdough",
        "privacyStatus": "unlisted",
        "selfDeclaredMadeForKids": False,
    }
