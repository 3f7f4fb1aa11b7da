import socket
import traceback

import pytest
from pydantic import ValidationError

from takelark.integrations.publishers.errors import ErrorKind, PlatformError
from takelark.integrations.publishers.factory import PublisherSettings, create_publishers
from takelark.integrations.publishers.linkedin import escape_commentary
from takelark.integrations.publishers.meta import create_graph_error
from takelark.integrations.publishers.transport import Transport, parse_oauth_error


def test_only_a_platform_with_credentials_gets_a_publisher():
    settings = PublisherSettings(youtube_client_id="id", youtube_client_secret="secret")

    assert list(create_publishers(settings)) == ["youtube"]


def test_client_id_without_its_secret_names_the_setting():
    with pytest.raises(ValidationError, match="TIKTOK_CLIENT_SECRET"):
        PublisherSettings(tiktok_client_id="id")


def test_network_error_does_not_reveal_the_token():
    query = {"access_token": "private-value"}
    # A bound socket that does not listen refuses every connection.
    with socket.socket() as closed_socket, pytest.raises(PlatformError) as error_info:
        closed_socket.bind(("127.0.0.1", 0))
        url = f"http://127.0.0.1:{closed_socket.getsockname()[1]}"
        Transport().send_request("GET", url, parse_oauth_error, params=query)

    assert "private-value" not in "".join(traceback.format_exception(error_info.value))


def test_fake_platforms_answer_only_on_loopback(anonymous_client):
    environ = {"REMOTE_ADDR": "192.0.2.1"}

    assert anonymous_client.get("/dev/platforms/api/posts", environ_base=environ).status_code == 404


def test_linkedin_escaping_keeps_only_real_hashtags():
    assert escape_commentary("#bread is #1 in C# (really)") == r"#bread is \#1 in C\# \(really\)"


@pytest.mark.parametrize(
    ("code", "subcode", "expected_kind"),
    [
        (9007, 2207027, ErrorKind.TRANSIENT),
        (9004, 2207052, ErrorKind.TRANSIENT),
        (4, 2207051, ErrorKind.OUTCOME_UNKNOWN),
        (200, None, ErrorKind.RECONNECT),
        (100, None, ErrorKind.PERMANENT),
    ],
)
def test_graph_error_is_classified_by_subcode_then_code(code, subcode, expected_kind):
    assert create_graph_error(code, subcode).kind is expected_kind
