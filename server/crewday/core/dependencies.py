from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from starlette.requests import HTTPConnection

from crewday.core.context import ServerContext
from crewday.core.error_handlers import get_connection_language
from crewday.core.session import ServiceSession
from crewday.core.translations import Language

# Every dependency is async: FastAPI runs a plain function in a thread.


async def get_context(connection: HTTPConnection) -> ServerContext:
    context: ServerContext = connection.app.state.context
    return context


async def get_language(connection: HTTPConnection) -> Language:
    return get_connection_language(connection)


async def open_session(request: Request) -> AsyncIterator[ServiceSession]:
    context = await get_context(request)
    is_read = request.method in ("GET", "HEAD")
    async with context.open_read_session() if is_read else context.begin_transaction() as session:
        yield session


ContextDep = Annotated[ServerContext, Depends(get_context)]
LanguageDep = Annotated[Language, Depends(get_language)]
# The function scope commits before the response is sent, and releases the connection before a download streams.
SessionDep = Annotated[ServiceSession, Depends(open_session, scope="function")]
