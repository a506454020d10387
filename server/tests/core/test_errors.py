import pytest

from crewday.core.limits import MAX_JSON_BYTES

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_message_is_in_the_language_of_the_request(member_client):
    response = await member_client.get("/devices", headers={"Accept-Language": "ko-KR,en;q=0.5"})

    assert response.json() == {"code": "admin_required", "message": "관리자만 할 수 있어요."}


async def test_field_error_names_the_limit(admin_client):
    response = await admin_client.post("/departments", json={"name": "x" * 256})

    assert response.status_code == 422
    assert response.json()["fieldErrors"] == {"name": "This is too long. The limit is 255 characters."}


@pytest.mark.parametrize("escape", [r"\u0000", r"\ud800"])
async def test_text_that_cannot_be_stored_is_refused(admin_client, escape):
    response = await admin_client.post("/departments", content=f'{{"name": "a{escape}"}}', headers=JSON_HEADERS)

    assert response.json()["fieldErrors"] == {"name": "This contains a character that can’t be saved."}


@pytest.mark.parametrize("content", [b"{", b"\xff\xfe\xfd", b""])
async def test_malformed_json_returns_422(admin_client, content):
    response = await admin_client.post("/departments", content=content, headers=JSON_HEADERS)

    assert response.status_code == 422


async def test_oversized_request_gets_the_json_error_body(admin_client):
    response = await admin_client.post("/departments", json={"name": "x" * MAX_JSON_BYTES})

    assert response.status_code == 413
    assert response.json() == {"code": "request_too_large", "message": "This is too large to send. The limit is 1 MB."}


async def test_unknown_route_gets_the_json_error_body(anonymous_client):
    assert (await anonymous_client.get("/unknown")).json()["code"] == "not_found"


async def test_responses_are_not_cacheable(member_client):
    assert (await member_client.get("/me")).headers["Cache-Control"] == "no-store"
