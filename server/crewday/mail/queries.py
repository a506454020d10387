from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Boolean, ColumnElement, ScalarSelect, Select, and_, bindparam, exists, func, select

from crewday.core.members import BOUND_MEMBER, CurrentMember
from crewday.core.pagination import Page, PagedQuery, PageRequest
from crewday.core.queries import (
    AnySelect,
    build_json_array,
    build_json_object,
    build_view_object,
    fetch_model_or_404,
    get_view_columns,
)
from crewday.core.session import ServiceSession
from crewday.core.targets import TargetType
from crewday.files.attachments import match_target, select_attachment_count, select_attachments
from crewday.files.models import Attachment, FileRecord
from crewday.mail.access import match_visible_unsent_mail, select_visible_mails
from crewday.mail.models import DeliveryState, Mail, MailCopy, MailDelivery, MailRecipient, MailState
from crewday.mail.schemas import MailBox, MailDeliveryView, MailHeader, MailOverview, MailSummary, MailView
from crewday.organization.models import Member
from crewday.organization.queries import select_member_summary

LISTED_RECIPIENT_COUNT = 2

IS_OWN = Mail.from_id == BOUND_MEMBER.id
IS_UNSENT = match_visible_unsent_mail(BOUND_MEMBER)
IS_OWN_DELIVERY = and_(IS_OWN, MailDelivery.mail_id == Mail.id)
HAS_COPY = MailCopy.member_id == BOUND_MEMBER.id
BOX_CONDITIONS = {
    MailBox.INBOX: and_(HAS_COPY, MailCopy.is_in_inbox),
    MailBox.SENT: and_(HAS_COPY, MailCopy.is_in_sent),
    MailBox.SCHEDULED: and_(IS_UNSENT, IS_OWN, Mail.state == MailState.SCHEDULED),
    MailBox.AWAITING_APPROVAL: and_(IS_UNSENT, Mail.state == MailState.AWAITING_APPROVAL),
    MailBox.DRAFTS: and_(IS_UNSENT, IS_OWN, Mail.state.in_([MailState.DRAFT, MailState.REJECTED])),
}


def select_header_columns(mails: Select[Mail]) -> AnySelect:
    return mails.with_only_columns(
        *get_view_columns(Mail, MailHeader),
        select_member_summary(Mail.from_id).label("sender"),
        select_member_summary(Mail.approver_id).label("approver"),
        MailCopy.is_unread.is_(True).label("is_unread"),
    )


def select_recipients(item: ColumnElement[Any], *conditions: ColumnElement[bool]) -> ScalarSelect[Any]:
    """Aggregate `item`, which can use `MailRecipient` and its `Member`, over the recipients of the enclosing mail."""
    return (
        select(build_json_array(item, MailRecipient.position))
        .outerjoin_from(MailRecipient, Member)
        .where(MailRecipient.mail_id == Mail.id, *conditions)
        .scalar_subquery()
    )


@cache
def build_list_query(box: MailBox) -> PagedQuery[MailSummary]:
    recipient_name = func.coalesce(Member.name, MailRecipient.address)
    has_failed = MailDelivery.state.in_([DeliveryState.REFUSED, DeliveryState.EXPIRED])
    statement = select_header_columns(select_visible_mails(BOUND_MEMBER).where(BOX_CONDITIONS[box])).add_columns(
        Mail.preview,
        select_recipients(recipient_name, MailRecipient.position < LISTED_RECIPIENT_COUNT).label("recipient_names"),
        select_attachment_count(TargetType.MAIL, Mail.id).label("attachment_count"),
        exists().where(IS_OWN_DELIVERY, has_failed).label("has_failed_delivery"),
    )
    if box in {MailBox.INBOX, MailBox.SENT}:
        return PagedQuery(MailSummary, statement, sort_keys=[MailCopy.sent_at, MailCopy.mail_id])
    if box is MailBox.SCHEDULED:
        return PagedQuery(MailSummary, statement, sort_keys=[Mail.send_at, Mail.id], is_descending=False)
    return PagedQuery(MailSummary, statement, sort_keys=[Mail.updated_at, Mail.id])


@cache
def build_detail_statement() -> AnySelect:
    # A reply must go to a member's current address.
    recipient = build_json_object(
        address=func.coalesce(Member.mail_address, MailRecipient.address),
        is_cc=MailRecipient.is_cc,
        member=select_member_summary(MailRecipient.member_id),
    )
    delivery = build_view_object(MailDelivery, MailDeliveryView)
    deliveries = select(build_json_array(delivery, MailDelivery.address)).where(IS_OWN_DELIVERY)
    return select_header_columns(select_visible_mails(BOUND_MEMBER).where(Mail.id == bindparam("mail_id"))).add_columns(
        Mail.body,
        Mail.forwarded_mail_id,
        MailCopy.is_in_inbox.is_(True).label("is_in_inbox"),
        MailCopy.is_in_sent.is_(True).label("is_in_sent"),
        select(Member.mail_address).where(Member.id == Mail.from_id).scalar_subquery().label("from_address"),
        select_recipients(recipient).label("recipients"),
        deliveries.scalar_subquery().label("deliveries"),
        select_attachments(TargetType.MAIL, Mail.id).label("attachments"),
    )


def select_mail_count(*conditions: ColumnElement[bool]) -> ScalarSelect[int]:
    mails = select_visible_mails(BOUND_MEMBER).where(*conditions)
    return mails.with_only_columns(func.count(Mail.id)).scalar_subquery()


@cache
def build_overview_statement() -> AnySelect:
    return select(
        select_mail_count(and_(HAS_COPY, MailCopy.is_unread)).label("unread_count"),
        select_mail_count(BOX_CONDITIONS[MailBox.SCHEDULED]).label("scheduled_count"),
        select_mail_count(BOX_CONDITIONS[MailBox.AWAITING_APPROVAL]).label("awaiting_approval_count"),
        select_mail_count(BOX_CONDITIONS[MailBox.AWAITING_APPROVAL], ~IS_OWN).label("to_approve_count"),
        select_mail_count(BOX_CONDITIONS[MailBox.DRAFTS]).label("draft_count"),
        bindparam("has_smtp", type_=Boolean()).label("can_send_outside"),
    )


async def list_mails(
    session: ServiceSession, *, member: CurrentMember, box: MailBox, page: PageRequest
) -> Page[MailSummary]:
    return await build_list_query(box).fetch_page(session, page, member.bind_values)


async def get_mail(session: ServiceSession, *, member: CurrentMember, mail_id: UUID) -> MailView:
    parameters = member.bind_values | {"mail_id": mail_id}
    return await fetch_model_or_404(session, MailView, build_detail_statement(), parameters)


async def get_overview(session: ServiceSession, *, member: CurrentMember) -> MailOverview:
    parameters = member.bind_values | {"has_smtp": session.context.settings.smtp_url is not None}
    return await fetch_model_or_404(session, MailOverview, build_overview_statement(), parameters)


def select_attached_files(mail_id: UUID) -> Select[FileRecord]:
    return (
        select(FileRecord).join(Attachment).where(match_target(TargetType.MAIL, mail_id)).order_by(Attachment.position)
    )
