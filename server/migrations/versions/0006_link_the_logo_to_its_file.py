"""Link the organization's logo to its stored file."""

from alembic import op

revision = "0006"
down_revision = "0005"

CONSTRAINT_NAME = "fk_organizations_logo_storage_id"


def upgrade() -> None:
    op.create_foreign_key(
        CONSTRAINT_NAME, "organizations", "stored_files", ["logo_storage_id"], ["id"]
    )


def downgrade() -> None:
    op.drop_constraint(CONSTRAINT_NAME, "organizations")
