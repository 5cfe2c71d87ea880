"""Add the owner to the trigram indexes, so that a member's search visits only their matches."""

from alembic import op

revision = "0010"
down_revision = "0009"

TABLES = ("entries", "quotations", "feedback")


def replace_indexes(old_columns: list[str], new_columns: list[str]) -> None:
    for table in TABLES:
        op.drop_index("_".join(["ix", table, *old_columns]))
        op.create_index(
            "_".join(["ix", table, *new_columns]),
            table,
            new_columns,
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
            postgresql_with={"gin_pending_list_limit": 256},
        )


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gin")
    replace_indexes(["search_text"], ["owner_id", "search_text"])


def downgrade() -> None:
    replace_indexes(["owner_id", "search_text"], ["search_text"])
