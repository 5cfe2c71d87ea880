"""Create stored files, the locker and its share log."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "stored_files",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column("visibility", sa.String(32), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("mime_type", sa.Text(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("has_thumbnail", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["uploader_id"], ["users.id"], name="fk_stored_files_uploader_id"),
        sa.PrimaryKeyConstraint("id", name="pk_stored_files"),
    )
    op.create_index(
        "ix_stored_files_unattached",
        "stored_files",
        ["created_at"],
        postgresql_where=sa.text("visibility IN ('uploader', 'nobody')"),
    )

    op.create_table(
        "locker_files",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("storage_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("tags", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name="fk_locker_files_owner_id"),
        sa.ForeignKeyConstraint(
            ["storage_id"], ["stored_files.id"], name="fk_locker_files_storage_id"
        ),
        sa.PrimaryKeyConstraint("id", name="pk_locker_files"),
        sa.UniqueConstraint("storage_id", name="uq_locker_files_storage_id"),
    )
    op.create_index("ix_locker_files_created_at_id", "locker_files", ["created_at", "id"])
    op.create_index(
        "ix_locker_files_kind_created_at_id", "locker_files", ["kind", "created_at", "id"]
    )
    op.create_index(
        "ix_locker_files_search_text",
        "locker_files",
        ["search_text"],
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 256},
    )

    op.create_table(
        "share_logs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("file_id", sa.Uuid(), nullable=True),
        sa.Column("shared_by", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.LargeBinary(), nullable=True),
        sa.Column("recipient_email", sa.Text(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["file_id"], ["stored_files.id"], name="fk_share_logs_file_id", ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["shared_by"], ["users.id"], name="fk_share_logs_shared_by"),
        sa.PrimaryKeyConstraint("id", name="pk_share_logs"),
        sa.UniqueConstraint("token_hash", name="uq_share_logs_token_hash"),
    )
    op.create_index("ix_share_logs_file_id_sent_at_id", "share_logs", ["file_id", "sent_at", "id"])
    op.create_index(
        "ix_share_logs_expires_at",
        "share_logs",
        ["expires_at"],
        postgresql_where=sa.text("token_hash IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_table("share_logs")
    op.drop_table("locker_files")
    op.drop_table("stored_files")
