"""Create quotations, their yearly counters and their links."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "quotation_counters",
        sa.Column("year", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("last_quote_number", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("year", name="pk_quotation_counters"),
    )

    op.create_table(
        "quotations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Text(), nullable=True),
        sa.Column("customer_name", sa.Text(), nullable=False),
        sa.Column("customer_email", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("items", postgresql.JSONB(), nullable=False),
        sa.Column("tax_pct", sa.Numeric(6, 3), nullable=False),
        sa.Column("subtotal", sa.Numeric(14, 2), nullable=False),
        sa.Column("total", sa.Numeric(14, 2), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("valid_until", sa.Date(), nullable=True),
        sa.Column("duplicated_from", sa.Uuid(), nullable=True),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "dated_at",
            sa.DateTime(timezone=True),
            sa.Computed("COALESCE(sent_at, created_at)", persisted=True),
            nullable=False,
        ),
        sa.Column("pdf_storage_id", sa.Uuid(), nullable=True),
        sa.Column("terms", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("outcome", sa.String(32), nullable=True),
        sa.Column("history", postgresql.JSONB(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name="fk_quotations_owner_id"),
        sa.ForeignKeyConstraint(
            ["pdf_storage_id"], ["stored_files.id"], name="fk_quotations_pdf_storage_id"
        ),
        sa.PrimaryKeyConstraint("id", name="pk_quotations"),
        sa.UniqueConstraint("number", name="uq_quotations_number"),
        sa.UniqueConstraint("pdf_storage_id", name="uq_quotations_pdf_storage_id"),
    )
    op.create_index("ix_quotations_dated_at_id", "quotations", ["dated_at", "id"])
    for column in ("owner_id", "status", "outcome"):
        op.create_index(
            f"ix_quotations_{column}_dated_at_id", "quotations", [column, "dated_at", "id"]
        )
    op.create_index(
        "ix_quotations_expires_at",
        "quotations",
        ["expires_at"],
        postgresql_where=sa.text("outcome IN ('awaiting', 'opened')"),
    )
    op.create_index(
        "ix_quotations_lease_expires_at",
        "quotations",
        ["lease_expires_at"],
        postgresql_where=sa.text("lease_expires_at IS NOT NULL"),
    )
    op.create_index(
        "ix_quotations_search_text",
        "quotations",
        ["search_text"],
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 256},
    )

    op.create_table(
        "quotation_links",
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("quotation_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_email", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["quotation_id"], ["quotations.id"], name="fk_quotation_links_quotation_id"
        ),
        sa.PrimaryKeyConstraint("token_hash", name="pk_quotation_links"),
    )
    op.create_index("ix_quotation_links_quotation_id", "quotation_links", ["quotation_id"])


def downgrade() -> None:
    op.drop_table("quotation_links")
    op.drop_table("quotations")
    op.drop_table("quotation_counters")
