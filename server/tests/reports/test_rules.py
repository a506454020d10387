from datetime import date

from crewday.organization.models import CompanyHoliday
from tests.support.reports import build_rule, create_report


async def get_expected_days(client):
    """Return the days of the month that expect a report, from Friday, 29 May to Sunday, 7 June."""
    days = (await client.get_json("/reporting/days", start="2026-05-29", end="2026-06-07"))["days"]
    return [date.fromisoformat(day["date"]).day for day in days if day["isExpected"]]


async def test_subdepartment_inherits_the_rule(team):
    overview = await team.author.get_json("/reporting/overview")

    assert overview["rule"]["template"] == "<h3>Done today</h3>"
    assert overview["defaultRecipientIds"] == [team.manager.member_id]


async def test_own_rule_replaces_the_inherited_one(admin_client, team):
    rule = build_rule(admin_client, workingDays=[6])
    await admin_client.put_json(f"/departments/{team.dept_id}/reporting-rule", rule)

    assert await get_expected_days(team.author) == [6]


async def test_working_days_since_the_rule_began_expect_a_report(team):
    assert await get_expected_days(team.author) == [1, 2, 3, 4, 5]


async def test_no_day_expects_a_report_without_a_rule(admin_client, team):
    await admin_client.delete_json(team.rule_path)

    assert await get_expected_days(team.author) == []


async def test_exempt_member_is_never_expected_to_report(admin_client, team):
    await admin_client.put_json(team.rule_path, build_rule(team.manager, exemptMemberIds=[team.author.member_id]))

    assert await get_expected_days(team.author) == []


async def test_holiday_expects_no_report(context, company, team):
    async with context.begin_transaction() as session:
        session.add(CompanyHoliday(org_id=company.id, date=date(2026, 6, 3), name="Election day"))

    assert await get_expected_days(team.author) == [1, 2, 4, 5]


async def test_recipients_default_to_the_latest_daily_report_without_a_rule(member_client, colleague_client):
    await create_report(member_client, colleague_client, type="daily")

    overview = await member_client.get_json("/reporting/overview")

    assert overview["defaultRecipientIds"] == [colleague_client.member_id]


async def test_overview_offers_the_two_latest_submitted_daily_reports(member_client):
    for day, state in ((1, "submitted"), (2, "submitted"), (3, "submitted"), (4, "draft")):
        await create_report(member_client, type="daily", date=f"2026-06-0{day}", state=state)

    overview = await member_client.get_json("/reporting/overview")

    assert [report["date"] for report in overview["recentDailyReports"]] == ["2026-06-03", "2026-06-02"]


async def test_member_cannot_set_a_rule(team):
    assert (await team.manager.put(team.rule_path, json=build_rule(team.manager))).status_code == 403


async def test_admin_of_another_organization_cannot_delete_a_rule(team, other_company):
    assert (await other_company.admin_client.delete(team.rule_path)).status_code == 404


async def test_due_time_follows_daylight_saving_time(admin_client, team):
    await admin_client.put_json(team.rule_path, build_rule(team.manager, timeZone="America/Los_Angeles"))

    days = (await team.author.get_json("/reporting/days", start="2026-10-30", end="2026-11-02"))["days"]

    assert [day["dueAt"] for day in days] == ["2026-10-31T01:00:00Z", None, None, "2026-11-03T02:00:00Z"]


async def test_time_zones_for_a_rule_are_listed_with_their_offsets(admin_client):
    page = await admin_client.get_json("/time-zones")

    assert {"name": "Asia/Seoul", "utcOffset": "+09:00"} in page["items"]
