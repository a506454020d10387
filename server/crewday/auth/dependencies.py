from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from crewday.auth.sessions import Identity, authenticate_token
from crewday.core.dependencies import ContextDep, SessionDep
from crewday.core.errors import ForbiddenError
from crewday.core.members import CurrentMember

BearerDep = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_identity(session: SessionDep, bearer: BearerDep) -> Identity:
    return await authenticate_token(session, bearer.credentials if bearer else "")


async def get_member(session: SessionDep, bearer: BearerDep) -> CurrentMember:
    return (await get_identity(session, bearer)).member


async def get_admin(session: SessionDep, bearer: BearerDep) -> CurrentMember:
    member = await get_member(session, bearer)
    if not member.is_admin:
        raise ForbiddenError("admin_required", member_id=member.id)
    return member


async def get_member_without_session(context: ContextDep, bearer: BearerDep) -> CurrentMember:
    """Authenticate and release the connection, for a route that does slow work before its transaction."""
    async with context.open_read_session() as session:
        return await get_member(session, bearer)


async def get_admin_without_session(context: ContextDep, bearer: BearerDep) -> CurrentMember:
    async with context.open_read_session() as session:
        return await get_admin(session, bearer)


IdentityDep = Annotated[Identity, Depends(get_identity)]
MemberDep = Annotated[CurrentMember, Depends(get_member)]
AdminDep = Annotated[CurrentMember, Depends(get_admin)]
SessionlessMemberDep = Annotated[CurrentMember, Depends(get_member_without_session)]
SessionlessAdminDep = Annotated[CurrentMember, Depends(get_admin_without_session)]
