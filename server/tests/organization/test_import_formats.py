import pytest

from crewday.organization.imports.spreadsheets import MAX_MEMBER_COUNT
from tests.support.organization import build_workbook, get_members, import_file, preview_file, save_workbook
from tests.support.records import get_refusal

ROWS = [["Login ID", "Name"], ["mina", "Mina Kim"]]

EQUIVALENT_FILES = {
    "byte order mark": "\ufeffLogin ID,Name,Phone\r\nmina,김민아,202-555-0142\r\n",
    "semicolons": "Login ID;Name;Phone\nmina;김민아;202-555-0142",
    "tabs": "Login ID\tName\tPhone\nmina\t김민아\t202-555-0142",
    "header case": "LOGIN_ID,full name *,Mobile (work)\nmina,김민아,202-555-0142",
    "korean header": "휴대폰,성명,아이디\n202-555-0142,김민아,mina",
    "title and blank rows": "Staff list, 2027\n\nLogin ID;Name;Phone\n;;\nmina;김민아;202-555-0142\n\n",
    "padding": 'Login ID , Name , Phone\n mina\u200b , "김민아", 202-555-0142\u00a0,,',
    "repeated header": "Login ID,Name,Phone\nmina,김민아,202-555-0142\nLogin ID,Name,Phone",
    "dash for no value": "Login ID,Name,Email,Phone\nmina,김민아,-,202-555-0142",
    "name in two columns": "Login ID,First name,Last name,Phone\nmina,민아,김,202-555-0142",
    "workbook": save_workbook(
        build_workbook(
            Notes=[["Read me"]], Staff=[["Staff"], [], ["ID", "Name", "Tel"], ["mina", "김민아", 2025550142]]
        )
    ),
}

REFUSED_FILES = {
    "import_not_utf8": "아이디,이름\nmina,김민아".encode("cp949"),
    "import_header_missing": "mina,Mina Kim",
    "import_no_rows": "Login ID,Name\n",
    "import_column_ambiguous": "ID,Login ID,Name\n1,mina,Mina Kim",
    "import_quotes_unbalanced": 'Login ID,Name\nmina,"Mina Kim\nleo,Leo Rossi',
    "import_too_many_rows": "Login ID,Name\n" + "mina,Mina\n" * (MAX_MEMBER_COUNT + 1),
    "import_sheet_ambiguous": save_workbook(build_workbook(Seoul=ROWS, Busan=ROWS)),
    "import_workbook_unreadable": save_workbook(build_workbook(Staff=ROWS))[:500],
    "import_workbook_unsupported": b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1",
}


@pytest.mark.parametrize("variant", EQUIVALENT_FILES)
async def test_file_variant_gives_same_member(admin_client, variant):
    report = await import_file(admin_client, EQUIVALENT_FILES[variant])

    member = (await get_members(admin_client))["mina"]
    assert (len(report["added"]), report["problems"]) == (1, [])
    assert (member["name"], member["phones"]) == ("김민아", ["+12025550142"])


@pytest.mark.parametrize("code", REFUSED_FILES)
async def test_unusable_file_is_refused_with_cause(admin_client, code):
    response = await admin_client.post("/member-import", content=REFUSED_FILES[code])

    assert get_refusal(response) == (422, code)


async def test_row_number_counts_title_and_blank_rows(admin_client):
    workbook = build_workbook(Staff=[[], ["Staff list"], *ROWS, [], ["leo"]])

    report = await preview_file(admin_client, save_workbook(workbook))

    assert report["problems"][0]["rowNumber"] == 6


async def test_numeric_login_id_keeps_displayed_leading_zeros(admin_client):
    workbook = build_workbook(Staff=[["Login ID", "Name"], [123, "Mina Kim"], [1001, "Leo Rossi"]])
    workbook["Staff"]["A2"].number_format = "00000"

    report = await preview_file(admin_client, save_workbook(workbook))

    assert [member["loginId"] for member in report["added"]] == ["00123", "1001"]


async def test_phones_are_read_from_several_columns_and_from_one_cell(admin_client):
    await import_file(admin_client, "ID,Name,Mobile,Office phone\nmina,Mina,2025550142; 2025550143,2025550117")

    assert (await get_members(admin_client))["mina"]["phones"] == ["+12025550142", "+12025550143", "+12025550117"]


async def test_unknown_columns_are_reported(admin_client):
    report = await preview_file(admin_client, "Login ID,Name,Role,Password\nmina,Mina,admin,secret")

    assert report["ignoredColumns"] == ["Role", "Password"]
