import asyncio
from datetime import timedelta

from tests.support.reports import build_rule, create_report

TEAM_PATH = "/reporting/team/2026-06-01"


async def get_member_day(supervisor):
    [member_day] = (await supervisor.get_json(TEAM_PATH))["members"]
    return member_day


async def test_member_with_only_a_draft_is_missing(team):
    await create_report(team.author, team.manager, type="daily", state="draft")

    assert (await get_member_day(team.manager))["status"] == "missing"


async def test_member_who_submitted_has_reported(team):
    report = await create_report(team.author, team.manager, type="daily")

    member_day = await get_member_day(team.manager)

    assert (member_day["status"], member_day["reportId"]) == ("reported", report["id"])


async def test_member_on_a_day_off_is_not_missing(team):
    await team.author.put_json("/reporting/days-off/2026-06-01")

    assert (await get_member_day(team.manager))["status"] == "dayOff"


async def test_supervisor_sees_the_status_but_not_the_report(admin_client, member_client, team):
    await admin_client.put_json(team.rule_path, build_rule(team.manager, supervisorIds=[member_client.member_id]))
    await create_report(team.author, team.manager, type="daily")

    member_day = await get_member_day(member_client)

    assert (member_day["status"], member_day["reportId"]) == ("reported", None)


async def test_other_members_cannot_see_the_team(team):
    assert (await team.author.get(TEAM_PATH)).status_code == 403


async def test_concurrent_reminders_notify_a_missing_member_once(team):
    await asyncio.gather(*(team.manager.post(f"{TEAM_PATH}/remind") for _ in range(3)))

    [notification] = await team.author.get_items("/notifications")
    assert notification["title"] == "Mina Kim is waiting for your 6/1 report"


async def test_second_reminder_on_the_same_day_is_refused(team):
    await team.manager.post_json(f"{TEAM_PATH}/remind")

    assert (await team.manager.post(f"{TEAM_PATH}/remind")).status_code == 409


async def test_member_can_be_reminded_again_the_next_day(clock, team):
    await team.manager.post_json(f"{TEAM_PATH}/remind")

    clock.shift(timedelta(days=1))

    assert (await get_member_day(team.manager))["canRemind"] is True
