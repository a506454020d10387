from fastapi import APIRouter, Request

from crewday.auth import service, sessions
from crewday.auth.dependencies import IdentityDep, MemberDep
from crewday.auth.schemas import (
    Account,
    ApprovedSignIn,
    DeviceStateRequest,
    DeviceStateResult,
    PasswordChange,
    PendingSignIn,
    SignInRequest,
)
from crewday.core.dependencies import ContextDep, SessionDep
from crewday.core.frames import Resource

router = APIRouter(tags=[Resource.AUTH])


@router.post("/auth/sign-in")
async def sign_in(context: ContextDep, request: Request, body: SignInRequest) -> ApprovedSignIn | PendingSignIn:
    return await service.sign_in(context, body=body, client_address=request.client.host if request.client else "")


@router.post("/auth/device-state")
async def get_device_state(session: SessionDep, body: DeviceStateRequest) -> DeviceStateResult:
    return DeviceStateResult(state=await service.get_device_state(session, body))


@router.post("/auth/sign-out", status_code=204)
async def sign_out(session: SessionDep, identity: IdentityDep) -> None:
    await sessions.end_session(session, identity)


@router.post("/auth/change-password", status_code=204)
async def change_password(session: SessionDep, identity: IdentityDep, body: PasswordChange) -> None:
    await service.change_password(session, identity=identity, body=body)


@router.get("/me")
async def get_account(session: SessionDep, member: MemberDep) -> Account:
    return await service.get_account(session, member.id)
