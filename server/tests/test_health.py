from unittest.mock import Mock

from tests.fixtures.shoots import record_statements


def test_health_does_not_query_the_database(anonymous_client):
    with record_statements() as statements:
        response = anonymous_client.get("/health")

    assert (response.json, statements) == ({"status": "ok"}, [])


def test_server_with_its_dependencies_is_ready(anonymous_client):
    assert anonymous_client.get("/ready").status_code == 200


def test_readiness_names_the_unavailable_dependency(anonymous_client, services, monkeypatch):
    monkeypatch.setattr(services.storage, "list_files", Mock(side_effect=ConnectionError))

    response = anonymous_client.get("/ready")

    assert (response.status_code, response.json["message"]) == (503, "Unavailable: storage")
