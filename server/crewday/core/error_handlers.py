"""Conversion of exceptions to the API's error body."""

import structlog
from asyncpg import PostgresError
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from pydantic_core import ErrorDetails
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY
from starlette.requests import HTTPConnection
from starlette.types import Scope

from crewday.core.database import get_sqlstate
from crewday.core.errors import ApiError, ContentTooLargeError, ErrorBody, InternalError, UnavailableError
from crewday.core.limits import MAX_JSON_BYTES
from crewday.core.translations import Language, load_messages, negotiate_language, translate_message

logger = structlog.get_logger()

DATABASE_ERRORS = (DBAPIError, PostgresError, PoolTimeoutError, OSError)
# Connection exception, transaction rollback (deadlock), insufficient resources, operator intervention.
TRANSIENT_SQLSTATE_CLASSES = ("08", "40", "53", "57")


def get_connection_language(connection: HTTPConnection) -> Language:
    return negotiate_language(connection.headers.get("accept-language"))


def build_json_response(body: ErrorBody, status_code: int) -> Response:
    return Response(body.model_dump_json(exclude_none=True), status_code, media_type="application/json")


def build_error_response(connection: HTTPConnection, error: ApiError) -> Response:
    return build_json_response(error.build_body(get_connection_language(connection)), error.status_code)


def build_body_limit_error(scope: Scope) -> ContentTooLargeError:
    limit_bytes = scope.get(MAX_BODY_SIZE_SCOPE_KEY) or MAX_JSON_BYTES
    return ContentTooLargeError("request_too_large", limit_megabytes=limit_bytes // 1024**2)


def translate_field_error(error: ErrorDetails, language: Language) -> str:
    parameters = error.get("ctx", {})
    key = "field_missing" if parameters.get("min_length") == 1 else f"field_{error['type']}"
    return translate_message(key if key in load_messages() else "field_invalid", language, parameters)


def is_transient_error(error: Exception) -> bool:
    if isinstance(error, DBAPIError):
        return error.connection_invalidated or get_sqlstate(error).startswith(TRANSIENT_SQLSTATE_CLASSES)
    # SQLAlchemy does not wrap the errors that asyncpg raises while it connects.
    return isinstance(error, DATABASE_ERRORS)


async def handle_api_error(request: Request, error: ApiError) -> Response:
    return build_error_response(request, error)


async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
    language = get_connection_language(request)
    field_errors: dict[str, str] = {}
    for field_error in error.errors():
        # A location is ("body" | "query" | "path", field name, ...), or only the first part for the whole body.
        field_name = field_error["loc"][:2][-1]
        field_errors.setdefault(str(field_name), translate_field_error(field_error, language))
    first_message = next(iter(field_errors.values()))
    return build_json_response(ErrorBody(code="invalid_input", message=first_message, field_errors=field_errors), 422)


async def handle_http_exception(request: Request, error: HTTPException) -> Response:
    if error.status_code == 413:
        return build_error_response(request, build_body_limit_error(request.scope))
    code = "not_found" if error.status_code == 404 else "invalid_request"
    body = ErrorBody(code=code, message=translate_message(code, get_connection_language(request)))
    # The framework reports a body that it cannot parse as 400; this API reports all invalid input as 422.
    response = build_json_response(body, 422 if error.status_code == 400 else error.status_code)
    response.headers.update(error.headers or {})
    return response


async def handle_database_error(request: Request, error: Exception) -> Response:
    if not is_transient_error(error):
        raise error
    logger.warning("dependency_unavailable", error_type=type(error).__name__)
    return build_error_response(request, UnavailableError("service_unavailable"))


async def handle_unexpected_error(request: Request, _error: Exception) -> Response:
    return build_error_response(request, InternalError("internal_error"))


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_exception)
    for error_type in DATABASE_ERRORS:
        app.exception_handler(error_type)(handle_database_error)
    app.exception_handler(Exception)(handle_unexpected_error)
