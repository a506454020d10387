from types import SimpleNamespace

import pytest
import time_machine

from tests.support.reports import build_rule


@pytest.fixture
def clock():
    """Start on Monday, 1 June 2026, at noon in Seoul."""
    with time_machine.travel("2026-06-01T12:00+09:00") as traveller:
        yield traveller


@pytest.fixture
async def team(clock, company, colleague_client):
    """Operations reports to `colleague_client` on weekdays. The author is in its subdepartment."""
    parent_id = await company.add_department("Operations")
    dept_id = await company.add_department("Logistics", parent_id)
    rule_path = f"/departments/{parent_id}/reporting-rule"
    await company.admin_client.put_json(rule_path, build_rule(colleague_client))
    author = await company.add_member("Ana Silva", deptId=dept_id)
    return SimpleNamespace(author=author, manager=colleague_client, dept_id=dept_id, rule_path=rule_path)
