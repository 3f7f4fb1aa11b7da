"""The development entry point, for `flask --app` and `celery --app`."""

from dev.factory import create_dev_app
from dev.settings import DevSettings

app = create_dev_app(DevSettings())
celery = app.extensions["celery"]
