import uuid
from datetime import timedelta

from celery import shared_task

from takelark.events import publish_notice
from takelark.jobs import SWEEP_INTERVAL, JobState, run_job, sweep_jobs
from takelark.queues import MEDIA_QUEUE, PRERENDER_QUEUE, PROBE_QUEUE, enqueue_task
from takelark.renders.chunks import delete_idle_chunks
from takelark.renders.models import CoverJob, Prerender, Render
from takelark.renders.rendering import execute_cover_job, execute_prerender, execute_render
from takelark.renders.service import publish_render_change, refund_render


@shared_task(queue=MEDIA_QUEUE)
def run_render(render_id: uuid.UUID) -> None:
    if render := run_job(Render, render_id, execute_render, on_failure=refund_render):
        publish_render_change(render)
        link_path = f"/shoots/{render.shoot_id}/export"
        publish_notice(render.user_id, _describe_result(render), link_path)


@shared_task(queue=PROBE_QUEUE)
def run_cover_job(job_id: uuid.UUID) -> None:
    if job := run_job(CoverJob, job_id, execute_cover_job):
        publish_render_change(job.render)


@shared_task(queue=PRERENDER_QUEUE)
def run_prerender(prerender_id: uuid.UUID) -> None:
    run_job(Prerender, prerender_id, execute_prerender)


def enqueue_render_jobs(render: Render) -> None:
    if render.state == JobState.QUEUED:
        enqueue_task(run_render, render.id)
    for job in render.cover_jobs:
        if job.state == JobState.QUEUED:
            enqueue_task(run_cover_job, job.id)


@shared_task
def sweep_render_jobs() -> None:
    sweep_jobs(Render, run_render)
    sweep_jobs(CoverJob, run_cover_job)
    sweep_jobs(Prerender, run_prerender)


@shared_task(queue=PRERENDER_QUEUE)
def sweep_chunks() -> None:
    delete_idle_chunks()


def _describe_result(render: Render) -> str:
    name = f"“{render.title}”" if render.title else "Your video"
    if render.state == JobState.DONE:
        return f"{name} is ready to post."
    return f"{name} didn't export. Your credits are back."


SCHEDULE = {
    sweep_render_jobs.name: SWEEP_INTERVAL,
    sweep_chunks.name: timedelta(hours=1),
}
