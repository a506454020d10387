from datetime import date
from io import BytesIO

import pytest
from openpyxl import load_workbook

from tests.support.reports import create_report


async def export_rows(client, **filters):
    response = await client.get("/reports/export", params=filters)
    return list(load_workbook(BytesIO(response.content)).active.iter_rows(min_row=2))


async def test_export_holds_the_filtered_list(member_client, colleague_client):
    await create_report(member_client, colleague_client, type="daily", title="창고 점검", body="<p>완료</p><p>끝</p>")
    await create_report(member_client, colleague_client, type="adhoc")

    [[date_cell, *cells]] = await export_rows(colleague_client, box="received", type="daily")

    assert date_cell.value.date() == date(2026, 6, 1)
    assert [cell.value for cell in cells] == ["Daily", "Jun Park", "", "창고 점검", 0, "완료\n끝"]


@pytest.mark.parametrize("title", ["=1+1", "{=SUM(A1)}", "007", "https://example.com"])
async def test_title_stays_text(member_client, title):
    await create_report(member_client, title=title)

    [row] = await export_rows(member_client)

    assert (row[4].value, row[4].data_type, row[4].hyperlink) == (title, "s", None)


async def test_body_longer_than_a_cell_is_complete(member_client):
    await create_report(member_client, body=f"<p>{'a' * 40_000}</p>")

    [row] = await export_rows(member_client)

    assert "".join(cell.value for cell in row[6:]) == "a" * 40_000
