"""Serves a delivery's video from PUBLIC_URL, since TikTok downloads only from a verified domain."""

import uuid
from collections.abc import Iterator
from functools import partial

from flask import Response, abort
from itsdangerous import BadSignature, Signer
from werkzeug.datastructures import Range

from takelark.database import db
from takelark.errors import NotFoundError
from takelark.integrations.publishers.interface import Video
from takelark.media.timeline import FRAME_RATE
from takelark.posts.models import Delivery, PostState
from takelark.services import get_services, get_settings

BLOCK_SIZE_BYTES = 4 * 1024 * 1024


def describe_video(delivery: Delivery) -> Video | None:
    """Return None if the shoot has been deleted."""
    render = delivery.post.render
    if not (render and render.output_key and render.size_bytes):
        return None
    token = _create_signer().sign(delivery.id.hex).decode()
    return Video(
        url=f"{get_settings().public_url}/post-videos/{token}.mp4",
        size_bytes=render.size_bytes,
        duration_ms=render.duration_ms,
        cover_ms=render.cover_frame * 1000 // FRAME_RATE,
        read_range=partial(get_services().storage.read_range, render.output_key),
    )


def create_video_response(token: str, requested_range: Range | None) -> Response:
    video = _get_publishing_video(token)
    response = Response(mimetype="video/mp4")
    start_byte, end_byte = 0, video.size_bytes
    if requested_range:
        byte_range = requested_range.range_for_length(video.size_bytes)
        if byte_range is None:
            abort(416)
        start_byte, end_byte = byte_range
        response.status_code = 206
        response.content_range = requested_range.make_content_range(video.size_bytes)
    response.response = _read_blocks(video, start_byte, end_byte)
    response.content_length = end_byte - start_byte
    response.accept_ranges = "bytes"
    # A CDN that compresses the file breaks ranged reads.
    response.headers["Cache-Control"] = "no-store, no-transform"
    return response


def _get_publishing_video(token: str) -> Video:
    """A video's address works only while its delivery is publishing."""
    try:
        delivery_id = uuid.UUID(_create_signer().unsign(token).decode())
    except BadSignature:
        raise NotFoundError from None
    delivery = db.session.get(Delivery, delivery_id)
    if delivery and delivery.state is PostState.PUBLISHING and (video := describe_video(delivery)):
        return video
    raise NotFoundError


def _read_blocks(video: Video, start_byte: int, end_byte: int) -> Iterator[bytes]:
    for offset in range(start_byte, end_byte, BLOCK_SIZE_BYTES):
        yield video.read_range(offset, min(BLOCK_SIZE_BYTES, end_byte - offset))


def _create_signer() -> Signer:
    return Signer(get_settings().secret_key.get_secret_value(), salt="post-video")
