def test_unknown_route_returns_the_error_shape(anonymous_client):
    response = anonymous_client.get("/unknown")

    assert response.status_code == 404
    assert response.json.keys() == {"code", "message", "fields"}


def test_json_past_the_recursion_limit_is_a_bad_request(anonymous_client):
    response = anonymous_client.post("/auth/code", data="[" * 100_000 + "]" * 100_000)

    assert response.status_code == 400
