from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, ColumnElement, Integer, ScalarSelect, Uuid, bindparam, case, func, literal_column, select
from sqlalchemy.orm import InstrumentedAttribute, aliased

from crewday.chat.access import select_visible_messages, select_visible_rooms
from crewday.chat.models import HAS_SHARED_FILES, Message, MessageKind, Room, RoomMember
from crewday.chat.schemas import MessagePage, MessageView, SharedFile, SharedFileFilter
from crewday.core.errors import NotFoundError
from crewday.core.members import BOUND_MEMBER, CurrentMember
from crewday.core.pagination import Page, PagedQuery, PageRequest
from crewday.core.queries import AnySelect, build_json_array, build_json_object, fetch_model_or_404, get_view_columns
from crewday.core.rich_text import PREVIEW_LENGTH
from crewday.core.session import ServiceSession
from crewday.core.targets import TargetType, filter_visible_ids
from crewday.files.attachments import build_attachment_view, match_target, select_attachment_count, select_attachments
from crewday.files.models import Attachment, FileKind, FileRecord
from crewday.organization.queries import select_member_summary

ROOM_ID = bindparam("target_room_id", type_=Uuid())
MESSAGE_ID = bindparam("target_message_id", type_=Uuid())
CURSOR = bindparam("cursor", type_=Integer())
PAGE_SIZE = bindparam("page_size", type_=Integer())

PreviewedMessage = aliased(Message, name="previewed_message")
AnchorMessage = aliased(Message, name="anchor_message")
OtherRoomMember = aliased(RoomMember, name="other_room_member")


def select_first_file(message: type[Message], column: InstrumentedAttribute[Any]) -> ColumnElement[Any]:
    statement = select(column).where(
        match_target(TargetType.MESSAGE, message.id), Attachment.position == 0, FileRecord.id == Attachment.file_id
    )
    # PostgreSQL runs a subquery inside CASE only for the rows that need it, and most messages are text.
    return case(
        (message.kind != MessageKind.TEXT, statement.correlate_except(Attachment, FileRecord).scalar_subquery())
    )


def select_message_preview(*conditions: ColumnElement[bool]) -> ScalarSelect[Any]:
    """Return a subquery for the `MessagePreview` of the `PreviewedMessage` that meets `conditions`."""
    message = PreviewedMessage
    attachment_count = select_attachment_count(TargetType.MESSAGE, message.id)
    preview = build_json_object(
        id=message.id,
        sender=select_member_summary(message.sender_id),
        kind=message.kind,
        text=func.coalesce(func.nullif(func.left(message.text, PREVIEW_LENGTH), ""), message.link["title"].astext, ""),
        attachment_count=case((message.kind != MessageKind.TEXT, attachment_count), else_=0),
        file_name=select_first_file(message, FileRecord.name),
        duration_sec=select_first_file(message, FileRecord.duration_sec),
        room_change=message.room_change,
        deleted_at=message.deleted_at,
    )
    return select(preview).where(*conditions).correlate_except(message).scalar_subquery()


def select_message_views(message: type[Message] = Message) -> AnySelect:
    """Select the columns of `MessageView` from `message`. The caller checks access to its room."""
    attachments = select_attachments(TargetType.MESSAGE, message.id)
    quoted_message = select_message_preview(PreviewedMessage.id == message.reply_to_id)
    return select(
        *(getattr(message, column.name) for column in get_view_columns(Message, MessageView)),
        select_member_summary(message.sender_id).label("sender"),
        case((message.kind != MessageKind.TEXT, attachments), else_=literal_column("'[]'")).label("attachments"),
        select_first_file(message, FileRecord.id).label("file_id"),
        select_first_file(message, FileRecord.duration_sec).label("duration_sec"),
        case((message.reply_to_id.is_not(None), quoted_message)).label("reply_to"),
    )


@cache
def build_message_statement() -> AnySelect:
    return select_message_views().where(Message.id == MESSAGE_ID)


async def fetch_message_view(session: ServiceSession, message_id: UUID) -> MessageView:
    return await fetch_model_or_404(session, MessageView, build_message_statement(), {MESSAGE_ID.key: message_id})


def select_message_page(messages: AnySelect, *, sort_key: ColumnElement[int]) -> AnySelect:
    """Select a `MessagePage`. One statement checks access and reads the messages and the sequences that they match."""
    rows = messages.where(Message.room_id == ROOM_ID).add_columns(sort_key.label("sort_key")).subquery("page_row")
    read_position = build_json_object(
        member_id=OtherRoomMember.member_id,
        joined_sequence=OtherRoomMember.joined_sequence,
        read_sequence=OtherRoomMember.read_sequence,
    )
    read_positions = select(func.json_agg(read_position, type_=JSON)).where(OtherRoomMember.room_id == ROOM_ID)
    return (
        select_visible_rooms(BOUND_MEMBER)
        .where(Room.id == ROOM_ID)
        .with_only_columns(
            Room.last_sequence,
            Room.change_sequence,
            select(build_json_array(rows.table_valued(), rows.c.sort_key)).scalar_subquery().label("items"),
            read_positions.scalar_subquery().label("read_positions"),
            literal_column("NULL").label("next_cursor"),
        )
    )


