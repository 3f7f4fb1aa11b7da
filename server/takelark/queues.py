"""The Celery application and its queues."""

import logging
from collections.abc import Mapping
from datetime import timedelta
from typing import Any

from celery import Celery, Task
from celery.signals import worker_process_init
from flask import Flask
from kombu.exceptions import OperationalError

from takelark.database import db
from takelark.settings import REDIS_TIMEOUT_SECONDS, Settings

# Each queue has its own worker, so that a long render never delays a post or a sign-in code.
MEDIA_QUEUE = "media"
OUTBOUND_QUEUE = "outbound"
PRERENDER_QUEUE = "prerender"
PROBE_QUEUE = "probe"
PUBLISHING_QUEUE = "publishing"
WRITING_QUEUE = "writing"

TASK_TIME_LIMIT_SECONDS = 2 * 60 * 60

logger = logging.getLogger(__name__)


def create_celery(
    app: Flask, settings: Settings, schedule: Mapping[str, timedelta]
) -> "Celery[Any]":
    """Build the Celery application. `schedule` maps each periodic task's name to its interval."""

    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    def discard_inherited_connections(**_: Any) -> None:
        with app.app_context():
            db.engine.dispose(close=False)

    worker_process_init.connect(discard_inherited_connections, weak=False)

    celery = Celery("takelark", broker=settings.redis_url, task_cls=AppContextTask)
    celery.conf.update(
        task_default_queue=OUTBOUND_QUEUE,
        task_ignore_result=True,
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        task_soft_time_limit=TASK_TIME_LIMIT_SECONDS,
        # The soft limit cannot interrupt native code.
        task_time_limit=TASK_TIME_LIMIT_SECONDS + 60,
        worker_prefetch_multiplier=1,
        broker_connection_max_retries=None,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_namespace}:",
            # A task that outlasts this timeout is delivered a second time.
            "visibility_timeout": 2 * TASK_TIME_LIMIT_SECONDS,
            # A request that enqueues a task must not wait for Redis to return.
            "max_retries": 0,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
        },
        beat_schedule={
            name: {"task": name, "schedule": interval} for name, interval in schedule.items()
        },
    )
    celery.set_default()
    return celery


def enqueue_task(task: "Task[..., Any]", *args: object) -> None:
    """Send `task` to its queue. Commit its row first: if Redis is down, a sweep sends it later."""
    try:
        task.apply_async(args, retry=False)
    except OperationalError:
        logger.warning("Broker unavailable, task=%s left to the sweep", task.name)
