"""Index the characters and character pairs of the search text of the large tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY

revision = "0008"
down_revision = "0007"

TABLES = ("entries", "quotations", "feedback")


def upgrade() -> None:
    for table in TABLES:
        op.add_column(table, sa.Column("search_grams", ARRAY(sa.SmallInteger()), nullable=False))
        op.create_index(
            f"ix_{table}_search_grams",
            table,
            ["search_grams"],
            postgresql_using="gin",
            postgresql_with={"gin_pending_list_limit": 256},
        )


def downgrade() -> None:
    for table in TABLES:
        op.drop_column(table, "search_grams")
