import pytest

HOLIDAYS_PATH = "/organization/holidays"
HOLIDAY_PATH = f"{HOLIDAYS_PATH}/2027-03-01"
SETTINGS_PATH = "/organization/calendar-settings"


async def test_first_day_of_week_reaches_every_member(admin_client, member_client):
    await admin_client.put_json(SETTINGS_PATH, {"firstDayOfWeek": 7})

    assert (await member_client.get_json("/me"))["organization"]["firstDayOfWeek"] == 7


@pytest.mark.parametrize("weekday", [0, 8])
async def test_first_day_of_week_must_be_an_iso_weekday(admin_client, weekday):
    assert (await admin_client.put(SETTINGS_PATH, json={"firstDayOfWeek": weekday})).status_code == 422


async def test_setting_a_holiday_again_renames_it(admin_client, member_client):
    await admin_client.put_json(HOLIDAY_PATH, {"name": "Day off"})
    await admin_client.put_json(HOLIDAY_PATH, {"name": "삼일절"})

    assert await member_client.get_items(HOLIDAYS_PATH) == [{"date": "2027-03-01", "name": "삼일절"}]


async def test_removing_a_holiday_affects_only_its_organization(admin_client, other_company):
    for client in (admin_client, other_company.admin_client):
        await client.put_json(HOLIDAY_PATH, {"name": "Day off"})

    await admin_client.delete_json(HOLIDAY_PATH)

    assert await admin_client.get_items(HOLIDAYS_PATH) == []
    assert len(await other_company.admin_client.get_items(HOLIDAYS_PATH)) == 1


@pytest.mark.parametrize(("method", "path"), [("PUT", SETTINGS_PATH), ("PUT", HOLIDAY_PATH), ("DELETE", HOLIDAY_PATH)])
async def test_member_cannot_change_calendar_settings(member_client, method, path):
    response = await member_client.request(method, path, json={"firstDayOfWeek": 7, "name": "Day off"})

    assert response.status_code == 403
