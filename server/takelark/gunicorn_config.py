"""Usage: gunicorn --config python:takelark.gunicorn_config"""

from takelark.release import load_configuration

wsgi_app = "takelark.entry:app"
workers = 2
worker_class = "gthread"
# Each open Socket.IO connection holds a thread.
threads = 500
# Open sockets never finish, so every shutdown waits this long.
graceful_timeout = 15
# Forked copies of the application would share a Socket.IO host id and drop each other's events.
preload_app = False
control_socket_disable = True


def on_starting(_arbiter: object) -> None:
    """Exit for a faulty setting here, since Gunicorn restarts a worker that exits."""
    load_configuration()
