"""Child processes on loopback ports."""

import os
import signal
import socket
import subprocess
import time
from contextlib import contextmanager, suppress
from itertools import count
from threading import Thread

# Only a failing test waits this long.
TIMEOUT_SECONDS = 180
POLL_INTERVAL_SECONDS = 0.25
# Below the ephemeral range, so that no outgoing connection takes a port before its server does.
_candidate_ports = count(20_000 + os.getpid() % 100 * 100)


def find_free_port():
    while True:
        port = next(_candidate_ports)
        with suppress(OSError), socket.create_server(("127.0.0.1", port)):
            return port


def wait_until(get_result, ignored_errors=()):
    """Poll `get_result` and return its first truthy value."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        with suppress(*ignored_errors):
            if result := get_result():
                return result
        time.sleep(POLL_INTERVAL_SECONDS)
    raise TimeoutError(f"no result within timeout_seconds={TIMEOUT_SECONDS}")


@contextmanager
def suspend_process(process_id):
    os.kill(process_id, signal.SIGSTOP)
    try:
        yield
    finally:
        os.kill(process_id, signal.SIGCONT)


class Process:
    """A command in its own process group. `lines` collects its output across restarts."""

    def __init__(self, command, directory, environment=None):
        self.lines = []
        self._command = command
        self._options = {"cwd": directory, "env": environment, "process_group": 0, "text": True}

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *_):
        self.kill()

    def start(self, command_prefix=()):
        self.popen = subprocess.Popen(
            [*command_prefix, *self._command],
            stdin=subprocess.DEVNULL,
            stdout=subprocess.PIPE,
            stderr=subprocess.STDOUT,
            **self._options,
        )
        Thread(target=self._collect_lines, args=[self.popen.stdout], daemon=True).start()

    def kill(self):
        with suppress(ProcessLookupError):
            os.killpg(self.popen.pid, signal.SIGKILL)
        self.popen.wait()

    def restart(self, command_prefix=()):
        self.kill()
        self.start(command_prefix)

    def wait_for_line(self, *texts):
        """Return the first line of output that holds all of `texts`."""

        def find_line():
            assert self.popen.poll() is None, "".join(self.lines[-30:])
            return next((line for line in self.lines if all(text in line for text in texts)), None)

        return wait_until(find_line)

    def _collect_lines(self, stream):
        with stream:
            for line in stream:
                self.lines.append(line)
