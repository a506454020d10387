"""Add the indexes that list folders, upcoming events and members in order."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_index(
        "ix_events_org_id_start_at", "events", ["org_id", "start_at"], postgresql_where=sa.text("repeat IS NULL")
    )
    op.create_index("ix_members_org_id_status_name_id", "members", ["org_id", "status", "name", "id"])

    has_file = sa.text("(file_id IS NOT NULL)")
    sort_keys: dict[str, list[str | sa.TextClause]] = {
        "ix_folder_entries_by_name": [has_file, "sort_name"],
        "ix_folder_entries_by_time": ["is_folder", "updated_at"],
        "ix_folder_entries_by_size": [has_file, sa.text("(-size)"), "sort_name"],
    }
    for index_name, keys in sort_keys.items():
        op.create_index(
            index_name, "folder_entries", ["parent_id", *keys, "id"], postgresql_where=sa.text("trashed_at IS NULL")
        )
