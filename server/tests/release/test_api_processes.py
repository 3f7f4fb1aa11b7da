import re
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack

import pytest
import requests

from tests.fixtures.sockets import open_socket
from tests.release.account import build_export_request
from tests.release.deployment import read_procfile
from tests.release.processes import suspend_process, wait_until

pytestmark = pytest.mark.release


def list_api_process_ids(deployment):
    log = "".join(deployment.processes["web"].lines)
    return [int(text) for text in re.findall(r"Booting worker with pid: (\d+)", log)][-2:]


def test_event_of_one_api_process_reaches_a_socket_on_the_other(account, deployment):
    first_id, second_id = list_api_process_ids(deployment)

    def save_on_the_first_process():
        with suspend_process(second_id):
            return account.save_shoot(title="Evening bake")

    with ExitStack() as stack:
        with suspend_process(first_id):
            events = stack.enter_context(open_socket(deployment.url, account.token))
        # Repeated, since a process subscribes to Redis a moment after its first socket opens.
        wait_until(lambda: save_on_the_first_process() and not events.empty())

    assert events.get()[0] == "change"


def test_api_killed_during_an_export_request_charges_its_retry_once(account, clip_id, deployment):
    request = ("POST", f"/shoots/{account.shoot_id}/renders", build_export_request(clip_id))
    with (
        ThreadPoolExecutor() as executor,
        deployment.database_proxy.pause_at(rb"INSERT INTO renders") as insertion,
    ):
        response = executor.submit(account.send_request, *request)
        insertion.wait_until_reached()
        deployment.processes["web"].restart()
    deployment.wait_until_ready()

    render_id = account.call_api(*request)["id"]

    assert isinstance(response.exception(), requests.ConnectionError)
    assert account.wait_for_result(f"/renders/{render_id}")["state"] == "done"
    assert account.list_credit_changes() == [("render", -2)]


@pytest.mark.parametrize("name", ["release", "web", "media", "beat"])
def test_process_without_a_setting_exits_with_one_line(name, deployment):
    result = deployment.run_command(read_procfile()[name], SECRET_KEY="")

    lines = [line for line in result.stderr.splitlines() if "Starting gunicorn" not in line]
    assert (result.returncode, lines) == (1, ["Takelark cannot start: SECRET_KEY is not set"])
