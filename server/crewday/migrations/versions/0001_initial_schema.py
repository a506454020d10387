"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "organizations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("company_code", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("phone_region", sa.Text(), nullable=False),
        sa.Column("first_day_of_week", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_organizations")),
        sa.UniqueConstraint("company_code", name=op.f("uq_organizations_company_code")),
    )
    op.create_table(
        "search_entries",
        sa.Column("source_id", sa.Uuid(), nullable=False),
        sa.Column(
            "source_type",
            sa.Enum(
                "report",
                "reportReminder",
                "reportVersion",
                "room",
                "message",
                "approval",
                "mail",
                "post",
                "document",
                "project",
                "task",
                "event",
                "device",
                "member",
                name="targettype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column(
            "scope",
            sa.Enum(
                "chat",
                "mail",
                "board",
                "document",
                "report",
                "approval",
                "task",
                name="searchscope",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("comment_text", sa.Text(), server_default="", nullable=False),
        sa.Column("comment_tokens", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column("tokens", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("access_keys", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("source_id", "source_type", name=op.f("pk_search_entries")),
    )
    op.create_index(
        op.f("ix_search_entries_tokens_access_keys"),
        "search_entries",
        ["tokens", "access_keys"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_table(
        "sign_in_failures",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("attempt_key", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_failures")),
    )
    op.create_index(
        op.f("ix_sign_in_failures_attempt_key_created_at"),
        "sign_in_failures",
        ["attempt_key", "created_at"],
        unique=False,
    )
    op.create_table(
        "tombstones",
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("record_id", name=op.f("pk_tombstones")),
    )
    op.create_table(
        "unreferenced_contents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_unreferenced_contents")),
    )
    op.create_table(
        "approval_counters",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("last_number", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_approval_counters_org_id")),
        sa.PrimaryKeyConstraint("org_id", "year", name=op.f("pk_approval_counters")),
    )
    op.create_table(
        "company_holidays",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_company_holidays_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_company_holidays")),
        sa.UniqueConstraint("org_id", "date", name=op.f("uq_company_holidays_org_id_date")),
    )
    op.create_table(
        "departments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("sort", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_departments_org_id")),
        sa.ForeignKeyConstraint(["parent_id"], ["departments.id"], name=op.f("fk_departments_parent_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_departments")),
    )
    op.create_index(op.f("ix_departments_org_id"), "departments", ["org_id"], unique=False)
    op.create_index(op.f("ix_departments_parent_id"), "departments", ["parent_id"], unique=False)
    op.create_table(
        "members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("dept_id", sa.Uuid(), nullable=True),
        sa.Column("login_id", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("must_change_password", sa.Boolean(), nullable=False),
        sa.Column("password_seed", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("mail_address", sa.Text(), nullable=False),
        sa.Column("phones", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("formatted_phones", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("photo_file_id", sa.Uuid(), nullable=True),
        sa.Column("role", sa.Enum("member", "admin", name="memberrole", native_enum=False, length=32), nullable=False),
        sa.Column(
            "status", sa.Enum("active", "disabled", name="memberstatus", native_enum=False, length=32), nullable=False
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["dept_id"], ["departments.id"], name=op.f("fk_members_dept_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_members_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_members")),
        sa.UniqueConstraint("org_id", "login_id", name=op.f("uq_members_org_id_login_id")),
        sa.UniqueConstraint("org_id", "mail_address", name=op.f("uq_members_org_id_mail_address")),
    )
    op.create_index(op.f("ix_members_dept_id"), "members", ["dept_id"], unique=False)
    op.create_table(
        "reporting_rules",
        sa.Column("dept_id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("working_days", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("due_time", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("template", sa.Text(), nullable=False),
        sa.Column("recipient_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("supervisor_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("exempt_member_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.ForeignKeyConstraint(
            ["dept_id"], ["departments.id"], name=op.f("fk_reporting_rules_dept_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_reporting_rules_org_id")),
        sa.PrimaryKeyConstraint("dept_id", name=op.f("pk_reporting_rules")),
    )
    op.create_index(op.f("ix_reporting_rules_org_id"), "reporting_rules", ["org_id"], unique=False)
    op.create_table(
        "approval_docs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("drafter_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Text(), nullable=True),
        sa.Column(
            "form_type",
            sa.Enum("general", "leave", "expense", "purchase", name="approvalformtype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=True),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("amount", sa.Numeric(), nullable=True),
        sa.Column("currency", sa.Text(), nullable=True),
        sa.Column("approver_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("reader_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "draft",
                "inProgress",
                "approved",
                "rejected",
                "withdrawn",
                name="approvalstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("current_step", sa.Integer(), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("recent_mutation_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["drafter_id"], ["members.id"], name=op.f("fk_approval_docs_drafter_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_approval_docs_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_approval_docs")),
    )
    op.create_index(
        op.f("ix_approval_docs_drafter_id_form_type_submitted_at"),
        "approval_docs",
        ["drafter_id", "form_type", "submitted_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_approval_docs_reader_ids"),
        "approval_docs",
        ["reader_ids"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("message_key", sa.Text(), nullable=False),
        sa.Column("parameters", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["members.id"], name=op.f("fk_audit_entries_actor_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_audit_entries_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_org_id_created_at_id"), "audit_entries", ["org_id", "created_at", "id"], unique=False
    )
    op.create_table(
        "boards",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("creator_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("notice", "general", "gallery", "qa", name="boardtype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "writer_role", sa.Enum("all", "admin", name="writerrole", native_enum=False, length=32), nullable=False
        ),
        sa.Column("sort", sa.Integer(), nullable=False),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["creator_id"], ["members.id"], name=op.f("fk_boards_creator_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_boards_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_boards")),
    )
    op.create_index(op.f("ix_boards_org_id"), "boards", ["org_id"], unique=False)
    op.create_table(
        "calendar_shares",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("viewer_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["members.id"], name=op.f("fk_calendar_shares_owner_id")),
        sa.ForeignKeyConstraint(["viewer_id"], ["members.id"], name=op.f("fk_calendar_shares_viewer_id")),
        sa.PrimaryKeyConstraint("owner_id", "viewer_id", name=op.f("pk_calendar_shares")),
    )
    op.create_index(op.f("ix_calendar_shares_viewer_id"), "calendar_shares", ["viewer_id"], unique=False)
    op.create_table(
        "chunked_uploads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column("chunk_set_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("size", sa.Integer(), nullable=False),
        sa.Column("folder_id", sa.Uuid(), nullable=True),
        sa.Column("captured_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resumed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["uploader_id"], ["members.id"], name=op.f("fk_chunked_uploads_uploader_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chunked_uploads")),
    )
    op.create_table(
        "comments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum(
                "report",
                "reportReminder",
                "reportVersion",
                "room",
                "message",
                "approval",
                "mail",
                "post",
                "document",
                "project",
                "task",
                "event",
                "device",
                "member",
                name="targettype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("mention_labels", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["members.id"], name=op.f("fk_comments_author_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_comments")),
    )
    op.create_index(
        op.f("ix_comments_target_id_target_type_created_at_id"),
        "comments",
        ["target_id", "target_type", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "days_off",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_days_off_member_id")),
        sa.PrimaryKeyConstraint("member_id", "date", name=op.f("pk_days_off")),
    )
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Text(), nullable=False),
        sa.Column("device_name", sa.Text(), nullable=False),
        sa.Column("platform", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("pending", "approved", "revoked", name="devicestate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("last_seen", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_devices_member_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_devices")),
        sa.UniqueConstraint("member_id", "device_id", name=op.f("uq_devices_member_id_device_id")),
    )
    op.create_table(
        "events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("creator_id", sa.Uuid(), nullable=False),
        sa.Column(
            "layer",
            sa.Enum("company", "department", "project", "personal", name="eventlayer", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("owner_ref", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("location", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("reminder_minutes", sa.Integer(), nullable=True),
        sa.Column("all_day", sa.Boolean(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column(
            "repeat",
            sa.Enum(
                "daily", "weekdays", "weekly", "monthly", "yearly", name="eventrepeat", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("repeat_until", sa.Date(), nullable=True),
        sa.Column("excluded_dates", postgresql.ARRAY(sa.Date()), nullable=False),
        sa.Column("last_end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("series_id", sa.Uuid(), nullable=True),
        sa.Column("original_date", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("end_at >= start_at", name=op.f("ck_events_end_not_before_start")),
        sa.ForeignKeyConstraint(["creator_id"], ["members.id"], name=op.f("fk_events_creator_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_events_org_id")),
        sa.ForeignKeyConstraint(["series_id"], ["events.id"], name=op.f("fk_events_series_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_events")),
    )
    op.create_index(op.f("ix_events_org_id_last_end_at"), "events", ["org_id", "last_end_at"], unique=False)
    op.create_index(op.f("ix_events_owner_ref"), "events", ["owner_ref"], unique=False)
    op.create_index(op.f("ix_events_series_id"), "events", ["series_id"], unique=False)
    op.create_table(
        "files",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column("content_id", sa.Uuid(), nullable=False),
        sa.Column("folder_id", sa.Uuid(), nullable=True),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("mime", sa.Text(), nullable=False),
        sa.Column("size", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("image", "video", "audio", "other", name="filekind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("width", sa.Integer(), nullable=True),
        sa.Column("height", sa.Integer(), nullable=True),
        sa.Column("duration_sec", sa.Double(), nullable=True),
        sa.Column("blurhash", sa.Text(), nullable=True),
        sa.Column("has_preview", sa.Boolean(), nullable=False),
        sa.Column("captured_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("waveform", postgresql.ARRAY(sa.Integer()), nullable=True),
        sa.Column("shared_name", sa.Text(), nullable=True),
        sa.Column("shared_mime", sa.Text(), nullable=True),
        sa.Column("shared_size", sa.Integer(), nullable=True),
        sa.Column("has_unremovable_location", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_files_org_id")),
        sa.ForeignKeyConstraint(["uploader_id"], ["members.id"], name=op.f("fk_files_uploader_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_files")),
    )
    op.create_index(op.f("ix_files_content_id"), "files", ["content_id"], unique=False)
    op.create_table(
        "mails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("from_id", sa.Uuid(), nullable=False),
        sa.Column("to", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("cc", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("preview", sa.Text(), nullable=False),
        sa.Column("secure", sa.Boolean(), nullable=False),
        sa.Column("send_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("approver_id", sa.Uuid(), nullable=True),
        sa.Column("forwarded_mail_id", sa.Uuid(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "draft",
                "awaitingApproval",
                "scheduled",
                "sent",
                "rejected",
                name="mailstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("rejection_reason", sa.Text(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("recent_mutation_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["approver_id"], ["members.id"], name=op.f("fk_mails_approver_id")),
        sa.ForeignKeyConstraint(["from_id"], ["members.id"], name=op.f("fk_mails_from_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_mails_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_mails")),
    )
    op.create_index("ix_mails_unsent", "mails", ["from_id"], unique=False, postgresql_where=sa.text("sent_at IS NULL"))
    op.create_index(
        "ix_mails_unsent_by_approver",
        "mails",
        ["approver_id"],
        unique=False,
        postgresql_where=sa.text("sent_at IS NULL"),
    )
    op.create_index(
        "ix_mails_unsent_by_time", "mails", ["send_at"], unique=False, postgresql_where=sa.text("sent_at IS NULL")
    )
    op.create_table(
        "notification_settings",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("muted_types", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("quiet_hours_enabled", sa.Boolean(), nullable=False),
        sa.Column("quiet_start", sa.Time(), nullable=False),
        sa.Column("quiet_end", sa.Time(), nullable=False),
        sa.Column("email_enabled", sa.Boolean(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("language", sa.Enum("en", "ko", name="language", native_enum=False, length=32), nullable=False),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_notification_settings_member_id")),
        sa.PrimaryKeyConstraint("member_id", name=op.f("pk_notification_settings")),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "chat",
                "mention",
                "task",
                "report",
                "event",
                "approval",
                "mail",
                "board",
                "document",
                "device",
                "account",
                name="notificationtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "source_type",
            sa.Enum(
                "report",
                "reportReminder",
                "reportVersion",
                "room",
                "message",
                "approval",
                "mail",
                "post",
                "document",
                "project",
                "task",
                "event",
                "device",
                "member",
                name="targettype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("source_id", sa.Uuid(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("title_key", sa.Text(), nullable=False),
        sa.Column("title_parameters", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("preview", sa.Text(), nullable=False),
        sa.Column("group_key", sa.Text(), nullable=True),
        sa.Column("group_size", sa.Integer(), server_default="1", nullable=False),
        sa.Column("read", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("email_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_notifications_member_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_email_due_at"),
        "notifications",
        ["email_due_at"],
        unique=False,
        postgresql_where=sa.text("email_due_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_notifications_group_key_member_id"),
        "notifications",
        ["group_key", "member_id"],
        unique=True,
        postgresql_where=sa.text("group_key IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_notifications_member_id_created_at_id"),
        "notifications",
        ["member_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_notifications_source_id"), "notifications", ["source_id"], unique=False)
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["member_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("NOT read"),
    )
    op.create_table(
        "projects",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("creator_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "status", sa.Enum("active", "closed", name="projectstatus", native_enum=False, length=32), nullable=False
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["creator_id"], ["members.id"], name=op.f("fk_projects_creator_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_projects_org_id")),
        sa.ForeignKeyConstraint(["owner_id"], ["members.id"], name=op.f("fk_projects_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_projects")),
    )
    op.create_index(op.f("ix_projects_org_id"), "projects", ["org_id"], unique=False)
    op.create_table(
        "report_reminders",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("report_date", sa.Date(), nullable=False),
        sa.Column("sent_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_report_reminders_member_id")),
        sa.PrimaryKeyConstraint("member_id", "report_date", "sent_date", name=op.f("pk_report_reminders")),
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.Enum("daily", "adhoc", name="reporttype", native_enum=False, length=32), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("preview", sa.Text(), nullable=False),
        sa.Column("recipient_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column(
            "state", sa.Enum("draft", "submitted", name="reportstate", native_enum=False, length=32), nullable=False
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("recent_mutation_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["members.id"], name=op.f("fk_reports_author_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_reports_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(
        op.f("ix_reports_author_id_date_created_at_id"),
        "reports",
        ["author_id", "date", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_reports_drafts", "reports", ["author_id"], unique=False, postgresql_where=sa.text("submitted_at IS NULL")
    )
    op.create_index(
        "uq_reports_daily", "reports", ["author_id", "date"], unique=True, postgresql_where=sa.text("type = 'daily'")
    )
    op.create_table(
        "rooms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("creator_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind", sa.Enum("direct", "group", "project", name="roomkind", native_enum=False, length=32), nullable=False
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("direct_member_ids", postgresql.ARRAY(sa.Uuid()), nullable=True),
        sa.Column("is_read_only", sa.Boolean(), nullable=False),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.Column("change_sequence", sa.Integer(), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["creator_id"], ["members.id"], name=op.f("fk_rooms_creator_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_rooms_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rooms")),
        sa.UniqueConstraint("direct_member_ids", name=op.f("uq_rooms_direct_member_ids")),
    )
    op.create_table(
        "approval_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("doc_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "submitted",
                "approved",
                "rejected",
                "withdrawn",
                "passed",
                "reassigned",
                name="approvaleventkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column("step_order", sa.Integer(), nullable=True),
        sa.Column("previous_approver_id", sa.Uuid(), nullable=True),
        sa.Column("new_approver_id", sa.Uuid(), nullable=True),
        sa.Column("comment", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["members.id"], name=op.f("fk_approval_events_actor_id")),
        sa.ForeignKeyConstraint(["doc_id"], ["approval_docs.id"], name=op.f("fk_approval_events_doc_id")),
        sa.ForeignKeyConstraint(["new_approver_id"], ["members.id"], name=op.f("fk_approval_events_new_approver_id")),
        sa.ForeignKeyConstraint(
            ["previous_approver_id"], ["members.id"], name=op.f("fk_approval_events_previous_approver_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_approval_events")),
    )
    op.create_index(op.f("ix_approval_events_doc_id"), "approval_events", ["doc_id"], unique=False)
    op.create_table(
        "approval_steps",
        sa.Column("doc_id", sa.Uuid(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("approver_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "waiting", "pending", "approved", "rejected", name="approvalstepstate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("comment", sa.Text(), nullable=True),
        sa.Column("acted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["approver_id"], ["members.id"], name=op.f("fk_approval_steps_approver_id")),
        sa.ForeignKeyConstraint(["doc_id"], ["approval_docs.id"], name=op.f("fk_approval_steps_doc_id")),
        sa.PrimaryKeyConstraint("doc_id", "order", name=op.f("pk_approval_steps")),
    )
    op.create_index(
        "ix_approval_steps_undecided",
        "approval_steps",
        ["approver_id"],
        unique=False,
        postgresql_where=sa.text("acted_at IS NULL"),
    )
    op.create_table(
        "attachments",
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum(
                "report",
                "reportReminder",
                "reportVersion",
                "room",
                "message",
                "approval",
                "mail",
                "post",
                "document",
                "project",
                "task",
                "event",
                "device",
                "member",
                name="targettype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("file_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("caption", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["file_id"], ["files.id"], name=op.f("fk_attachments_file_id")),
        sa.PrimaryKeyConstraint("target_id", "target_type", "file_id", name=op.f("pk_attachments")),
    )
    op.create_index(op.f("ix_attachments_file_id"), "attachments", ["file_id"], unique=False)
    op.create_table(
        "event_attendees",
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column(
            "response",
            sa.Enum("pending", "accepted", "declined", name="attendeeresponse", native_enum=False, length=32),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_event_attendees_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_event_attendees_member_id")),
        sa.PrimaryKeyConstraint("event_id", "member_id", name=op.f("pk_event_attendees")),
    )
    op.create_index(op.f("ix_event_attendees_member_id"), "event_attendees", ["member_id"], unique=False)
    op.create_table(
        "folder_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column(
            "scope",
            sa.Enum("company", "department", "project", "personal", name="folderscope", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("root_id", sa.Uuid(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=False),
        sa.Column("ancestor_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("is_folder", sa.Boolean(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("sort_name", sa.Text(), nullable=False),
        sa.Column("creator_id", sa.Uuid(), nullable=False),
        sa.Column("file_id", sa.Uuid(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("size", sa.Integer(), nullable=False),
        sa.Column("updated_by_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("trashed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("trashed_by_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["creator_id"], ["members.id"], name=op.f("fk_folder_entries_creator_id")),
        sa.ForeignKeyConstraint(["file_id"], ["files.id"], name=op.f("fk_folder_entries_file_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_folder_entries_org_id")),
        sa.ForeignKeyConstraint(["trashed_by_id"], ["members.id"], name=op.f("fk_folder_entries_trashed_by_id")),
        sa.ForeignKeyConstraint(["updated_by_id"], ["members.id"], name=op.f("fk_folder_entries_updated_by_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_folder_entries")),
    )
    op.create_index(
        op.f("ix_folder_entries_ancestor_ids"), "folder_entries", ["ancestor_ids"], unique=False, postgresql_using="gin"
    )
    op.create_index(op.f("ix_folder_entries_file_id"), "folder_entries", ["file_id"], unique=False)
    op.create_index(
        op.f("ix_folder_entries_org_id_updated_at_id"), "folder_entries", ["org_id", "updated_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_folder_entries_parent_id_is_folder_name_scope"),
        "folder_entries",
        ["parent_id", "is_folder", "name", "scope"],
        unique=True,
        postgresql_where=sa.text("trashed_at IS NULL"),
    )
    op.create_index(op.f("ix_folder_entries_root_id"), "folder_entries", ["root_id"], unique=False)
    op.create_index(
        op.f("ix_folder_entries_trashed_at_id"),
        "folder_entries",
        ["trashed_at", "id"],
        unique=False,
        postgresql_where=sa.text("trashed_by_id IS NOT NULL"),
    )
    op.create_table(
        "login_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("device_record_id", sa.Uuid(), nullable=False),
        sa.Column("renewed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "end_reason",
            sa.Enum(
                "session_expired",
                "device_revoked",
                "member_disabled",
                name="sessionendreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["device_record_id"], ["devices.id"], name=op.f("fk_login_sessions_device_record_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_login_sessions")),
    )
    op.create_index(op.f("ix_login_sessions_device_record_id"), "login_sessions", ["device_record_id"], unique=False)
    op.create_table(
        "mail_copies",
        sa.Column("mail_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("is_in_inbox", sa.Boolean(), nullable=False),
        sa.Column("is_in_sent", sa.Boolean(), nullable=False),
        sa.Column("is_unread", sa.Boolean(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["mail_id"], ["mails.id"], name=op.f("fk_mail_copies_mail_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_mail_copies_member_id")),
        sa.PrimaryKeyConstraint("mail_id", "member_id", name=op.f("pk_mail_copies")),
    )
    op.create_index(
        "ix_mail_copies_inbox",
        "mail_copies",
        ["member_id", "sent_at", "mail_id"],
        unique=False,
        postgresql_where=sa.text("is_in_inbox"),
    )
    op.create_index(
        "ix_mail_copies_sent",
        "mail_copies",
        ["member_id", "sent_at", "mail_id"],
        unique=False,
        postgresql_where=sa.text("is_in_sent"),
    )
    op.create_index(
        "ix_mail_copies_unread", "mail_copies", ["member_id"], unique=False, postgresql_where=sa.text("is_unread")
    )
    op.create_table(
        "mail_deliveries",
        sa.Column("mail_id", sa.Uuid(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("pending", "delivered", "refused", "expired", name="deliverystate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("server_reply", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["mail_id"], ["mails.id"], name=op.f("fk_mail_deliveries_mail_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("mail_id", "address", name=op.f("pk_mail_deliveries")),
    )
    op.create_index(
        op.f("ix_mail_deliveries_next_attempt_at"),
        "mail_deliveries",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.create_table(
        "mail_recipients",
        sa.Column("mail_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("is_cc", sa.Boolean(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["mail_id"], ["mails.id"], name=op.f("fk_mail_recipients_mail_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_mail_recipients_member_id")),
        sa.PrimaryKeyConstraint("mail_id", "position", name=op.f("pk_mail_recipients")),
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("room_id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("change_sequence", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "text", "file", "image", "video", "voice", "system", name="messagekind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("mention_labels", postgresql.JSONB(astext_type=sa.Text()), server_default="[]", nullable=False),
        sa.Column("reply_to_id", sa.Uuid(), nullable=True),
        sa.Column("link", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column("room_change", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["room_id"], ["rooms.id"], name=op.f("fk_messages_room_id")),
        sa.ForeignKeyConstraint(["sender_id"], ["members.id"], name=op.f("fk_messages_sender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint("room_id", "sequence", name=op.f("uq_messages_room_id_sequence")),
    )
    op.create_index(
        "ix_messages_excluded_from_unread",
        "messages",
        ["room_id", "sequence"],
        unique=False,
        postgresql_where=sa.text("(messages.deleted_at IS NOT NULL OR messages.kind = 'system')"),
    )
    op.create_index(
        op.f("ix_messages_room_id_change_sequence"), "messages", ["room_id", "change_sequence"], unique=False
    )
    op.create_index(
        "ix_messages_with_shared_files",
        "messages",
        ["room_id", "sequence"],
        unique=False,
        postgresql_where=sa.text("messages.kind IN ('image', 'video', 'file')"),
    )
    op.create_table(
        "posts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("board_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("preview", sa.Text(), nullable=False),
        sa.Column("pinned", sa.Boolean(), nullable=False),
        sa.Column("accepted_comment_id", sa.Uuid(), nullable=True),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("recent_mutation_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["accepted_comment_id"], ["comments.id"], name=op.f("fk_posts_accepted_comment_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["author_id"], ["members.id"], name=op.f("fk_posts_author_id")),
        sa.ForeignKeyConstraint(["board_id"], ["boards.id"], name=op.f("fk_posts_board_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_posts")),
    )
    op.create_index(op.f("ix_posts_accepted_comment_id"), "posts", ["accepted_comment_id"], unique=False)
    op.create_index(
        op.f("ix_posts_board_id_pinned_published_at_id"),
        "posts",
        ["board_id", "pinned", "published_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_posts_board_id_published_at"), "posts", ["board_id", "published_at"], unique=False)
    op.create_table(
        "project_members",
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_project_members_member_id")),
        sa.ForeignKeyConstraint(["project_id"], ["projects.id"], name=op.f("fk_project_members_project_id")),
        sa.PrimaryKeyConstraint("project_id", "member_id", name=op.f("pk_project_members")),
    )
    op.create_index(op.f("ix_project_members_member_id"), "project_members", ["member_id"], unique=False)
    op.create_table(
        "report_deliveries",
        sa.Column("report_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["recipient_id"], ["members.id"], name=op.f("fk_report_deliveries_recipient_id")),
        sa.ForeignKeyConstraint(["report_id"], ["reports.id"], name=op.f("fk_report_deliveries_report_id")),
        sa.PrimaryKeyConstraint("report_id", "recipient_id", name=op.f("pk_report_deliveries")),
    )
    op.create_index(
        op.f("ix_report_deliveries_recipient_id_date_submitted_at_report_id"),
        "report_deliveries",
        ["recipient_id", "date", "submitted_at", "report_id"],
        unique=False,
    )
    op.create_index(
        "ix_report_deliveries_unread",
        "report_deliveries",
        ["recipient_id", "date", "submitted_at", "report_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_table(
        "report_versions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("report_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("recipient_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["report_id"], ["reports.id"], name=op.f("fk_report_versions_report_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_report_versions")),
        sa.UniqueConstraint("report_id", "version", name=op.f("uq_report_versions_report_id_version")),
    )
    op.create_table(
        "room_members",
        sa.Column("room_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("joined_sequence", sa.Integer(), server_default="0", nullable=False),
        sa.Column("read_sequence", sa.Integer(), server_default="0", nullable=False),
        sa.Column("read_event_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("is_muted", sa.Boolean(), server_default="false", nullable=False),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_room_members_member_id")),
        sa.ForeignKeyConstraint(["room_id"], ["rooms.id"], name=op.f("fk_room_members_room_id")),
        sa.PrimaryKeyConstraint("room_id", "member_id", name=op.f("pk_room_members")),
    )
    op.create_index(op.f("ix_room_members_member_id"), "room_members", ["member_id"], unique=False)
    op.create_table(
        "tasks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("creator_id", sa.Uuid(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "status", sa.Enum("todo", "doing", "done", name="taskstatus", native_enum=False, length=32), nullable=False
        ),
        sa.Column(
            "status_rank",
            sa.Integer(),
            sa.Computed("CASE status WHEN 'doing' THEN 0 WHEN 'todo' THEN 1 ELSE 2 END", persisted=True),
            nullable=False,
        ),
        sa.Column("due", sa.Date(), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "date_rank",
            sa.Double(),
            sa.Computed(
                "coalesce(-date_part('epoch', timezone('UTC', completed_at)), due - '1970-01-01', 1e6)", persisted=True
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["assignee_id"], ["members.id"], name=op.f("fk_tasks_assignee_id")),
        sa.ForeignKeyConstraint(["creator_id"], ["members.id"], name=op.f("fk_tasks_creator_id")),
        sa.ForeignKeyConstraint(["project_id"], ["projects.id"], name=op.f("fk_tasks_project_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tasks")),
    )
    op.create_index("ix_tasks_assignee_order", "tasks", ["assignee_id", "date_rank", "created_at", "id"], unique=False)
    op.create_index(op.f("ix_tasks_project_id_status_due"), "tasks", ["project_id", "status", "due"], unique=False)
    op.create_index(
        "ix_tasks_project_order", "tasks", ["project_id", "status_rank", "date_rank", "created_at", "id"], unique=False
    )
    op.create_table(
        "todos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=True),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("done", sa.Boolean(), nullable=False),
        sa.Column("due", sa.Date(), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "date_rank",
            sa.Double(),
            sa.Computed(
                "coalesce(-date_part('epoch', timezone('UTC', completed_at)), due - '1970-01-01', 1e6)", persisted=True
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_todos_member_id")),
        sa.ForeignKeyConstraint(["project_id"], ["projects.id"], name=op.f("fk_todos_project_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_todos")),
    )
    op.create_index(
        "ix_todos_member_order", "todos", ["member_id", "done", "date_rank", "created_at", "id"], unique=False
    )
    op.create_table(
        "document_versions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("file_id", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column("restored_from_version", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["document_id"], ["folder_entries.id"], name=op.f("fk_document_versions_document_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["file_id"], ["files.id"], name=op.f("fk_document_versions_file_id")),
        sa.ForeignKeyConstraint(["uploader_id"], ["members.id"], name=op.f("fk_document_versions_uploader_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_document_versions")),
        sa.UniqueConstraint("document_id", "version", name=op.f("uq_document_versions_document_id_version")),
    )
    op.create_index(op.f("ix_document_versions_file_id"), "document_versions", ["file_id"], unique=False)
    op.create_table(
        "post_reads",
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_post_reads_member_id")),
        sa.ForeignKeyConstraint(["post_id"], ["posts.id"], name=op.f("fk_post_reads_post_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("post_id", "member_id", name=op.f("pk_post_reads")),
    )
