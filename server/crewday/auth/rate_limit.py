from datetime import timedelta
from uuid import NAMESPACE_OID, UUID, uuid5

from sqlalchemy import delete, func, select

from crewday.auth.models import SignInFailure
from crewday.core.clock import get_current_time
from crewday.core.context import ServerContext
from crewday.core.errors import RateLimitError
from crewday.core.session import ServiceSession

MAX_FAILURE_COUNT = 10
FAILURE_WINDOW_MINUTES = 15
FAILURE_WINDOW = timedelta(minutes=FAILURE_WINDOW_MINUTES)


def build_attempt_key(company_code: str, login_id: str, client_address: str) -> UUID:
    return uuid5(NAMESPACE_OID, "\0".join([company_code, login_id, client_address]))


async def enforce_failure_limit(session: ServiceSession, attempt_key: UUID) -> None:
    statement = select(func.count()).where(
        SignInFailure.attempt_key == attempt_key, SignInFailure.created_at > get_current_time() - FAILURE_WINDOW
    )
    if (await session.execute(statement)).scalar_one() >= MAX_FAILURE_COUNT:
        raise RateLimitError("too_many_attempts", attempt_count=MAX_FAILURE_COUNT, minutes=FAILURE_WINDOW_MINUTES)


async def delete_expired_failures(context: ServerContext) -> None:
    async with context.begin_transaction() as session:
        await session.execute(
            delete(SignInFailure).where(SignInFailure.created_at <= get_current_time() - FAILURE_WINDOW)
        )
