"""A post is never published twice, wherever a worker dies and however many run."""

import itertools
from concurrent.futures import ThreadPoolExecutor
from contextlib import nullcontext

import pytest
import requests
from sqlalchemy import select

from takelark.database import db
from takelark.integrations.publishers.instagram import InstagramPublisher
from takelark.integrations.publishers.interface import Platform
from takelark.integrations.publishers.meta import parse_graph_error
from takelark.integrations.publishers.transport import PlatformResponse
from takelark.posts.delivery import MAX_ATTEMPT_COUNT
from takelark.posts.models import Delivery
from takelark.posts.tasks import deliver_post
from tests.fixtures.publishing import (
    add_fault,
    advance_clock,
    connect_account,
    get_delivery,
    list_live_posts,
    revoke_access,
)

# The requests of an undisturbed delivery, in order.
STEPS = {
    "instagram": ["create_container", "first_poll", "second_poll", "publish", "read_permalink"],
    "tiktok": ["read_creator", "publish", "first_poll", "second_poll"],
    "youtube": ["start_upload", "probe", "first_chunk", "publish", "first_poll", "second_poll"],
    "linkedin": ["start_upload", "part", "finalize", "first_poll", "second_poll", "publish"],
    "facebook": ["start_upload", "upload", "first_poll", "second_poll", "publish", "third_poll"],
}
# These platforms cannot say afterwards whether the call arrived.
UNVERIFIABLE_STEPS = [("tiktok", "publish"), ("linkedin", "publish")]
VERIFIABLE_STEPS = [
    (platform, step)
    for platform, steps in STEPS.items()
    for step in steps
    if (platform, step) not in UNVERIFIABLE_STEPS
]


class WorkerKilled(BaseException):
    """No `except Exception` catches it, just as none would catch SIGKILL."""


def kill_worker(*_args, **_options):
    raise WorkerKilled


@pytest.fixture(autouse=True)
def use_two_youtube_chunks(monkeypatch):
    monkeypatch.setattr("takelark.integrations.publishers.youtube.CHUNK_SIZE_BYTES", 256 * 1024)


@pytest.fixture
def intercept_step(platform_transport, monkeypatch):
    """Calls `callback` once, before the step's request is sent or after its response."""

    def intercept_request(platform, step, timing, callback):
        send_request = platform_transport.send_request
        request_indexes = itertools.count()

        def send_with_callback(*args, **options):
            is_target = next(request_indexes) == STEPS[platform].index(step)
            if is_target and timing == "before":
                callback()
            response = send_request(*args, **options)
            if is_target and timing == "after":
                callback()
            return response

        monkeypatch.setattr(platform_transport, "send_request", send_with_callback)

    return intercept_request


@pytest.mark.parametrize("timing", ["before", "after"])
@pytest.mark.parametrize(("platform", "step"), VERIFIABLE_STEPS)
def test_crash_gives_exactly_one_post(
    client, schedule_post, run_scheduler, intercept_step, platform, step, timing
):
    post_id = schedule_post(platform)
    intercept_step(platform, step, timing, kill_worker)
    with pytest.raises(WorkerKilled):
        run_scheduler()

    run_scheduler()

    assert get_delivery(client, post_id)["state"] == "published"
    assert len(list_live_posts(client)) == 1


@pytest.mark.parametrize(("timing", "expected_count"), [("before", 0), ("after", 1)])
@pytest.mark.parametrize(("platform", "step"), UNVERIFIABLE_STEPS)
def test_crash_with_an_unknown_outcome_is_not_sent_again(
    client, schedule_post, run_scheduler, intercept_step, platform, step, timing, expected_count
):
    post_id = schedule_post(platform)
    intercept_step(platform, step, timing, kill_worker)
    with pytest.raises(WorkerKilled):
        run_scheduler()

    run_scheduler()

    delivery = get_delivery(client, post_id)
    assert (delivery["errorKind"], delivery["isRetryable"]) == ("outcome_unknown", False)
    assert len(list_live_posts(client)) == expected_count


@pytest.mark.parametrize(
    ("error_type", "expected_state"),
    [(requests.ConnectTimeout, "published"), (requests.ReadTimeout, "failed")],
)
def test_timed_out_publish_call_is_repeated_only_if_it_never_connected(
    client, schedule_post, run_scheduler, monkeypatch, error_type, expected_state
):
    post_id = schedule_post("linkedin")
    send_request, errors = requests.request, [error_type()]

    def fail_first_publish_call(method, url, **options):
        if url.endswith("/rest/posts") and errors:
            raise errors.pop()
        return send_request(method, url, **options)

    monkeypatch.setattr(requests, "request", fail_first_publish_call)
    run_scheduler()

    assert get_delivery(client, post_id)["state"] == expected_state


