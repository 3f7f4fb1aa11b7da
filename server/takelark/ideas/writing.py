"""Runs a writing job. No transaction stays open while the writer works, which can take minutes."""

import logging
import re
from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import select

from takelark.billing.ledger import refund_charge
from takelark.brands.service import find_brand
from takelark.database import db
from takelark.ideas.models import Idea, IdeaSource, WritingJob, WritingKind
from takelark.ideas.schemas import Rewrite
from takelark.ideas.writing_jobs import UNAVAILABLE_MESSAGE
from takelark.integrations.publishers.interface import Platform
from takelark.integrations.writing.interface import (
    IDEA_BATCH_SIZE,
    BrandProfile,
    IdeaDraft,
    RewriteGoal,
    ScriptWriter,
    WriterBusyError,
    WriterError,
)
from takelark.jobs import PermanentJobError
from takelark.services import get_current_time, get_services
from takelark.shoots.models import Shoot
from takelark.shoots.schemas import ShootRequest, Shot
from takelark.shoots.service import update_shoot

MAX_IDEA_ROUND_COUNT = 3
ARTICLES = {"a", "an", "the"}

logger = logging.getLogger(__name__)


def execute_writing_job(job: WritingJob) -> None:
    writer = get_services().script_writer
    if writer is None:
        raise PermanentJobError(UNAVAILABLE_MESSAGE)
    write_result = {
        WritingKind.IDEAS: _write_ideas,
        WritingKind.SCRIPT: _write_script,
        WritingKind.REWRITE: _write_rewrite,
        WritingKind.CAPTIONS: _write_captions,
    }[job.kind]
    try:
        write_result(job, writer, BrandProfile.model_validate(find_brand(job.user_id)))
    except WriterError as error:
        logger.warning("Writer failed for job id=%s: %s", job.id, error)
        if isinstance(error, WriterBusyError):
            raise PermanentJobError("The writer is busy. Try again in a minute.") from error
        raise PermanentJobError("We couldn't write that. Please try again.") from error


def _write_ideas(job: WritingJob, writer: ScriptWriter, brand: BrandProfile) -> None:
    topic = job.parameters["topic"]
    earlier_titles = db.session.scalars(
        select(Idea.title).where(Idea.user_id == job.user_id).order_by(Idea.created_at.desc())
    ).all()
    db.session.commit()
    drafts = _collect_new_ideas(writer, brand, topic, earlier_titles)
    if not drafts:
        raise PermanentJobError("We couldn't find a new angle. Try another topic.")
    if len(drafts) < IDEA_BATCH_SIZE:
        refund_charge(job.user_id, job.charge_key)
    now = get_current_time()
    # Descending times keep the writer's order in a list that shows the newest first.
    db.session.add_all(
        Idea(
            user_id=job.user_id,
            source=IdeaSource.AI,
            created_at=now - timedelta(microseconds=index),
            **draft.model_dump(),
        )
        for index, draft in enumerate(drafts)
    )


def _collect_new_ideas(
    writer: ScriptWriter, brand: BrandProfile, topic: str, earlier_titles: Sequence[str]
) -> list[IdeaDraft]:
    used_keys = {_get_title_key(title) for title in earlier_titles}
    drafts: list[IdeaDraft] = []
    for _ in range(MAX_IDEA_ROUND_COUNT):
        titles = [*(draft.title for draft in drafts), *earlier_titles]
        for draft in writer.write_ideas(brand, topic, titles):
            if (key := _get_title_key(draft.title)) not in used_keys:
                used_keys.add(key)
                drafts.append(draft)
        if len(drafts) >= IDEA_BATCH_SIZE:
            break
    return drafts[:IDEA_BATCH_SIZE]


def _get_title_key(title: str) -> frozenset[str]:
    """Return a key that ignores case, punctuation, articles and word order."""
    return frozenset(re.findall(r"\w+", title.casefold())) - ARTICLES


def _write_script(job: WritingJob, writer: ScriptWriter, brand: BrandProfile) -> None:
    title, summary = job.parameters["title"], job.parameters["summary"]
    pace_wpm = _lock_shoot(job).pace_wpm
    db.session.commit()
    draft = writer.write_script(brand, title, summary, pace_wpm)
    shoot = _lock_shoot(job)
    if shoot.script.strip():
        raise PermanentJobError("You started your own script, so we kept it.")
    broll_shots = [
        Shot(kind="broll", description=line.broll, script_line_index=index)
        for index, line in enumerate(draft.lines)
        if line.broll
    ]
    changes = ShootRequest(
        title=shoot.title or title,
        script="\n".join(line.text for line in draft.lines),
        shot_list=[Shot(kind="main", description=draft.main_shot), *broll_shots],
    )
    update_shoot(shoot, changes)


def _write_rewrite(job: WritingJob, writer: ScriptWriter, brand: BrandProfile) -> None:
    parameters = job.parameters
    db.session.commit()
    base_lines = parameters["script"].split("\n")
    spoken_indexes = [index for index, line in enumerate(base_lines) if line.strip()]
    spoken_lines = [base_lines[index] for index in spoken_indexes]
    lines = writer.rewrite_script(brand, spoken_lines, RewriteGoal(parameters["goal"]))
    base_indexes = [spoken_indexes[min(line.source_index, len(spoken_lines) - 1)] for line in lines]
    job.rewrite = Rewrite(
        base_script=parameters["script"],
        script="\n".join(line.text for line in lines),
        line_indexes=[_find_nearest_index(base_indexes, index) for index in range(len(base_lines))],
    ).model_dump()


def _find_nearest_index(values: Sequence[int], target: int) -> int:
    return min(range(len(values)), key=lambda index: abs(values[index] - target))


def _write_captions(job: WritingJob, writer: ScriptWriter, brand: BrandProfile) -> None:
    parameters = job.parameters
    db.session.commit()
    platforms = [Platform(name) for name in parameters["platforms"]]
    captions = writer.write_captions(brand, parameters["title"], parameters["script"], platforms)
    job.captions = {platform.value: text for platform, text in captions.items()}


def _lock_shoot(job: WritingJob) -> Shoot:
    shoot = db.session.scalar(select(Shoot).where(Shoot.id == job.shoot_id).with_for_update())
    if shoot is None:
        raise PermanentJobError("This shoot was deleted.")
    return shoot
