"""The release entry point, for Gunicorn, `celery --app` and `flask --app`."""

from takelark.release import create_release_app

app = create_release_app()
celery = app.extensions["celery"]
