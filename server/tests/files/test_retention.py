from datetime import timedelta

from takelark.features import SCHEDULE
from takelark.services import get_current_time
from tests.fixtures.publishing import VIDEO_CONTENT, advance_clock


def test_video_of_a_scheduled_post_outlasts_every_periodic_task(
    app, client, create_finished_render, schedule_post
):
    render = create_finished_render()
    scheduled_at = get_current_time() + timedelta(days=365)
    schedule_post("youtube", render=render, scheduledAt=scheduled_at.isoformat())

    # Twice, since one task schedules a deletion and another performs it.
    for _ in range(2):
        advance_clock(days=180)
        for task_name in SCHEDULE:
            app.extensions["celery"].tasks[task_name]()

    video_url = client.get(f"/renders/{render.id}").json["videoUrl"]
    assert client.get(video_url).data == VIDEO_CONTENT
