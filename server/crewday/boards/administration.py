from uuid import UUID

from sqlalchemy import func, select

from crewday.boards.access import select_visible_boards
from crewday.boards.models import Board
from crewday.boards.queries import get_board
from crewday.boards.schemas import MAX_BOARD_COUNT, BoardCreate, BoardUpdate, BoardView
from crewday.core.errors import ConflictError
from crewday.core.frames import Resource
from crewday.core.members import CurrentMember
from crewday.core.queries import lock_record_or_404
from crewday.core.replay import detect_replay
from crewday.core.session import ServiceSession
from crewday.organization.access import lock_organization
from crewday.organization.audit import record_audit_entry


async def create_board(session: ServiceSession, *, admin: CurrentMember, body: BoardCreate) -> BoardView:
    if not await detect_replay(session, record_id=body.id, owner_column=Board.creator_id, owner_id=admin.id):
        # The lock keeps `sort` unique among the organization's boards.
        await lock_organization(session, admin.org_id)
        board_count = (await session.scalars(select(func.count()).where(Board.org_id == admin.org_id))).one()
        if board_count >= MAX_BOARD_COUNT:
            raise ConflictError("board_limit_reached", max_count=MAX_BOARD_COUNT)
        board = Board(**dict(body), org_id=admin.org_id, creator_id=admin.id, sort=board_count)
        session.add(board)
        record_board_change(session, admin, "audit_board_added", board)
    return await get_board(session, member=admin, board_id=body.id)


async def update_board(
    session: ServiceSession, *, admin: CurrentMember, board_id: UUID, body: BoardUpdate
) -> BoardView:
    board = await lock_board(session, admin, board_id)
    board.name = body.name
    board.description = body.description
    board.writer_role = body.writer_role
    record_board_change(session, admin, "audit_board_updated", board)
    return await get_board(session, member=admin, board_id=board_id)


async def set_board_archived(
    session: ServiceSession, *, admin: CurrentMember, board_id: UUID, is_archived: bool
) -> BoardView:
    board = await lock_board(session, admin, board_id)
    if board.is_archived != is_archived:
        board.is_archived = is_archived
        record_board_change(session, admin, "audit_board_archived" if is_archived else "audit_board_restored", board)
    return await get_board(session, member=admin, board_id=board_id)


async def reorder_boards(session: ServiceSession, *, admin: CurrentMember, board_ids: list[UUID]) -> None:
    await lock_organization(session, admin.org_id)
    boards = await session.scalars(select_visible_boards(admin).order_by(Board.sort))
    indexes_by_id = {board_id: index for index, board_id in enumerate(board_ids)}
    for index, board in enumerate(sorted(boards, key=lambda board: indexes_by_id.get(board.id, len(board_ids)))):
        board.sort = index
    session.queue_change([admin.org_id], Resource.BOARDS)


async def lock_board(session: ServiceSession, admin: CurrentMember, board_id: UUID) -> Board:
    return await lock_record_or_404(session, select_visible_boards(admin).where(Board.id == board_id))


def record_board_change(session: ServiceSession, admin: CurrentMember, message_key: str, board: Board) -> None:
    record_audit_entry(session, message_key, org_id=admin.org_id, actor_id=admin.id, name=board.name)
    session.queue_change([admin.org_id], Resource.BOARDS)
