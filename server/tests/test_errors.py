def test_unknown_route_returns_the_error_shape(anonymous_client):
    response = anonymous_client.get("/unknown")

    assert response.status_code == 404
    assert response.json.keys() == {"code", "message", "fields"}
