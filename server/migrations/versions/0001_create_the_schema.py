"""Create the schema."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


USER_ROLE = sa.Enum("admin", "employee", name="user_role")
TICKET_STATUS = sa.Enum("open", "in_progress", "resolved", "closed", name="ticket_status")
TOOL_STATUS = sa.Enum("available", "checked_out", "needs_repair", "retired", name="tool_status")
TOOL_CONDITION = sa.Enum("good", "issue", "not_working", name="tool_condition")
TICKET_SEVERITY = sa.Enum("low", "medium", "high", name="ticket_severity")
EVENT_TYPE = sa.Enum(
    "check_out",
    "check_in",
    "condition",
    "ticket_opened",
    "ticket_status",
    "tool_created",
    "tool_edited",
    "tool_retired",
    "tool_missing",
    "tool_found",
    "due_changed",
    "transfer_offered",
    "transfer_cancelled",
    "transfer_declined",
    "transfer",
    name="event_type",
)


def upgrade() -> None:
    _create_auth_request_counts()
    _create_auth_tokens()
    _create_organisations()
    _create_sign_in_states()
    _create_idempotency_records()
    _create_socket_connections()
    _create_users()
    _create_invites()
    _create_photos()
    _create_ticket_counts()
    _create_tools()
    _create_tickets()
    _create_events()
    _create_ticket_comments()
    _create_append_only_trigger()
    _create_ticket_count_trigger()


def downgrade() -> None:
    op.drop_table("ticket_comments")
    op.drop_table("events")
    op.drop_table("tickets")
    op.drop_table("tools")
    op.drop_table("ticket_counts")
    op.drop_table("photos")
    op.drop_table("invites")
    op.drop_table("users")
    op.drop_table("socket_connections")
    op.drop_table("idempotency_records")
    op.drop_table("sign_in_states")
    op.drop_table("organisations")
    op.drop_table("auth_tokens")
    op.drop_table("auth_request_counts")
    op.execute("DROP FUNCTION reject_event_change, update_ticket_counts")
    for enum_type in (
        USER_ROLE,
        TICKET_STATUS,
        TOOL_STATUS,
        TOOL_CONDITION,
        TICKET_SEVERITY,
        EVENT_TYPE,
    ):
        enum_type.drop(op.get_bind())


def _create_auth_request_counts() -> None:
    op.create_table(
        "auth_request_counts",
        sa.Column("ip_address", sa.Text(), nullable=False),
        sa.Column("window_ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("ip_address", name=op.f("pk_auth_request_counts")),
    )


def _create_auth_tokens() -> None:
    op.create_table(
        "auth_tokens",
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_auth_tokens")),
    )
    op.create_index(op.f("ix_auth_tokens_email"), "auth_tokens", ["email"], unique=False)


def _create_organisations() -> None:
    op.create_table(
        "organisations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), server_default="UTC", nullable=False),
        sa.Column("revision", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("last_digest_date", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_organisations")),
    )


def _create_sign_in_states() -> None:
    op.create_table(
        "sign_in_states",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.LargeBinary(), nullable=True),
        sa.Column(
            "unused_code_times",
            sa.ARRAY(sa.DateTime(timezone=True), dimensions=1),
            server_default="{}",
            nullable=False,
        ),
        sa.Column(
            "failure_times",
            sa.ARRAY(sa.DateTime(timezone=True), dimensions=1),
            server_default="{}",
            nullable=False,
        ),
        sa.Column("consecutive_failure_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_states")),
    )


def _create_idempotency_records() -> None:
    op.create_table(
        "idempotency_records",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("request_hash", sa.LargeBinary(), nullable=False),
        sa.Column("response_json", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_idempotency_records_org_id")
        ),
        sa.PrimaryKeyConstraint("org_id", "client_id", name=op.f("pk_idempotency_records")),
    )


def _create_socket_connections() -> None:
    op.create_table(
        "socket_connections",
        sa.Column("socket_id", sa.Text(), nullable=False),
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["token_hash"],
            ["auth_tokens.token_hash"],
            name=op.f("fk_socket_connections_token_hash"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("socket_id", name=op.f("pk_socket_connections")),
    )
    op.create_index(
        op.f("ix_socket_connections_token_hash"), "socket_connections", ["token_hash"], unique=False
    )


def _create_users() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("needs_display_name", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("role", USER_ROLE, nullable=False),
        sa.Column("active", sa.Boolean(), server_default="true", nullable=False),
        sa.Column("mail_enabled", sa.Boolean(), server_default="true", nullable=False),
        sa.Column("reminders_enabled", sa.Boolean(), server_default="true", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_users_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(
        "ix_users_name_order",
        "users",
        ["org_id", sa.literal_column("lower(display_name)"), "id"],
        unique=False,
    )


def _create_invites() -> None:
    op.create_table(
        "invites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("role", USER_ROLE, nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_invites_created_by")),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_invites_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invites")),
    )
    op.create_index(op.f("ix_invites_email"), "invites", ["email"], unique=False)
    op.create_index(
        "ix_invites_pending",
        "invites",
        ["org_id", "email"],
        unique=True,
        postgresql_where=sa.text("accepted_at IS NULL AND revoked_at IS NULL"),
    )


def _create_photos() -> None:
    op.create_table(
        "photos",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column("is_shared", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("is_return_photo", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("attached_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_photos_org_id")),
        sa.ForeignKeyConstraint(["uploader_id"], ["users.id"], name=op.f("fk_photos_uploader_id")),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_photos")),
    )
    op.create_index(
        "ix_photos_unattached",
        "photos",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("attached_at IS NULL"),
    )


def _create_ticket_counts() -> None:
    op.create_table(
        "ticket_counts",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("status", TICKET_STATUS, nullable=False),
        sa.Column("ticket_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_ticket_counts_org_id")
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("fk_ticket_counts_reporter_id")
        ),
        sa.PrimaryKeyConstraint("org_id", "reporter_id", "status", name=op.f("pk_ticket_counts")),
    )


def _create_tools() -> None:
    op.create_table(
        "tools",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("asset_tag", sa.Text(), nullable=False),
        sa.Column("asset_tag_key", sa.Text(), nullable=False),
        sa.Column("qr_value", sa.Text(), nullable=True),
        sa.Column("category", sa.Text(), nullable=True),
        sa.Column("location", sa.Text(), nullable=True),
        sa.Column("manufacturer", sa.Text(), nullable=True),
        sa.Column("model", sa.Text(), nullable=True),
        sa.Column("serial_number", sa.Text(), nullable=True),
        sa.Column("photo_key", sa.Text(), nullable=True),
        sa.Column("default_due_days", sa.Integer(), nullable=True),
        sa.Column("status", TOOL_STATUS, server_default="available", nullable=False),
        sa.Column("last_condition", TOOL_CONDITION, nullable=True),
        sa.Column("missing_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("holder_id", sa.Uuid(), nullable=True),
        sa.Column("checkout_id", sa.Uuid(), nullable=True),
        sa.Column("checked_out_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("custody_changed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("offer_id", sa.Uuid(), nullable=True),
        sa.Column("offer_recipient_id", sa.Uuid(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "offer_id IS NULL OR (status = 'checked_out' AND missing_since IS NULL)",
            name=op.f("ck_tools_offer_needs_usable_tool"),
        ),
        sa.CheckConstraint(
            "status <> 'retired' OR missing_since IS NULL",
            name=op.f("ck_tools_retired_is_not_missing"),
        ),
        sa.CheckConstraint(
            "status = 'needs_repair' OR (status = 'checked_out') = (holder_id IS NOT NULL)",
            name=op.f("ck_tools_status_matches_holder"),
        ),
        sa.CheckConstraint(
            "(offer_id IS NULL) = (offer_recipient_id IS NULL)",
            name=op.f("ck_tools_offer_is_complete"),
        ),
        sa.CheckConstraint(
            "due_at IS NULL OR holder_id IS NOT NULL", name=op.f("ck_tools_due_time_needs_holder")
        ),
        sa.CheckConstraint(
            "num_nulls(holder_id, checkout_id, checked_out_at) IN (0, 3)",
            name=op.f("ck_tools_loan_is_complete"),
        ),
        sa.ForeignKeyConstraint(["holder_id"], ["users.id"], name=op.f("fk_tools_holder_id")),
        sa.ForeignKeyConstraint(
            ["offer_recipient_id"], ["users.id"], name=op.f("fk_tools_offer_recipient_id")
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_tools_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tools")),
        sa.UniqueConstraint("org_id", "asset_tag_key", name=op.f("uq_tools_org_id_asset_tag_key")),
        sa.UniqueConstraint("org_id", "qr_value", name=op.f("uq_tools_org_id_qr_value")),
    )
    op.create_index(
        op.f("ix_tools_holder_id"),
        "tools",
        ["holder_id"],
        unique=False,
        postgresql_where=sa.text("holder_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_tools_offer_recipient_id"),
        "tools",
        ["offer_recipient_id"],
        unique=False,
        postgresql_where=sa.text("offer_recipient_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_tools_org_id_revision_id"), "tools", ["org_id", "revision", "id"], unique=False
    )


def _create_tickets() -> None:
    op.create_table(
        "tickets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("tool_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("severity", TICKET_SEVERITY, nullable=False),
        sa.Column("status", TICKET_STATUS, nullable=False),
        sa.Column(
            "photo_keys", sa.ARRAY(sa.Text(), dimensions=1), server_default="{}", nullable=False
        ),
        sa.Column("resolution", sa.Text(), nullable=True),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["assignee_id"], ["users.id"], name=op.f("fk_tickets_assignee_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_tickets_org_id")),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_tickets_reporter_id")),
        sa.ForeignKeyConstraint(["tool_id"], ["tools.id"], name=op.f("fk_tickets_tool_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tickets")),
    )
    op.create_index(
        op.f("ix_tickets_org_id_created_at_id"),
        "tickets",
        ["org_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_tickets_org_id_status_created_at_id"),
        "tickets",
        ["org_id", "status", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_tickets_reporter_id_created_at_id"),
        "tickets",
        ["reporter_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_tickets_tool_id_status"), "tickets", ["tool_id", "status"], unique=False
    )


def _create_events() -> None:
    op.create_table(
        "events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("tool_id", sa.Uuid(), nullable=False),
        sa.Column("type", EVENT_TYPE, nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("holder_id", sa.Uuid(), nullable=True),
        sa.Column("previous_holder_id", sa.Uuid(), nullable=True),
        sa.Column("recipient_id", sa.Uuid(), nullable=True),
        sa.Column("forced", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("condition", TOOL_CONDITION, nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column(
            "photo_keys", sa.ARRAY(sa.Text(), dimensions=1), server_default="{}", nullable=False
        ),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ticket_id", sa.Uuid(), nullable=True),
        sa.Column("ticket_status", TICKET_STATUS, nullable=True),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("synced_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["holder_id"], ["users.id"], name=op.f("fk_events_holder_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_events_org_id")),
        sa.ForeignKeyConstraint(
            ["previous_holder_id"], ["users.id"], name=op.f("fk_events_previous_holder_id")
        ),
        sa.ForeignKeyConstraint(
            ["recipient_id"], ["users.id"], name=op.f("fk_events_recipient_id")
        ),
        sa.ForeignKeyConstraint(["ticket_id"], ["tickets.id"], name=op.f("fk_events_ticket_id")),
        sa.ForeignKeyConstraint(["tool_id"], ["tools.id"], name=op.f("fk_events_tool_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_events_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_events")),
        sa.UniqueConstraint("client_id", "org_id", name=op.f("uq_events_client_id_org_id")),
    )
    op.create_index(
        op.f("ix_events_holder_id_occurred_at_sequence"),
        "events",
        ["holder_id", "occurred_at", "sequence"],
        unique=False,
        postgresql_where=sa.text("holder_id <> user_id"),
    )
    op.create_index(
        op.f("ix_events_org_id_occurred_at_sequence"),
        "events",
        ["org_id", "occurred_at", "sequence"],
        unique=False,
    )
    op.create_index(
        op.f("ix_events_previous_holder_id_occurred_at_sequence"),
        "events",
        ["previous_holder_id", "occurred_at", "sequence"],
        unique=False,
        postgresql_where=sa.text("previous_holder_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_events_ticket_id"),
        "events",
        ["ticket_id"],
        unique=False,
        postgresql_where=sa.text("ticket_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_events_tool_id_occurred_at_sequence"),
        "events",
        ["tool_id", "occurred_at", "sequence"],
        unique=False,
    )
    op.create_index(
        op.f("ix_events_user_id_occurred_at_sequence"),
        "events",
        ["user_id", "occurred_at", "sequence"],
        unique=False,
    )


def _create_ticket_comments() -> None:
    op.create_table(
        "ticket_comments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("ticket_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_ticket_comments_author_id")
        ),
        sa.ForeignKeyConstraint(
            ["ticket_id"], ["tickets.id"], name=op.f("fk_ticket_comments_ticket_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ticket_comments")),
    )
    op.create_index(
        op.f("ix_ticket_comments_ticket_id"), "ticket_comments", ["ticket_id"], unique=False
    )


def _create_append_only_trigger() -> None:
    op.execute("""
        CREATE FUNCTION reject_event_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE EXCEPTION 'events is append-only' USING ERRCODE = 'restrict_violation';
        END $$
    """)
    op.execute("""
        CREATE TRIGGER events_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON events
        FOR EACH STATEMENT EXECUTE FUNCTION reject_event_change()
    """)


def _create_ticket_count_trigger() -> None:
    op.execute("""
        CREATE FUNCTION update_ticket_counts() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            IF TG_OP = 'UPDATE' THEN
                UPDATE ticket_counts SET ticket_count = ticket_count - 1
                WHERE (org_id, reporter_id, status) = (OLD.org_id, OLD.reporter_id, OLD.status);
            END IF;
            INSERT INTO ticket_counts (org_id, reporter_id, status, ticket_count)
            VALUES (NEW.org_id, NEW.reporter_id, NEW.status, 1)
            ON CONFLICT (org_id, reporter_id, status)
            DO UPDATE SET ticket_count = ticket_counts.ticket_count + 1;
            RETURN NULL;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER tickets_counted AFTER INSERT OR UPDATE OF status ON tickets
        FOR EACH ROW EXECUTE FUNCTION update_ticket_counts()
    """)
