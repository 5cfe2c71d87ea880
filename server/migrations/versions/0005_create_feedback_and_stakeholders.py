"""Create feedback and stakeholders."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    create_stakeholders()
    create_feedback()


def create_stakeholders() -> None:
    op.create_table(
        "stakeholders",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False, unique=True),
        sa.Column("search_text", sa.Text(), nullable=False),
    )
    op.create_table(
        "stakeholder_products",
        sa.Column(
            "stakeholder_id",
            sa.Uuid(),
            sa.ForeignKey("stakeholders.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("product_id", sa.Uuid(), sa.ForeignKey("products.id"), primary_key=True),
    )
    op.create_index("ix_stakeholder_products_product_id", "stakeholder_products", ["product_id"])


def create_feedback() -> None:
    op.create_table(
        "feedback",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("owner_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("customer_name", sa.Text(), nullable=False),
        sa.Column("product_id", sa.Uuid(), sa.ForeignKey("products.id"), nullable=False),
        sa.Column("product_name", sa.Text(), nullable=False),
        sa.Column("priority", sa.String(32), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("attachment_id", sa.Uuid(), sa.ForeignKey("stored_files.id"), unique=True),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index("ix_feedback_created_at_id", "feedback", ["created_at", "id"])
    for column in ("owner_id", "product_id", "status"):
        op.create_index(
            f"ix_feedback_{column}_created_at_id", "feedback", [column, "created_at", "id"]
        )
    op.create_index(
        "ix_feedback_search_text",
        "feedback",
        ["search_text"],
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 256},
    )


def downgrade() -> None:
    op.drop_table("feedback")
    op.drop_table("stakeholder_products")
    op.drop_table("stakeholders")
