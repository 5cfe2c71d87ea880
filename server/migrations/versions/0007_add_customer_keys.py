"""Add the name keys from which customers are derived."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import TSVECTOR

revision = "0007"
down_revision = "0006"

# For each table: the column that orders its timeline, and its key columns.
TABLES = {
    "entries": ("occurred_at", ["customer_key", "contact_key"]),
    "quotations": ("dated_at", ["customer_key"]),
    "feedback": ("created_at", ["customer_key"]),
}


def upgrade() -> None:
    for table, (time_column, key_columns) in TABLES.items():
        for column in key_columns:
            op.add_column(table, sa.Column(column, sa.Text(), nullable=False))
        words = " || ".join(f"string_to_array({column}, ' '::text)" for column in key_columns)
        expression = sa.Computed(f"array_to_tsvector({words})", persisted=True)
        op.add_column(table, sa.Column("name_words", TSVECTOR(), expression, nullable=False))
        op.create_index(
            f"ix_{table}_customer_key_{time_column}_id", table, ["customer_key", time_column, "id"]
        )
        op.create_index(
            f"ix_{table}_name_words",
            table,
            ["name_words"],
            postgresql_using="gin",
            postgresql_with={"gin_pending_list_limit": 64},
        )


def downgrade() -> None:
    for table, (_, key_columns) in TABLES.items():
        for column in ["name_words", *key_columns]:
            op.drop_column(table, column)
