import pytest
from sqlalchemy import select

from takelark.database import db
from takelark.posts.models import Delivery
from takelark.posts.videos import describe_video
from tests.fixtures.publishing import VIDEO_CONTENT


@pytest.fixture
def video_url(schedule_post, run_scheduler):
    schedule_post("instagram")
    run_scheduler(tick_count=1)
    return describe_video(db.session.scalars(select(Delivery)).one()).url


def test_byte_range_is_served(anonymous_client, video_url):
    response = anonymous_client.get(video_url, headers={"Range": "bytes=100-199"})

    assert response.status_code == 206
    assert response.headers["Content-Range"] == f"bytes 100-199/{len(VIDEO_CONTENT)}"
    assert response.data == VIDEO_CONTENT[100:200]


def test_range_past_the_end_is_refused(anonymous_client, video_url):
    headers = {"Range": f"bytes={len(VIDEO_CONTENT)}-"}

    assert anonymous_client.get(video_url, headers=headers).status_code == 416


def test_altered_signature_is_refused(anonymous_client, video_url):
    assert anonymous_client.get(video_url.replace(".mp4", "abcd.mp4")).status_code == 404


def test_url_stops_working_once_the_post_is_published(anonymous_client, video_url, run_scheduler):
    run_scheduler()

    assert anonymous_client.get(video_url).status_code == 404
