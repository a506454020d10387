import logging
import re
import traceback

import structlog
from structlog.typing import EventDict, ExcInfo, Processor, WrappedLogger

QUERY_STRING_PATTERN = re.compile(r"\?[^\s\"]+")
DIAGNOSTIC_ATTRIBUTES = ("errno", "sqlstate", "table_name", "column_name", "constraint_name")


def redact_query_string(_logger: WrappedLogger, _method_name: str, entry: EventDict) -> EventDict:
    """Remove query strings from library messages: uvicorn logs `/ws?token=...` on every socket handshake."""
    entry["event"] = QUERY_STRING_PATTERN.sub("?[redacted]", str(entry["event"]))
    return entry


def describe_exception(error: BaseException) -> str:
    attributes = [f"{name}={value}" for name in DIAGNOSTIC_ATTRIBUTES if (value := getattr(error, name, None))]
    summary = " ".join([f"{type(error).__module__}.{type(error).__qualname__}", *attributes])
    members = map(describe_exception, error.exceptions) if isinstance(error, BaseExceptionGroup) else ()
    return "\n".join(["".join(traceback.format_tb(error.__traceback__)) + summary, *members])


def format_traceback(exc_info: ExcInfo) -> str:
    """Format an exception and its causes without their messages, in which PostgreSQL and pydantic quote user input."""
    chain: list[BaseException] = []
    error: BaseException | None = exc_info[1]
    while error is not None and error not in chain:
        chain.append(error)
        error = error.__cause__ or error.__context__
    return "\nCaused by:\n".join(map(describe_exception, chain))


def configure_logging() -> None:
    """Write this server's entries and those of its libraries as JSON lines."""
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(format_traceback),
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(
        processors=[*processors, renderer],
        logger_factory=structlog.WriteLoggerFactory(),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(processor=renderer, foreign_pre_chain=[*processors, redact_query_string])
    )
    logging.basicConfig(level=logging.INFO, handlers=[handler], force=True)
    logging.captureWarnings(True)
