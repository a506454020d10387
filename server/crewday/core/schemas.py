"""The base class and field types of request and response bodies."""

import unicodedata
from datetime import UTC, date, datetime
from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

from crewday.core.limits import MAX_MESSAGE_LENGTH, MAX_RECIPIENT_COUNT, MAX_TITLE_LENGTH

MIN_YEAR = 1970
MAX_YEAR = 2199


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        from_attributes=True,
        validate_by_name=True,
        serialize_by_alias=True,
        json_schema_serialization_defaults_required=True,
    )


def normalize_text(text: str) -> str:
    """Return the NFC form of `text`. Refuse NUL, which PostgreSQL cannot store."""
    if "\0" in text:
        raise PydanticCustomError("string_unicode", "text contains U+0000")
    return unicodedata.normalize("NFC", text)


def normalize_line(text: str) -> str:
    return " ".join(normalize_text(text).splitlines())


def validate_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        limits = {"min_year": MIN_YEAR, "max_year": MAX_YEAR}
        raise PydanticCustomError("year_out_of_range", "year is not between {min_year} and {max_year}", limits)
    return value


def convert_to_utc(value: datetime) -> datetime:
    return value.astimezone(UTC)


get_time_zone_names = cache(available_timezones)


def validate_time_zone(name: str) -> str:
    if name not in get_time_zone_names():
        raise PydanticCustomError("time_zone_unknown", "name is not an IANA time zone")
    return name


def remove_duplicates(ids: list[UUID]) -> list[UUID]:
    return list(dict.fromkeys(ids))


# A length constraint also makes pydantic refuse lone surrogates, so every text input needs one.
Line = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_TITLE_LENGTH), AfterValidator(normalize_line)
]
RequiredLine = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_TITLE_LENGTH),
    AfterValidator(normalize_line),
]
PlainText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_MESSAGE_LENGTH), AfterValidator(normalize_text)
]
RequiredPlainText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_MESSAGE_LENGTH),
    AfterValidator(normalize_text),
]
CalendarDate = Annotated[date, AfterValidator(validate_year)]
Instant = Annotated[AwareDatetime, AfterValidator(validate_year), AfterValidator(convert_to_utc)]
TimeZoneName = Annotated[str, StringConstraints(max_length=64), AfterValidator(validate_time_zone)]
MemberIds = Annotated[list[UUID], Field(max_length=MAX_RECIPIENT_COUNT), AfterValidator(remove_duplicates)]
