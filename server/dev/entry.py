"""The development entry point, for `flask --app` and `celery --app`."""

import logging

from dev.factory import create_dev_app
from dev.settings import DevSettings
from takelark.speech.configured_model import check_speech_model
from takelark.speech.settings import SpeechSettings

# A line for each request would push the printed sign-in code off the terminal.
logging.getLogger("werkzeug").setLevel(logging.WARNING)

check_speech_model(SpeechSettings())
app = create_dev_app(DevSettings())
celery = app.extensions["celery"]
