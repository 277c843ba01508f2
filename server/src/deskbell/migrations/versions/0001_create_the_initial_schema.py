"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "centers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("country_code", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("sms_enabled", sa.Boolean(), nullable=False),
        sa.Column(
            "subscription_status",
            sa.Enum(
                "trialing",
                "active",
                "past_due",
                "canceled",
                name="subscriptionstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("trial_ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("subscription_ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_centers")),
    )
    op.create_table(
        "code_failures",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("identifier", sa.Text(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum("sign_in", "contact_email", name="codepurpose", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_code_failures")),
    )
    op.create_index(
        op.f("ix_code_failures_identifier"), "code_failures", ["identifier"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("confirmed_contact_email", sa.Text(), nullable=True),
        sa.Column("pin_hash", sa.Text(), nullable=True),
        sa.Column("failed_pin_attempt_count", sa.Integer(), nullable=False),
        sa.Column(
            "locale",
            sa.Enum("en", "es", name="locale", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("num_nonnulls(phone, email) = 1", name=op.f("ck_users_one_identifier")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("phone", name=op.f("uq_users_phone")),
    )
    op.create_table(
        "verification_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("identifier", sa.Text(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum("sign_in", "contact_email", name="codepurpose", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_verification_codes")),
    )
    op.create_index(
        op.f("ix_verification_codes_identifier"), "verification_codes", ["identifier"], unique=False
    )
    op.create_index(
        "uq_verification_codes_current",
        "verification_codes",
        ["identifier", "purpose"],
        unique=True,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_table(
        "attendance_rejections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("center_id", sa.Uuid(), nullable=False),
        sa.Column("client_event_id", sa.Uuid(), nullable=False),
        sa.Column(
            "code",
            sa.Enum(
                "unknown_student",
                "subscription_required",
                "event_too_old",
                name="eventrejectioncode",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["center_id"],
            ["centers.id"],
            name=op.f("fk_attendance_rejections_center_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attendance_rejections")),
        sa.UniqueConstraint(
            "center_id",
            "client_event_id",
            name=op.f("uq_attendance_rejections_center_id_client_event_id"),
        ),
    )
    op.create_table(
        "auth_session_terminations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "signed_out",
                "signed_out_remotely",
                "invite_revoked",
                "phone_changed",
                "staff_deactivated",
                "pin_changed",
                "account_deleted",
                name="terminationreason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("center_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["center_id"],
            ["centers.id"],
            name=op.f("fk_auth_session_terminations_center_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_auth_session_terminations_user_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_session_terminations")),
    )
    op.create_index(
        op.f("ix_auth_session_terminations_center_id"),
        "auth_session_terminations",
        ["center_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_auth_session_terminations_user_id"),
        "auth_session_terminations",
        ["user_id"],
        unique=False,
    )
    op.create_table(
        "closures",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("center_id", sa.Uuid(), nullable=False),
        sa.Column("starts_on", sa.Date(), nullable=False),
        sa.Column("ends_on", sa.Date(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("starts_on <= ends_on", name=op.f("ck_closures_date_order")),
        sa.ForeignKeyConstraint(
            ["center_id"], ["centers.id"], name=op.f("fk_closures_center_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_closures")),
    )
    op.create_index(op.f("ix_closures_center_id"), "closures", ["center_id"], unique=False)
    op.create_table(
        "guardians",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("center_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column(
            "invite_status",
            sa.Enum(
                "pending", "accepted", "revoked", name="invitestatus", native_enum=False, length=40
            ),
            nullable=True,
        ),
        sa.Column("invited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "invite_locale",
            sa.Enum("en", "es", name="locale", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("sms_opt_in", sa.Boolean(), nullable=False),
        sa.Column("unlinked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_opened_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["center_id"], ["centers.id"], name=op.f("fk_guardians_center_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_guardians_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_guardians")),
        sa.UniqueConstraint("center_id", "phone", name=op.f("uq_guardians_center_id_phone")),
    )
    op.create_index(op.f("ix_guardians_phone"), "guardians", ["phone"], unique=False)
    op.create_index(op.f("ix_guardians_user_id"), "guardians", ["user_id"], unique=False)
    op.create_table(
        "import_jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("center_id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column(
            "locale",
            sa.Enum("en", "es", name="locale", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "parsing",
                "preview",
                "confirmed",
                "failed",
                name="importstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("errors", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("summary", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("options", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("layout", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("edits", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("file_content", sa.LargeBinary(), nullable=True),
        sa.Column("rows", sa.LargeBinary(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(status = 'confirmed') = (confirmed_at IS NOT NULL)",
            name=op.f("ck_import_jobs_confirmation_time"),
        ),
        sa.ForeignKeyConstraint(
            ["center_id"], ["centers.id"], name=op.f("fk_import_jobs_center_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_import_jobs")),
    )
    op.create_index(
        op.f("ix_import_jobs_center_id_created_at"),
        "import_jobs",
        ["center_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "notification_preferences",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "check_in",
                "pickup",
                "message",
                "announcement",
                "schedule",
                name="notificationcategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_notification_preferences_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notification_preferences")),
        sa.UniqueConstraint(
            "user_id", "category", name=op.f("uq_notification_preferences_user_id_category")
        ),
    )
    op.create_table(
        "passkeys",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("credential_id", sa.Text(), nullable=False),
        sa.Column("public_key", sa.LargeBinary(), nullable=False),
        sa.Column("sign_count", sa.BigInteger(), nullable=False),
        sa.Column("device_name", sa.Text(), nullable=True),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_passkeys_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_passkeys")),
        sa.UniqueConstraint("credential_id", name=op.f("uq_passkeys_credential_id")),
    )
    op.create_index(op.f("ix_passkeys_user_id"), "passkeys", ["user_id"], unique=False)
    op.create_table(
        "slots",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("center_id", sa.Uuid(), nullable=False),
        sa.Column("weekday", sa.Integer(), nullable=False),
        sa.Column("start_time", sa.Time(), nullable=False),
        sa.Column("end_time", sa.Time(), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("capacity >= 1", name=op.f("ck_slots_positive_capacity")),
        sa.CheckConstraint("start_time < end_time", name=op.f("ck_slots_time_order")),
        sa.CheckConstraint("weekday BETWEEN 0 AND 6", name=op.f("ck_slots_weekday_range")),
        sa.ForeignKeyConstraint(
            ["center_id"], ["centers.id"], name=op.f("fk_slots_center_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_slots")),
    )
    op.create_index(op.f("ix_slots_center_id"), "slots", ["center_id"], unique=False)
    op.create_table(
        "sms_usage",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("center_id", sa.Uuid(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("sms_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["center_id"], ["centers.id"], name=op.f("fk_sms_usage_center_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sms_usage")),
        sa.UniqueConstraint(
            "center_id", "local_date", name=op.f("uq_sms_usage_center_id_local_date")
        ),
    )
    op.create_table(
        "staff_members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("center_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column(
            "role",
            sa.Enum(
                "admin", "desk", "tutor", "guardian", name="role", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("last_opened_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("role <> 'guardian'", name=op.f("ck_staff_members_staff_role")),
        sa.ForeignKeyConstraint(
            ["center_id"],
            ["centers.id"],
            name=op.f("fk_staff_members_center_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_staff_members_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_staff_members")),
        sa.UniqueConstraint("center_id", "email", name=op.f("uq_staff_members_center_id_email")),
    )
    op.create_index(op.f("ix_staff_members_email"), "staff_members", ["email"], unique=False)
    op.create_index(op.f("ix_staff_members_user_id"), "staff_members", ["user_id"], unique=False)
    op.create_table(
        "students",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("center_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("grade", sa.Text(), nullable=True),
        sa.Column("client_student_id", sa.Uuid(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("may_leave_alone", sa.Boolean(), nullable=False),
        sa.Column("pickup_restriction", sa.Text(), nullable=True),
        sa.Column("health_note", sa.Text(), nullable=True),
        sa.Column("staff_notes", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["center_id"], ["centers.id"], name=op.f("fk_students_center_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_students")),
    )
    op.create_index(op.f("ix_students_center_id"), "students", ["center_id"], unique=False)
    op.create_index(
        op.f("ix_students_deleted_at"),
        "students",
        ["deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_table(
        "trial_reminders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("center_id", sa.Uuid(), nullable=False),
        sa.Column("trial_ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("day_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["center_id"],
            ["centers.id"],
            name=op.f("fk_trial_reminders_center_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trial_reminders")),
        sa.UniqueConstraint(
            "center_id",
            "trial_ends_at",
            "day_count",
            name=op.f("uq_trial_reminders_center_id_trial_ends_at_day_count"),
        ),
    )
    op.create_table(
        "announcements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("center_id", sa.Uuid(), nullable=False),
        sa.Column("client_announcement_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=True),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("notified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("family_count", sa.Integer(), nullable=False),
        sa.Column("read_family_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("char_length(body) <= 2000", name=op.f("ck_announcements_body_length")),
        sa.CheckConstraint("char_length(title) <= 80", name=op.f("ck_announcements_title_length")),
        sa.ForeignKeyConstraint(
            ["center_id"],
            ["centers.id"],
            name=op.f("fk_announcements_center_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["created_by_id"],
            ["staff_members.id"],
            name=op.f("fk_announcements_created_by_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_announcements")),
        sa.UniqueConstraint(
            "center_id",
            "client_announcement_id",
            name=op.f("uq_announcements_center_id_client_announcement_id"),
        ),
    )
    op.create_index(
        op.f("ix_announcements_center_id_created_at_id"),
        "announcements",
        ["center_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_announcements_created_by_id"), "announcements", ["created_by_id"], unique=False
    )
    op.create_index(
        "ix_announcements_unnotified",
        "announcements",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("notified_at IS NULL"),
    )
    op.create_table(
        "attendance_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("center_id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("client_event_id", sa.Uuid(), nullable=False),
        sa.Column("receipt_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "check_in",
                "check_out",
                "pick_up",
                "mark_absent",
                "undo",
                name="attendanceeventtype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("target_event_id", sa.Uuid(), nullable=True),
        sa.Column("is_new_visit", sa.Boolean(), nullable=False),
        sa.Column("slot_id", sa.Uuid(), nullable=True),
        sa.Column(
            "collector_type",
            sa.Enum(
                "guardian",
                "contact",
                "other",
                "alone",
                name="collectortype",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("collector_name", sa.Text(), nullable=True),
        sa.Column("is_restriction_acknowledged", sa.Boolean(), nullable=False),
        sa.Column("recorded_by_id", sa.Uuid(), nullable=True),
        sa.Column("recorded_by_name", sa.Text(), nullable=False),
        sa.Column("synced_by_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["center_id"],
            ["centers.id"],
            name=op.f("fk_attendance_events_center_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["recorded_by_id"],
            ["staff_members.id"],
            name=op.f("fk_attendance_events_recorded_by_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["student_id"],
            ["students.id"],
            name=op.f("fk_attendance_events_student_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["synced_by_id"],
            ["staff_members.id"],
            name=op.f("fk_attendance_events_synced_by_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attendance_events")),
        sa.UniqueConstraint(
            "center_id",
            "client_event_id",
            name=op.f("uq_attendance_events_center_id_client_event_id"),
        ),
    )
    op.create_index(
        op.f("ix_attendance_events_recorded_by_id"),
        "attendance_events",
        ["recorded_by_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_attendance_events_student_id_date"),
        "attendance_events",
        ["student_id", "date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_attendance_events_synced_by_id"),
        "attendance_events",
        ["synced_by_id"],
        unique=False,
    )
    op.create_index(
        "ix_attendance_events_undo",
        "attendance_events",
        ["student_id"],
        unique=False,
        postgresql_where=sa.text("type = 'undo'"),
    )
    op.create_table(
        "attendance_versions",
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["student_id"],
            ["students.id"],
            name=op.f("fk_attendance_versions_student_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("student_id", name=op.f("pk_attendance_versions")),
    )
    op.create_table(
        "attendances",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("center_id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "expected",
                "checked_in",
                "ready",
                "picked_up",
                "absent",
                name="attendancestatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("client_event_id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("slot_id", sa.Uuid(), nullable=True),
        sa.Column("slot_subject", sa.Text(), nullable=True),
        sa.Column("slot_starts_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("slot_ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("check_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("check_out_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("note_author_name", sa.Text(), nullable=True),
        sa.Column("picked_up_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "pickup_method",
            sa.Enum(
                "staff",
                "automatic",
                "next_visit",
                name="pickupmethod",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "collector_type",
            sa.Enum(
                "guardian",
                "contact",
                "other",
                "alone",
                name="collectortype",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("collector_name", sa.Text(), nullable=True),
        sa.Column("auto_close_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("undo_event_ids", sa.ARRAY(sa.Uuid(), dimensions=1), nullable=False),
        sa.Column("announced_event_ids", sa.ARRAY(sa.Uuid(), dimensions=1), nullable=False),
        sa.Column(
            "parent_signal",
            sa.Enum("none", "late", "arrived", name="parentsignal", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("signal_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("signal_guardian_name", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["center_id"], ["centers.id"], name=op.f("fk_attendances_center_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["slot_id"], ["slots.id"], name=op.f("fk_attendances_slot_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["student_id"],
            ["students.id"],
            name=op.f("fk_attendances_student_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attendances")),
    )
    op.create_index(
        op.f("ix_attendances_auto_close_at"),
        "attendances",
        ["auto_close_at"],
        unique=False,
        postgresql_where=sa.text("auto_close_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_attendances_center_id_date"), "attendances", ["center_id", "date"], unique=False
    )
    op.create_index(op.f("ix_attendances_slot_id"), "attendances", ["slot_id"], unique=False)
    op.create_index(
        op.f("ix_attendances_student_id_date"), "attendances", ["student_id", "date"], unique=False
    )
    op.create_index(
        op.f("ix_attendances_student_id_started_at_id"),
        "attendances",
        ["student_id", "started_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_attendances_open_visit",
        "attendances",
        ["student_id", "date"],
        unique=True,
        postgresql_where=sa.text("status IN ('checked_in', 'ready')"),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("guardian_id", sa.Uuid(), nullable=True),
        sa.Column("staff_member_id", sa.Uuid(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "pin_required",
                "active",
                "locked",
                name="authsessionstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("is_pin_entry_locked", sa.Boolean(), nullable=False),
        sa.Column("device_name", sa.Text(), nullable=True),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(guardian_id, staff_member_id) <= 1",
            name=op.f("ck_auth_sessions_one_membership"),
        ),
        sa.ForeignKeyConstraint(
            ["guardian_id"],
            ["guardians.id"],
            name=op.f("fk_auth_sessions_guardian_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["staff_member_id"],
            ["staff_members.id"],
            name=op.f("fk_auth_sessions_staff_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_guardian_id"), "auth_sessions", ["guardian_id"], unique=False
    )
    op.create_index(
        op.f("ix_auth_sessions_staff_member_id"), "auth_sessions", ["staff_member_id"], unique=False
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "availabilities",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("weekday", sa.Integer(), nullable=False),
        sa.Column("start", sa.Time(), nullable=False),
        sa.Column("end", sa.Time(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint('start < "end"', name=op.f("ck_availabilities_time_order")),
        sa.CheckConstraint("weekday BETWEEN 0 AND 6", name=op.f("ck_availabilities_weekday_range")),
        sa.ForeignKeyConstraint(
            ["staff_id"],
            ["staff_members.id"],
            name=op.f("fk_availabilities_staff_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_availabilities")),
        sa.UniqueConstraint(
            "staff_id", "weekday", "start", name=op.f("uq_availabilities_staff_id_weekday_start")
        ),
    )
    op.create_table(
        "certifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("expires_on", sa.Date(), nullable=False),
        sa.Column("file_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["staff_id"],
            ["staff_members.id"],
            name=op.f("fk_certifications_staff_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_certifications")),
        sa.UniqueConstraint("file_id", name=op.f("uq_certifications_file_id")),
    )
    op.create_index(
        op.f("ix_certifications_staff_id"), "certifications", ["staff_id"], unique=False
    )
    op.create_table(
        "enrollments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("slot_id", sa.Uuid(), nullable=False),
        sa.Column("starts_on", sa.Date(), nullable=False),
        sa.Column("ends_on", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("starts_on <= ends_on", name=op.f("ck_enrollments_date_order")),
        sa.ForeignKeyConstraint(
            ["slot_id"], ["slots.id"], name=op.f("fk_enrollments_slot_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["student_id"],
            ["students.id"],
            name=op.f("fk_enrollments_student_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_enrollments")),
    )
    op.create_index(op.f("ix_enrollments_slot_id"), "enrollments", ["slot_id"], unique=False)
    op.create_index(op.f("ix_enrollments_student_id"), "enrollments", ["student_id"], unique=False)
    op.create_index(
        "uq_enrollments_open_ended",
        "enrollments",
        ["student_id", "slot_id"],
        unique=True,
        postgresql_where=sa.text("ends_on IS NULL"),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("center_id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=True),
        sa.Column(
            "category",
            sa.Enum(
                "check_in",
                "pickup",
                "message",
                "announcement",
                "schedule",
                name="notificationcategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column(
            "target",
            sa.Enum(
                "student",
                "thread",
                "announcement",
                "schedule",
                "schedule_requests",
                "team",
                "time_off",
                name="notificationtarget",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=True),
        sa.Column("acknowledged_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["center_id"],
            ["centers.id"],
            name=op.f("fk_notifications_center_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["student_id"],
            ["students.id"],
            name=op.f("fk_notifications_student_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_center_id"), "notifications", ["center_id"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_student_id"), "notifications", ["student_id"], unique=False
    )
    op.create_index(op.f("ix_notifications_user_id"), "notifications", ["user_id"], unique=False)
    op.create_table(
        "outbox_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("center_id", sa.Uuid(), nullable=False),
        sa.Column("guardian_id", sa.Uuid(), nullable=True),
        sa.Column(
            "channel",
            sa.Enum("email", "sms", name="outboxchannel", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=True),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("html_body", sa.Text(), nullable=True),
        sa.Column("reply_to", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "queued", "sent", "failed", name="deliverystatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("cache_tag", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["center_id"],
            ["centers.id"],
            name=op.f("fk_outbox_messages_center_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["guardian_id"],
            ["guardians.id"],
            name=op.f("fk_outbox_messages_guardian_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_messages")),
    )
    op.create_index(
        op.f("ix_outbox_messages_center_id"), "outbox_messages", ["center_id"], unique=False
    )
    op.create_index(
        "ix_outbox_messages_due",
        "outbox_messages",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("status = 'queued'"),
    )
    op.create_index(
        op.f("ix_outbox_messages_guardian_id"), "outbox_messages", ["guardian_id"], unique=False
    )
    op.create_table(
        "pickup_contacts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("relation", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["student_id"],
            ["students.id"],
            name=op.f("fk_pickup_contacts_student_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pickup_contacts")),
    )
    op.create_index(
        op.f("ix_pickup_contacts_student_id"), "pickup_contacts", ["student_id"], unique=False
    )
    op.create_table(
        "reported_absences",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["student_id"],
            ["students.id"],
            name=op.f("fk_reported_absences_student_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reported_absences")),
        sa.UniqueConstraint(
            "student_id", "date", name=op.f("uq_reported_absences_student_id_date")
        ),
    )
    op.create_table(
        "schedule_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("center_id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("from_slot_id", sa.Uuid(), nullable=False),
        sa.Column("to_slot_id", sa.Uuid(), nullable=False),
        sa.Column("starts_on", sa.Date(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "declined",
                "withdrawn",
                name="schedulerequeststatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "decline_reason",
            sa.Enum(
                "slot_full",
                "slot_changed",
                "enrollment_changed",
                name="declinereason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("decline_note", sa.Text(), nullable=True),
        sa.Column("decided_by", sa.Uuid(), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(status = 'pending') = (decided_at IS NULL)",
            name=op.f("ck_schedule_requests_decision_time"),
        ),
        sa.CheckConstraint(
            "from_slot_id <> to_slot_id", name=op.f("ck_schedule_requests_distinct_slots")
        ),
        sa.ForeignKeyConstraint(
            ["center_id"],
            ["centers.id"],
            name=op.f("fk_schedule_requests_center_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["decided_by"],
            ["staff_members.id"],
            name=op.f("fk_schedule_requests_decided_by"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["from_slot_id"],
            ["slots.id"],
            name=op.f("fk_schedule_requests_from_slot_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["student_id"],
            ["students.id"],
            name=op.f("fk_schedule_requests_student_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["to_slot_id"],
            ["slots.id"],
            name=op.f("fk_schedule_requests_to_slot_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_schedule_requests")),
    )
    op.create_index(
        op.f("ix_schedule_requests_center_id_created_at_id"),
        "schedule_requests",
        ["center_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_schedule_requests_decided_by"), "schedule_requests", ["decided_by"], unique=False
    )
    op.create_index(
        op.f("ix_schedule_requests_from_slot_id"),
        "schedule_requests",
        ["from_slot_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_schedule_requests_student_id"), "schedule_requests", ["student_id"], unique=False
    )
    op.create_index(
        op.f("ix_schedule_requests_to_slot_id"), "schedule_requests", ["to_slot_id"], unique=False
    )
    op.create_index(
        "uq_schedule_requests_pending",
        "schedule_requests",
        ["center_id", "student_id"],
        unique=True,
        postgresql_where=sa.text("decided_at IS NULL"),
    )
    op.create_table(
        "shifts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("center_id", sa.Uuid(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=True),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "assigned",
                "cover_open",
                "covered",
                name="shiftstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("series_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "staff_id IS NOT NULL OR status = 'cover_open'",
            name=op.f("ck_shifts_unassigned_is_open"),
        ),
        sa.CheckConstraint('start < "end"', name=op.f("ck_shifts_time_order")),
        sa.ForeignKeyConstraint(
            ["center_id"], ["centers.id"], name=op.f("fk_shifts_center_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["staff_id"], ["staff_members.id"], name=op.f("fk_shifts_staff_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shifts")),
    )
    op.create_index(
        op.f("ix_shifts_center_id_start"), "shifts", ["center_id", "start"], unique=False
    )
    op.create_index(op.f("ix_shifts_series_id"), "shifts", ["series_id"], unique=False)
    op.create_index(op.f("ix_shifts_staff_id_end"), "shifts", ["staff_id", "end"], unique=False)
    op.create_table(
        "student_guardians",
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("guardian_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["guardian_id"],
            ["guardians.id"],
            name=op.f("fk_student_guardians_guardian_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["student_id"],
            ["students.id"],
            name=op.f("fk_student_guardians_student_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("student_id", "guardian_id", name=op.f("pk_student_guardians")),
    )
    op.create_index(
        op.f("ix_student_guardians_guardian_id"), "student_guardians", ["guardian_id"], unique=False
    )
    op.create_table(
        "team_posts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("center_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("char_length(body) <= 2000", name=op.f("ck_team_posts_body_length")),
        sa.ForeignKeyConstraint(
            ["author_id"],
            ["staff_members.id"],
            name=op.f("fk_team_posts_author_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["center_id"], ["centers.id"], name=op.f("fk_team_posts_center_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_team_posts")),
    )
    op.create_index(op.f("ix_team_posts_author_id"), "team_posts", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_team_posts_center_id_created_at_id"),
        "team_posts",
        ["center_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "threads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("center_id", sa.Uuid(), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["center_id"], ["centers.id"], name=op.f("fk_threads_center_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["id"], ["guardians.id"], name=op.f("fk_threads_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_threads")),
    )
    op.create_index(
        op.f("ix_threads_center_id_last_message_at_id"),
        "threads",
        ["center_id", "last_message_at", "id"],
        unique=False,
    )
    op.create_table(
        "time_off",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("starts_on", sa.Date(), nullable=False),
        sa.Column("ends_on", sa.Date(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "declined",
                name="timeoffstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("starts_on <= ends_on", name=op.f("ck_time_off_date_order")),
        sa.ForeignKeyConstraint(
            ["staff_id"],
            ["staff_members.id"],
            name=op.f("fk_time_off_staff_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_time_off")),
    )
    op.create_index(
        op.f("ix_time_off_staff_id_ends_on"), "time_off", ["staff_id", "ends_on"], unique=False
    )
    op.create_table(
        "announcement_reads",
        sa.Column("announcement_id", sa.Uuid(), nullable=False),
        sa.Column("guardian_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["announcement_id"],
            ["announcements.id"],
            name=op.f("fk_announcement_reads_announcement_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["guardian_id"],
            ["guardians.id"],
            name=op.f("fk_announcement_reads_guardian_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "announcement_id", "guardian_id", name=op.f("pk_announcement_reads")
        ),
    )
    op.create_index(
        op.f("ix_announcement_reads_guardian_id"),
        "announcement_reads",
        ["guardian_id"],
        unique=False,
    )
    op.create_table(
        "attendance_alerts",
        sa.Column("notification_id", sa.Uuid(), nullable=False),
        sa.Column("guardian_id", sa.Uuid(), nullable=False),
        sa.Column("attendance_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "checked_in",
                "ready",
                "ended",
                "note_added",
                "visit_undone",
                "check_out_undone",
                "pickup_undone",
                name="alertkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("fallback_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("outbox_message_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["guardian_id"],
            ["guardians.id"],
            name=op.f("fk_attendance_alerts_guardian_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["notification_id"],
            ["notifications.id"],
            name=op.f("fk_attendance_alerts_notification_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["outbox_message_id"],
            ["outbox_messages.id"],
            name=op.f("fk_attendance_alerts_outbox_message_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("notification_id", name=op.f("pk_attendance_alerts")),
    )
    op.create_index(
        op.f("ix_attendance_alerts_attendance_id"),
        "attendance_alerts",
        ["attendance_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_attendance_alerts_fallback_due_at"),
        "attendance_alerts",
        ["fallback_due_at"],
        unique=False,
        postgresql_where=sa.text("fallback_due_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_attendance_alerts_guardian_id"), "attendance_alerts", ["guardian_id"], unique=False
    )
    op.create_index(
        op.f("ix_attendance_alerts_outbox_message_id"),
        "attendance_alerts",
        ["outbox_message_id"],
        unique=False,
    )
    op.create_table(
        "biometric_keys",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.Column("public_key", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_biometric_keys_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_biometric_keys")),
        sa.UniqueConstraint("auth_session_id", name=op.f("uq_biometric_keys_auth_session_id")),
    )
    op.create_table(
        "challenges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "biometric_unlock",
                "passkey_registration",
                "passkey_unlock",
                name="challengepurpose",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("value", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_challenges_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_challenges")),
        sa.UniqueConstraint(
            "auth_session_id", "purpose", name=op.f("uq_challenges_auth_session_id_purpose")
        ),
    )
    op.create_table(
        "cover_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("requested_by_id", sa.Uuid(), nullable=True),
        sa.Column("taken_by_id", sa.Uuid(), nullable=True),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "status",
            sa.Enum("open", "taken", "canceled", name="coverstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(status = 'taken') = (taken_at IS NOT NULL)",
            name=op.f("ck_cover_requests_taken_at_presence"),
        ),
        sa.ForeignKeyConstraint(
            ["requested_by_id"],
            ["staff_members.id"],
            name=op.f("fk_cover_requests_requested_by_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["shift_id"], ["shifts.id"], name=op.f("fk_cover_requests_shift_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["taken_by_id"],
            ["staff_members.id"],
            name=op.f("fk_cover_requests_taken_by_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cover_requests")),
    )
    op.create_index(
        op.f("ix_cover_requests_requested_by_id"),
        "cover_requests",
        ["requested_by_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_cover_requests_shift_id"), "cover_requests", ["shift_id"], unique=False
    )
    op.create_index(
        op.f("ix_cover_requests_taken_by_id"), "cover_requests", ["taken_by_id"], unique=False
    )
    op.create_index(
        "uq_cover_requests_open",
        "cover_requests",
        ["shift_id"],
        unique=True,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_table(
        "invite_deliveries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("guardian_id", sa.Uuid(), nullable=False),
        sa.Column("outbox_message_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["guardian_id"],
            ["guardians.id"],
            name=op.f("fk_invite_deliveries_guardian_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["outbox_message_id"],
            ["outbox_messages.id"],
            name=op.f("fk_invite_deliveries_outbox_message_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invite_deliveries")),
    )
    op.create_index(
        op.f("ix_invite_deliveries_guardian_id"), "invite_deliveries", ["guardian_id"], unique=False
    )
    op.create_index(
        op.f("ix_invite_deliveries_outbox_message_id"),
        "invite_deliveries",
        ["outbox_message_id"],
        unique=False,
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("client_message_id", sa.Text(), nullable=False),
        sa.Column(
            "sender_type",
            sa.Enum("guardian", "staff", name="sendertype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("staff_member_id", sa.Uuid(), nullable=True),
        sa.Column(
            "channel",
            sa.Enum("app", "email", "sms", name="messagechannel", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("search_vector", postgresql.TSVECTOR(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("outbox_message_id", sa.Uuid(), nullable=True),
        sa.Column("dropped_attachment_names", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("is_truncated", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("char_length(body) <= 2000", name=op.f("ck_messages_body_length")),
        sa.ForeignKeyConstraint(
            ["outbox_message_id"],
            ["outbox_messages.id"],
            name=op.f("fk_messages_outbox_message_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["staff_member_id"],
            ["staff_members.id"],
            name=op.f("fk_messages_staff_member_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["threads.id"], name=op.f("fk_messages_thread_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "thread_id",
            "sender_type",
            "client_message_id",
            name=op.f("uq_messages_thread_id_sender_type_client_message_id"),
        ),
        sa.UniqueConstraint("thread_id", "sent_at", name=op.f("uq_messages_thread_id_sent_at")),
    )
    op.create_index(
        op.f("ix_messages_outbox_message_id"), "messages", ["outbox_message_id"], unique=False
    )
    op.create_index(
        op.f("ix_messages_search_vector"),
        "messages",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(
        op.f("ix_messages_staff_member_id"), "messages", ["staff_member_id"], unique=False
    )
    op.create_index(
        "ix_messages_unread",
        "messages",
        ["thread_id", "sender_type"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_table(
        "socket_connections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.Column("socket_id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_socket_connections_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_socket_connections")),
        sa.UniqueConstraint("socket_id", name=op.f("uq_socket_connections_socket_id")),
    )
    op.create_index(
        op.f("ix_socket_connections_auth_session_id"),
        "socket_connections",
        ["auth_session_id"],
        unique=False,
    )
    op.create_table(
        "staff_invites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("staff_member_id", sa.Uuid(), nullable=False),
        sa.Column("outbox_message_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["outbox_message_id"],
            ["outbox_messages.id"],
            name=op.f("fk_staff_invites_outbox_message_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["staff_member_id"],
            ["staff_members.id"],
            name=op.f("fk_staff_invites_staff_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_staff_invites")),
    )
    op.create_index(
        op.f("ix_staff_invites_outbox_message_id"),
        "staff_invites",
        ["outbox_message_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_staff_invites_staff_member_id"), "staff_invites", ["staff_member_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_staff_invites_staff_member_id"), table_name="staff_invites")
    op.drop_index(op.f("ix_staff_invites_outbox_message_id"), table_name="staff_invites")
    op.drop_table("staff_invites")
    op.drop_index(op.f("ix_socket_connections_auth_session_id"), table_name="socket_connections")
    op.drop_table("socket_connections")
    op.drop_index(
        "ix_messages_unread", table_name="messages", postgresql_where=sa.text("read_at IS NULL")
    )
    op.drop_index(op.f("ix_messages_staff_member_id"), table_name="messages")
    op.drop_index(op.f("ix_messages_search_vector"), table_name="messages", postgresql_using="gin")
    op.drop_index(op.f("ix_messages_outbox_message_id"), table_name="messages")
    op.drop_table("messages")
    op.drop_index(op.f("ix_invite_deliveries_outbox_message_id"), table_name="invite_deliveries")
    op.drop_index(op.f("ix_invite_deliveries_guardian_id"), table_name="invite_deliveries")
    op.drop_table("invite_deliveries")
    op.drop_index(
        "uq_cover_requests_open",
        table_name="cover_requests",
        postgresql_where=sa.text("status = 'open'"),
    )
    op.drop_index(op.f("ix_cover_requests_taken_by_id"), table_name="cover_requests")
    op.drop_index(op.f("ix_cover_requests_shift_id"), table_name="cover_requests")
    op.drop_index(op.f("ix_cover_requests_requested_by_id"), table_name="cover_requests")
    op.drop_table("cover_requests")
    op.drop_table("challenges")
    op.drop_table("biometric_keys")
    op.drop_index(op.f("ix_attendance_alerts_outbox_message_id"), table_name="attendance_alerts")
    op.drop_index(op.f("ix_attendance_alerts_guardian_id"), table_name="attendance_alerts")
    op.drop_index(
        op.f("ix_attendance_alerts_fallback_due_at"),
        table_name="attendance_alerts",
        postgresql_where=sa.text("fallback_due_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_attendance_alerts_attendance_id"), table_name="attendance_alerts")
    op.drop_table("attendance_alerts")
    op.drop_index(op.f("ix_announcement_reads_guardian_id"), table_name="announcement_reads")
    op.drop_table("announcement_reads")
    op.drop_index(op.f("ix_time_off_staff_id_ends_on"), table_name="time_off")
    op.drop_table("time_off")
    op.drop_index(op.f("ix_threads_center_id_last_message_at_id"), table_name="threads")
    op.drop_table("threads")
    op.drop_index(op.f("ix_team_posts_center_id_created_at_id"), table_name="team_posts")
    op.drop_index(op.f("ix_team_posts_author_id"), table_name="team_posts")
    op.drop_table("team_posts")
    op.drop_index(op.f("ix_student_guardians_guardian_id"), table_name="student_guardians")
    op.drop_table("student_guardians")
    op.drop_index(op.f("ix_shifts_staff_id_end"), table_name="shifts")
    op.drop_index(op.f("ix_shifts_series_id"), table_name="shifts")
    op.drop_index(op.f("ix_shifts_center_id_start"), table_name="shifts")
    op.drop_table("shifts")
    op.drop_index(
        "uq_schedule_requests_pending",
        table_name="schedule_requests",
        postgresql_where=sa.text("decided_at IS NULL"),
    )
    op.drop_index(op.f("ix_schedule_requests_to_slot_id"), table_name="schedule_requests")
    op.drop_index(op.f("ix_schedule_requests_student_id"), table_name="schedule_requests")
    op.drop_index(op.f("ix_schedule_requests_from_slot_id"), table_name="schedule_requests")
    op.drop_index(op.f("ix_schedule_requests_decided_by"), table_name="schedule_requests")
    op.drop_index(
        op.f("ix_schedule_requests_center_id_created_at_id"), table_name="schedule_requests"
    )
    op.drop_table("schedule_requests")
    op.drop_table("reported_absences")
    op.drop_index(op.f("ix_pickup_contacts_student_id"), table_name="pickup_contacts")
    op.drop_table("pickup_contacts")
    op.drop_index(op.f("ix_outbox_messages_guardian_id"), table_name="outbox_messages")
    op.drop_index(
        "ix_outbox_messages_due",
        table_name="outbox_messages",
        postgresql_where=sa.text("status = 'queued'"),
    )
    op.drop_index(op.f("ix_outbox_messages_center_id"), table_name="outbox_messages")
    op.drop_table("outbox_messages")
    op.drop_index(op.f("ix_notifications_user_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_student_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_center_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(
        "uq_enrollments_open_ended",
        table_name="enrollments",
        postgresql_where=sa.text("ends_on IS NULL"),
    )
    op.drop_index(op.f("ix_enrollments_student_id"), table_name="enrollments")
    op.drop_index(op.f("ix_enrollments_slot_id"), table_name="enrollments")
    op.drop_table("enrollments")
    op.drop_index(op.f("ix_certifications_staff_id"), table_name="certifications")
    op.drop_table("certifications")
    op.drop_table("availabilities")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_index(op.f("ix_auth_sessions_staff_member_id"), table_name="auth_sessions")
    op.drop_index(op.f("ix_auth_sessions_guardian_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(
        "uq_attendances_open_visit",
        table_name="attendances",
        postgresql_where=sa.text("status IN ('checked_in', 'ready')"),
    )
    op.drop_index(op.f("ix_attendances_student_id_started_at_id"), table_name="attendances")
    op.drop_index(op.f("ix_attendances_student_id_date"), table_name="attendances")
    op.drop_index(op.f("ix_attendances_slot_id"), table_name="attendances")
    op.drop_index(op.f("ix_attendances_center_id_date"), table_name="attendances")
    op.drop_index(
        op.f("ix_attendances_auto_close_at"),
        table_name="attendances",
        postgresql_where=sa.text("auto_close_at IS NOT NULL"),
    )
    op.drop_table("attendances")
    op.drop_table("attendance_versions")
    op.drop_index(
        "ix_attendance_events_undo",
        table_name="attendance_events",
        postgresql_where=sa.text("type = 'undo'"),
    )
    op.drop_index(op.f("ix_attendance_events_synced_by_id"), table_name="attendance_events")
    op.drop_index(op.f("ix_attendance_events_student_id_date"), table_name="attendance_events")
    op.drop_index(op.f("ix_attendance_events_recorded_by_id"), table_name="attendance_events")
    op.drop_table("attendance_events")
    op.drop_index(
        "ix_announcements_unnotified",
        table_name="announcements",
        postgresql_where=sa.text("notified_at IS NULL"),
    )
    op.drop_index(op.f("ix_announcements_created_by_id"), table_name="announcements")
    op.drop_index(op.f("ix_announcements_center_id_created_at_id"), table_name="announcements")
    op.drop_table("announcements")
    op.drop_table("trial_reminders")
    op.drop_index(
        op.f("ix_students_deleted_at"),
        table_name="students",
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_students_center_id"), table_name="students")
    op.drop_table("students")
    op.drop_index(op.f("ix_staff_members_user_id"), table_name="staff_members")
    op.drop_index(op.f("ix_staff_members_email"), table_name="staff_members")
    op.drop_table("staff_members")
    op.drop_table("sms_usage")
    op.drop_index(op.f("ix_slots_center_id"), table_name="slots")
    op.drop_table("slots")
    op.drop_index(op.f("ix_passkeys_user_id"), table_name="passkeys")
    op.drop_table("passkeys")
    op.drop_table("notification_preferences")
    op.drop_index(op.f("ix_import_jobs_center_id_created_at"), table_name="import_jobs")
    op.drop_table("import_jobs")
    op.drop_index(op.f("ix_guardians_user_id"), table_name="guardians")
    op.drop_index(op.f("ix_guardians_phone"), table_name="guardians")
    op.drop_table("guardians")
    op.drop_index(op.f("ix_closures_center_id"), table_name="closures")
    op.drop_table("closures")
    op.drop_index(
        op.f("ix_auth_session_terminations_user_id"), table_name="auth_session_terminations"
    )
    op.drop_index(
        op.f("ix_auth_session_terminations_center_id"), table_name="auth_session_terminations"
    )
    op.drop_table("auth_session_terminations")
    op.drop_table("attendance_rejections")
    op.drop_index(
        "uq_verification_codes_current",
        table_name="verification_codes",
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.drop_index(op.f("ix_verification_codes_identifier"), table_name="verification_codes")
    op.drop_table("verification_codes")
    op.drop_table("users")
    op.drop_index(op.f("ix_code_failures_identifier"), table_name="code_failures")
    op.drop_table("code_failures")
    op.drop_table("centers")
