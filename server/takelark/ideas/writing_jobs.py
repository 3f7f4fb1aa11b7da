"""Creates writing jobs and charges for them. The caller commits, then enqueues the job."""

import uuid
from itertools import groupby
from typing import Any

from sqlalchemy import select

from takelark.billing.catalog import PaidAction
from takelark.billing.ledger import charge_credits
from takelark.brands.service import find_brand
from takelark.database import db, get_owned_record
from takelark.errors import ApiError
from takelark.ideas.models import Idea, WritingJob, WritingKind
from takelark.integrations.publishers.interface import Platform
from takelark.integrations.writing.interface import RewriteGoal
from takelark.jobs import UNFINISHED_STATES
from takelark.locks import lock_key
from takelark.services import get_services
from takelark.shoots.models import Shoot, ShootSource
from takelark.shoots.schemas import ShootRequest
from takelark.shoots.service import create_shoot
from takelark.shoots.transcripts import get_transcript

UNAVAILABLE_MESSAGE = "AI writing isn't available right now. You can still write your own."
MIN_SHORTENED_WORD_COUNT = 20
MAX_CAPTION_SOURCE_LENGTH = 4000


def create_writing_job(
    user_id: uuid.UUID,
    job_id: uuid.UUID,
    kind: WritingKind,
    parameters: dict[str, Any],
    shoot_id: uuid.UUID | None = None,
) -> WritingJob:
    """Add a job. A repeated `job_id`, or a request like one in progress, returns that job."""
    if get_services().script_writer is None:
        raise ApiError(409, "writing_unavailable", UNAVAILABLE_MESSAGE)
    if find_brand(user_id) is None:
        raise ApiError(409, "brand_required", "Set up your brand first.")
    lock_key(f"writing:{user_id}")
    if db.session.get(WritingJob, job_id) is not None:
        return get_owned_record(WritingJob, job_id, user_id)
    latest_job = find_latest_job(user_id, kind, shoot_id)
    if latest_job and latest_job.state in UNFINISHED_STATES and latest_job.parameters == parameters:
        return latest_job
    job = WritingJob(
        id=job_id, user_id=user_id, kind=kind, shoot_id=shoot_id, parameters=parameters
    )
    if kind is not WritingKind.CAPTIONS:
        charge_credits(user_id, PaidAction(kind), job.charge_key)
    db.session.add(job)
    return job


def create_script_job(shoot: Shoot, job_id: uuid.UUID, title: str, summary: str) -> WritingJob:
    if shoot.script.strip() and db.session.get(WritingJob, job_id) is None:
        raise ApiError(409, "script_exists", "This shoot already has a script.")
    parameters = {"title": title, "summary": summary}
    return create_writing_job(shoot.user_id, job_id, WritingKind.SCRIPT, parameters, shoot.id)


def create_rewrite_job(shoot: Shoot, job_id: uuid.UUID, goal: RewriteGoal) -> WritingJob:
    word_count = len(shoot.script.split())
    if word_count == 0:
        raise ApiError(409, "script_required", "Write a script first.")
    if goal is RewriteGoal.SHORTER and word_count < MIN_SHORTENED_WORD_COUNT:
        raise ApiError(409, "script_too_short", "This script is already very short.")
    parameters = {"goal": goal, "script": shoot.script}
    return create_writing_job(shoot.user_id, job_id, WritingKind.REWRITE, parameters, shoot.id)


def create_captions_job(shoot: Shoot, job_id: uuid.UUID, platforms: list[Platform]) -> WritingJob:
    script = shoot.script.strip() or _get_spoken_text(shoot)
    parameters = {
        "title": shoot.title,
        "script": script[:MAX_CAPTION_SOURCE_LENGTH],
        "platforms": platforms,
    }
    return create_writing_job(shoot.user_id, job_id, WritingKind.CAPTIONS, parameters, shoot.id)


def create_idea_shoot(user_id: uuid.UUID, idea_id: uuid.UUID) -> tuple[Shoot, WritingJob | None]:
    """Return the idea's shoot. A new one comes with a script job, if the server has a writer."""
    idea = get_owned_record(Idea, idea_id, user_id, for_update=True)
    if shoot := db.session.scalar(select(Shoot).where(Shoot.idea_id == idea_id)):
        return shoot, None
    fields = ShootRequest(title=idea.title)
    if get_services().script_writer is None:
        return create_shoot(user_id, fields, idea_id=idea_id), None
    shoot = create_shoot(user_id, fields, source=ShootSource.AI, idea_id=idea_id)
    return shoot, create_script_job(shoot, uuid.uuid4(), idea.title, idea.summary)


def find_latest_job(
    user_id: uuid.UUID, kind: WritingKind, shoot_id: uuid.UUID | None
) -> WritingJob | None:
    return db.session.scalar(
        select(WritingJob)
        .filter_by(user_id=user_id, kind=kind, shoot_id=shoot_id)
        .order_by(WritingJob.created_at.desc())
        .limit(1)
    )


def _get_spoken_text(shoot: Shoot) -> str:
    """Return the words that the auto-cut keeps, one sentence to a line."""
    words = [word for word in get_transcript(shoot).words if word.text and not word.cut_reason]
    sentences = groupby(words, key=lambda word: word.sentence_id)
    return "\n".join(" ".join(word.text for word in sentence) for _, sentence in sentences)
