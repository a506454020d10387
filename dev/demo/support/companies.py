from crewday.core.members import CurrentMember
from crewday.organization.departments import create_department
from crewday.organization.members import create_member
from crewday.organization.models import Member, MemberRole
from crewday.organization.schemas import DepartmentCreate, MemberCreate, OrganizationCreate
from crewday.organization.service import create_organization
from dev.demo.support.demo import Demo
from dev.demo.support.logins import MEMBER_ROWS, PASSWORD, TEST_LOGINS

PARENT_DEPARTMENTS = {
    "Management": None,
    "Operations": None,
    "Logistics": "Operations",
    "Field service": "Operations",
    "Sales": None,
    "Key accounts": "Sales",
    "Customer care": "Sales",
    "Finance": None,
    "People and IT": None,
}


def build_member_body(demo: Demo, row: dict[str, str]) -> MemberCreate:
    return MemberCreate(
        login_id=row["login_id"],
        name=row["name"],
        email=f"{row['login_id']}@harbor.example",
        password=PASSWORD,
        title=row["title"],
        dept_id=demo.department_ids.get(row["department"]),
        phones=[phone for phone in (row["mobile_phone"], row["office_phone"]) if phone],
        role=MemberRole(row["role"]),
    )


def build_current_member(member: Member) -> CurrentMember:
    return CurrentMember(member.id, member.org_id, member.dept_id, member.name, member.role is MemberRole.ADMIN)


async def create_demo_company(demo: Demo) -> None:
    founder_row, *other_rows = MEMBER_ROWS
    organization_body = OrganizationCreate(
        name=TEST_LOGINS["companyName"],
        company_code=TEST_LOGINS["member"]["companyCode"],
        time_zone=demo.time_zone.key,
        admin=build_member_body(demo, founder_row),
    )
    async with demo.begin_transaction(at=demo.get_past_time(120, "09:00")) as session:
        founder = await create_organization(session, organization_body)
        admin = build_current_member(founder)
        for name, parent_name in PARENT_DEPARTMENTS.items():
            body = DepartmentCreate(name=name, parent_id=demo.department_ids[parent_name] if parent_name else None)
            demo.department_ids[name] = (await create_department(session, admin=admin, body=body)).id
        founder.dept_id = demo.department_ids[founder_row["department"]]
        demo.members[founder.login_id] = build_current_member(founder)
        for row in other_rows:
            member = await create_member(session, admin=admin, body=build_member_body(demo, row))
            member.must_change_password = False
            demo.members[member.login_id] = build_current_member(member)


async def create_empty_company(demo: Demo) -> None:
    login = TEST_LOGINS["emptyCompany"]
    admin = MemberCreate(login_id=login["loginId"], name="Alex Morgan", email="alex@maple.example", password=PASSWORD)
    body = OrganizationCreate(
        name="Maple Studio", company_code=login["companyCode"], time_zone=demo.time_zone.key, admin=admin
    )
    async with demo.context.begin_transaction() as session:
        await create_organization(session, body)
