"""A valid request for each operation that needs more than its path.

`{name}` stands for that attribute of records.Records, and `{new_name}` for an unused id of the
same kind. Give every id field a placeholder: the access tests put another account's id in each.
"""

RECT = {"x": 0, "y": 0, "width": 100, "height": 100}
LOGO = {"type": "image", "assetId": "{logo_id}", "rect": RECT}
TIMELINE = {
    "schemaVersion": 1,
    "frameCount": 1,
    "clips": [{"assetId": "{asset_id}", "frameCount": 1}],
    "broll": [{"assetId": "{asset_id}", "startFrame": 0, "frameCount": 1}],
    "graphics": [{"startFrame": 0, "frameCount": 1, "elements": [LOGO]}],
}

EXAMPLES = {
    "POST /auth/code": {"json": {"email": "baker@example.com"}},
    "POST /auth/verify": {"json": {"email": "baker@example.com", "code": "{sign_in_code}"}},
    "PUT /brand": {"json": {"name": "Rye", "colors": ["#F4B23E"], "logoAssetId": "{logo_id}"}},
    "PUT /shoots/{shoot_id}": {
        "path": "/shoots/{new_shoot_id}",
        "json": {
            "title": "Buns",
            "script": "Fresh today.",
            "shotList": [{"kind": "main", "description": "The counter", "scriptLineIndex": 0}],
            "assetOrder": ["{asset_id}"],
        },
    },
    "PUT /shoots/{shoot_id}/edit": {
        "json": {"baseVersion": 0, "idempotencyKey": "first", "content": {"layout": "hook"}}
    },
    "POST /assets": {
        "json": {
            "id": "{new_asset_id}",
            "shootId": "{shoot_id}",
            "kind": "video",
            "role": "main",
            "mime": "video/mp4",
            "fileName": "take.mp4",
            "sizeBytes": 100,
        }
    },
    "POST /assets/{asset_id}/complete": {"path": "/assets/{uploading_asset_id}/complete"},
    "PATCH /assets/{asset_id}": {"json": {"role": "broll", "shotIndex": 1}},
    "POST /shoots/{shoot_id}/renders": {
        "json": {"id": "{new_render_id}", "editVersion": 0, "timeline": TIMELINE}
    },
    "POST /shoots/{shoot_id}/prerender": {"json": {"timeline": TIMELINE}},
    "PATCH /renders/{render_id}": {"json": {"coverFrame": 3}},
    "POST /ideas": {"json": {"id": "{new_idea_id}", "title": "Buns"}},
    "PATCH /ideas/{idea_id}": {"json": {"title": "Buns", "plannedDate": "{future_date}"}},
    "POST /idea-batches": {"json": {"id": "{new_job_id}", "topic": "Buns"}},
    "POST /shoots/{shoot_id}/script": {
        "path": "/shoots/{empty_shoot_id}/script",
        "json": {"id": "{new_job_id}", "title": "Buns"},
    },
    "POST /shoots/{shoot_id}/rewrites": {"json": {"id": "{new_job_id}", "goal": "new_hook"}},
    "POST /shoots/{shoot_id}/captions": {"json": {"id": "{new_job_id}", "platforms": ["tiktok"]}},
    "GET /writing-jobs/latest": {"query_string": {"kind": "script", "shootId": "{shoot_id}"}},
    "POST /purchases": {
        "json": {"store": "app_store", "productId": "{pack_name}", "receipt": "{receipt}"}
    },
    "POST /connections/start": {"json": {"platform": "youtube"}},
    "POST /connections/complete": {"json": {"token": "{return_token}"}},
    "GET /calendar": {
        "query_string": {"startDate": "2030-01-01", "endDate": "2030-02-01", "timeZone": "UTC"}
    },
    "GET /suggestion": {"query_string": {"timeZone": "UTC"}},
    "PUT /posts/{post_id}": {
        "path": "/posts/{new_post_id}",
        "json": {
            "renderId": "{render_id}",
            "accountIds": ["{account_id}"],
            "caption": "Fresh today",
            "options": {"tiktok": {"privacy": "SELF_ONLY"}},
            "scheduledAt": "{future_date}T09:00:00Z",
        },
    },
    "POST /posts/{post_id}/move": {"json": {"date": "{future_date}", "timeZone": "UTC"}},
    "POST /posts/{post_id}/retry": {"path": "/posts/{failed_post_id}/retry"},
    "DELETE /posts/{post_id}": {"path": "/posts/{failed_post_id}"},
}
