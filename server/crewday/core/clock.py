from datetime import UTC, datetime


def get_current_time() -> datetime:
    """Return the current instant. Stored times come from here, not from the database, so that tests can set them."""
    return datetime.now(UTC)
