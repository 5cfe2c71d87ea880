"""The base of every request and response schema, and the bounded field types."""

from datetime import UTC, datetime
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from email_validator import validate_email
from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

MIN_INSTANT = datetime(2000, 1, 1, tzinfo=UTC)
MAX_INSTANT = datetime(2101, 1, 1, tzinfo=UTC)


class Schema(BaseModel):
    """camelCase in JSON, snake_case in Python, and readable from a model's attributes."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


def normalize_email(value: str) -> str:
    # A mail header parser would decode "=?" as the start of an RFC 2047 encoded word.
    if "=?" in value:
        raise ValueError("the address must not contain '=?'")
    address = validate_email(value, check_deliverability=False, allow_smtputf8=False)
    return address.normalized.lower()


def convert_to_utc(value: datetime) -> datetime:
    return value.astimezone(UTC)


list_time_zones = cache(available_timezones)


def validate_time_zone(value: str) -> str:
    if value not in list_time_zones():
        raise ValueError("the value must be an IANA time zone name")
    return value


# PostgreSQL stores neither NUL nor a lone surrogate; pydantic rejects the latter in any
# constrained string. Give each use of RawText and Text a max_length.
RawText = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]
Text = Annotated[RawText, StringConstraints(strip_whitespace=True)]

ShortText = Annotated[Text, Field(max_length=120)]
Name = Annotated[ShortText, Field(min_length=1)]
LongText = Annotated[Text, Field(max_length=4000)]
SearchText = Annotated[Text, Field(max_length=200)]
Email = Annotated[
    Text,
    Field(min_length=1, max_length=254, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]
Instant = Annotated[
    AwareDatetime, Field(ge=MIN_INSTANT, lt=MAX_INSTANT), AfterValidator(convert_to_utc)
]
TimeZoneName = Annotated[Text, Field(max_length=64), AfterValidator(validate_time_zone)]
ReportTimeZone = Annotated[TimeZoneName | None, Field(description="By default the organization's.")]


class Coordinates(Schema):
    lat: float = Field(ge=-90, le=90)
    lng: float = Field(ge=-180, le=180)
