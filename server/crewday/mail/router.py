from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query, Response

from crewday.auth.dependencies import MemberDep, SessionlessMemberDep
from crewday.core.dependencies import ContextDep, SessionDep
from crewday.core.frames import Resource
from crewday.core.pagination import Page, PageDep
from crewday.mail import approval, queries, secure_pages, service
from crewday.mail.schemas import (
    MailBox,
    MailCreate,
    MailDecision,
    MailOverview,
    MailReadMark,
    MailRejection,
    MailSummary,
    MailUpdate,
    MailView,
    SecurePageList,
)

router = APIRouter(prefix="/mails", tags=[Resource.MAIL])

FileIdPath = Annotated[UUID, Path(alias="fileId")]


@router.get("")
async def list_mails(
    session: SessionDep, member: MemberDep, page: PageDep, box: MailBox = MailBox.INBOX
) -> Page[MailSummary]:
    return await queries.list_mails(session, member=member, box=box, page=page)


@router.get("/overview")
async def get_mail_overview(session: SessionDep, member: MemberDep) -> MailOverview:
    return await queries.get_overview(session, member=member)


@router.post("", status_code=201)
async def create_mail(session: SessionDep, member: MemberDep, body: MailCreate) -> MailView:
    return await service.create_mail(session, member=member, body=body)


@router.get("/{id}")
async def get_mail(session: SessionDep, member: MemberDep, id: UUID) -> MailView:
    return await queries.get_mail(session, member=member, mail_id=id)


@router.put("/{id}")
async def update_mail(session: SessionDep, member: MemberDep, id: UUID, body: MailUpdate) -> MailView:
    return await service.update_mail(session, member=member, mail_id=id, body=body)


@router.delete("/{id}", status_code=204)
async def delete_mail(
    session: SessionDep, member: MemberDep, id: UUID, is_draft: Annotated[bool, Query(alias="isDraft")] = False
) -> None:
    await service.delete_mail(session, member=member, mail_id=id, is_draft=is_draft)


@router.post("/{id}/read", status_code=204)
async def mark_mail_read(session: SessionDep, member: MemberDep, id: UUID, body: MailReadMark) -> None:
    await service.mark_mail_read(session, member=member, mail_id=id, is_read=body.is_read)


@router.post("/{id}/cancel")
async def cancel_mail(session: SessionDep, member: MemberDep, id: UUID) -> MailView:
    return await service.cancel_mail(session, member=member, mail_id=id)


@router.post("/{id}/approve")
async def approve_mail(session: SessionDep, member: MemberDep, id: UUID, body: MailDecision | None = None) -> MailView:
    return await approval.approve_mail(session, member=member, mail_id=id, body=body or MailDecision())


@router.post("/{id}/reject")
async def reject_mail(session: SessionDep, member: MemberDep, id: UUID, body: MailRejection) -> MailView:
    return await approval.reject_mail(session, member=member, mail_id=id, body=body)


@router.get("/{id}/files/{fileId}/pages")
async def list_secure_pages(
    context: ContextDep, member: SessionlessMemberDep, id: UUID, file_id: FileIdPath
) -> SecurePageList:
    return await secure_pages.list_secure_pages(context, member=member, mail_id=id, file_id=file_id)


@router.get(
    "/{id}/files/{fileId}/pages/{pageIndex}", responses={200: {"content": {"image/jpeg": {}}}}, response_class=Response
)
async def render_secure_page(
    context: ContextDep,
    member: SessionlessMemberDep,
    id: UUID,
    file_id: FileIdPath,
    page_index: Annotated[int, Path(alias="pageIndex", ge=0)],
    is_thumbnail: Annotated[bool, Query(alias="isThumbnail")] = False,
) -> Response:
    content = await secure_pages.render_secure_page(
        context, member=member, mail_id=id, file_id=file_id, page_index=page_index, is_thumbnail=is_thumbnail
    )
    return Response(content, media_type="image/jpeg")
