import uuid


def test_script_edit_keeps_the_owners_changes(client, shoot_id, ingest_asset):
    shoot_path = f"/shoots/{shoot_id}"
    client.put(shoot_path, json={"script": "Fresh bread every morning."})
    ingest_asset()
    words = client.get(f"{shoot_path}/transcript").json["words"]
    content = {"words": {words[0]["id"]: {"isDeleted": True}, words[1]["id"]: {"text": "buns"}}}
    body = {"baseVersion": 0, "idempotencyKey": str(uuid.uuid4()), "content": content}
    client.put(f"{shoot_path}/edit", json=body)

    client.put(shoot_path, json={"script": "Good morning!\nWarm bread every morning."})

    overrides = client.get(f"{shoot_path}/edit").json["content"]["words"]
    words = client.get(f"{shoot_path}/transcript").json["words"]
    assert {word["text"]: overrides[word["id"]] for word in words if word["id"] in overrides} == {
        "Fresh": {"isDeleted": True},
        "bread": {"text": "buns"},
    }
