"""The time zones that an admin can choose. The app's JavaScript engine cannot list them."""

from datetime import timedelta
from zoneinfo import ZoneInfo

from crewday.core.clock import get_current_time
from crewday.core.pagination import Page
from crewday.core.schemas import ApiModel, get_time_zone_names

# The database's other names are abbreviations and legacy aliases.
LISTED_AREAS = {
    "Africa",
    "America",
    "Antarctica",
    "Asia",
    "Atlantic",
    "Australia",
    "Europe",
    "Indian",
    "Pacific",
    "UTC",
}


class TimeZoneView(ApiModel):
    name: str
    # The current offset, such as "+09:00".
    utc_offset: str


def list_time_zones() -> Page[TimeZoneView]:
    """List the zones from west to east, in one page."""
    now = get_current_time()
    local_times = {
        name: now.astimezone(ZoneInfo(name)) for name in get_time_zone_names() if name.split("/")[0] in LISTED_AREAS
    }
    names = sorted(local_times, key=lambda name: (local_times[name].utcoffset() or timedelta(), name))
    items = [TimeZoneView(name=name, utc_offset=local_times[name].isoformat()[-6:]) for name in names]
    return Page(items=items, next_cursor=None)
