"""From sign-in to a finished video, through the release entry."""

import json
import re
import uuid
from types import SimpleNamespace
from urllib.parse import urlsplit

import pytest
import requests

from takelark.outbox.tasks import sweep_outbox
from tests.fixtures.media import approximate_color, build_rect, read_frames, read_header
from tests.fixtures.publishing import parse_query
from tests.release.account import create_account
from tests.release.deployment import SERVER_DIRECTORY
from tests.release.processes import wait_until

pytestmark = pytest.mark.release

DEMO_DIRECTORY = SERVER_DIRECTORY / "dev" / "demo"
DEMO_CONTENT = json.loads((DEMO_DIRECTORY / "content.json").read_text())
FRAME_COUNT = 45
CAPTION_COLOR = "#FF00FF"


def build_graphic(logo_id):
    logo = {"type": "image", "assetId": logo_id, "rect": build_rect(60, 60, 200, 200)}
    # The stem of this letter covers the centre of the frame.
    caption = {
        **{"type": "text", "text": "I", "fontFace": "Montserrat_700Bold", "sizePx": 400},
        **{"centerX": 540, "baselineY": 1100, "color": CAPTION_COLOR},
    }
    return {"startFrame": 0, "frameCount": FRAME_COUNT, "elements": [logo, caption]}


@pytest.fixture(scope="module")
def main_job(deployment, tmp_path_factory):
    account = create_account(deployment)
    logo, take = ((DEMO_DIRECTORY / "media" / name) for name in ("logo.png", "take.mp4"))
    logo_id = account.upload_asset(logo.read_bytes(), shootId=None, role="logo", kind="photo")
    account.call_api("PUT", "/brand", {**DEMO_CONTENT["brand"], "logoAssetId": logo_id})
    account.save_shoot(script="\n".join(DEMO_CONTENT["scriptLines"]))
    take_id = account.upload_asset(take.read_bytes(), kind="take")
    account.wait_for_result(f"/assets/{logo_id}")
    account.wait_for_result(f"/assets/{take_id}")
    render_id = account.start_export(take_id, FRAME_COUNT, graphics=[build_graphic(logo_id)])
    render = account.wait_for_result(f"/renders/{render_id}")
    video_path = tmp_path_factory.mktemp("export") / "video.mp4"
    video_path.write_bytes(requests.get(render["videoUrl"]).content)
    return SimpleNamespace(account=account, render=render, video_path=video_path)


def test_take_is_transcribed(main_job):
    account = main_job.account

    words = account.call_api("GET", f"/shoots/{account.shoot_id}/transcript")["words"]

    kept_text = " ".join(word["text"] for word in words if not word["cutReason"])
    assert "On day three it meets a very hot oven." in kept_text


def test_export_is_a_vertical_video_with_sound(main_job):
    video, audio = read_header(main_job.video_path)["streams"]

    assert (video["width"], video["height"], int(video["nb_frames"])) == (1080, 1920, FRAME_COUNT)
    assert (video["codec_name"], audio["codec_name"]) == ("h264", "aac")


def test_export_has_text_from_the_font_directory(main_job):
    last_frame = read_frames(main_job.video_path, 108, 192)[-1]

    assert tuple(last_frame[96, 54]) == approximate_color(CAPTION_COLOR, tolerance=10)


def test_export_is_charged_once(main_job):
    assert main_job.account.list_credit_changes() == [("render", -2)]


def test_video_is_private_without_its_signature(main_job):
    unsigned_url = urlsplit(main_job.render["videoUrl"])._replace(query="").geturl()

    assert requests.get(unsigned_url).status_code == 403


def test_worker_logs_the_id_of_the_request_that_started_its_job(main_job, deployment):
    line = deployment.processes["media"].wait_for_line(f"Render id={main_job.render['id']} ended")

    assert json.loads(line)["request_id"] == main_job.account.request_id


def test_log_holds_no_token_code_or_signed_url(main_job, deployment):
    account = main_job.account
    callback_url = f"{deployment.url}/connections/tiktok/callback?code=oauth-code"
    requests.get(callback_url, allow_redirects=False)
    account.send_request("GET", "/post-videos/video-token.mp4")
    deployment.processes["web"].wait_for_line("/post-videos/")
    secrets = [
        *(account.token, account.code, account.email, "oauth-code", "video-token"),
        parse_query(main_job.render["videoUrl"])["X-Amz-Signature"],
        deployment.environment["SECRET_KEY"],
        deployment.environment["S3_SECRET_ACCESS_KEY"],
    ]

    log = "".join(line for process in deployment.processes.values() for line in process.lines)

    assert [secret for secret in secrets if re.search(rf"\b{re.escape(secret)}(?!\w)", log)] == []


def test_operator_grants_credits_from_the_command_line(account, deployment):
    command = ["flask", "--app", "takelark.entry", "credits", "grant", account.email, "7"]

    deployment.run_command(command)

    assert account.list_credit_changes() == [("operator_grant", 7)]


def test_outbox_message_reaches_the_mail_server(account, deployment):
    statement = (
        "INSERT INTO outbox_messages (id, user_id, created_at, due_at, subject, body)"
        " VALUES (gen_random_uuid(), %s, now(), now(), 'Reconnect', 'Open Takelark.')"
    )
    deployment.execute_sql(statement, account.user_id)

    deployment.send_periodic_task(sweep_outbox)

    messages = deployment.smtp.handler.messages
    (message,) = wait_until(lambda: [item for item in messages if item["Subject"] == "Reconnect"])
    assert message["To"] == account.email


def test_ideas_come_from_the_configured_model(account, deployment):
    titles = ["Starter", "Folding", "Scoring", "Baking", "Tasting"]
    ideas = [{"category": "Tip", "title": title, "summary": "Show it."} for title in titles]
    deployment.model_server.app.add_reply({"ideas": ideas})
    account.call_api("PUT", "/brand", DEMO_CONTENT["brand"])

    job = account.call_api("POST", "/idea-batches", {"id": str(uuid.uuid4())})
    account.wait_for_result(f"/writing-jobs/{job['id']}")

    assert [idea["title"] for idea in account.call_api("GET", "/ideas")["items"]] == titles


def test_consent_page_has_its_template_and_static_files(deployment):
    redirect_uri = "http://127.0.0.1/callback"
    registration_url = f"{deployment.url}/oauth/register"
    registration = requests.post(registration_url, json={"redirect_uris": [redirect_uri]})
    query = {
        "response_type": "code",
        "client_id": registration.json()["client_id"],
        "redirect_uri": redirect_uri,
        "code_challenge": "c" * 43,
        "code_challenge_method": "S256",
        "resource": f"{deployment.url}/mcp",
    }

    page = requests.get(f"{deployment.url}/oauth/authorize", query, allow_redirects=False)

    paths = re.findall(r'"(/oauth/static/[^"]+)"', page.text)
    assert {requests.get(deployment.url + path).status_code for path in paths} == {200}
