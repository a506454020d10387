"""Input types of account and contact details."""

import unicodedata
from collections.abc import Iterable
from typing import Annotated

import phonenumbers
from email_validator import EmailNotValidError, validate_email
from phonenumbers import PhoneNumberFormat, format_number
from pydantic import AfterValidator, Field, StringConstraints
from pydantic_core import PydanticCustomError

from crewday.core.errors import InvalidInputError
from crewday.core.schemas import RequiredLine, normalize_text

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 200
MAX_PHONE_COUNT = 5


def normalize_login_id(login_id: str) -> str:
    return unicodedata.normalize("NFKC", normalize_text(login_id)).strip().casefold()


def normalize_company_code(company_code: str) -> str:
    return normalize_login_id(company_code).upper()


def normalize_email(email: str) -> str:
    try:
        return validate_email(email, check_deliverability=False, test_environment=True).normalized.lower()
    except EmailNotValidError as error:
        raise PydanticCustomError("email_invalid", "value is not an email address") from error


def validate_phone_region(region: str) -> str:
    if region.upper() not in phonenumbers.SUPPORTED_REGIONS:
        raise PydanticCustomError("phone_region_unknown", "value is not an ISO 3166-1 alpha-2 country code")
    return region.upper()


def parse_phone(phone: str, region: str) -> phonenumbers.PhoneNumber:
    """Parse `phone`, reading a national number as one of `region`."""
    try:
        number = phonenumbers.parse(phone, region)
    except phonenumbers.NumberParseException as error:
        raise InvalidInputError("phone_invalid", field="phones", phone=phone) from error
    if number.extension or not phonenumbers.is_valid_number(number):
        raise InvalidInputError("phone_invalid", field="phones", phone=phone)
    return number


def build_phone_columns(phones: Iterable[str], region: str) -> dict[str, list[str]]:
    """Return the `phones` (E.164) and `formatted_phones` columns of a member, without duplicates."""
    numbers = [parse_phone(phone, region) for phone in phones]
    display_forms = {
        format_number(number, PhoneNumberFormat.E164): format_number(number, PhoneNumberFormat.INTERNATIONAL)
        for number in numbers
    }
    return {"phones": list(display_forms), "formatted_phones": list(display_forms.values())}


LoginId = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=100), AfterValidator(normalize_login_id)
]
CompanyCode = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=50), AfterValidator(normalize_company_code)
]
EmailAddress = Annotated[str, StringConstraints(strip_whitespace=True, max_length=254), AfterValidator(normalize_email)]
PhoneRegion = Annotated[str, StringConstraints(max_length=2), AfterValidator(validate_phone_region)]
Phones = Annotated[list[RequiredLine], Field(max_length=MAX_PHONE_COUNT)]
Password = Annotated[str, StringConstraints(max_length=MAX_PASSWORD_LENGTH), AfterValidator(normalize_text)]
NewPassword = Annotated[
    str,
    StringConstraints(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH),
    AfterValidator(normalize_text),
]
