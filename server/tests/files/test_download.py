import pytest

from tests.support.files import upload_file, upload_photo
from tests.support.media import build_photo, build_video, is_scene_upright, read_photo_location, read_video_location
from tests.support.records import get_refusal
from tests.support.reports import build_report, create_report

ROUTE_SUFFIXES = ["", "/thumbnail", "/display"]


@pytest.mark.parametrize("suffix", ROUTE_SUFFIXES)
async def test_unattached_file_is_hidden_from_colleague(member_client, colleague_client, suffix):
    file = await upload_photo(member_client)

    assert (await colleague_client.get(f"/files/{file['id']}{suffix}")).status_code == 404


@pytest.mark.parametrize("suffix", ROUTE_SUFFIXES)
async def test_attached_file_is_readable_only_with_its_record(
    member_client, colleague_client, admin_client, other_company, anonymous_client, suffix
):
    file = await upload_photo(member_client)
    await create_report(member_client, colleague_client, fileIds=[file["id"]])
    clients = [colleague_client, admin_client, other_company.admin_client, anonymous_client]

    responses = [await client.get(f"/files/{file['id']}{suffix}") for client in clients]

    assert [response.status_code for response in responses] == [200, 404, 404, 401]


@pytest.mark.parametrize(
    ("build_content", "read_location"), [(build_photo, read_photo_location), (build_video, read_video_location)]
)
async def test_recipient_downloads_copy_without_location(member_client, colleague_client, build_content, read_location):
    file = await upload_file(member_client, build_content(has_location=True))
    await create_report(member_client, colleague_client, fileIds=[file["id"]])

    response = await colleague_client.get(f"/files/{file['id']}")

    assert read_location(response.content) == {}


async def test_attached_heic_is_described_and_served_as_jpeg(member_client, colleague_client):
    file = await upload_file(member_client, build_photo(image_format="HEIF"), "IMG_5195.HEIC")
    report = await create_report(member_client, colleague_client, fileIds=[file["id"]])

    response = await colleague_client.get(f"/files/{file['id']}")

    expected = {"name": "IMG_5195.jpg", "mime": "image/jpeg", "size": len(response.content)}
    assert report["attachments"][0].items() >= expected.items()
    assert response.headers["content-type"] == "image/jpeg"


async def test_attaching_damaged_photo_with_location_returns_422(member_client, colleague_client):
    file = await upload_file(member_client, build_photo(has_location=True)[:1500], "damaged.jpg")

    response = await member_client.post("/reports", json=build_report(colleague_client, fileIds=[file["id"]]))

    assert get_refusal(response) == (422, "file_location_unremovable")
    assert "damaged.jpg" in response.json()["message"]


@pytest.mark.parametrize("variant", ["thumbnail", "display"])
async def test_preview_of_heic_is_upright_jpeg(member_client, variant):
    file = await upload_file(member_client, build_photo(image_format="HEIF", orientation=6))

    response = await member_client.get(f"/files/{file['id']}/{variant}")

    assert response.headers["content-type"] == "image/jpeg"
    assert is_scene_upright(response.content)


@pytest.mark.parametrize(
    ("range_header", "expected_status", "expected_content", "expected_content_range"),
    [
        ("bytes=0-1", 206, b"01", "bytes 0-1/10"),
        ("bytes=7-", 206, b"789", "bytes 7-9/10"),
        ("bytes=-2", 206, b"89", "bytes 8-9/10"),
        ("bytes=8-99", 206, b"89", "bytes 8-9/10"),
        ("bytes=-99", 206, b"0123456789", "bytes 0-9/10"),
        ("bytes=10-", 416, b"", "bytes */10"),
        ("bytes=0-1,4-5", 200, b"0123456789", None),
        ("bytes=first", 200, b"0123456789", None),
    ],
)
async def test_range_request(member_client, range_header, expected_status, expected_content, expected_content_range):
    file = await upload_file(member_client, b"0123456789")

    response = await member_client.get(f"/files/{file['id']}", headers={"Range": range_header})

    assert (response.status_code, response.content) == (expected_status, expected_content)
    assert response.headers.get("content-range") == expected_content_range


@pytest.mark.parametrize(
    ("content", "name"),
    [
        (b"<!DOCTYPE html><script>alert(1)</script>", "page.html"),
        (b'<svg xmlns="http://www.w3.org/2000/svg"><script>alert(1)</script></svg>', "logo.svg"),
        (b'<?xml version="1.0"?><page/>', "page.xml"),
        (b"alert(1)", "script.js"),
    ],
)
async def test_active_content_is_served_inert(member_client, content, name):
    file = await upload_file(member_client, content, name)

    response = await member_client.get(f"/files/{file['id']}")

    assert response.headers["content-type"] in ("application/octet-stream", "text/plain")
    assert response.headers["content-disposition"].startswith("attachment;")
    assert response.headers["x-content-type-options"] == "nosniff"
