from datetime import UTC, date, datetime, timedelta

import pytest

from takelark.database import db
from takelark.ideas.service import create_idea
from takelark.shoots.models import Shoot
from tests.fixtures.shoots import record_statements

NOW = datetime(2027, 3, 1, 10, tzinfo=UTC)
MARCH_PATH = "/calendar?startDate=2027-03-01&endDate=2027-04-01&timeZone=America/New_York"
SUGGESTION_PATH = "/suggestion?timeZone=Europe/London"


@pytest.fixture(autouse=True)
def freeze_clock(services, monkeypatch):
    monkeypatch.setattr(services, "clock", lambda: NOW)


def create_planned_idea(user, planned_date):
    create_idea(user.id, "Planned").planned_date = planned_date


def move_post(client, post_id, target_date, time_zone="Europe/London"):
    return client.post(f"/posts/{post_id}/move", json={"date": target_date, "timeZone": time_zone})


@pytest.mark.parametrize(
    ("scheduled_at", "target_date", "expected_time"),
    [
        pytest.param("2027-03-27T09:00Z", "2027-03-29", "2027-03-29T09:00+01:00", id="spring"),
        pytest.param("2027-10-30T09:00+01:00", "2027-11-01", "2027-11-01T09:00Z", id="autumn"),
    ],
)
def test_move_across_a_daylight_saving_change_keeps_the_local_time(
    client, schedule_post, scheduled_at, target_date, expected_time
):
    post_id = schedule_post("instagram", scheduledAt=scheduled_at)

    moved_post = move_post(client, post_id, target_date).json

    assert datetime.fromisoformat(moved_post["scheduledAt"]) == datetime.fromisoformat(
        expected_time
    )


def test_move_to_a_skipped_local_time_shifts_it_by_the_gap(client, schedule_post):
    post_id = schedule_post("instagram", scheduledAt="2027-03-13T02:30-05:00")

    moved_post = move_post(client, post_id, "2027-03-14", "America/New_York").json

    assert moved_post["scheduledAt"] == "2027-03-14T07:30:00Z"


def test_move_to_a_time_that_has_passed_is_refused(client, schedule_post):
    post_id = schedule_post("instagram", scheduledAt="2027-03-05T09:00Z")

    assert move_post(client, post_id, "2027-03-01").json["code"] == "time_too_soon"


def test_calendar_range_follows_the_local_day(client, schedule_post):
    march_post_id = schedule_post("instagram", scheduledAt="2027-03-31T23:59-04:00")
    schedule_post("instagram", scheduledAt="2027-04-01T00:00-04:00")

    assert [post["id"] for post in client.get(MARCH_PATH).json["posts"]] == [march_post_id]


def test_calendar_lists_only_planned_ideas(client, owner):
    create_idea(owner.id, "Unplanned")
    create_planned_idea(owner, date(2027, 3, 9))

    assert [idea["title"] for idea in client.get(MARCH_PATH).json["ideas"]] == ["Planned"]


def test_calendar_omits_the_entries_of_another_owner(other_client, owner, schedule_post):
    schedule_post("instagram")
    create_planned_idea(owner, date(2027, 3, 9))

    assert other_client.get(MARCH_PATH).json == {"posts": [], "ideas": []}


@pytest.mark.parametrize(
    "path",
    [
        MARCH_PATH.replace("America/New_York", "America"),
        MARCH_PATH.replace("2027-04-01", "2028-04-01"),
        MARCH_PATH.replace("2027-", "0001-"),
    ],
)
def test_invalid_calendar_query_is_refused(client, path):
    assert client.get(path).status_code == 422


@pytest.mark.parametrize("path", [MARCH_PATH, SUGGESTION_PATH, "/finished-videos"])
def test_query_count_does_not_grow_with_the_entries(client, owner, schedule_post, path):
    def count_queries_after_adding(entry_count):
        for _ in range(entry_count):
            create_planned_idea(owner, date(2027, 3, 9))
            schedule_post("instagram", "linkedin")
        with record_statements() as statements:
            assert client.get(path).status_code == 200
        return len(statements)

    assert count_queries_after_adding(1) == count_queries_after_adding(5)


def test_suggestion_prefers_a_finished_video_to_an_idea(client, owner, create_finished_render):
    create_idea(owner.id, "Idea")
    create_finished_render(title="Finished")

    suggestion = client.get(SUGGESTION_PATH).json

    assert (suggestion["render"]["title"], suggestion["idea"]) == ("Finished", None)


def test_suggestion_skips_a_video_that_is_scheduled(client, schedule_post):
    schedule_post("instagram")

    assert client.get(SUGGESTION_PATH).json["render"] is None


def test_suggestion_returns_to_a_video_whose_post_was_cancelled(client, schedule_post):
    client.post(f"/posts/{schedule_post('instagram')}/cancel")

    assert client.get(SUGGESTION_PATH).json["render"]["title"] == "Sourdough"


def test_suggestion_skips_an_idea_that_has_a_shoot(client, owner):
    db.session.add(Shoot(user_id=owner.id, idea_id=create_idea(owner.id, "Used").id))

    assert client.get(SUGGESTION_PATH).json["idea"] is None


def test_suggestion_prefers_a_planned_idea(client, owner):
    create_planned_idea(owner, date(2027, 3, 9))
    create_idea(owner.id, "Unplanned")

    assert client.get(SUGGESTION_PATH).json["idea"]["title"] == "Planned"


def test_suggested_day_is_the_first_without_an_entry(client, owner, schedule_post):
    schedule_post("instagram")
    create_planned_idea(owner, date(2027, 3, 2))

    assert client.get(SUGGESTION_PATH).json["freeDate"] == "2027-03-03"


def test_finished_videos_hold_the_latest_render_of_a_shoot(client, create_finished_render):
    shoot = create_finished_render(requested_at=NOW - timedelta(days=1)).shoot
    latest_render = create_finished_render(shoot=shoot)

    videos = client.get("/finished-videos").json["items"]

    assert [video["id"] for video in videos] == [str(latest_render.id)]