@pytest.mark.parametrize(("code", "is_ambiguous"), [(1, True), (2, True), (4, False)])
def test_only_internal_graph_errors_may_hide_a_live_post(code, is_ambiguous):
    response = PlatformResponse(400, {}, {"error": {"code": code}})

    assert parse_graph_error(response).is_ambiguous is is_ambiguous


def test_reel_that_matches_two_recent_posts_is_not_sent_again(
    client, schedule_post, run_scheduler, monkeypatch
):
    post_ids = [schedule_post("instagram"), schedule_post("instagram")]
    run_scheduler(tick_count=2)
    with monkeypatch.context() as patch:
        patch.setattr(InstagramPublisher, "_try_recover_post_id", kill_worker)
        for _ in post_ids:
            add_fault(client, "instagram", "error_after_publishing")
            with pytest.raises(WorkerKilled):
                run_scheduler()

    run_scheduler()

    assert len(list_live_posts(client)) == len(post_ids)


def test_crash_before_the_result_is_saved_gives_exactly_one_post(
    client, schedule_post, run_scheduler, monkeypatch
):
    post_id = schedule_post("linkedin")
    run_scheduler(tick_count=2)
    with monkeypatch.context() as patch, pytest.raises(WorkerKilled):
        patch.setattr("takelark.posts.delivery._finish_attempt", kill_worker)
        run_scheduler()

    run_scheduler()

    assert get_delivery(client, post_id)["state"] == "published"
    assert len(list_live_posts(client)) == 1


def test_concurrent_workers_publish_once_to_each_account(client, schedule_post):
    schedule_post(*Platform)
    delivery_ids = sorted(db.session.scalars(select(Delivery.id)).all() * 4)

    with ThreadPoolExecutor(4) as workers:
        for _ in range(5):
            advance_clock(minutes=20)
            list(workers.map(deliver_post, delivery_ids))

    assert sorted(post["platform"] for post in list_live_posts(client)) == sorted(Platform)


@pytest.mark.parametrize("platform", list(STEPS))
def test_worker_that_lost_its_lock_does_not_publish(
    client, schedule_post, run_scheduler, intercept_step, monkeypatch, platform
):
    schedule_post(platform)
    monkeypatch.setattr("takelark.posts.delivery.try_lock_record", lambda _: nullcontext(True))
    step_before_publishing = STEPS[platform][STEPS[platform].index("publish") - 1]
    intercept_step(platform, step_before_publishing, "after", run_scheduler)

    run_scheduler()

    assert len(list_live_posts(client)) == 1


def test_cancelling_during_an_upload_stops_the_post(
    client, schedule_post, run_scheduler, intercept_step
):
    post_id = schedule_post("youtube")
    intercept_step(
        "youtube", "first_chunk", "after", lambda: client.post(f"/posts/{post_id}/cancel")
    )

    run_scheduler()

    assert get_delivery(client, post_id)["state"] == "cancelled"
    assert list_live_posts(client) == []


def test_delivery_that_always_crashes_fails_after_the_attempt_limit(
    client, schedule_post, run_scheduler, platform_transport, monkeypatch
):
    post_id = schedule_post("instagram")
    monkeypatch.setattr(platform_transport, "send_request", kill_worker)
    for _ in range(MAX_ATTEMPT_COUNT):
        with pytest.raises(WorkerKilled):
            run_scheduler()

    run_scheduler()

    assert get_delivery(client, post_id)["state"] == "failed"


def test_retry_after_a_mixed_result_leaves_one_post_on_each_account(
    client, schedule_post, run_scheduler
):
    post_id = schedule_post("instagram", "linkedin", "youtube")
    add_fault(client, "linkedin", "error_after_publishing")
    revoke_access(client, "youtube")
    run_scheduler()

    connect_account(client, "youtube")
    client.post(f"/posts/{post_id}/retry")
    run_scheduler()

    deliveries = client.get(f"/posts/{post_id}").json["deliveries"]
    assert [(item["state"], item["errorKind"]) for item in deliveries] == [
        ("published", None),
        ("failed", "outcome_unknown"),
        ("published", None),
    ]
    platforms = sorted(post["platform"] for post in list_live_posts(client))
    assert platforms == ["instagram", "linkedin", "youtube"]
