from datetime import timedelta

from celery import shared_task

from takelark.files.deletion import delete_due_files
from takelark.files.scratch import delete_orphaned_directories
from takelark.queues import MEDIA_QUEUE


@shared_task(queue=MEDIA_QUEUE)
def sweep_files() -> None:
    delete_orphaned_directories()
    delete_due_files()


SCHEDULE = {sweep_files.name: timedelta(seconds=30)}