@cache
def build_history_statement() -> AnySelect:
    anchor_end = select(AnchorMessage.sequence + PAGE_SIZE // 2).where(
        AnchorMessage.id == MESSAGE_ID, AnchorMessage.room_id == ROOM_ID
    )
    # LEAST ignores the bounds that are NULL. Sequences have no gaps, so a page is a range of them.
    page_end = (
        select(func.least(Room.last_sequence, CURSOR - 1, anchor_end.scalar_subquery()))
        .where(Room.id == ROOM_ID)
        .correlate(None)
        .scalar_subquery()
    )
    messages = select_message_views().where(Message.sequence <= page_end, Message.sequence > page_end - PAGE_SIZE)
    return select_message_page(messages, sort_key=-Message.sequence)


@cache
def build_changes_statement() -> AnySelect:
    messages = select_message_views().where(Message.change_sequence > CURSOR)
    sort_key = Message.change_sequence.expression
    return select_message_page(messages.order_by(sort_key).limit(PAGE_SIZE), sort_key=sort_key)


async def fetch_message_page(session: ServiceSession, statement: AnySelect, values: dict[str, object]) -> MessagePage:
    page = await fetch_model_or_404(session, MessagePage, statement, values)
    read_ranges = [
        (position.member_id, position.joined_sequence, position.read_sequence) for position in page.read_positions
    ]
    for message in page.items:
        sender_id, sequence = str(message.sender_id), message.sequence
        message.read_by.extend(
            [member_id for member_id, start, end in read_ranges if start < sequence <= end and member_id != sender_id]
        )
    return page


async def list_messages(
    session: ServiceSession,
    *,
    member: CurrentMember,
    room_id: UUID,
    limit: int,
    before_sequence: int | None = None,
    anchor_id: UUID | None = None,
) -> MessagePage:
    """List messages, newest first: the latest, those before `before_sequence`, or those around `anchor_id`."""
    values = {ROOM_ID.key: room_id, CURSOR.key: before_sequence, MESSAGE_ID.key: anchor_id, PAGE_SIZE.key: limit}
    page = await fetch_message_page(session, build_history_statement(), {**member.bind_values, **values})
    if anchor_id and all(message.id != anchor_id for message in page.items):
        raise NotFoundError("not_found", message_id=anchor_id)
    if page.items and page.items[-1].sequence > 1:
        page.next_cursor = str(page.items[-1].sequence)
    return page


async def list_message_changes(
    session: ServiceSession, *, member: CurrentMember, room_id: UUID, after_change_sequence: int, limit: int
) -> MessagePage:
    """List the messages created, edited or deleted after `after_change_sequence`, in the order of those changes."""
    values = {ROOM_ID.key: room_id, CURSOR.key: after_change_sequence, PAGE_SIZE.key: limit}
    page = await fetch_message_page(session, build_changes_statement(), {**member.bind_values, **values})
    if page.items and page.items[-1].change_sequence < page.change_sequence:
        page.next_cursor = str(page.items[-1].change_sequence)
    return page


@cache
def build_shared_files_query(file_filter: SharedFileFilter) -> PagedQuery[SharedFile]:
    is_media = FileRecord.has_preview & FileRecord.kind.in_([FileKind.IMAGE, FileKind.VIDEO])
    statement = (
        select_visible_messages(BOUND_MEMBER)
        .where(Message.room_id == ROOM_ID, HAS_SHARED_FILES, match_target(TargetType.MESSAGE, Message.id))
        .where(FileRecord.id == Attachment.file_id, is_media if file_filter is SharedFileFilter.MEDIA else ~is_media)
        .with_only_columns(
            build_attachment_view().label("attachment"),
            Message.id.label("message_id"),
            select_member_summary(Message.sender_id).label("sender"),
            Message.created_at,
        )
    )
    return PagedQuery(SharedFile, statement, sort_keys=[Message.sequence, Attachment.position])


async def list_shared_files(
    session: ServiceSession, *, member: CurrentMember, room_id: UUID, file_filter: SharedFileFilter, page: PageRequest
) -> Page[SharedFile]:
    query = build_shared_files_query(file_filter)
    result = await query.fetch_page(session, page, member.bind_values | {ROOM_ID.key: room_id})
    if not result.items and not await filter_visible_ids(
        session, member=member, target_type=TargetType.ROOM, target_ids=[room_id]
    ):
        raise NotFoundError("not_found", room_id=room_id)
    return result
