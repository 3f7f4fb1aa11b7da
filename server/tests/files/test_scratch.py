import os

from takelark.files.scratch import delete_orphaned_directories, open_scratch_directory


def test_next_job_deletes_the_directory_of_a_killed_worker(app, settings):
    orphaned_directory = settings.scratch_directory / "job-killed"
    (orphaned_directory / "chunks").mkdir(parents=True)
    os.utime(orphaned_directory, (0, 0))

    with open_scratch_directory():
        assert not orphaned_directory.exists()


def test_directory_of_a_running_job_is_kept_at_any_age(app):
    with open_scratch_directory() as directory:
        os.utime(directory, (0, 0))

        delete_orphaned_directories()

        assert directory.exists()
