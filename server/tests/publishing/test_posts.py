import uuid
from datetime import timedelta

import pytest

from takelark.accounts.tasks import send_sign_in_code
from takelark.outbox.tasks import sweep_outbox
from takelark.posts.tasks import deliver_post, dispatch_due_deliveries, mail_failed_posts
from takelark.services import get_current_time
from tests.fixtures.publishing import (
    POST_OPTIONS,
    advance_clock,
    connect_account,
    get_delivery,
    get_social_account,
    list_live_posts,
    revoke_access,
)


def put_new_post(client, body):
    return client.put(f"/posts/{uuid.uuid4()}", json=body)


@pytest.fixture
def failed_post_id(client, schedule_post, run_scheduler):
    post_id = schedule_post("linkedin")
    revoke_access(client, "linkedin")
    run_scheduler()
    return post_id


def test_post_is_not_dispatched_before_its_time(schedule_post, queued_tasks):
    schedule_post("instagram")
    queued_tasks.clear()
    advance_clock(minutes=10)

    dispatch_due_deliveries()

    assert not queued_tasks


def test_lost_queue_message_is_sent_again(client, schedule_post, queued_tasks, run_scheduler):
    post_id = schedule_post("instagram")
    advance_clock(minutes=20)
    dispatch_due_deliveries()
    queued_tasks.clear()

    run_scheduler()

    assert get_delivery(client, post_id)["state"] == "published"


def test_uploads_do_not_share_a_queue_with_sign_in_mail(app):
    default_queue = app.extensions["celery"].conf.task_default_queue

    assert deliver_post.queue != getattr(send_sign_in_code, "queue", default_queue)


def test_time_under_ten_minutes_ahead_is_refused(client, build_post_request):
    scheduled_at = (get_current_time() + timedelta(minutes=9, seconds=59)).isoformat()

    response = put_new_post(client, build_post_request("instagram", scheduledAt=scheduled_at))

    assert response.json["code"] == "time_too_soon"


@pytest.mark.parametrize(
    ("platform", "render_fields", "expected_message"),
    [
        ("facebook", {"duration_ms": 90_001}, "Facebook takes videos up to 1:30."),
        ("youtube", {"duration_ms": 180_001}, "YouTube takes videos up to 3:00."),
        ("instagram", {"duration_ms": 2999}, "Instagram needs a longer video."),
        ("instagram", {"size_bytes": 300_000_001}, "Instagram takes videos up to 300 MB."),
        ("instagram", {"state": "running"}, "Wait for the export to finish."),
    ],
)
def test_unsuitable_video_is_refused(
    client, build_post_request, create_finished_render, platform, render_fields, expected_message
):
    body = build_post_request(platform, render=create_finished_render(**render_fields))

    assert put_new_post(client, body).json["message"] == expected_message


@pytest.mark.parametrize(
    ("platform", "fields"),
    [
        ("tiktok", {"caption": "🍞" * 1101}),
        ("youtube", {"caption": "é" * 2501}),
        ("youtube", {"captions": {"youtube": "We <3 bread"}}),
        ("instagram", {"caption": "#bread " * 31}),
        ("tiktok", {"options": {}}),
        ("youtube", {"options": {}}),
        ("youtube", {"options": {"youtube": POST_OPTIONS["youtube"] | {"title": "a > b"}}}),
        ("tiktok", {"options": {"tiktok": {"privacy": "SELF_ONLY", "isBrandedContent": True}}}),
    ],
)
def test_content_that_the_platform_would_refuse_is_refused(
    client, build_post_request, platform, fields
):
    response = put_new_post(client, build_post_request(platform, **fields))

    assert response.json["code"] == "content_refused"


def test_override_replaces_the_caption_on_one_platform(client, schedule_post, run_scheduler):
    schedule_post("instagram", "linkedin", caption="Shared", captions={"linkedin": "Formal"})

    run_scheduler()

    captions = {post["platform"]: post["caption"] for post in list_live_posts(client)}
    assert captions == {"instagram": "Shared", "linkedin": "Formal"}


def test_repeated_request_schedules_one_post(client, build_post_request, run_scheduler):
    path, body = f"/posts/{uuid.uuid4()}", build_post_request("instagram")
    client.put(path, json=body)
    client.put(path, json=body)

    run_scheduler()

    assert len(list_live_posts(client)) == 1


