from io import BytesIO

from openpyxl import Workbook, load_workbook


async def get_members(client):
    """Return the directory's members by login ID."""
    return {member["loginId"]: member for member in (await client.get_json("/directory"))["members"]}


async def get_departments(client):
    """Return the directory's departments by name, in display order."""
    return {department["name"]: department for department in (await client.get_json("/directory"))["departments"]}


async def list_audit_messages(admin_client):
    return [entry["message"] for entry in await admin_client.get_items("/audit-entries")]


async def preview_file(admin_client, content):
    return await admin_client.request_json("POST", "/member-import/preview", content=content)


async def import_file(admin_client, content):
    return await admin_client.request_json("POST", "/member-import", content=content)


async def download_sheet(admin_client, path):
    response = await admin_client.get(path)
    return load_workbook(BytesIO(response.raise_for_status().content)).active


async def download_passwords(admin_client):
    """Return the temporary passwords by login ID."""
    sheet = await download_sheet(admin_client, "/member-import/passwords")
    return {login_id: password for *_, login_id, password in sheet.iter_rows(min_row=2, values_only=True)}


def build_workbook(**rows_by_sheet):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for title, rows in rows_by_sheet.items():
        sheet = workbook.create_sheet(title)
        for row in rows:
            sheet.append(row)
    return workbook


def save_workbook(workbook):
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()
