import asyncio

import pytest
from pydantic import SecretStr

from tests.support.organization import (
    download_passwords,
    download_sheet,
    get_departments,
    get_members,
    import_file,
    list_audit_messages,
    preview_file,
)

HEADER = "Login ID,Name,Department,Title,Email,Phone\n"
MEMBER_LIST = HEADER + "mina,Mina Kim,Operations / Logistics,Manager,mina@example.com,202-555-0142\nleo,Leo Rossi\n"


async def test_preview_writes_nothing(admin_client):
    directory = await admin_client.get_json("/directory")

    await preview_file(admin_client, MEMBER_LIST)

    assert await admin_client.get_json("/directory") == directory


async def test_import_reports_what_preview_did(admin_client):
    preview = await preview_file(admin_client, MEMBER_LIST)

    assert [member["loginId"] for member in preview["added"]] == ["mina", "leo"]
    assert await import_file(admin_client, MEMBER_LIST) == preview


async def test_import_creates_each_level_of_department_path(admin_client):
    await import_file(admin_client, MEMBER_LIST)

    departments = await get_departments(admin_client)
    assert departments["Logistics"]["parentId"] == departments["Operations"]["id"]
    assert (await get_members(admin_client))["mina"]["deptId"] == departments["Logistics"]["id"]


async def test_bare_department_name_finds_path_of_later_row(admin_client):
    report = await preview_file(admin_client, HEADER + "leo,Leo,logistics\nmina,Mina,Operations > Logistics")

    assert [member["departmentPath"] for member in report["added"]] == ["Operations / Logistics"] * 2


async def test_slash_without_spaces_is_part_of_department_name(admin_client):
    report = await preview_file(admin_client, HEADER + "mina,Mina,UI/UX")

    assert report["newDepartmentPaths"] == ["UI/UX"]


@pytest.mark.parametrize("department", ["Support", "Sales/Support"])
async def test_ambiguous_department_suggests_full_path(company, admin_client, department):
    for parent_name in ("Sales", "IT"):
        await company.add_department("Support", await company.add_department(parent_name))

    report = await preview_file(admin_client, HEADER + f"mina,Mina,{department}")

    assert "Sales / Support" in report["problems"][0]["message"]


async def test_update_keeps_values_of_empty_cells(admin_client, member_client):
    member = (await get_members(admin_client))["jun.park"]

    await import_file(admin_client, HEADER + "Jun.Park,Jun Park,,Shift lead,,")

    assert (await get_members(admin_client))["jun.park"] == {**member, "title": "Shift lead"}


async def test_preview_names_fields_that_update_changes(admin_client, member_client):
    report = await preview_file(admin_client, HEADER + "jun.park,Jun Park,Sales,,jun@example.com,")

    assert report["updated"][0]["changedFields"] == ["department", "email"]


@pytest.mark.parametrize(
    ("row", "expected_text"),
    [
        (",Ana Silva", "login ID is missing"),
        ("ana,", "name is missing"),
        ("ana,Ana,,,ana@", "ana@"),
        ("ana,Ana,,,admin@example.com", "already belongs"),
        ("ana,Ana,,,,555", "555"),
        ("1.23E+11,Ana", "Excel shortened"),
        ("ana,Ana,#N/A", "formula error"),
        ("ana,Silva,Ana,Sales,Lead,ana@example.com,202-555-0143", "stray comma"),
        ("ana,\x1b[31mAna", "characters"),
        ("ana," + "a" * 256, "too long"),
        ("ana,Ana," + " / ".join("a" * 21), "20 levels"),
    ],
)
async def test_bad_row_is_reported_with_number_and_cause(admin_client, row, expected_text):
    [problem] = (await preview_file(admin_client, MEMBER_LIST + row))["problems"]

    assert problem["rowNumber"] == 4
    assert expected_text in problem["message"]


async def test_bad_row_is_skipped_with_its_department(admin_client):
    await import_file(admin_client, MEMBER_LIST + "ana,Ana,Finance,,admin@example.com")

    assert set(await get_members(admin_client)) == {"admin", "mina", "leo"}
    assert "Finance" not in await get_departments(admin_client)


@pytest.mark.parametrize("row", ["MINA,Mina Lee", "ana,Ana,,,mina@example.com"])
async def test_both_rows_with_one_identifier_are_refused(admin_client, row):
    report = await preview_file(admin_client, MEMBER_LIST + row)

    assert [problem["rowNumber"] for problem in report["problems"]] == [2, 4]


async def test_concurrent_imports_add_each_member_once(admin_client):
    reports = await asyncio.gather(*(import_file(admin_client, MEMBER_LIST) for _ in range(2)))

    assert sorted(len(report["added"]) for report in reports) == [0, 2]


async def test_imported_member_signs_in_with_listed_password(company, admin_client):
    await import_file(admin_client, MEMBER_LIST)

    client = await company.sign_in("leo", password=(await download_passwords(admin_client))["leo"])

    assert (await client.get_json("/me"))["mustChangePassword"] is True


async def test_password_of_another_imported_member_is_refused(company, admin_client, anonymous_client):
    await import_file(admin_client, MEMBER_LIST)
    body = company.build_sign_in("leo", password=(await download_passwords(admin_client))["mina"])

    assert (await anonymous_client.post("/auth/sign-in", json=body)).status_code == 401


async def test_repeated_import_keeps_passwords(admin_client):
    await import_file(admin_client, MEMBER_LIST)
    passwords = await download_passwords(admin_client)

    await import_file(admin_client, MEMBER_LIST)

    assert await download_passwords(admin_client) == passwords


async def test_changed_password_leaves_list(company, admin_client):
    await import_file(admin_client, MEMBER_LIST)
    password = (await download_passwords(admin_client))["leo"]
    client = await company.sign_in("leo", password=password)

    await client.post_json("/auth/change-password", {"currentPassword": password, "newPassword": "my own password"})

    assert list(await download_passwords(admin_client)) == ["mina"]


async def test_reset_password_leaves_list(admin_client):
    await import_file(admin_client, MEMBER_LIST)
    member_id = (await get_members(admin_client))["leo"]["id"]

    await admin_client.post_json(f"/members/{member_id}/reset-password", {"password": "temporary-1"})

    assert await admin_client.get_json("/member-import/passwords/count") == {"count": 1}


async def test_list_has_no_wrong_password_after_secret_key_changes(company, admin_client, context, monkeypatch):
    await import_file(admin_client, MEMBER_LIST)
    monkeypatch.setattr(
        context, "settings", context.settings.model_copy(update={"secret_key": SecretStr("new key " * 5)})
    )
    client = await company.sign_in("admin", deviceId=admin_client.device_id)

    assert set((await download_passwords(client)).values()) == {"(Reset it under Members)"}


async def test_password_download_is_audited(admin_client):
    await download_passwords(admin_client)

    assert (await list_audit_messages(admin_client))[0] == "Downloaded the list of temporary passwords"


async def test_name_that_looks_like_formula_stays_text_in_list(admin_client):
    await import_file(admin_client, HEADER + "mina,=1+1")

    cell = (await download_sheet(admin_client, "/member-import/passwords"))["A2"]

    assert (cell.value, cell.data_type) == ("=1+1", "s")


@pytest.mark.parametrize("language", ["en", "ko"])
async def test_importing_template_changes_nothing(admin_client, language):
    await import_file(admin_client, MEMBER_LIST)
    template = await admin_client.get("/member-import/template", headers={"Accept-Language": language})

    report = await preview_file(admin_client, template.content)

    assert (report["unchangedCount"], report["ignoredColumns"]) == (3, [])
