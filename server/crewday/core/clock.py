from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo


def get_current_time() -> datetime:
    """Return the current instant. Stored times come from here, not from the database, so that tests can set them."""
    return datetime.now(UTC)


def get_current_date(time_zone: str) -> date:
    return get_current_time().astimezone(ZoneInfo(time_zone)).date()
