from tests.helpers import read_error


async def test_unknown_route_uses_the_error_format(guest):
    response = await guest.get("/unknown")

    assert response.json() == {"code": "http_404", "message": "Not Found", "details": {}}


async def test_validation_error_does_not_echo_the_input(guest):
    response = await guest.post("/auth/verify", json={"email": "rider@example.com", "code": "123-45-6789"})

    assert read_error(response) == (422, "invalid_input")
    assert "6789" not in response.text


async def test_oversized_body_is_refused_before_authentication(guest):
    headers = {"Content-Type": "multipart/form-data; boundary=boundary", "Content-Length": str(2 * 1024**3)}

    response = await guest.post("/media", content=b"", headers=headers)

    assert read_error(response) == (413, "file_too_large")
