"""The directory with which an Android phone identifies an incoming call, without a request at the time of the call."""

import asyncio
from collections.abc import Iterable
from functools import lru_cache

import phonenumbers
from fastapi import APIRouter
from phonenumbers import PhoneMetadata, PhoneNumberFormat
from sqlalchemy import Row, func

from crewday.auth.dependencies import MemberDep
from crewday.core.dependencies import SessionDep
from crewday.core.frames import Resource
from crewday.core.members import CurrentMember
from crewday.core.schemas import ApiModel
from crewday.core.session import ServiceSession
from crewday.organization.models import Department, Member, MemberStatus, Organization
from crewday.organization.queries import select_visible_members

# Parsing and formatting every number of a large organization would be most of each request's time.
CACHED_PHONE_COUNT = 30_000

router = APIRouter(tags=[Resource.ORGANIZATION])


class CallerView(ApiModel):
    name: str
    department: str
    title: str
    match_keys: list[str]


class CallerDirectory(ApiModel):
    callers: list[CallerView]
    # A regular expression for the digits that replace the plus sign in the organization's region, such as 011 or 00.
    international_prefix_pattern: str


@lru_cache(maxsize=CACHED_PHONE_COUNT)
def build_match_keys(phone: str, region: str) -> tuple[str, ...]:
    """Return the forms, without separators, in which a carrier in `region` presents the E.164 number `phone`."""
    number = phonenumbers.parse(phone)
    if number.country_code != phonenumbers.country_code_for_region(region):
        # The national form of a foreign number could be another person's number in `region`.
        return (phone,)
    national_form = phonenumbers.format_number(number, PhoneNumberFormat.NATIONAL)
    return phone, phonenumbers.normalize_digits_only(national_form), phone.removeprefix("+")


def get_international_prefix_pattern(region: str) -> str:
    metadata = PhoneMetadata.metadata_for_region(region)
    if metadata is None or metadata.international_prefix is None:
        raise LookupError(f"phonenumbers has no international prefix for {region=}")
    return metadata.international_prefix


def build_caller_directory(rows: Iterable[Row[str, str, str, list[str]]], region: str) -> CallerDirectory:
    callers = [
        CallerView(
            name=name,
            department=department,
            title=title,
            match_keys=[key for phone in phones for key in build_match_keys(phone, region)],
        )
        for name, department, title, phones in rows
    ]
    return CallerDirectory(callers=callers, international_prefix_pattern=get_international_prefix_pattern(region))


async def fetch_caller_directory(session: ServiceSession, *, member: CurrentMember) -> CallerDirectory:
    organization = await session.get_one(Organization, member.org_id)
    result = await session.execute(
        select_visible_members(member)
        .with_only_columns(Member.name, func.coalesce(Department.name, ""), Member.title, Member.phones)
        .outerjoin(Department, Department.id == Member.dept_id)
        .where(Member.status == MemberStatus.ACTIVE, func.cardinality(Member.phones) > 0)
        .order_by(Member.name, Member.id)
    )
    return await asyncio.to_thread(build_caller_directory, result.all(), organization.phone_region)


@router.get("/caller-directory")
async def get_caller_directory(session: SessionDep, member: MemberDep) -> CallerDirectory:
    return await fetch_caller_directory(session, member=member)
