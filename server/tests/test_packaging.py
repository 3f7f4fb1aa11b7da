"""The server deploys without dev/ and without the development dependencies."""

import ast
import sys
import tomllib
from importlib.metadata import packages_distributions

from packaging.utils import canonicalize_name

from tests.release.deployment import SERVER_DIRECTORY, read_procfile


def list_imported_packages():
    names = set()
    for path in (SERVER_DIRECTORY / "takelark").rglob("*.py"):
        for node in ast.walk(ast.parse(path.read_text())):
            if isinstance(node, ast.Import):
                names.update(alias.name for alias in node.names)
            elif isinstance(node, ast.ImportFrom):
                names.add(node.module)
    return {name.partition(".")[0] for name in names}


def test_server_imports_only_locked_release_dependencies():
    lock = tomllib.loads((SERVER_DIRECTORY / "poetry.lock").read_text())
    release_names = {entry["name"] for entry in lock["package"] if "main" in entry["groups"]}
    release_packages = {
        package
        for package, distribution_names in packages_distributions().items()
        if release_names.intersection(map(canonicalize_name, distribution_names))
    }

    assert list_imported_packages() - release_packages - sys.stdlib_module_names == {"takelark"}


def test_procfile_has_a_worker_for_every_queue(migrated_app):
    celery = migrated_app.extensions["celery"]
    tasks = [task for name, task in celery.tasks.items() if name.startswith("takelark.")]
    worker_commands = [command for command in read_procfile().values() if "worker" in command]

    consumed_queues = {command[command.index("--queues") + 1] for command in worker_commands}

    default_queue = celery.conf.task_default_queue
    assert consumed_queues == {getattr(task, "queue", default_queue) for task in tasks}
