from uuid import uuid4


def test_refused_request_has_an_id(client):
    assert len(client.get("/students").headers["X-Request-ID"]) == 32


def test_request_id_of_the_proxy_is_kept(client):
    request_id = uuid4().hex

    response = client.get("/health", headers={"X-Request-ID": request_id})

    assert response.headers["X-Request-ID"] == request_id


def test_request_id_with_free_text_is_replaced(client):
    response = client.get("/health", headers={"X-Request-ID": "Maya Okafor"})

    assert "Okafor" not in response.headers["X-Request-ID"]
