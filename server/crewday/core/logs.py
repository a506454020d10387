import logging
import re

import structlog
from structlog.typing import EventDict, Processor, WrappedLogger

QUERY_STRING_PATTERN = re.compile(r"\?[^\s\"]+")


def redact_query_string(_logger: WrappedLogger, _method_name: str, entry: EventDict) -> EventDict:
    """Remove query strings from library messages: uvicorn logs `/ws?token=...` on every socket handshake."""
    entry["event"] = QUERY_STRING_PATTERN.sub("?[redacted]", str(entry["event"]))
    return entry


def configure_logging() -> None:
    """Write this server's entries and those of its libraries as JSON lines."""
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.format_exc_info,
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
