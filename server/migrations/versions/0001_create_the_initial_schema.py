"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "cities",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("local_name", sa.Text(), nullable=False),
        sa.Column("semester", sa.Text(), nullable=False),
        sa.Column("center_lat", sa.Double(), nullable=False),
        sa.Column("center_lng", sa.Double(), nullable=False),
        sa.Column("bounds", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("map_attribution", sa.Text(), nullable=True),
        sa.Column("has_approximate_outlines", sa.Boolean(), nullable=False),
        sa.Column("source_digest", sa.Text(), nullable=False),
        sa.Column("revision", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cities")),
        info={"is_city_data": True},
    )
    op.create_table(
        "entrances",
        sa.Column("street_id", sa.Integer(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("suffix", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("street_id", "number", "suffix", name=op.f("pk_entrances")),
        info={"is_city_data": True},
    )
    op.create_index(op.f("ix_entrances_lat_lng"), "entrances", ["lat", "lng"], unique=False)
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("identifier", sa.Text(), nullable=False),
        sa.Column("client_address", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("is_used", sa.Boolean(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("last_failed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(
        op.f("ix_sign_in_codes_client_address_created_at"),
        "sign_in_codes",
        ["client_address", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_sign_in_codes_identifier"), "sign_in_codes", ["identifier"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("biometric_lock", sa.Boolean(), nullable=True),
        sa.Column("unread_message_emails", sa.Boolean(), server_default="true", nullable=False),
        sa.Column(
            "role",
            sa.Enum("user", "moderator", name="role", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "passport_status",
            sa.Enum(
                "none",
                "pending",
                "verified",
                "rejected",
                name="passportstatus",
                native_enum=False,
                length=40,
            ),
            server_default="none",
            nullable=False,
        ),
        sa.Column("coin_balance", sa.Integer(), server_default="0", nullable=False),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("coin_balance >= 0", name=op.f("ck_users_coin_balance_not_negative")),
        sa.CheckConstraint("num_nonnulls(email, phone) > 0", name=op.f("ck_users_has_identifier")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("phone", name=op.f("uq_users_phone")),
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("moderator_id", sa.Uuid(), nullable=True),
        sa.Column("subject_id", sa.Uuid(), nullable=True),
        sa.Column("case_id", sa.Uuid(), nullable=True),
        sa.Column(
            "action",
            sa.Enum(
                "approve_passport",
                "reject_passport",
                "approve_listing",
                "remove_listing",
                "dismiss_report",
                "uphold_report",
                "suspend_user",
                "lift_suspension",
                "view_passport_image",
                name="moderationaction",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "reason",
            sa.Enum(
                "unreadable",
                "incomplete",
                "document_expired",
                "face_mismatch",
                "unsupported_document",
                "scam",
                "misleading",
                "not_for_sale",
                "agency",
                "harassment",
                "spam",
                "impersonation",
                "no_violation",
                "insufficient_evidence",
                "already_handled",
                "suspension_ended",
                "moderator_error",
                "other",
                name="decisionreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column(
            "image_kind",
            sa.Enum("front", "back", "selfie", name="imagekind", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["moderator_id"],
            ["users.id"],
            name=op.f("fk_audit_entries_moderator_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["subject_id"],
            ["users.id"],
            name=op.f("fk_audit_entries_subject_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_moderator_id"), "audit_entries", ["moderator_id"], unique=False
    )
    op.create_index(
        op.f("ix_audit_entries_subject_id"), "audit_entries", ["subject_id"], unique=False
    )
    op.create_table(
        "basemaps",
        sa.Column("city_id", sa.Text(), nullable=False),
        sa.Column(
            "tile_coverage",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("features", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["city_id"], ["cities.id"], name=op.f("fk_basemaps_city_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("city_id", name=op.f("pk_basemaps")),
        info={"is_city_data": True},
    )
    op.create_table(
        "client_id_claims",
        sa.Column("table_name", sa.Text(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_client_id_claims_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("table_name", "record_id", name=op.f("pk_client_id_claims")),
    )
    op.create_index(
        op.f("ix_client_id_claims_user_id"), "client_id_claims", ["user_id"], unique=False
    )
    op.create_table(
        "coin_transactions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("delta", sa.Integer(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "welcome",
                "grant",
                "purchase",
                "appraisal",
                "bill",
                "renovation",
                "listing",
                name="coinreason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("balance_after", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_coin_transactions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_coin_transactions")),
    )
    op.create_index(
        op.f("ix_coin_transactions_user_id_sequence_number"),
        "coin_transactions",
        ["user_id", "sequence_number"],
        unique=False,
    )
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_devices_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_devices")),
    )
    op.create_index(op.f("ix_devices_user_id"), "devices", ["user_id"], unique=False)
    op.create_table(
        "listing_removals",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("seller_id", sa.Uuid(), nullable=False),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["seller_id"],
            ["users.id"],
            name=op.f("fk_listing_removals_seller_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_listing_removals")),
    )
    op.create_index(
        op.f("ix_listing_removals_seller_id"), "listing_removals", ["seller_id"], unique=False
    )
    op.create_table(
        "match_profiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("budget_max", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("min_area_m2", sa.Numeric(precision=6, scale=2), nullable=True),
        sa.Column("zone_ids", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("drawn_area", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("polygons", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("needs", sa.ARRAY(sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_match_profiles_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_match_profiles")),
    )
    op.create_table(
        "passport_submissions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "document_type",
            sa.Enum(
                "identity_card",
                "driving_licence",
                "passport",
                name="identitydocumenttype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("requested_listing_id", sa.Uuid(), nullable=True),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "rejection_reason",
            sa.Enum(
                "unreadable",
                "incomplete",
                "document_expired",
                "face_mismatch",
                "unsupported_document",
                "other",
                "review_expired",
                name="rejectionreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("rejection_note", sa.Text(), nullable=True),
        sa.Column("images_expire_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_passport_submissions_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_passport_submissions")),
        sa.UniqueConstraint("user_id", name=op.f("uq_passport_submissions_user_id")),
    )
    op.create_index(
        op.f("ix_passport_submissions_decided_at"),
        "passport_submissions",
        ["decided_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_passport_submissions_images_expire_at"),
        "passport_submissions",
        ["images_expire_at"],
        unique=False,
    )
    op.create_table(
        "points_of_interest",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("city_id", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "metro_station",
                "rail_station",
                "park_or_playground",
                "preschool",
                "primary_school",
                "middle_school",
                "market",
                "supermarket",
                "pharmacy",
                name="pointcategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("detail", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("outline_wkb", sa.LargeBinary(), nullable=True),
        sa.ForeignKeyConstraint(
            ["city_id"], ["cities.id"], name=op.f("fk_points_of_interest_city_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_points_of_interest")),
        info={"is_city_data": True},
    )
    op.create_index(
        op.f("ix_points_of_interest_city_id"), "points_of_interest", ["city_id"], unique=False
    )
    op.create_index(
        op.f("ix_points_of_interest_lat_lng"), "points_of_interest", ["lat", "lng"], unique=False
    )
    op.create_table(
        "purchases",
        sa.Column(
            "store",
            sa.Enum("app_store", "google_play", name="store", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("transaction_id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("product_id", sa.Text(), nullable=False),
        sa.Column("coin_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_purchases_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("store", "transaction_id", name=op.f("pk_purchases")),
    )
    op.create_index(op.f("ix_purchases_user_id"), "purchases", ["user_id"], unique=False)
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=True),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("message", "user", "listing", name="reportkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "scam",
                "misleading",
                "not_for_sale",
                "agency",
                "harassment",
                "spam",
                "impersonation",
                "other",
                name="reportreason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("snapshot", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["subject_id"], ["users.id"], name=op.f("fk_reports_subject_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(
        op.f("ix_reports_reporter_id_created_at"),
        "reports",
        ["reporter_id", "created_at"],
        unique=False,
    )
    op.create_index(op.f("ix_reports_subject_id"), "reports", ["subject_id"], unique=False)
    op.create_index(
        "uq_reports_undecided",
        "reports",
        ["target_id", "kind", "reporter_id"],
        unique=True,
        postgresql_where=sa.text("decided_at IS NULL"),
    )
    op.create_table(
        "saved_searches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("alert", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("filter_values", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("filters", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_saved_searches_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saved_searches")),
    )
    op.create_index(
        op.f("ix_saved_searches_user_id_created_at_id"),
        "saved_searches",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "streets",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("city_id", sa.Text(), nullable=False),
        sa.Column("official_name", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("entrance_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["city_id"], ["cities.id"], name=op.f("fk_streets_city_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_streets")),
        info={"is_city_data": True},
    )
    op.create_index(op.f("ix_streets_city_id"), "streets", ["city_id"], unique=False)
    op.create_table(
        "user_blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["blocked_id"], ["users.id"], name=op.f("fk_user_blocks_blocked_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"], ["users.id"], name=op.f("fk_user_blocks_blocker_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_user_blocks")),
    )
    op.create_index(op.f("ix_user_blocks_blocked_id"), "user_blocks", ["blocked_id"], unique=False)
    op.create_table(
        "vault_keys",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("public_key", sa.Text(), nullable=False),
        sa.Column("wrapped_keys", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_vault_keys_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_vault_keys")),
    )
    op.create_table(
        "zones",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("city_id", sa.Text(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=True),
        sa.Column("outline_wkb", sa.LargeBinary(), nullable=False),
        sa.Column("simplified_outline", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("center_lat", sa.Double(), nullable=False),
        sa.Column("center_lng", sa.Double(), nullable=False),
        sa.Column("semester", sa.Text(), nullable=False),
        sa.Column("min_eur_m2", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("max_eur_m2", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("median_eur_m2", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("monthly_rent_eur_m2", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("growth_12m_pct", sa.Double(), nullable=True),
        sa.Column("is_retired", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["city_id"], ["cities.id"], name=op.f("fk_zones_city_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_zones")),
        info={"is_city_data": True},
    )
    op.create_index(op.f("ix_zones_city_id"), "zones", ["city_id"], unique=False)
    op.create_table(
        "device_sockets",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"],
            ["devices.id"],
            name=op.f("fk_device_sockets_device_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_device_sockets")),
    )
    op.create_index(
        op.f("ix_device_sockets_device_id"), "device_sockets", ["device_id"], unique=False
    )
    op.create_table(
        "homes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("zone_id", sa.Text(), nullable=True),
        sa.Column("area_m2", sa.Numeric(precision=6, scale=2), nullable=False),
        sa.Column(
            "property_type",
            sa.Enum(
                "apartment", "penthouse", "house", name="propertytype", native_enum=False, length=40
            ),
            nullable=True,
        ),
        sa.Column("rooms", sa.Integer(), nullable=True),
        sa.Column("bathrooms", sa.Integer(), nullable=True),
        sa.Column("floor", sa.Integer(), nullable=True),
        sa.Column("lift", sa.Boolean(), nullable=True),
        sa.Column("year", sa.Integer(), nullable=True),
        sa.Column(
            "condition",
            sa.Enum(
                "to_renovate",
                "good",
                "renovated",
                "new",
                name="condition",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "energy_class",
            sa.Enum(
                "A4",
                "A3",
                "A2",
                "A1",
                "A",
                "B",
                "C",
                "D",
                "E",
                "F",
                "G",
                name="energyclass",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("energy_performance_index", sa.Double(), nullable=True),
        sa.Column("balcony", sa.Boolean(), nullable=True),
        sa.Column("terrace", sa.Boolean(), nullable=True),
        sa.Column("garden", sa.Boolean(), nullable=True),
        sa.Column("cellar", sa.Boolean(), nullable=True),
        sa.Column("parking", sa.Boolean(), nullable=True),
        sa.Column("purchase_price_eur", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("purchase_date", sa.Date(), nullable=True),
        sa.Column("cadastral_income_eur", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column(
            "cadastral_category",
            sa.Enum(
                "A/1",
                "A/2",
                "A/3",
                "A/4",
                "A/5",
                "A/6",
                "A/7",
                "A/8",
                "A/9",
                "A/11",
                name="cadastralcategory",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("is_main_residence", sa.Boolean(), nullable=True),
        sa.Column("ownership_share_pct", sa.Numeric(precision=5, scale=2), nullable=True),
        sa.Column("has_no_mortgage", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("cover_photo_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("(lat IS NULL) = (lng IS NULL)", name=op.f("ck_homes_coordinate_pair")),
        sa.ForeignKeyConstraint(
            ["cover_photo_id"], ["photos.id"], name=op.f("fk_homes_cover_photo_id")
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_homes_owner_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["zone_id"], ["zones.id"], name=op.f("fk_homes_zone_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_homes")),
        sa.UniqueConstraint("cover_photo_id", name=op.f("uq_homes_cover_photo_id")),
    )
    op.create_index(
        op.f("ix_homes_owner_id_created_at_id"),
        "homes",
        ["owner_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_homes_zone_id"), "homes", ["zone_id"], unique=False)
    op.create_table(
        "map_tiles",
        sa.Column("city_id", sa.Text(), nullable=False),
        sa.Column("zoom", sa.Integer(), nullable=False),
        sa.Column("x", sa.Integer(), nullable=False),
        sa.Column("y", sa.Integer(), nullable=False),
        sa.Column("gzipped_data", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["city_id"], ["basemaps.city_id"], name=op.f("fk_map_tiles_city_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("city_id", "zoom", "x", "y", name=op.f("pk_map_tiles")),
        info={"is_city_data": True},
    )
    op.create_table(
        "quotations",
        sa.Column("zone_id", sa.Text(), nullable=False),
        sa.Column("semester", sa.Text(), nullable=False),
        sa.Column("median_eur_m2", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["zone_id"], ["zones.id"], name=op.f("fk_quotations_zone_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("zone_id", "semester", name=op.f("pk_quotations")),
        info={"is_city_data": True},
    )
    op.create_table(
        "ai_jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "appraisal",
                "bill",
                "renovation",
                "listing",
                name="paidaction",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("cost", sa.Integer(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column("request_digest", sa.Text(), nullable=False),
        sa.Column("request", sa.JSON(), nullable=False),
        sa.Column("file_content", sa.LargeBinary(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "queued",
                "running",
                "succeeded",
                "failed",
                name="jobstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("progress", sa.Double(), nullable=False),
        sa.Column("stage", sa.Text(), nullable=True),
        sa.Column("partial_result", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("result", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("error_code", sa.Text(), nullable=True),
        sa.Column("is_acknowledged", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["home_id"], ["homes.id"], name=op.f("fk_ai_jobs_home_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_ai_jobs_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ai_jobs")),
        sa.UniqueConstraint(
            "user_id", "idempotency_key", name=op.f("uq_ai_jobs_user_id_idempotency_key")
        ),
    )
    op.create_index(
        op.f("ix_ai_jobs_expires_at"),
        "ai_jobs",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("finished_at IS NULL"),
    )
    op.create_index(op.f("ix_ai_jobs_home_id"), "ai_jobs", ["home_id"], unique=False)
    op.create_index(
        op.f("ix_ai_jobs_user_id_created_at_id"),
        "ai_jobs",
        ["user_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("NOT is_acknowledged"),
    )
    op.create_table(
        "appraisals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("zone_name", sa.Text(), nullable=False),
        sa.Column("features_json", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("comparable_count", sa.Integer(), nullable=False),
        sa.Column("comparables", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("is_in_fitted_area", sa.Boolean(), nullable=False),
        sa.Column("median_error_pct", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(
            ["home_id"], ["homes.id"], name=op.f("fk_appraisals_home_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_appraisals")),
    )
    op.create_index(op.f("ix_appraisals_home_id"), "appraisals", ["home_id"], unique=False)
    op.create_table(
        "bills",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "electricity",
                "gas",
                "water",
                "building",
                "internet",
                "waste",
                "heating",
                name="billcategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("is_credit_note", sa.Boolean(), nullable=False),
        sa.Column("period_start", sa.Date(), nullable=False),
        sa.Column("period_end", sa.Date(), nullable=False),
        sa.Column("consumption", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("unit", sa.Text(), nullable=True),
        sa.Column(
            "method",
            sa.Enum("scan", "manual", name="billmethod", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["home_id"], ["homes.id"], name=op.f("fk_bills_home_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bills")),
    )
    op.create_index(
        op.f("ix_bills_home_id_created_at_id"),
        "bills",
        ["home_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "deed",
                "floor_plan",
                "cadastral_record",
                "energy_certificate",
                "building_permit",
                "habitability_certificate",
                "systems_certificate",
                "condominium",
                "mortgage",
                "identity",
                "other",
                name="documenttype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "mime_type",
            sa.Enum(
                "application/pdf",
                "image/jpeg",
                "image/png",
                name="documentmimetype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("page_count", sa.Integer(), nullable=True),
        sa.Column("wrapped_key", sa.Text(), nullable=False),
        sa.Column("is_uploaded", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["home_id"], ["homes.id"], name=op.f("fk_documents_home_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_documents")),
    )
    op.create_index(
        op.f("ix_documents_home_id_created_at_id"),
        "documents",
        ["home_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "rent",
                "other_income",
                "insurance",
                "maintenance",
                "other_cost",
                name="entrycategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("label", sa.Text(), nullable=True),
        sa.Column("amount", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "recurrence",
            sa.Enum(
                "monthly",
                "quarterly",
                "semiannual",
                "yearly",
                name="recurrence",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["home_id"], ["homes.id"], name=op.f("fk_entries_home_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_entries")),
    )
    op.create_index(
        op.f("ix_entries_home_id_created_at_id"),
        "entries",
        ["home_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "listings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("seller_id", sa.Uuid(), nullable=False),
        sa.Column("home_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "active",
                "paused",
                "held",
                "removed",
                "sold",
                "withdrawn",
                name="listingstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("price_eur", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("shows_exact_location", sa.Boolean(), nullable=False),
        sa.Column("is_energy_exempt", sa.Boolean(), nullable=False),
        sa.Column("envelope_performance_index", sa.Double(), nullable=True),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("x_meters", sa.Double(), nullable=False),
        sa.Column("y_meters", sa.Double(), nullable=False),
        sa.Column("zone_id", sa.Text(), nullable=False),
        sa.Column("area_m2", sa.Numeric(precision=6, scale=2), nullable=False),
        sa.Column(
            "property_type",
            sa.Enum(
                "apartment", "penthouse", "house", name="propertytype", native_enum=False, length=40
            ),
            nullable=True,
        ),
        sa.Column("rooms", sa.Integer(), nullable=True),
        sa.Column("bathrooms", sa.Integer(), nullable=True),
        sa.Column("floor", sa.Integer(), nullable=True),
        sa.Column("lift", sa.Boolean(), nullable=True),
        sa.Column("year", sa.Integer(), nullable=True),
        sa.Column(
            "condition",
            sa.Enum(
                "to_renovate",
                "good",
                "renovated",
                "new",
                name="condition",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "energy_class",
            sa.Enum(
                "A4",
                "A3",
                "A2",
                "A1",
                "A",
                "B",
                "C",
                "D",
                "E",
                "F",
                "G",
                name="energyclass",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("energy_performance_index", sa.Double(), nullable=True),
        sa.Column("balcony", sa.Boolean(), nullable=True),
        sa.Column("terrace", sa.Boolean(), nullable=True),
        sa.Column("garden", sa.Boolean(), nullable=True),
        sa.Column("cellar", sa.Boolean(), nullable=True),
        sa.Column("parking", sa.Boolean(), nullable=True),
        sa.Column("estimate_eur", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_price_cut_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("price_before_cut_eur", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("sold_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sold_price_eur", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("view_count", sa.Integer(), nullable=False),
        sa.Column("save_count", sa.Integer(), nullable=False),
        sa.Column("contact_count", sa.Integer(), nullable=False),
        sa.Column("floor_plan_id", sa.Uuid(), nullable=True),
        sa.Column("photo_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("held_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("approved_price_eur_m2", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("approved_zone_id", sa.Text(), nullable=True),
        sa.Column(
            "removal_reason",
            sa.Enum(
                "scam",
                "misleading",
                "not_for_sale",
                "agency",
                "other",
                name="removalreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("removal_note", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["home_id"], ["homes.id"], name=op.f("fk_listings_home_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["seller_id"], ["users.id"], name=op.f("fk_listings_seller_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["zone_id"], ["zones.id"], name=op.f("fk_listings_zone_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_listings")),
    )
    op.create_index(
        "ix_listings_active_zone_id",
        "listings",
        ["zone_id"],
        unique=False,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "ix_listings_address_words",
        "listings",
        [
            sa.literal_column(
                "to_tsvector('simple', translate(lower(address), 'àèéìòù’.', 'aeeiou  '))"
            )
        ],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(
        "ix_listings_held_at",
        "listings",
        ["held_at"],
        unique=False,
        postgresql_where=sa.text("status = 'held'"),
    )
    op.create_index(op.f("ix_listings_home_id"), "listings", ["home_id"], unique=False)
    op.create_index(
        "ix_listings_newest",
        "listings",
        ["published_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "ix_listings_point",
        "listings",
        [sa.literal_column("point(x_meters, y_meters)")],
        unique=False,
        postgresql_using="gist",
    )
    op.create_index(
        "ix_listings_price",
        "listings",
        ["price_eur", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        op.f("ix_listings_seller_id_created_at_id"),
        "listings",
        ["seller_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_listings_zone_id"), "listings", ["zone_id"], unique=False)
    op.create_index(
        "uq_listings_open_home_id",
        "listings",
        ["home_id"],
        unique=True,
        postgresql_where=sa.text("(status NOT IN ('sold', 'withdrawn'))"),
    )
    op.create_table(
        "mortgages",
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("principal", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("annual_rate_pct", sa.Numeric(precision=6, scale=4), nullable=False),
        sa.Column("term_months", sa.Integer(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["home_id"], ["homes.id"], name=op.f("fk_mortgages_home_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("home_id", name=op.f("pk_mortgages")),
    )
    op.create_table(
        "renovation_quotes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("content", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["home_id"], ["homes.id"], name=op.f("fk_renovation_quotes_home_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_renovation_quotes")),
    )
    op.create_index(
        op.f("ix_renovation_quotes_home_id_created_at_id"),
        "renovation_quotes",
        ["home_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "alerts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("home_id", sa.Uuid(), nullable=True),
        sa.Column("listing_id", sa.Uuid(), nullable=True),
        sa.Column("price_eur", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "value",
                "search",
                "bargain",
                "favourite",
                "decision",
                name="alertkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("payload", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("read", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["home_id"], ["homes.id"], name=op.f("fk_alerts_home_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["listing_id"], ["listings.id"], name=op.f("fk_alerts_listing_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_alerts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alerts")),
    )
    op.create_index(op.f("ix_alerts_home_id"), "alerts", ["home_id"], unique=False)
    op.create_index(
        op.f("ix_alerts_user_id_created_at_id"),
        "alerts",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_alerts_listing_id_user_id_price_eur",
        "alerts",
        ["listing_id", "user_id", "price_eur"],
        unique=True,
        postgresql_where=sa.text("listing_id IS NOT NULL"),
    )
    op.create_table(
        "chat_threads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("listing_id", sa.Uuid(), nullable=True),
        sa.Column("buyer_id", sa.Uuid(), nullable=True),
        sa.Column("seller_id", sa.Uuid(), nullable=True),
        sa.Column("last_sequence_number", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["buyer_id"], ["users.id"], name=op.f("fk_chat_threads_buyer_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["listing_id"],
            ["listings.id"],
            name=op.f("fk_chat_threads_listing_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["seller_id"], ["users.id"], name=op.f("fk_chat_threads_seller_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chat_threads")),
        sa.UniqueConstraint(
            "listing_id", "buyer_id", name=op.f("uq_chat_threads_listing_id_buyer_id")
        ),
    )
    op.create_index(
        op.f("ix_chat_threads_buyer_id_created_at"),
        "chat_threads",
        ["buyer_id", "created_at"],
        unique=False,
    )
    op.create_index(op.f("ix_chat_threads_seller_id"), "chat_threads", ["seller_id"], unique=False)
    op.create_table(
        "coin_reservations",
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("coin_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["job_id"], ["ai_jobs.id"], name=op.f("fk_coin_reservations_job_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_coin_reservations_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("job_id", name=op.f("pk_coin_reservations")),
    )
    op.create_index(
        op.f("ix_coin_reservations_user_id"), "coin_reservations", ["user_id"], unique=False
    )
    op.create_table(
        "document_shares",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column("home_id", sa.Uuid(), nullable=True),
        sa.Column("document_id", sa.Uuid(), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "deed",
                "floor_plan",
                "cadastral_record",
                "energy_certificate",
                "building_permit",
                "habitability_certificate",
                "systems_certificate",
                "condominium",
                "mortgage",
                "identity",
                "other",
                name="documenttype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "mime_type",
            sa.Enum(
                "application/pdf",
                "image/jpeg",
                "image/png",
                name="documentmimetype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("sealed_key", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["documents.id"],
            name=op.f("fk_document_shares_document_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["home_id"], ["homes.id"], name=op.f("fk_document_shares_home_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_document_shares_owner_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["recipient_id"],
            ["users.id"],
            name=op.f("fk_document_shares_recipient_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_document_shares")),
    )
    op.create_index(
        op.f("ix_document_shares_document_id"), "document_shares", ["document_id"], unique=False
    )
    op.create_index(
        op.f("ix_document_shares_home_id"), "document_shares", ["home_id"], unique=False
    )
    op.create_index(
        op.f("ix_document_shares_owner_id"), "document_shares", ["owner_id"], unique=False
    )
    op.create_index(
        op.f("ix_document_shares_recipient_id"), "document_shares", ["recipient_id"], unique=False
    )
    op.create_table(
        "favourites",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("listing_id", sa.Uuid(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["listing_id"],
            ["listings.id"],
            name=op.f("fk_favourites_listing_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_favourites_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "listing_id", name=op.f("pk_favourites")),
    )
    op.create_index(op.f("ix_favourites_listing_id"), "favourites", ["listing_id"], unique=False)
    op.create_table(
        "listing_prices",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("listing_id", sa.Uuid(), nullable=False),
        sa.Column("price_eur", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["listing_id"],
            ["listings.id"],
            name=op.f("fk_listing_prices_listing_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_listing_prices")),
    )
    op.create_index(
        op.f("ix_listing_prices_listing_id"), "listing_prices", ["listing_id"], unique=False
    )
    op.create_table(
        "listing_views",
        sa.Column("listing_id", sa.Uuid(), nullable=False),
        sa.Column("viewer_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["listing_id"],
            ["listings.id"],
            name=op.f("fk_listing_views_listing_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["viewer_id"], ["users.id"], name=op.f("fk_listing_views_viewer_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("listing_id", "viewer_id", name=op.f("pk_listing_views")),
    )
    op.create_index(
        op.f("ix_listing_views_viewer_id"), "listing_views", ["viewer_id"], unique=False
    )
    op.create_table(
        "mortgage_prepayments",
        sa.Column("amount", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column(
            "keeps",
            sa.Enum("term", "payment", name="prepaymentkeeps", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["home_id"],
            ["mortgages.home_id"],
            name=op.f("fk_mortgage_prepayments_home_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_mortgage_prepayments")),
    )
    op.create_index(
        op.f("ix_mortgage_prepayments_home_id"), "mortgage_prepayments", ["home_id"], unique=False
    )
    op.create_table(
        "mortgage_rate_changes",
        sa.Column("annual_rate_pct", sa.Numeric(precision=6, scale=4), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["home_id"],
            ["mortgages.home_id"],
            name=op.f("fk_mortgage_rate_changes_home_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_mortgage_rate_changes")),
    )
    op.create_index(
        op.f("ix_mortgage_rate_changes_home_id"), "mortgage_rate_changes", ["home_id"], unique=False
    )
    op.create_table(
        "pending_scans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("listing_id", sa.Uuid(), nullable=False),
        sa.Column("is_price_cut", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["listing_id"],
            ["listings.id"],
            name=op.f("fk_pending_scans_listing_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_scans")),
    )
    op.create_index(
        op.f("ix_pending_scans_listing_id"), "pending_scans", ["listing_id"], unique=False
    )
    op.create_table(
        "valuations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("value", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("low", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("high", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("factors", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("factor_product", sa.Numeric(), nullable=False),
        sa.Column(
            "source",
            sa.Enum("quick", "ai", name="valuationsource", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("area_m2", sa.Numeric(precision=6, scale=2), nullable=False),
        sa.Column("zone_eur_m2", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("semester", sa.Text(), nullable=False),
        sa.Column("model_version", sa.Text(), nullable=False),
        sa.Column("is_outdated", sa.Boolean(), nullable=False),
        sa.Column("is_alert_baseline", sa.Boolean(), nullable=False),
        sa.Column("asking_price", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("asking_price_low", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("asking_price_high", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("appraisal_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["appraisal_id"],
            ["appraisals.id"],
            name=op.f("fk_valuations_appraisal_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["home_id"], ["homes.id"], name=op.f("fk_valuations_home_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_valuations")),
    )
    op.create_index(
        op.f("ix_valuations_appraisal_id"), "valuations", ["appraisal_id"], unique=False
    )
    op.create_index(
        op.f("ix_valuations_home_id_sequence_number"),
        "valuations",
        ["home_id", "sequence_number"],
        unique=False,
    )
    op.create_table(
        "chat_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "text", "document", "deleted", name="messagekind", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("share_id", sa.Uuid(), nullable=True),
        sa.Column(
            "warning",
            sa.Enum("iban", "deposit", name="paymentwarning", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["sender_id"],
            ["users.id"],
            name=op.f("fk_chat_messages_sender_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["share_id"],
            ["document_shares.id"],
            name=op.f("fk_chat_messages_share_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"],
            ["chat_threads.id"],
            name=op.f("fk_chat_messages_thread_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chat_messages")),
        sa.UniqueConstraint(
            "thread_id", "sequence_number", name=op.f("uq_chat_messages_thread_id_sequence_number")
        ),
    )
    op.create_index(
        op.f("ix_chat_messages_sender_id_sent_at"),
        "chat_messages",
        ["sender_id", "sent_at"],
        unique=False,
    )
    op.create_index(op.f("ix_chat_messages_share_id"), "chat_messages", ["share_id"], unique=False)
    op.create_table(
        "chat_participants",
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("read_sequence_number", sa.Integer(), nullable=False),
        sa.Column("emailed_sequence_number", sa.Integer(), nullable=False),
        sa.Column("unread_count", sa.Integer(), nullable=False),
        sa.Column("last_activity_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["thread_id"],
            ["chat_threads.id"],
            name=op.f("fk_chat_participants_thread_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_chat_participants_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("thread_id", "user_id", name=op.f("pk_chat_participants")),
    )
    op.create_index(
        op.f("ix_chat_participants_user_id_last_activity_at_thread_id"),
        "chat_participants",
        ["user_id", "last_activity_at", "thread_id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_chat_participants_user_id_last_activity_at_thread_id"),
        table_name="chat_participants",
    )
    op.drop_table("chat_participants")
    op.drop_index(op.f("ix_chat_messages_share_id"), table_name="chat_messages")
    op.drop_index(op.f("ix_chat_messages_sender_id_sent_at"), table_name="chat_messages")
    op.drop_table("chat_messages")
    op.drop_index(op.f("ix_valuations_home_id_sequence_number"), table_name="valuations")
    op.drop_index(op.f("ix_valuations_appraisal_id"), table_name="valuations")
    op.drop_table("valuations")
    op.drop_index(op.f("ix_pending_scans_listing_id"), table_name="pending_scans")
    op.drop_table("pending_scans")
    op.drop_index(op.f("ix_mortgage_rate_changes_home_id"), table_name="mortgage_rate_changes")
    op.drop_table("mortgage_rate_changes")
    op.drop_index(op.f("ix_mortgage_prepayments_home_id"), table_name="mortgage_prepayments")
    op.drop_table("mortgage_prepayments")
    op.drop_index(op.f("ix_listing_views_viewer_id"), table_name="listing_views")
    op.drop_table("listing_views")
    op.drop_index(op.f("ix_listing_prices_listing_id"), table_name="listing_prices")
    op.drop_table("listing_prices")
    op.drop_index(op.f("ix_favourites_listing_id"), table_name="favourites")
    op.drop_table("favourites")
    op.drop_index(op.f("ix_document_shares_recipient_id"), table_name="document_shares")
    op.drop_index(op.f("ix_document_shares_owner_id"), table_name="document_shares")
    op.drop_index(op.f("ix_document_shares_home_id"), table_name="document_shares")
    op.drop_index(op.f("ix_document_shares_document_id"), table_name="document_shares")
    op.drop_table("document_shares")
    op.drop_index(op.f("ix_coin_reservations_user_id"), table_name="coin_reservations")
    op.drop_table("coin_reservations")
    op.drop_index(op.f("ix_chat_threads_seller_id"), table_name="chat_threads")
    op.drop_index(op.f("ix_chat_threads_buyer_id_created_at"), table_name="chat_threads")
    op.drop_table("chat_threads")
    op.drop_index(
        "uq_alerts_listing_id_user_id_price_eur",
        table_name="alerts",
        postgresql_where=sa.text("listing_id IS NOT NULL"),
    )
    op.drop_index(op.f("ix_alerts_user_id_created_at_id"), table_name="alerts")
    op.drop_index(op.f("ix_alerts_home_id"), table_name="alerts")
    op.drop_table("alerts")
    op.drop_index(
        op.f("ix_renovation_quotes_home_id_created_at_id"), table_name="renovation_quotes"
    )
    op.drop_table("renovation_quotes")
    op.drop_table("mortgages")
    op.drop_index(
        "uq_listings_open_home_id",
        table_name="listings",
        postgresql_where=sa.text("(status NOT IN ('sold', 'withdrawn'))"),
    )
    op.drop_index(op.f("ix_listings_zone_id"), table_name="listings")
    op.drop_index(op.f("ix_listings_seller_id_created_at_id"), table_name="listings")
    op.drop_index(
        "ix_listings_price", table_name="listings", postgresql_where=sa.text("status = 'active'")
    )
    op.drop_index("ix_listings_point", table_name="listings", postgresql_using="gist")
    op.drop_index(
        "ix_listings_newest", table_name="listings", postgresql_where=sa.text("status = 'active'")
    )
    op.drop_index(op.f("ix_listings_home_id"), table_name="listings")
    op.drop_index(
        "ix_listings_held_at", table_name="listings", postgresql_where=sa.text("status = 'held'")
    )
    op.drop_index("ix_listings_address_words", table_name="listings", postgresql_using="gin")
    op.drop_index(
        "ix_listings_active_zone_id",
        table_name="listings",
        postgresql_where=sa.text("status = 'active'"),
    )
    op.drop_table("listings")
    op.drop_index(op.f("ix_entries_home_id_created_at_id"), table_name="entries")
    op.drop_table("entries")
    op.drop_index(op.f("ix_documents_home_id_created_at_id"), table_name="documents")
    op.drop_table("documents")
    op.drop_index(op.f("ix_bills_home_id_created_at_id"), table_name="bills")
    op.drop_table("bills")
    op.drop_index(op.f("ix_appraisals_home_id"), table_name="appraisals")
    op.drop_table("appraisals")
    op.drop_index(
        op.f("ix_ai_jobs_user_id_created_at_id"),
        table_name="ai_jobs",
        postgresql_where=sa.text("NOT is_acknowledged"),
    )
    op.drop_index(op.f("ix_ai_jobs_home_id"), table_name="ai_jobs")
    op.drop_index(
        op.f("ix_ai_jobs_expires_at"),
        table_name="ai_jobs",
        postgresql_where=sa.text("finished_at IS NULL"),
    )
    op.drop_table("ai_jobs")
    op.drop_table("quotations")
    op.drop_table("map_tiles")
    op.drop_index(op.f("ix_homes_zone_id"), table_name="homes")
    op.drop_index(op.f("ix_homes_owner_id_created_at_id"), table_name="homes")
    op.drop_table("homes")
    op.drop_index(op.f("ix_device_sockets_device_id"), table_name="device_sockets")
    op.drop_table("device_sockets")
    op.drop_index(op.f("ix_zones_city_id"), table_name="zones")
    op.drop_table("zones")
    op.drop_table("vault_keys")
    op.drop_index(op.f("ix_user_blocks_blocked_id"), table_name="user_blocks")
    op.drop_table("user_blocks")
    op.drop_index(op.f("ix_streets_city_id"), table_name="streets")
    op.drop_table("streets")
    op.drop_index(op.f("ix_saved_searches_user_id_created_at_id"), table_name="saved_searches")
    op.drop_table("saved_searches")
    op.drop_index(
        "uq_reports_undecided", table_name="reports", postgresql_where=sa.text("decided_at IS NULL")
    )
    op.drop_index(op.f("ix_reports_subject_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_reporter_id_created_at"), table_name="reports")
    op.drop_table("reports")
    op.drop_index(op.f("ix_purchases_user_id"), table_name="purchases")
    op.drop_table("purchases")
    op.drop_index(op.f("ix_points_of_interest_lat_lng"), table_name="points_of_interest")
    op.drop_index(op.f("ix_points_of_interest_city_id"), table_name="points_of_interest")
    op.drop_table("points_of_interest")
    op.drop_index(
        op.f("ix_passport_submissions_images_expire_at"), table_name="passport_submissions"
    )
    op.drop_index(op.f("ix_passport_submissions_decided_at"), table_name="passport_submissions")
    op.drop_table("passport_submissions")
    op.drop_table("match_profiles")
    op.drop_index(op.f("ix_listing_removals_seller_id"), table_name="listing_removals")
    op.drop_table("listing_removals")
    op.drop_index(op.f("ix_devices_user_id"), table_name="devices")
    op.drop_table("devices")
    op.drop_index(
        op.f("ix_coin_transactions_user_id_sequence_number"), table_name="coin_transactions"
    )
    op.drop_table("coin_transactions")
    op.drop_index(op.f("ix_client_id_claims_user_id"), table_name="client_id_claims")
    op.drop_table("client_id_claims")
    op.drop_table("basemaps")
    op.drop_index(op.f("ix_audit_entries_subject_id"), table_name="audit_entries")
    op.drop_index(op.f("ix_audit_entries_moderator_id"), table_name="audit_entries")
    op.drop_table("audit_entries")
    op.drop_table("users")
    op.drop_index(op.f("ix_sign_in_codes_identifier"), table_name="sign_in_codes")
    op.drop_index(op.f("ix_sign_in_codes_client_address_created_at"), table_name="sign_in_codes")
    op.drop_table("sign_in_codes")
    op.drop_table("photos")
    op.drop_index(op.f("ix_entrances_lat_lng"), table_name="entrances")
    op.drop_table("entrances")
    op.drop_table("cities")
