"""The Transcript. It is rebuilt on the first read after its inputs change, so it is never stale."""

import hashlib
import uuid
from collections.abc import Sequence
from typing import Any

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from takelark.assets.models import Asset
from takelark.assets.queries import ASSET_ORDER, IS_IN_TRANSCRIPT
from takelark.database import db
from takelark.shoots.models import Shoot, Transcript
from takelark.shoots.schemas import TranscriptResponse
from takelark.speech.transcript import build_transcript
from takelark.speech.words import Word


def get_transcript(shoot: Shoot) -> TranscriptResponse:
    """Return the transcript of `shoot`. The caller commits, to keep a rebuilt one."""
    asset_ids = db.session.scalars(
        select(Asset.id)
        .join(Shoot)
        .where(Shoot.id == shoot.id, IS_IN_TRANSCRIPT)
        .order_by(*ASSET_ORDER)
    ).all()
    version = hashlib.sha256(f"{asset_ids}{shoot.script}".encode()).hexdigest()
    words = db.session.scalar(
        select(Transcript.words).filter_by(shoot_id=shoot.id, version=version)
    )
    if words is None:
        words = _build_words(asset_ids, shoot.script)
        values = {"version": version, "words": words}
        db.session.execute(
            insert(Transcript)
            .values(user_id=shoot.user_id, shoot_id=shoot.id, **values)
            .on_conflict_do_update(index_elements=[Transcript.shoot_id], set_=values)
        )
    return TranscriptResponse(version=version, asset_ids=asset_ids, words=words)


def _build_words(asset_ids: Sequence[uuid.UUID], script: str) -> list[dict[str, Any]]:
    rows = db.session.execute(select(Asset.id, Asset.words).where(Asset.id.in_(asset_ids)))
    takes = [
        (str(asset_id), [Word.model_validate(word) for word in words])
        for asset_id, words in sorted(rows, key=lambda row: asset_ids.index(row.id))
    ]
    return [word.model_dump() for word in build_transcript(takes, script)]
