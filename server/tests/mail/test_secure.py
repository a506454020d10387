from io import BytesIO

import pytest
from PIL import Image

from crewday.mail.watermark import load_font
from tests.support.files import upload_file, upload_photo
from tests.support.mail import create_mail, post_mail
from tests.support.media import build_pdf, build_spreadsheet
from tests.support.records import get_refusal
from tests.support.reports import build_report


@pytest.fixture
async def secure_mail(member_client, colleague_client):
    """A secure mail with a photo and a PDF of two pages."""
    files = [await upload_photo(member_client), await upload_file(member_client, build_pdf(page_count=2), "lease.pdf")]
    return await create_mail(member_client, colleague_client, secure=True, fileIds=[file["id"] for file in files])


def get_pages_path(mail, file_index):
    return f"/mails/{mail['id']}/files/{mail['fileIds'][file_index]}/pages"


async def test_outside_address_returns_422(member_client):
    response = await post_mail(member_client, to=["carrier@example.org"], secure=True)

    assert get_refusal(response) == (422, "mail_secure_outside_address")


@pytest.mark.parametrize("name", ["budget.xlsx", "damaged.pdf"])
async def test_file_without_pages_returns_422(member_client, colleague_client, name):
    content = {"budget.xlsx": build_spreadsheet(), "damaged.pdf": b"%PDF-1.7\n\xff\x00"}[name]
    file = await upload_file(member_client, content, name)

    response = await post_mail(member_client, colleague_client, secure=True, fileIds=[file["id"]])

    assert get_refusal(response) == (422, "mail_secure_file_unsupported")


async def test_forward_returns_403(colleague_client, unrelated_client, secure_mail):
    response = await post_mail(colleague_client, unrelated_client, forwardedMailId=secure_mail["id"])

    assert get_refusal(response) == (403, "mail_secure_not_forwardable")


@pytest.mark.parametrize("suffix", ["", "/thumbnail", "/display"])
async def test_download_returns_403(colleague_client, secure_mail, suffix):
    response = await colleague_client.get(f"/files/{secure_mail['fileIds'][0]}{suffix}")

    assert get_refusal(response) == (403, "file_view_only")


async def test_attaching_elsewhere_returns_403(colleague_client, unrelated_client, secure_mail):
    response = await colleague_client.post(
        "/reports", json=build_report(unrelated_client, fileIds=secure_mail["fileIds"])
    )

    assert get_refusal(response) == (403, "file_view_only")


async def test_only_sender_downloads_from_rejected_mail(member_client, colleague_client, approver_client):
    file = await upload_photo(member_client)
    fields = {"secure": True, "fileIds": [file["id"]], "approverId": approver_client.member_id}
    mail = await create_mail(member_client, colleague_client, **fields)

    await approver_client.post_json(f"/mails/{mail['id']}/reject", {"reason": "Wrong photo"})

    assert (await member_client.get(f"/files/{file['id']}")).status_code == 200
    assert (await approver_client.get(f"/files/{file['id']}")).status_code == 403


@pytest.mark.parametrize("path", ["/mails", "/notifications", "/search?q=lease"])
async def test_lists_omit_body_text(colleague_client, secure_mail, path):
    response = await colleague_client.get(path)

    assert secure_mail["id"] in response.text
    assert "landlord" not in response.text


@pytest.mark.usefixtures("secure_mail")
async def test_search_does_not_match_body(colleague_client):
    assert await colleague_client.get_items("/search", q="landlord") == []


@pytest.mark.parametrize(("file_index", "page_count"), [(0, 1), (1, 2)])
async def test_each_listed_page_is_an_image(colleague_client, secure_mail, file_index, page_count):
    path = get_pages_path(secure_mail, file_index)

    last_page = await colleague_client.get(f"{path}/{page_count - 1}")

    assert len((await colleague_client.get_json(path))["pages"]) == page_count
    assert Image.open(BytesIO(last_page.content)).format == "JPEG"
    assert (await colleague_client.get(f"{path}/{page_count}")).status_code == 404


@pytest.mark.parametrize("is_thumbnail", [False, True])
@pytest.mark.parametrize("file_index", [0, 1])
async def test_page_differs_by_viewer(member_client, colleague_client, secure_mail, file_index, is_thumbnail):
    path = f"{get_pages_path(secure_mail, file_index)}/0?isThumbnail={is_thumbnail}"

    pages = [(await client.get(path)).content for client in (colleague_client, colleague_client, member_client)]

    assert pages[0] == pages[1] != pages[2]


async def test_mail_and_pages_are_not_cacheable(colleague_client, secure_mail):
    for path in (f"/mails/{secure_mail['id']}", f"{get_pages_path(secure_mail, 0)}/0"):
        assert (await colleague_client.get(path)).headers["Cache-Control"] == "no-store"


async def test_pages_are_404_without_access(unrelated_client, other_company, secure_mail):
    for client in (unrelated_client, other_company.admin_client):
        assert (await client.get(f"{get_pages_path(secure_mail, 0)}/0")).status_code == 404


async def test_file_of_another_mail_is_404(unrelated_client, secure_mail):
    own_mail = await create_mail(unrelated_client, unrelated_client, secure=True)

    response = await unrelated_client.get(f"/mails/{own_mail['id']}/files/{secure_mail['fileIds'][0]}/pages/0")

    assert response.status_code == 404


@pytest.mark.parametrize("character", "서éễł")
def test_watermark_font_has_glyph(character):
    missing_glyph = bytes(load_font().getmask("\U0010ffff"))

    assert bytes(load_font().getmask(character)) != missing_glyph
