import os
import subprocess
from contextlib import ExitStack
from zipfile import ZipFile

import pytest

from tests.release.account import create_account
from tests.release.deployment import SERVER_DIRECTORY, Deployment


@pytest.fixture(scope="package")
def installation_environment(tmp_path_factory):
    """Selects the server to run: a new wheel, or the one that RELEASE_PYTHON has installed."""
    if "RELEASE_PYTHON" in os.environ:
        return {}
    directory = tmp_path_factory.mktemp("wheel")
    build_command = ["poetry", "build", "--format", "wheel", "--output", directory]
    subprocess.run(build_command, cwd=SERVER_DIRECTORY, check=True)
    with ZipFile(next(directory.glob("*.whl"))) as wheel:
        wheel.extractall(directory)
    return {"PYTHONPATH": str(directory)}


@pytest.fixture(scope="package")
def deployment(installation_environment, tmp_path_factory):
    with ExitStack() as stack:
        yield Deployment(stack, tmp_path_factory.mktemp("release"), installation_environment)


@pytest.fixture(autouse=True)
def print_server_log(deployment):
    """Pytest shows this output for a test that fails."""
    line_counts = {name: len(process.lines) for name, process in deployment.processes.items()}
    yield
    for name, process in deployment.processes.items():
        for line in process.lines[line_counts[name] :][-20:]:
            print(f"{name}: {line}", end="")


@pytest.fixture
def account(deployment):
    return create_account(deployment)


@pytest.fixture
def clip_id(account, clip_content):
    """An ingested clip in the account's shoot."""
    asset_id = account.upload_asset(clip_content, role="broll")
    assert account.wait_for_result(f"/assets/{asset_id}")["state"] == "ready"
    return asset_id
