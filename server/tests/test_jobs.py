import uuid
from unittest.mock import Mock

import pytest
from sqlalchemy import delete, select, text, update

from takelark.assets.models import IngestJob
from takelark.database import db, get_owned_record
from takelark.jobs import SWEEP_INTERVAL, JobState, PermanentJobError, run_job, try_lock_record
from takelark.renders.models import Render
from takelark.renders.rendering import execute_render
from takelark.shoots.models import Shoot
from tests.fixtures.renders import post_render
from tests.fixtures.shoots import upload_asset


@pytest.fixture
def job(client, shoot_id):
    upload_asset(client, shoot_id, b"footage", fileName="original")
    return db.session.scalars(select(IngestJob)).one()


def execute_on_another_connection(statement):
    with db.engine.begin() as connection:
        connection.execute(statement)


def test_finished_job_does_not_run_again(job):
    execute = Mock()

    run_job(IngestJob, job.id, execute)
    run_job(IngestJob, job.id, execute)

    assert (job.state, execute.call_count) == (JobState.DONE, 1)


def test_job_that_another_worker_holds_is_skipped(job):
    with try_lock_record(job.id):
        run_job(IngestJob, job.id, Mock())

    assert job.attempt_count == 0


def test_transient_error_leaves_the_job_unfinished(job):
    with pytest.raises(ConnectionError):
        run_job(IngestJob, job.id, Mock(side_effect=ConnectionError))

    assert (job.state, job.attempt_count) == (JobState.RUNNING, 1)


def test_duplicate_message_after_a_transient_error_spends_no_attempt(job):
    with pytest.raises(ConnectionError):
        run_job(IngestJob, job.id, Mock(side_effect=ConnectionError))

    run_job(IngestJob, job.id, Mock(side_effect=ConnectionError))

    assert job.attempt_count == 1


def test_job_runs_again_after_the_retry_delay(job, services):
    with pytest.raises(ConnectionError):
        run_job(IngestJob, job.id, Mock(side_effect=ConnectionError))
    services.clock.advance_time(SWEEP_INTERVAL)

    run_job(IngestJob, job.id, Mock())

    assert job.state == JobState.DONE


def test_permanent_error_discards_the_changes_of_the_attempt(job):
    def rename_and_fail(job):
        job.asset.file_name = "changed"
        raise PermanentJobError("This file is damaged.")

    run_job(IngestJob, job.id, rename_and_fail)

    assert (job.error, job.asset.file_name) == ("This file is damaged.", "original")


def test_attempt_that_finishes_second_is_discarded(job):
    def finish_second(job):
        execute_on_another_connection(update(IngestJob).values(state=JobState.DONE))
        job.asset.file_name = "changed"

    assert run_job(IngestJob, job.id, finish_second) is None
    assert job.asset.file_name == "original"


def test_error_of_a_deleted_job_is_ignored(job):
    def delete_and_fail(_job):
        execute_on_another_connection(delete(IngestJob))
        raise FileNotFoundError

    assert run_job(IngestJob, job.id, delete_and_fail) is None


def test_asset_read_just_before_its_job_finished_is_still_processing(job):
    asset = job.asset
    execute_on_another_connection(update(IngestJob).values(state=JobState.DONE))

    db.session.refresh(job, ["state"])

    assert asset.state == "processing"


def test_render_finishes_while_a_request_holds_its_shoot(client, shoot_id, exportable_timeline):
    render_id = uuid.UUID(post_render(client, shoot_id, exportable_timeline).json["id"])

    def execute_with_lock_timeout(render):
        execute_render(render)
        db.session.connection().execute(text("SET LOCAL lock_timeout = '1s'"))

    with db.engine.begin() as connection:
        connection.execute(select(Shoot.id).with_for_update())
        render = run_job(Render, render_id, execute_with_lock_timeout)

    assert render.state == JobState.DONE


def test_locked_shoot_does_not_block_a_foreign_key_check(owner, shoot_id):
    get_owned_record(Shoot, shoot_id, owner.id, for_update=True)
    key_share_query = select(Shoot.id).with_for_update(read=True, key_share=True, skip_locked=True)

    with db.engine.begin() as connection:
        assert connection.scalar(key_share_query) is not None
