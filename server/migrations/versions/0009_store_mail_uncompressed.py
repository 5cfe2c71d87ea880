"""Store outbox messages uncompressed: compression tripled the time to insert an export."""

from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.execute("ALTER TABLE outbox_messages ALTER content SET STORAGE EXTERNAL")


def downgrade() -> None:
    op.execute("ALTER TABLE outbox_messages ALTER content SET STORAGE EXTENDED")