def test_caption_can_be_edited_in_the_last_ten_minutes(client, build_post_request):
    path, body = f"/posts/{uuid.uuid4()}", build_post_request("instagram")
    client.put(path, json=body)
    advance_clock(minutes=10)

    assert client.put(path, json=body | {"caption": "Corrected"}).json["caption"] == "Corrected"


def test_post_cannot_be_edited_once_it_is_publishing(
    client, schedule_post, build_post_request, run_scheduler
):
    post_id = schedule_post("instagram")
    run_scheduler(tick_count=1)

    response = client.put(f"/posts/{post_id}", json=build_post_request("instagram"))

    assert response.json["code"] == "post_not_editable"


def test_account_of_another_owner_cannot_be_posted_to(client, other_client, build_post_request):
    body = build_post_request(accountIds=[connect_account(other_client, "instagram")])

    assert put_new_post(client, body).status_code == 404


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("GET", ""), ("DELETE", ""), ("POST", "/cancel"), ("POST", "/retry"), ("POST", "/dismiss")],
)
def test_post_is_hidden_from_another_owner(other_client, schedule_post, method, suffix):
    path = f"/posts/{schedule_post('instagram')}{suffix}"

    assert other_client.open(path, method=method).status_code == 404


def test_cancelled_post_is_not_published(client, schedule_post, run_scheduler):
    client.post(f"/posts/{schedule_post('instagram')}/cancel")

    run_scheduler()

    assert list_live_posts(client) == []


def test_sent_post_cannot_be_cancelled(client, schedule_post, run_scheduler):
    post_id = schedule_post("tiktok")
    run_scheduler(tick_count=1)

    assert client.post(f"/posts/{post_id}/cancel").json["code"] == "post_already_sent"


def test_scheduled_post_cannot_be_removed(client, schedule_post):
    assert client.delete(f"/posts/{schedule_post('instagram')}").json["code"] == "post_pending"


def test_retry_is_refused_before_reconnecting(client, failed_post_id):
    assert client.post(f"/posts/{failed_post_id}/retry").json["code"] == "post_not_retryable"


def test_second_retry_is_refused(client, failed_post_id, run_scheduler):
    connect_account(client, "linkedin")
    client.post(f"/posts/{failed_post_id}/retry")
    revoke_access(client, "linkedin")
    run_scheduler()
    connect_account(client, "linkedin")

    assert client.post(f"/posts/{failed_post_id}/retry").json["code"] == "post_not_retryable"


def test_failure_is_mailed_once(failed_post_id, owner, services):
    mail_failed_posts()
    mail_failed_posts()
    sweep_outbox()

    (message,) = services.mailer.list_messages(owner.email)
    assert "LinkedIn: Reconnect account" in message["body"]


def test_failed_post_is_listed(client, failed_post_id):
    assert [post["id"] for post in client.get("/failed-posts").json["items"]] == [failed_post_id]


def test_dismissed_failure_is_not_listed(client, failed_post_id):
    client.post(f"/posts/{failed_post_id}/dismiss")

    assert client.get("/failed-posts").json["items"] == []


def test_disconnecting_cancels_only_the_delivery_to_that_account(client, schedule_post):
    post_id = schedule_post("instagram", "youtube")

    client.delete(f"/connections/{get_social_account(client, 'instagram')['id']}")

    deliveries = client.get(f"/posts/{post_id}").json["deliveries"]
    assert [delivery["state"] for delivery in deliveries] == ["cancelled", "scheduled"]


def test_deleting_the_owner_stops_the_scheduled_post(client, schedule_post, run_scheduler):
    schedule_post("instagram")

    assert client.delete("/account").status_code == 204
    run_scheduler()

    assert list_live_posts(client) == []


def test_shoot_with_a_scheduled_post_cannot_be_deleted(
    client, create_finished_render, schedule_post
):
    render = create_finished_render()
    schedule_post("instagram", render=render)

    assert client.delete(f"/shoots/{render.shoot_id}").json["code"] == "shoot_has_pending_post"


def test_published_post_outlives_its_shoot(
    client, create_finished_render, schedule_post, run_scheduler
):
    render = create_finished_render()
    post_id = schedule_post("instagram", render=render)
    run_scheduler()

    client.delete(f"/shoots/{render.shoot_id}")

    post = client.get(f"/posts/{post_id}").json
    assert (post["title"], post["state"], post["render"]) == ("Sourdough", "published", None)
