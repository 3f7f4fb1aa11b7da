from functools import partial
from unittest.mock import Mock

import pytest

from dev.writer.template_writer import TemplateWriter
from tests.contract.records import Records


@pytest.fixture
def create_records(
    ingest_asset, photo_content, create_finished_render, clip_content, platform_transport
):
    return partial(
        Records,
        ingest_photo=partial(ingest_asset, photo_content),
        create_finished_render=partial(create_finished_render, content=clip_content),
    )


@pytest.fixture
def records(create_records, client, owner, services, monkeypatch):
    monkeypatch.setattr(services, "script_writer", TemplateWriter())
    return create_records(client, owner.id)


@pytest.fixture
def other_records(create_records, other_client, other_owner):
    return create_records(other_client, other_owner.id)


@pytest.fixture
def stop_clock(services, monkeypatch):
    return lambda: monkeypatch.setattr(services, "clock", Mock(return_value=services.clock()))
