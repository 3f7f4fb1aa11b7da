"""Registers every module in tests/fixtures as a plugin."""

from pathlib import Path

FIXTURE_PATHS = sorted((Path(__file__).parent / "fixtures").glob("*.py"))

pytest_plugins = [f"tests.fixtures.{path.stem}" for path in FIXTURE_PATHS]
