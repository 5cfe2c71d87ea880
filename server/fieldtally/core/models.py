"""The declarative base of every table."""

from datetime import datetime
from enum import StrEnum
from importlib import import_module
from pathlib import Path

from sqlalchemy import DateTime, Enum, MetaData, Text
from sqlalchemy.orm import DeclarativeBase

PACKAGE_DIRECTORY = Path(__file__).parent.parent


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text,
        datetime: DateTime(timezone=True),
        # Stored as text, so that a new member needs no migration.
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def load_metadata() -> MetaData:
    """Import the `models` module of every feature and return the complete metadata."""
    for path in sorted(PACKAGE_DIRECTORY.glob("*/models.py")):
        import_module(f"{PACKAGE_DIRECTORY.name}.{path.parent.name}.models")
    return Base.metadata
