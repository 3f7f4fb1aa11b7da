import re
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from flask.testing import FlaskClient
from sqlalchemy import select

from takelark.accounts.models import SignInCode
from takelark.accounts.tasks import sweep_sign_in_codes
from takelark.billing.ledger import get_credit_balance
from takelark.database import db
from tests.fixtures.application import create_signed_in_client

EMAIL = "baker@example.com"


@pytest.fixture
def request_code(anonymous_client, run_queued_tasks):
    def send_request(email=EMAIL):
        response = anonymous_client.post("/auth/code", json={"email": email})
        run_queued_tasks()
        return response

    return send_request


@pytest.fixture
def list_codes(services):
    def list_mailed_codes(email=EMAIL):
        messages = services.mailer.list_messages(email)
        return [re.search(r"\d{6}", message["body"])[0] for message in messages]

    return list_mailed_codes


@pytest.fixture
def verify_code(anonymous_client):
    return lambda code, email=EMAIL: anonymous_client.post(
        "/auth/verify", json={"email": email, "code": code}
    )


@pytest.fixture
def code(request_code, list_codes):
    request_code()
    return list_codes()[0]


@pytest.fixture
def wrong_code(code):
    return f"{(int(code) + 1) % 10**6:06}"


def test_code_signs_in(code, verify_code, anonymous_client):
    token = verify_code(code).json["token"]

    response = anonymous_client.get("/account", headers={"Authorization": f"Bearer {token}"})

    assert response.json["email"] == EMAIL


def test_signup_credits_are_granted_once(code, verify_code, request_code, list_codes, settings):
    user_id = verify_code(code).json["userId"]
    request_code()

    assert verify_code(list_codes()[-1]).json["userId"] == user_id
    assert get_credit_balance(user_id).pack_credits == settings.signup_credits


def test_email_case_and_spaces_do_not_matter(owner, request_code, list_codes, verify_code):
    request_code("  Owner@Example.COM ")

    response = verify_code(list_codes(owner.email)[0], "OWNER@example.com\n")

    assert response.json["userId"] == str(owner.id)


@pytest.mark.parametrize("email", ["", "baker", "a@example.com\nBcc: b@example.com", "a\0@b.com"])
def test_invalid_email_is_refused(request_code, email):
    assert "email" in request_code(email).json["fields"]


def test_answers_do_not_reveal_an_account(owner, anonymous_client, verify_code):
    def get_answers(email):
        before = verify_code("000000", email)
        request = anonymous_client.post("/auth/code", json={"email": email})
        after = verify_code("000000", email)
        return [(response.status_code, response.data) for response in (before, request, after)]

    assert get_answers(owner.email) == get_answers("nobody@example.com")


def test_code_is_stored_as_a_bcrypt_hash(code):
    assert db.session.scalars(select(SignInCode.code_hash)).one().startswith("$2b$")


def test_code_works_once(code, verify_code):
    verify_code(code)

    assert verify_code(code).json["code"] == "code_expired"


def test_code_works_only_for_its_address(code, verify_code):
    assert verify_code(code, "other@example.com").status_code == 400


def test_code_expires_after_ten_minutes(code, verify_code, services):
    services.clock.advance_time(timedelta(minutes=10))

    assert verify_code(code).json["code"] == "code_expired"


@pytest.mark.parametrize(("guess_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(code, wrong_code, verify_code, guess_count, expected_status):
    for _ in range(guess_count):
        verify_code(wrong_code)

    assert verify_code(code).status_code == expected_status


def test_parallel_guesses_share_the_five_attempts(app, wrong_code):
    def send_guess(_index):
        body = {"email": EMAIL, "code": wrong_code}
        return FlaskClient(app).post("/auth/verify", json=body).json["code"]

    with ThreadPoolExecutor(8) as executor:
        error_codes = list(executor.map(send_guess, range(16)))

    assert error_codes.count("invalid_code") == 5


def test_retried_request_sends_no_second_mail(code, request_code, list_codes):
    assert request_code().status_code == 204
    assert list_codes() == [code]


def test_new_request_revokes_the_previous_code(code, anonymous_client, verify_code, services):
    services.clock.advance_time(timedelta(minutes=1))

    anonymous_client.post("/auth/code", json={"email": EMAIL})

    assert verify_code(code).json["code"] == "invalid_code"


def test_tagged_addresses_share_the_mailbox_limit(request_code):
    statuses = [request_code(f"baker+{index}@example.com").status_code for index in range(6)]

    assert statuses == [204] * 5 + [429]


def test_mailbox_gets_twenty_codes_a_day(request_code, list_codes, services):
    for _ in range(22):
        request_code()
        services.clock.advance_time(timedelta(hours=1))

    assert len(list_codes()) == 20


def test_ip_address_is_rate_limited(anonymous_client):
    responses = [anonymous_client.post("/auth/code", json={}) for _ in range(301)]

    assert "too_many_requests" in {response.json["code"] for response in responses}


def test_sweep_sends_a_code_whose_message_was_lost(
    anonymous_client, queued_tasks, run_queued_tasks, services, list_codes
):
    anonymous_client.post("/auth/code", json={"email": EMAIL})
    queued_tasks.clear()

    services.clock.advance_time(timedelta(minutes=1))
    sweep_sign_in_codes()
    sweep_sign_in_codes()
    run_queued_tasks()

    assert len(list_codes()) == 1


def test_sign_out_revokes_only_its_own_session(app, owner, client):
    second_client = create_signed_in_client(app, owner)

    client.delete("/auth/session")

    assert client.get("/account").status_code == 401
    assert second_client.get("/account").status_code == 200


def test_revoked_session_is_not_reported_as_a_deleted_account(client):
    client.delete("/auth/session")

    assert client.get("/account").json["code"] == "unauthorized"
