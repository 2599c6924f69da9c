"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accounts")),
        sa.UniqueConstraint("email", name=op.f("uq_accounts_email")),
    )
    op.create_table(
        "failed_attempts",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("subject_hash", sa.Text(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_failed_attempts")),
    )
    op.create_index(op.f("ix_failed_attempts_at"), "failed_attempts", ["at"], unique=False)
    op.create_index(
        op.f("ix_failed_attempts_subject_hash_at"),
        "failed_attempts",
        ["subject_hash", "at"],
        unique=False,
    )
    op.create_table(
        "practice_counters",
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("restored_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("practice_id", name=op.f("pk_practice_counters")),
    )
    op.create_table(
        "addenda",
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("record_type", sa.Text(), nullable=False),
        sa.Column("record_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column(
            "changes", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_versions",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id"], ["practice_counters.practice_id"], name=op.f("fk_addenda_practice_id")
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_addenda")),
    )
    op.create_index(
        op.f("ix_addenda_practice_id_version"), "addenda", ["practice_id", "version"], unique=False
    )
    op.create_table(
        "audit_events",
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("record_type", sa.Text(), nullable=False),
        sa.Column("record_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("client_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("user_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("submitted_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("device_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column(
            "changes", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["practice_id"],
            ["practice_counters.practice_id"],
            name=op.f("fk_audit_events_practice_id"),
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_audit_events")),
        sa.UniqueConstraint(
            "practice_id", "version", name=op.f("uq_audit_events_practice_id_version")
        ),
    )
    op.create_index(
        op.f("ix_audit_events_practice_id_record_id"),
        "audit_events",
        ["practice_id", "record_id"],
        unique=False,
    )
    op.create_table(
        "billing_profiles",
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("legal_name", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column(
            "address", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("tax_id", sa.Text(), nullable=True),
        sa.Column("npi", sa.Text(), nullable=True),
        sa.Column("taxonomy", sa.Text(), nullable=True),
        sa.Column("facility_npi", sa.Text(), nullable=True),
        sa.Column("sender_id", sa.Text(), nullable=True),
        sa.Column("receiver_id", sa.Text(), nullable=True),
        sa.Column("receiver_name", sa.Text(), nullable=True),
        sa.Column("file_name_pattern", sa.Text(), nullable=True),
        sa.Column("is_test_mode", sa.Boolean(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_versions",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id"],
            ["practice_counters.practice_id"],
            name=op.f("fk_billing_profiles_practice_id"),
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_billing_profiles")),
    )
    op.create_index(
        op.f("ix_billing_profiles_practice_id_version"),
        "billing_profiles",
        ["practice_id", "version"],
        unique=False,
    )
    op.create_table(
        "claim_transmissions",
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("control_number", sa.Integer(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("content", sa.Text(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["practice_id"],
            ["practice_counters.practice_id"],
            name=op.f("fk_claim_transmissions_practice_id"),
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_claim_transmissions")),
        sa.UniqueConstraint(
            "practice_id",
            "control_number",
            name=op.f("uq_claim_transmissions_practice_id_control_number"),
        ),
    )
    op.create_index(
        op.f("ix_claim_transmissions_state"), "claim_transmissions", ["state"], unique=False
    )
    op.create_table(
        "clients",
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("first_name", sa.Text(), nullable=True),
        sa.Column("last_name", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("preferred_name", sa.Text(), nullable=True),
        sa.Column("pronouns", sa.Text(), nullable=True),
        sa.Column("sex", sa.Text(), nullable=True),
        sa.Column("dob", sa.Date(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column(
            "address", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("emergency_contact_name", sa.Text(), nullable=True),
        sa.Column("emergency_contact_phone", sa.Text(), nullable=True),
        sa.Column("mother_client_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("blood_type", sa.Text(), nullable=True),
        sa.Column("has_no_known_allergies", sa.Boolean(), nullable=True),
        sa.Column("has_no_prior_pregnancies", sa.Boolean(), nullable=True),
        sa.Column("is_inactive", sa.Boolean(), nullable=True),
        sa.Column("payer", sa.Text(), nullable=True),
        sa.Column("insurer_name", sa.Text(), nullable=True),
        sa.Column("member_id", sa.Text(), nullable=True),
        sa.Column("portal_status", sa.Text(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_versions",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id", "mother_client_id"],
            ["clients.practice_id", "clients.id"],
            name=op.f("fk_clients_practice_id_mother_client_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id"], ["practice_counters.practice_id"], name=op.f("fk_clients_practice_id")
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_clients")),
    )
    op.create_index(
        op.f("ix_clients_practice_id_mother_client_id"),
        "clients",
        ["practice_id", "mother_client_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_clients_practice_id_version"), "clients", ["practice_id", "version"], unique=False
    )
    op.create_table(
        "devices",
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_versions",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id"], ["practice_counters.practice_id"], name=op.f("fk_devices_practice_id")
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_devices")),
    )
    op.create_index(
        op.f("ix_devices_practice_id_version"), "devices", ["practice_id", "version"], unique=False
    )
    op.create_table(
        "document_templates",
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("file_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("page_count", sa.Integer(), nullable=False),
        sa.Column(
            "fields", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("purpose", sa.Text(), nullable=False),
        sa.Column(
            "client_types",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_versions",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id"],
            ["practice_counters.practice_id"],
            name=op.f("fk_document_templates_practice_id"),
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_document_templates")),
    )
    op.create_index(
        op.f("ix_document_templates_practice_id_version"),
        "document_templates",
        ["practice_id", "version"],
        unique=False,
    )
    op.create_table(
        "email_headers",
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("message_id_header", sa.Text(), nullable=False),
        sa.Column(
            "reference_headers",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id"],
            ["practice_counters.practice_id"],
            name=op.f("fk_email_headers_practice_id"),
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_email_headers")),
    )
    op.create_index(
        op.f("ix_email_headers_practice_id_message_id_header"),
        "email_headers",
        ["practice_id", "message_id_header"],
        unique=False,
    )
    op.create_table(
        "fees",
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("code", sa.Text(), nullable=True),
        sa.Column("modifiers", sa.Text(), nullable=True),
        sa.Column("revenue_code", sa.Text(), nullable=True),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("effective_from", sa.Date(), nullable=True),
        sa.Column("effective_to", sa.Date(), nullable=True),
        sa.Column(
            "default_for", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "covered_services",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_versions",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id"], ["practice_counters.practice_id"], name=op.f("fk_fees_practice_id")
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_fees")),
    )
    op.create_index(
        op.f("ix_fees_practice_id_version"), "fees", ["practice_id", "version"], unique=False
    )
    op.create_table(
        "gateway_connections",
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("encrypted_settings", sa.LargeBinary(), nullable=False),
        sa.Column("checked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failure", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id"],
            ["practice_counters.practice_id"],
            name=op.f("fk_gateway_connections_practice_id"),
        ),
        sa.PrimaryKeyConstraint("practice_id", "name", name=op.f("pk_gateway_connections")),
    )
    op.create_table(
        "interchange_counters",
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("last_control_number", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["practice_id"],
            ["practice_counters.practice_id"],
            name=op.f("fk_interchange_counters_practice_id"),
        ),
        sa.PrimaryKeyConstraint("practice_id", name=op.f("pk_interchange_counters")),
    )
    op.create_table(
        "lab_checks",
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("is_requested", sa.Boolean(), nullable=True),
        sa.Column("checked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failure", sa.Text(), nullable=True),
        sa.Column("report_count", sa.Integer(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_versions",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id"],
            ["practice_counters.practice_id"],
            name=op.f("fk_lab_checks_practice_id"),
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_lab_checks")),
    )
    op.create_index(
        op.f("ix_lab_checks_practice_id_version"),
        "lab_checks",
        ["practice_id", "version"],
        unique=False,
    )
    op.create_table(
        "link_tokens",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("purpose", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column(
            "details", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id"],
            ["practice_counters.practice_id"],
            name=op.f("fk_link_tokens_practice_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_link_tokens")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_link_tokens_token_hash")),
    )
    op.create_index(
        op.f("ix_link_tokens_practice_id_purpose"),
        "link_tokens",
        ["practice_id", "purpose"],
        unique=False,
    )
    op.create_index(
        op.f("ix_link_tokens_purpose_subject"), "link_tokens", ["purpose", "subject"], unique=False
    )
    op.create_table(
        "mailbox_cursors",
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("mailbox_key", sa.Text(), nullable=False),
        sa.Column("last_uid", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["practice_id"],
            ["practice_counters.practice_id"],
            name=op.f("fk_mailbox_cursors_practice_id"),
        ),
        sa.PrimaryKeyConstraint("practice_id", name=op.f("pk_mailbox_cursors")),
    )
    op.create_table(
        "outgoing_mail",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("message_id", sa.Text(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column(
            "content", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("failure", sa.Text(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id"],
            ["practice_counters.practice_id"],
            name=op.f("fk_outgoing_mail_practice_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outgoing_mail")),
    )
    op.create_index(
        op.f("ix_outgoing_mail_message_id"), "outgoing_mail", ["message_id"], unique=False
    )
    op.create_index(
        op.f("ix_outgoing_mail_next_attempt_at"),
        "outgoing_mail",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("status = 'queued'"),
    )
    op.create_table(
        "payers",
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("other_names", sa.Text(), nullable=True),
        sa.Column("payer_code", sa.Text(), nullable=True),
        sa.Column("plan_type", sa.Text(), nullable=True),
        sa.Column(
            "address", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("requires_modifier_th", sa.Boolean(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_versions",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id"], ["practice_counters.practice_id"], name=op.f("fk_payers_practice_id")
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_payers")),
    )
    op.create_index(
        op.f("ix_payers_practice_id_version"), "payers", ["practice_id", "version"], unique=False
    )
    op.create_table(
        "practices",
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column(
            "address", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("on_call_phone", sa.Text(), nullable=True),
        sa.Column("quiet_start", sa.Text(), nullable=True),
        sa.Column("quiet_end", sa.Text(), nullable=True),
        sa.Column("units", sa.Text(), nullable=True),
        sa.Column("lock_timeout_minutes", sa.Integer(), nullable=True),
        sa.Column("active_heart_tones_minutes", sa.Integer(), nullable=True),
        sa.Column("pushing_heart_tones_minutes", sa.Integer(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_versions",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id"],
            ["practice_counters.practice_id"],
            name=op.f("fk_practices_practice_id"),
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_practices")),
    )
    op.create_index(
        op.f("ix_practices_practice_id_version"),
        "practices",
        ["practice_id", "version"],
        unique=False,
    )
    op.create_table(
        "reply_notices",
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("client_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["practice_id"],
            ["practice_counters.practice_id"],
            name=op.f("fk_reply_notices_practice_id"),
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_reply_notices")),
    )
    op.create_table(
        "review_items",
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("cause", sa.Text(), nullable=False),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column("details", sa.Text(), nullable=True),
        sa.Column("source_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("original_file_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("original_file_name", sa.Text(), nullable=True),
        sa.Column(
            "suggested_client_ids",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_versions",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id"],
            ["practice_counters.practice_id"],
            name=op.f("fk_review_items_practice_id"),
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_review_items")),
    )
    op.create_index(
        op.f("ix_review_items_practice_id_version"),
        "review_items",
        ["practice_id", "version"],
        unique=False,
    )
    op.create_table(
        "stored_files",
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("client_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["practice_id"],
            ["practice_counters.practice_id"],
            name=op.f("fk_stored_files_practice_id"),
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_stored_files")),
    )
    op.create_table(
        "users",
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "roles", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("alert_email", sa.Text(), nullable=True),
        sa.Column("deactivated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_versions",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id"], ["practice_counters.practice_id"], name=op.f("fk_users_practice_id")
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_users")),
    )
    op.create_index(op.f("ix_users_id"), "users", ["id"], unique=False)
    op.create_index(
        op.f("ix_users_practice_id_version"), "users", ["practice_id", "version"], unique=False
    )
    op.create_table(
        "allergies",
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("client_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("substance", sa.Text(), nullable=False),
        sa.Column("reaction", sa.Text(), nullable=True),
        sa.Column("severity", sa.Text(), nullable=True),
        sa.Column("source", sa.Text(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_versions",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id", "client_id"],
            ["clients.practice_id", "clients.id"],
            name=op.f("fk_allergies_practice_id_client_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id"],
            ["practice_counters.practice_id"],
            name=op.f("fk_allergies_practice_id"),
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_allergies")),
    )
    op.create_index(
        op.f("ix_allergies_practice_id_client_id"),
        "allergies",
        ["practice_id", "client_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_allergies_practice_id_version"),
        "allergies",
        ["practice_id", "version"],
        unique=False,
    )
    op.create_table(
        "attachments",
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("client_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("file_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_versions",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id", "client_id"],
            ["clients.practice_id", "clients.id"],
            name=op.f("fk_attachments_practice_id_client_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id"],
            ["practice_counters.practice_id"],
            name=op.f("fk_attachments_practice_id"),
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_attachments")),
    )
    op.create_index(
        op.f("ix_attachments_practice_id_client_id"),
        "attachments",
        ["practice_id", "client_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_attachments_practice_id_version"),
        "attachments",
        ["practice_id", "version"],
        unique=False,
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("account_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("device_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("device_key_hash", sa.Text(), nullable=False),
        sa.Column("device_label", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_auth_sessions_account_id")
        ),
        sa.ForeignKeyConstraint(
            ["practice_id", "device_id"],
            ["devices.practice_id", "devices.id"],
            name=op.f("fk_auth_sessions_practice_id_device_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_account_id"), "auth_sessions", ["account_id"], unique=False
    )
    op.create_index(
        op.f("ix_auth_sessions_practice_id_device_id"),
        "auth_sessions",
        ["practice_id", "device_id"],
        unique=False,
    )
    op.create_table(
        "billing_providers",
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("user_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("first_name", sa.Text(), nullable=True),
        sa.Column("last_name", sa.Text(), nullable=True),
        sa.Column("npi", sa.Text(), nullable=True),
        sa.Column("taxonomy", sa.Text(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_versions",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id", "user_id"],
            ["users.practice_id", "users.id"],
            name=op.f("fk_billing_providers_practice_id_user_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id"],
            ["practice_counters.practice_id"],
            name=op.f("fk_billing_providers_practice_id"),
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_billing_providers")),
    )
    op.create_index(
        op.f("ix_billing_providers_practice_id_user_id"),
        "billing_providers",
        ["practice_id", "user_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_billing_providers_practice_id_version"),
        "billing_providers",
        ["practice_id", "version"],
        unique=False,
    )
    op.create_table(
        "claims",
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("client_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("form", sa.Text(), nullable=False),
        sa.Column(
            "charge_ids", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("replaces_claim_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("frequency", sa.Text(), nullable=True),
        sa.Column("original_claim_number", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("admission_hour", sa.Integer(), nullable=True),
        sa.Column("discharge_hour", sa.Integer(), nullable=True),
        sa.Column("discharge_status", sa.Text(), nullable=True),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("delivery", sa.Text(), nullable=True),
        sa.Column(
            "content", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("claim_number", sa.Text(), nullable=True),
        sa.Column("payer_claim_number", sa.Text(), nullable=True),
        sa.Column("response_text", sa.Text(), nullable=True),
        sa.Column("is_denied", sa.Boolean(), nullable=True),
        sa.Column("is_replaced", sa.Boolean(), nullable=True),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_versions",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id", "client_id"],
            ["clients.practice_id", "clients.id"],
            name=op.f("fk_claims_practice_id_client_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id", "replaces_claim_id"],
            ["claims.practice_id", "claims.id"],
            name=op.f("fk_claims_practice_id_replaces_claim_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id"], ["practice_counters.practice_id"], name=op.f("fk_claims_practice_id")
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_claims")),
        sa.UniqueConstraint(
            "practice_id", "claim_number", name=op.f("uq_claims_practice_id_claim_number")
        ),
    )
    op.create_index(
        op.f("ix_claims_practice_id_client_id"),
        "claims",
        ["practice_id", "client_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_claims_practice_id_replaces_claim_id"),
        "claims",
        ["practice_id", "replaces_claim_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_claims_practice_id_version"), "claims", ["practice_id", "version"], unique=False
    )
    op.create_table(
        "confidential_histories",
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("client_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("asked_on", sa.Date(), nullable=True),
        sa.Column("feels_safe", sa.Text(), nullable=True),
        sa.Column("has_current_abuse", sa.Text(), nullable=True),
        sa.Column("has_past_abuse", sa.Text(), nullable=True),
        sa.Column("has_coercion", sa.Text(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_versions",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id", "client_id"],
            ["clients.practice_id", "clients.id"],
            name=op.f("fk_confidential_histories_practice_id_client_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id"],
            ["practice_counters.practice_id"],
            name=op.f("fk_confidential_histories_practice_id"),
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_confidential_histories")),
    )
    op.create_index(
        op.f("ix_confidential_histories_practice_id_client_id"),
        "confidential_histories",
        ["practice_id", "client_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_confidential_histories_practice_id_version"),
        "confidential_histories",
        ["practice_id", "version"],
        unique=False,
    )
    op.create_table(
        "coverages",
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("client_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("group_number", sa.Text(), nullable=True),
        sa.Column("authorization_number", sa.Text(), nullable=True),
        sa.Column("relationship", sa.Text(), nullable=True),
        sa.Column("subscriber_first_name", sa.Text(), nullable=True),
        sa.Column("subscriber_last_name", sa.Text(), nullable=True),
        sa.Column("subscriber_dob", sa.Date(), nullable=True),
        sa.Column("subscriber_sex", sa.Text(), nullable=True),
        sa.Column(
            "address", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_versions",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id", "client_id"],
            ["clients.practice_id", "clients.id"],
            name=op.f("fk_coverages_practice_id_client_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id"],
            ["practice_counters.practice_id"],
            name=op.f("fk_coverages_practice_id"),
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_coverages")),
    )
    op.create_index(
        op.f("ix_coverages_practice_id_client_id"),
        "coverages",
        ["practice_id", "client_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_coverages_practice_id_version"),
        "coverages",
        ["practice_id", "version"],
        unique=False,
    )
    op.create_table(
        "document_requests",
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("client_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("template_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_versions",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id", "client_id"],
            ["clients.practice_id", "clients.id"],
            name=op.f("fk_document_requests_practice_id_client_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id", "template_id"],
            ["document_templates.practice_id", "document_templates.id"],
            name=op.f("fk_document_requests_practice_id_template_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id"],
            ["practice_counters.practice_id"],
            name=op.f("fk_document_requests_practice_id"),
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_document_requests")),
    )
    op.create_index(
        op.f("ix_document_requests_practice_id_client_id"),
        "document_requests",
        ["practice_id", "client_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_document_requests_practice_id_template_id"),
        "document_requests",
        ["practice_id", "template_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_document_requests_practice_id_version"),
        "document_requests",
        ["practice_id", "version"],
        unique=False,
    )
    op.create_table(
        "episodes",
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("client_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("outcome", sa.Text(), nullable=True),
        sa.Column("outcome_date", sa.Date(), nullable=True),
        sa.Column("outcome_notes", sa.Text(), nullable=True),
        sa.Column("lmp", sa.Date(), nullable=True),
        sa.Column("edd", sa.Date(), nullable=True),
        sa.Column("dating_method", sa.Text(), nullable=True),
        sa.Column("dating_date", sa.Date(), nullable=True),
        sa.Column("ultrasound_weeks", sa.Integer(), nullable=True),
        sa.Column("ultrasound_days", sa.Integer(), nullable=True),
        sa.Column("dating_reason", sa.Text(), nullable=True),
        sa.Column("fetus_count", sa.Integer(), nullable=True),
        sa.Column("planned_birthplace", sa.Text(), nullable=True),
        sa.Column("prepregnancy_weight_kg", sa.Double(), nullable=True),
        sa.Column("height_cm", sa.Double(), nullable=True),
        sa.Column(
            "risk_flags", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("risk_note", sa.Text(), nullable=True),
        sa.Column("gbs_status", sa.Text(), nullable=True),
        sa.Column("gbs_collected_on", sa.Date(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_versions",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id", "client_id"],
            ["clients.practice_id", "clients.id"],
            name=op.f("fk_episodes_practice_id_client_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id"], ["practice_counters.practice_id"], name=op.f("fk_episodes_practice_id")
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_episodes")),
    )
    op.create_index(
        op.f("ix_episodes_practice_id_client_id"),
        "episodes",
        ["practice_id", "client_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_episodes_practice_id_version"),
        "episodes",
        ["practice_id", "version"],
        unique=False,
    )
    op.create_table(
        "health_histories",
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("client_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column(
            "answers", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("source", sa.Text(), nullable=True),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_versions",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id", "client_id"],
            ["clients.practice_id", "clients.id"],
            name=op.f("fk_health_histories_practice_id_client_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id"],
            ["practice_counters.practice_id"],
            name=op.f("fk_health_histories_practice_id"),
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_health_histories")),
    )
    op.create_index(
        op.f("ix_health_histories_practice_id_client_id"),
        "health_histories",
        ["practice_id", "client_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_health_histories_practice_id_version"),
        "health_histories",
        ["practice_id", "version"],
        unique=False,
    )
    op.create_table(
        "lab_orders",
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("client_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("visit_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("order_number", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("ordered_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "tests", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("other_tests", sa.Text(), nullable=True),
        sa.Column("lab_name", sa.Text(), nullable=True),
        sa.Column("collected_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_fasting", sa.Boolean(), nullable=True),
        sa.Column("is_urgent", sa.Boolean(), nullable=True),
        sa.Column("diagnosis_codes", sa.Text(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_versions",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id", "client_id"],
            ["clients.practice_id", "clients.id"],
            name=op.f("fk_lab_orders_practice_id_client_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id"],
            ["practice_counters.practice_id"],
            name=op.f("fk_lab_orders_practice_id"),
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_lab_orders")),
    )
    op.create_index(
        op.f("ix_lab_orders_practice_id_client_id"),
        "lab_orders",
        ["practice_id", "client_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_lab_orders_practice_id_order_number"),
        "lab_orders",
        ["practice_id", "order_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_lab_orders_practice_id_version"),
        "lab_orders",
        ["practice_id", "version"],
        unique=False,
    )
    op.create_table(
        "lab_reports",
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("client_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("visit_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("lab_name", sa.Text(), nullable=True),
        sa.Column("order_number", sa.Text(), nullable=True),
        sa.Column("accession", sa.Text(), nullable=True),
        sa.Column("collected_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("patient_last_name", sa.Text(), nullable=True),
        sa.Column("patient_first_name", sa.Text(), nullable=True),
        sa.Column("patient_dob", sa.Date(), nullable=True),
        sa.Column(
            "patient_identifiers",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("mother_name", sa.Text(), nullable=True),
        sa.Column(
            "document_file_ids",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("document_problem", sa.Text(), nullable=True),
        sa.Column("severity", sa.Text(), nullable=True),
        sa.Column("revision", sa.Integer(), nullable=True),
        sa.Column("reviewed_revision", sa.Integer(), nullable=True),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reviewed_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_versions",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id", "client_id"],
            ["clients.practice_id", "clients.id"],
            name=op.f("fk_lab_reports_practice_id_client_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id"],
            ["practice_counters.practice_id"],
            name=op.f("fk_lab_reports_practice_id"),
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_lab_reports")),
    )
    op.create_index(
        op.f("ix_lab_reports_practice_id_accession"),
        "lab_reports",
        ["practice_id", "accession"],
        unique=False,
    )
    op.create_index(
        op.f("ix_lab_reports_practice_id_client_id"),
        "lab_reports",
        ["practice_id", "client_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_lab_reports_practice_id_version"),
        "lab_reports",
        ["practice_id", "version"],
        unique=False,
    )
    op.create_table(
        "medications",
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("client_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("dose", sa.Text(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("is_stopped", sa.Boolean(), nullable=True),
        sa.Column("source", sa.Text(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_versions",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id", "client_id"],
            ["clients.practice_id", "clients.id"],
            name=op.f("fk_medications_practice_id_client_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id"],
            ["practice_counters.practice_id"],
            name=op.f("fk_medications_practice_id"),
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_medications")),
    )
    op.create_index(
        op.f("ix_medications_practice_id_client_id"),
        "medications",
        ["practice_id", "client_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_medications_practice_id_version"),
        "medications",
        ["practice_id", "version"],
        unique=False,
    )
    op.create_table(
        "messages",
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("client_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("channel", sa.Text(), nullable=False),
        sa.Column("direction", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=True),
        sa.Column("urgent", sa.Boolean(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("subject", sa.Text(), nullable=True),
        sa.Column("email_address", sa.Text(), nullable=True),
        sa.Column("email_status", sa.Text(), nullable=True),
        sa.Column(
            "attachments", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("is_read", sa.Boolean(), nullable=True),
        sa.Column("seen_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("responded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("responded_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_versions",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id", "client_id"],
            ["clients.practice_id", "clients.id"],
            name=op.f("fk_messages_practice_id_client_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id"], ["practice_counters.practice_id"], name=op.f("fk_messages_practice_id")
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_messages")),
    )
    op.create_index(
        op.f("ix_messages_practice_id_client_id"),
        "messages",
        ["practice_id", "client_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_messages_practice_id_version"),
        "messages",
        ["practice_id", "version"],
        unique=False,
    )
    op.create_index(
        "ix_messages_queued",
        "messages",
        ["at"],
        unique=False,
        postgresql_where=sa.text("email_status = 'queued'"),
    )
    op.create_index(
        "ix_messages_unanswered",
        "messages",
        ["at"],
        unique=False,
        postgresql_where=sa.text("urgent AND responded_at IS NULL"),
    )
    op.create_table(
        "portal_accounts",
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("client_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("history_step_index", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id", "client_id"],
            ["clients.practice_id", "clients.id"],
            name=op.f("fk_portal_accounts_practice_id_client_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("practice_id", "client_id", name=op.f("pk_portal_accounts")),
    )
    op.create_index(op.f("ix_portal_accounts_email"), "portal_accounts", ["email"], unique=False)
    op.create_table(
        "prior_pregnancies",
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("client_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("year", sa.Integer(), nullable=True),
        sa.Column("outcome", sa.Text(), nullable=False),
        sa.Column("gestation_weeks", sa.Integer(), nullable=True),
        sa.Column("birth_weight_g", sa.Integer(), nullable=True),
        sa.Column("baby_count", sa.Integer(), nullable=True),
        sa.Column("living_count", sa.Integer(), nullable=True),
        sa.Column("birth_mode", sa.Text(), nullable=True),
        sa.Column("birthplace", sa.Text(), nullable=True),
        sa.Column(
            "complications",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("source", sa.Text(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_versions",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id", "client_id"],
            ["clients.practice_id", "clients.id"],
            name=op.f("fk_prior_pregnancies_practice_id_client_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id"],
            ["practice_counters.practice_id"],
            name=op.f("fk_prior_pregnancies_practice_id"),
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_prior_pregnancies")),
    )
    op.create_index(
        op.f("ix_prior_pregnancies_practice_id_client_id"),
        "prior_pregnancies",
        ["practice_id", "client_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_prior_pregnancies_practice_id_version"),
        "prior_pregnancies",
        ["practice_id", "version"],
        unique=False,
    )
    op.create_table(
        "reminders",
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("client_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("kind", sa.Text(), nullable=True),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("done", sa.Boolean(), nullable=True),
        sa.Column("done_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolution", sa.Text(), nullable=True),
        sa.Column("source_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("rule", sa.Text(), nullable=True),
        sa.Column("is_rescheduled", sa.Boolean(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_versions",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id", "client_id"],
            ["clients.practice_id", "clients.id"],
            name=op.f("fk_reminders_practice_id_client_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id"],
            ["practice_counters.practice_id"],
            name=op.f("fk_reminders_practice_id"),
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_reminders")),
    )
    op.create_index(
        op.f("ix_reminders_practice_id_client_id"),
        "reminders",
        ["practice_id", "client_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_reminders_practice_id_version"),
        "reminders",
        ["practice_id", "version"],
        unique=False,
    )
    op.create_table(
        "care_notes",
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("client_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("episode_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("contact_name", sa.Text(), nullable=True),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("plan", sa.Text(), nullable=True),
        sa.Column("signed_off", sa.Boolean(), nullable=True),
        sa.Column("signed_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("signed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_versions",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id", "client_id"],
            ["clients.practice_id", "clients.id"],
            name=op.f("fk_care_notes_practice_id_client_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id", "episode_id"],
            ["episodes.practice_id", "episodes.id"],
            name=op.f("fk_care_notes_practice_id_episode_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id"],
            ["practice_counters.practice_id"],
            name=op.f("fk_care_notes_practice_id"),
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_care_notes")),
    )
    op.create_index(
        op.f("ix_care_notes_practice_id_client_id"),
        "care_notes",
        ["practice_id", "client_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_care_notes_practice_id_episode_id"),
        "care_notes",
        ["practice_id", "episode_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_care_notes_practice_id_version"),
        "care_notes",
        ["practice_id", "version"],
        unique=False,
    )
    op.create_table(
        "critical_events",
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("client_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("episode_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("birth_order", sa.Integer(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "readings", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("is_pulse_not_obtainable", sa.Boolean(), nullable=True),
        sa.Column("is_blood_pressure_not_obtainable", sa.Boolean(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_versions",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id", "client_id"],
            ["clients.practice_id", "clients.id"],
            name=op.f("fk_critical_events_practice_id_client_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id", "episode_id"],
            ["episodes.practice_id", "episodes.id"],
            name=op.f("fk_critical_events_practice_id_episode_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id"],
            ["practice_counters.practice_id"],
            name=op.f("fk_critical_events_practice_id"),
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_critical_events")),
    )
    op.create_index(
        op.f("ix_critical_events_practice_id_client_id"),
        "critical_events",
        ["practice_id", "client_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_critical_events_practice_id_episode_id"),
        "critical_events",
        ["practice_id", "episode_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_critical_events_practice_id_version"),
        "critical_events",
        ["practice_id", "version"],
        unique=False,
    )
    op.create_table(
        "lab_results",
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("client_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("report_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("order_id", sa.Text(), nullable=True),
        sa.Column("lab_name", sa.Text(), nullable=True),
        sa.Column("panel", sa.Text(), nullable=True),
        sa.Column("test", sa.Text(), nullable=False),
        sa.Column("test_code", sa.Text(), nullable=True),
        sa.Column("value", sa.Text(), nullable=True),
        sa.Column("unit", sa.Text(), nullable=True),
        sa.Column("reference_range", sa.Text(), nullable=True),
        sa.Column("flag", sa.Text(), nullable=True),
        sa.Column("raw_flag", sa.Text(), nullable=True),
        sa.Column("is_critical", sa.Boolean(), nullable=True),
        sa.Column("status", sa.Text(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("collected_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("attachment_path", sa.Text(), nullable=True),
        sa.Column("sort_index", sa.Integer(), nullable=True),
        sa.Column("observation_key", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("is_superseded", sa.Boolean(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_versions",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id", "client_id"],
            ["clients.practice_id", "clients.id"],
            name=op.f("fk_lab_results_practice_id_client_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id", "report_id"],
            ["lab_reports.practice_id", "lab_reports.id"],
            name=op.f("fk_lab_results_practice_id_report_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id"],
            ["practice_counters.practice_id"],
            name=op.f("fk_lab_results_practice_id"),
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_lab_results")),
    )
    op.create_index(
        op.f("ix_lab_results_practice_id_client_id"),
        "lab_results",
        ["practice_id", "client_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_lab_results_practice_id_report_id"),
        "lab_results",
        ["practice_id", "report_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_lab_results_practice_id_version"),
        "lab_results",
        ["practice_id", "version"],
        unique=False,
    )
    op.create_table(
        "labors",
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("client_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("episode_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("birthplace", sa.Text(), nullable=True),
        sa.Column("birth_address", sa.Text(), nullable=True),
        sa.Column("attendant_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("others_present", sa.Text(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("undone_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "signed_entry_ids",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("signed_off", sa.Boolean(), nullable=True),
        sa.Column("signed_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("signed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_versions",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id", "attendant_id"],
            ["users.practice_id", "users.id"],
            name=op.f("fk_labors_practice_id_attendant_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id", "client_id"],
            ["clients.practice_id", "clients.id"],
            name=op.f("fk_labors_practice_id_client_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id", "episode_id"],
            ["episodes.practice_id", "episodes.id"],
            name=op.f("fk_labors_practice_id_episode_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id"], ["practice_counters.practice_id"], name=op.f("fk_labors_practice_id")
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_labors")),
    )
    op.create_index(
        op.f("ix_labors_practice_id_attendant_id"),
        "labors",
        ["practice_id", "attendant_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_labors_practice_id_client_id"),
        "labors",
        ["practice_id", "client_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_labors_practice_id_episode_id"),
        "labors",
        ["practice_id", "episode_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_labors_practice_id_version"), "labors", ["practice_id", "version"], unique=False
    )
    op.create_table(
        "newborns",
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("client_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("episode_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("child_client_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("birth_order", sa.Integer(), nullable=False),
        sa.Column("birth_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("birth_time_reason", sa.Text(), nullable=True),
        sa.Column("outcome", sa.Text(), nullable=False),
        sa.Column("is_attended_elsewhere", sa.Boolean(), nullable=True),
        sa.Column("birth_mode", sa.Text(), nullable=True),
        sa.Column("first_name", sa.Text(), nullable=True),
        sa.Column("sex", sa.Text(), nullable=True),
        sa.Column("weight_g", sa.Integer(), nullable=True),
        sa.Column("length_cm", sa.Double(), nullable=True),
        sa.Column("head_circumference_cm", sa.Double(), nullable=True),
        sa.Column(
            "apgar1", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "apgar5", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "apgar10", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "apgar15", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "apgar20", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "resuscitation",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("feeding", sa.Text(), nullable=True),
        sa.Column(
            "exam", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "complications",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("signed_off", sa.Boolean(), nullable=True),
        sa.Column("signed_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("signed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_versions",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id", "child_client_id"],
            ["clients.practice_id", "clients.id"],
            name=op.f("fk_newborns_practice_id_child_client_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id", "client_id"],
            ["clients.practice_id", "clients.id"],
            name=op.f("fk_newborns_practice_id_client_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id", "episode_id"],
            ["episodes.practice_id", "episodes.id"],
            name=op.f("fk_newborns_practice_id_episode_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id"], ["practice_counters.practice_id"], name=op.f("fk_newborns_practice_id")
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_newborns")),
    )
    op.create_index(
        op.f("ix_newborns_practice_id_child_client_id"),
        "newborns",
        ["practice_id", "child_client_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_newborns_practice_id_client_id"),
        "newborns",
        ["practice_id", "client_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_newborns_practice_id_episode_id"),
        "newborns",
        ["practice_id", "episode_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_newborns_practice_id_version"),
        "newborns",
        ["practice_id", "version"],
        unique=False,
    )
    op.create_table(
        "payments",
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("client_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("claim_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("party", sa.Text(), nullable=False),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("method", sa.Text(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reference", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("void_reason", sa.Text(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_versions",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id", "claim_id"],
            ["claims.practice_id", "claims.id"],
            name=op.f("fk_payments_practice_id_claim_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id", "client_id"],
            ["clients.practice_id", "clients.id"],
            name=op.f("fk_payments_practice_id_client_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id"], ["practice_counters.practice_id"], name=op.f("fk_payments_practice_id")
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_payments")),
    )
    op.create_index(
        op.f("ix_payments_practice_id_claim_id"),
        "payments",
        ["practice_id", "claim_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payments_practice_id_client_id"),
        "payments",
        ["practice_id", "client_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payments_practice_id_version"),
        "payments",
        ["practice_id", "version"],
        unique=False,
    )
    op.create_table(
        "portal_sessions",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("client_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["practice_id", "client_id"],
            ["portal_accounts.practice_id", "portal_accounts.client_id"],
            name=op.f("fk_portal_sessions_practice_id_client_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_portal_sessions")),
    )
    op.create_index(
        op.f("ix_portal_sessions_practice_id_client_id"),
        "portal_sessions",
        ["practice_id", "client_id"],
        unique=False,
    )
    op.create_table(
        "signed_documents",
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("client_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("episode_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("template_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("request_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("outcome", sa.Text(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("signer_name", sa.Text(), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "values", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("file_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("sha256", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_versions",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id", "client_id"],
            ["clients.practice_id", "clients.id"],
            name=op.f("fk_signed_documents_practice_id_client_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id", "episode_id"],
            ["episodes.practice_id", "episodes.id"],
            name=op.f("fk_signed_documents_practice_id_episode_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id", "request_id"],
            ["document_requests.practice_id", "document_requests.id"],
            name=op.f("fk_signed_documents_practice_id_request_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id", "template_id"],
            ["document_templates.practice_id", "document_templates.id"],
            name=op.f("fk_signed_documents_practice_id_template_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id"],
            ["practice_counters.practice_id"],
            name=op.f("fk_signed_documents_practice_id"),
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_signed_documents")),
    )
    op.create_index(
        op.f("ix_signed_documents_practice_id_client_id"),
        "signed_documents",
        ["practice_id", "client_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_signed_documents_practice_id_episode_id"),
        "signed_documents",
        ["practice_id", "episode_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_signed_documents_practice_id_request_id"),
        "signed_documents",
        ["practice_id", "request_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_signed_documents_practice_id_template_id"),
        "signed_documents",
        ["practice_id", "template_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_signed_documents_practice_id_version"),
        "signed_documents",
        ["practice_id", "version"],
        unique=False,
    )
    op.create_table(
        "visits",
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("client_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("episode_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("date", sa.DateTime(timezone=True), nullable=False),
        sa.Column("gestational_age_days", sa.Integer(), nullable=True),
        sa.Column(
            "vitals", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "exam", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "epds", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "fields", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("signed_off", sa.Boolean(), nullable=True),
        sa.Column("signed_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("signed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_versions",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id", "client_id"],
            ["clients.practice_id", "clients.id"],
            name=op.f("fk_visits_practice_id_client_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id", "episode_id"],
            ["episodes.practice_id", "episodes.id"],
            name=op.f("fk_visits_practice_id_episode_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id"], ["practice_counters.practice_id"], name=op.f("fk_visits_practice_id")
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_visits")),
    )
    op.create_index(
        op.f("ix_visits_practice_id_client_id"),
        "visits",
        ["practice_id", "client_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_visits_practice_id_episode_id"),
        "visits",
        ["practice_id", "episode_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_visits_practice_id_version"), "visits", ["practice_id", "version"], unique=False
    )
    op.create_table(
        "charges",
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("client_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("episode_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("visit_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("labor_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("newborn_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("provider_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("service_kind", sa.Text(), nullable=True),
        sa.Column(
            "covered_services",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("service_date", sa.Date(), nullable=True),
        sa.Column("description", sa.Text(), nullable=True),
        sa.Column("code", sa.Text(), nullable=True),
        sa.Column("modifiers", sa.Text(), nullable=True),
        sa.Column("revenue_code", sa.Text(), nullable=True),
        sa.Column("place_of_service", sa.Text(), nullable=True),
        sa.Column("units", sa.Integer(), nullable=True),
        sa.Column(
            "diagnosis_codes",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("party", sa.Text(), nullable=False),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("void_reason", sa.Text(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_versions",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id", "client_id"],
            ["clients.practice_id", "clients.id"],
            name=op.f("fk_charges_practice_id_client_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id", "episode_id"],
            ["episodes.practice_id", "episodes.id"],
            name=op.f("fk_charges_practice_id_episode_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id", "labor_id"],
            ["labors.practice_id", "labors.id"],
            name=op.f("fk_charges_practice_id_labor_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id", "newborn_id"],
            ["newborns.practice_id", "newborns.id"],
            name=op.f("fk_charges_practice_id_newborn_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id", "provider_id"],
            ["users.practice_id", "users.id"],
            name=op.f("fk_charges_practice_id_provider_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id", "visit_id"],
            ["visits.practice_id", "visits.id"],
            name=op.f("fk_charges_practice_id_visit_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id"], ["practice_counters.practice_id"], name=op.f("fk_charges_practice_id")
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_charges")),
    )
    op.create_index(
        op.f("ix_charges_practice_id_client_id"),
        "charges",
        ["practice_id", "client_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_charges_practice_id_episode_id"),
        "charges",
        ["practice_id", "episode_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_charges_practice_id_labor_id"),
        "charges",
        ["practice_id", "labor_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_charges_practice_id_newborn_id"),
        "charges",
        ["practice_id", "newborn_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_charges_practice_id_provider_id"),
        "charges",
        ["practice_id", "provider_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_charges_practice_id_version"), "charges", ["practice_id", "version"], unique=False
    )
    op.create_index(
        op.f("ix_charges_practice_id_visit_id"),
        "charges",
        ["practice_id", "visit_id"],
        unique=False,
    )
    op.create_table(
        "labor_entries",
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("client_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("episode_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("labor_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("stage", sa.Text(), nullable=True),
        sa.Column("baby", sa.Text(), nullable=True),
        sa.Column(
            "vitals", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("fhr", sa.Integer(), nullable=True),
        sa.Column("dilation_cm", sa.Double(), nullable=True),
        sa.Column("event", sa.Text(), nullable=True),
        sa.Column(
            "details", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_versions",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id", "client_id"],
            ["clients.practice_id", "clients.id"],
            name=op.f("fk_labor_entries_practice_id_client_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id", "episode_id"],
            ["episodes.practice_id", "episodes.id"],
            name=op.f("fk_labor_entries_practice_id_episode_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id", "labor_id"],
            ["labors.practice_id", "labors.id"],
            name=op.f("fk_labor_entries_practice_id_labor_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id"],
            ["practice_counters.practice_id"],
            name=op.f("fk_labor_entries_practice_id"),
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_labor_entries")),
    )
    op.create_index(
        op.f("ix_labor_entries_practice_id_client_id"),
        "labor_entries",
        ["practice_id", "client_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_labor_entries_practice_id_episode_id"),
        "labor_entries",
        ["practice_id", "episode_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_labor_entries_practice_id_labor_id"),
        "labor_entries",
        ["practice_id", "labor_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_labor_entries_practice_id_version"),
        "labor_entries",
        ["practice_id", "version"],
        unique=False,
    )
    op.create_table(
        "newborn_checklist_items",
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("client_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("newborn_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("item", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lot", sa.Text(), nullable=True),
        sa.Column(
            "oximetry", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_versions",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id", "client_id"],
            ["clients.practice_id", "clients.id"],
            name=op.f("fk_newborn_checklist_items_practice_id_client_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id", "newborn_id"],
            ["newborns.practice_id", "newborns.id"],
            name=op.f("fk_newborn_checklist_items_practice_id_newborn_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id"],
            ["practice_counters.practice_id"],
            name=op.f("fk_newborn_checklist_items_practice_id"),
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_newborn_checklist_items")),
    )
    op.create_index(
        op.f("ix_newborn_checklist_items_practice_id_client_id"),
        "newborn_checklist_items",
        ["practice_id", "client_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_newborn_checklist_items_practice_id_newborn_id"),
        "newborn_checklist_items",
        ["practice_id", "newborn_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_newborn_checklist_items_practice_id_version"),
        "newborn_checklist_items",
        ["practice_id", "version"],
        unique=False,
    )
    op.create_table(
        "postpartum_records",
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("client_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("episode_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("labor_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("third_stage_management", sa.Text(), nullable=True),
        sa.Column("placenta_delivery", sa.Text(), nullable=True),
        sa.Column("placenta_condition", sa.Text(), nullable=True),
        sa.Column("cord_vessels", sa.Text(), nullable=True),
        sa.Column("perineum", sa.Text(), nullable=True),
        sa.Column("episiotomy", sa.Text(), nullable=True),
        sa.Column(
            "other_tear_sites",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("repair", sa.Text(), nullable=True),
        sa.Column("repair_notes", sa.Text(), nullable=True),
        sa.Column(
            "complications",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("signed_off", sa.Boolean(), nullable=True),
        sa.Column("signed_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("signed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_versions",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id", "client_id"],
            ["clients.practice_id", "clients.id"],
            name=op.f("fk_postpartum_records_practice_id_client_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id", "episode_id"],
            ["episodes.practice_id", "episodes.id"],
            name=op.f("fk_postpartum_records_practice_id_episode_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id", "labor_id"],
            ["labors.practice_id", "labors.id"],
            name=op.f("fk_postpartum_records_practice_id_labor_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id"],
            ["practice_counters.practice_id"],
            name=op.f("fk_postpartum_records_practice_id"),
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_postpartum_records")),
    )
    op.create_index(
        op.f("ix_postpartum_records_practice_id_client_id"),
        "postpartum_records",
        ["practice_id", "client_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_postpartum_records_practice_id_episode_id"),
        "postpartum_records",
        ["practice_id", "episode_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_postpartum_records_practice_id_labor_id"),
        "postpartum_records",
        ["practice_id", "labor_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_postpartum_records_practice_id_version"),
        "postpartum_records",
        ["practice_id", "version"],
        unique=False,
    )
    op.create_table(
        "transfers",
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("client_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("episode_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("newborn_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("phase", sa.Text(), nullable=False),
        sa.Column("urgency", sa.Text(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("destination", sa.Text(), nullable=True),
        sa.Column("transport", sa.Text(), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("called_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("departed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("arrived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancellation_reason", sa.Text(), nullable=True),
        sa.Column("signed_off", sa.Boolean(), nullable=True),
        sa.Column("signed_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("signed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_versions",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id", "client_id"],
            ["clients.practice_id", "clients.id"],
            name=op.f("fk_transfers_practice_id_client_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id", "episode_id"],
            ["episodes.practice_id", "episodes.id"],
            name=op.f("fk_transfers_practice_id_episode_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id", "newborn_id"],
            ["newborns.practice_id", "newborns.id"],
            name=op.f("fk_transfers_practice_id_newborn_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id"],
            ["practice_counters.practice_id"],
            name=op.f("fk_transfers_practice_id"),
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_transfers")),
    )
    op.create_index(
        op.f("ix_transfers_practice_id_client_id"),
        "transfers",
        ["practice_id", "client_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_transfers_practice_id_episode_id"),
        "transfers",
        ["practice_id", "episode_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_transfers_practice_id_newborn_id"),
        "transfers",
        ["practice_id", "newborn_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_transfers_practice_id_version"),
        "transfers",
        ["practice_id", "version"],
        unique=False,
    )
    op.create_table(
        "visit_doses",
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("client_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("visit_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("drug", sa.Text(), nullable=False),
        sa.Column("other_drug", sa.Text(), nullable=True),
        sa.Column("dose", sa.Double(), nullable=True),
        sa.Column("unit", sa.Text(), nullable=True),
        sa.Column("route", sa.Text(), nullable=True),
        sa.Column("lot", sa.Text(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_versions",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id", "client_id"],
            ["clients.practice_id", "clients.id"],
            name=op.f("fk_visit_doses_practice_id_client_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id", "visit_id"],
            ["visits.practice_id", "visits.id"],
            name=op.f("fk_visit_doses_practice_id_visit_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id"],
            ["practice_counters.practice_id"],
            name=op.f("fk_visit_doses_practice_id"),
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_visit_doses")),
    )
    op.create_index(
        op.f("ix_visit_doses_practice_id_client_id"),
        "visit_doses",
        ["practice_id", "client_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_visit_doses_practice_id_version"),
        "visit_doses",
        ["practice_id", "version"],
        unique=False,
    )
    op.create_index(
        op.f("ix_visit_doses_practice_id_visit_id"),
        "visit_doses",
        ["practice_id", "visit_id"],
        unique=False,
    )
    op.create_table(
        "hospital_outcomes",
        sa.Column("practice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("client_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("episode_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("transfer_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("place", sa.Text(), nullable=True),
        sa.Column("attendant", sa.Text(), nullable=True),
        sa.Column("birth_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("birth_mode", sa.Text(), nullable=True),
        sa.Column("baby_count", sa.Integer(), nullable=True),
        sa.Column(
            "complications",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("discharged_on", sa.Date(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "field_versions",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(as_uuid=False), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id", "client_id"],
            ["clients.practice_id", "clients.id"],
            name=op.f("fk_hospital_outcomes_practice_id_client_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id", "episode_id"],
            ["episodes.practice_id", "episodes.id"],
            name=op.f("fk_hospital_outcomes_practice_id_episode_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id", "transfer_id"],
            ["transfers.practice_id", "transfers.id"],
            name=op.f("fk_hospital_outcomes_practice_id_transfer_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id"],
            ["practice_counters.practice_id"],
            name=op.f("fk_hospital_outcomes_practice_id"),
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_hospital_outcomes")),
    )
    op.create_index(
        op.f("ix_hospital_outcomes_practice_id_client_id"),
        "hospital_outcomes",
        ["practice_id", "client_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_hospital_outcomes_practice_id_episode_id"),
        "hospital_outcomes",
        ["practice_id", "episode_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_hospital_outcomes_practice_id_transfer_id"),
        "hospital_outcomes",
        ["practice_id", "transfer_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_hospital_outcomes_practice_id_version"),
        "hospital_outcomes",
        ["practice_id", "version"],
        unique=False,
    )
