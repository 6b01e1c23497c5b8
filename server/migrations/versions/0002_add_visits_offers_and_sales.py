"""Add visits, offers and sales."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "deleted_identifiers",
        sa.Column("identifier_hash", sa.Text(), nullable=False),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("identifier_hash", name=op.f("pk_deleted_identifiers")),
    )
    op.create_index(
        op.f("ix_deleted_identifiers_deleted_at"),
        "deleted_identifiers",
        ["deleted_at"],
        unique=False,
    )
    op.create_table(
        "pending_jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("task_name", sa.Text(), nullable=False),
        sa.Column("arguments", sa.Text(), nullable=False),
        sa.Column("resubmit_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resubmission_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_jobs")),
    )
    op.create_index(
        op.f("ix_pending_jobs_resubmit_at"), "pending_jobs", ["resubmit_at"], unique=False
    )
    op.create_table(
        "offers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column(
            "author",
            sa.Enum("buyer", "seller", name="saleside", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "stored_status",
            sa.Enum(
                "open",
                "accepted",
                "countered",
                "declined",
                "withdrawn",
                "expired",
                "closed",
                name="offerstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("amount_eur", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("has_mortgage_condition", sa.Boolean(), nullable=False),
        sa.Column("countered_offer_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["chat_threads.id"], name=op.f("fk_offers_thread_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_offers")),
    )
    op.create_index(op.f("ix_offers_thread_id"), "offers", ["thread_id"], unique=False)
    op.create_index(
        "uq_offers_open_thread_id",
        "offers",
        ["thread_id"],
        unique=True,
        postgresql_where=sa.text("stored_status = 'open'"),
    )
    op.create_table(
        "visits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("proposer_id", sa.Uuid(), nullable=False),
        sa.Column(
            "stored_status",
            sa.Enum(
                "proposed",
                "confirmed",
                "rescheduled",
                "cancelled",
                "expired",
                "completed",
                name="visitstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("proposed_times", postgresql.ARRAY(sa.DateTime(timezone=True)), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("open_until", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["proposer_id"], ["users.id"], name=op.f("fk_visits_proposer_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["chat_threads.id"], name=op.f("fk_visits_thread_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_visits")),
    )
    op.create_index(op.f("ix_visits_proposer_id"), "visits", ["proposer_id"], unique=False)
    op.create_index(
        op.f("ix_visits_thread_id_created_at_id"),
        "visits",
        ["thread_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "sales",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("listing_id", sa.Uuid(), nullable=True),
        sa.Column("offer_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "in_progress",
                "completed",
                "cancelled",
                name="salestatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("checked_item_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sold_on", sa.Date(), nullable=True),
        sa.Column(
            "cancelled_by",
            sa.Enum("buyer", "seller", name="saleside", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column(
            "cancellation_reason",
            sa.Enum(
                "mortgage_refused",
                "document_problem",
                "no_agreement",
                "no_response",
                "changed_mind",
                "other",
                "listing_unavailable",
                "account_deleted",
                name="cancellationreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "buyer_home", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.ForeignKeyConstraint(
            ["listing_id"], ["listings.id"], name=op.f("fk_sales_listing_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["offer_id"], ["offers.id"], name=op.f("fk_sales_offer_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["chat_threads.id"], name=op.f("fk_sales_thread_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sales")),
        sa.UniqueConstraint("offer_id", name=op.f("uq_sales_offer_id")),
    )
    op.create_index(op.f("ix_sales_listing_id"), "sales", ["listing_id"], unique=False)
    op.create_index(op.f("ix_sales_thread_id"), "sales", ["thread_id"], unique=False)
    op.create_index(
        "uq_sales_in_progress_listing_id",
        "sales",
        ["listing_id"],
        unique=True,
        postgresql_where=sa.text("status = 'in_progress'"),
    )
    op.create_table(
        "sale_steps",
        sa.Column("sale_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "proposal",
                "preliminary_contract",
                "deed",
                name="salestepkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("planned_on", sa.Date(), nullable=True),
        sa.Column("is_skipped", sa.Boolean(), nullable=False),
        sa.Column("buyer_confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("seller_confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["sale_id"], ["sales.id"], name=op.f("fk_sale_steps_sale_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("sale_id", "kind", name=op.f("pk_sale_steps")),
    )
    op.add_column(
        "chat_messages",
        sa.Column(
            "event",
            sa.Enum(
                "visit_proposed",
                "visit_confirmed",
                "visit_rescheduled",
                "visit_cancelled",
                "offer_made",
                "offer_countered",
                "offer_accepted",
                "offer_declined",
                "offer_withdrawn",
                "offer_closed",
                "sale_updated",
                "sale_advanced",
                "sale_completed",
                "sale_cancelled",
                name="chatevent",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
    )
    op.add_column("chat_messages", sa.Column("subject_id", sa.Uuid(), nullable=True))
    op.create_index(
        op.f("ix_favourites_user_id_created_at_listing_id"),
        "favourites",
        ["user_id", "created_at", "listing_id"],
        unique=False,
    )
    op.add_column("homes", sa.Column("sold_on", sa.Date(), nullable=True))
    op.add_column(
        "homes", sa.Column("sold_price_eur", sa.Numeric(precision=12, scale=2), nullable=True)
    )
    op.add_column(
        "homes", sa.Column("is_sold_by_deed", sa.Boolean(), server_default="false", nullable=False)
    )
    op.add_column(
        "listings",
        sa.Column(
            "address_words",
            postgresql.TSVECTOR(),
            sa.Computed(
                "to_tsvector('simple', translate(lower(address), 'àèéìòù’.', 'aeeiou  '))",
                persisted=True,
            ),
            nullable=True,
        ),
    )
    op.add_column("listings", sa.Column("sale_thread_id", sa.Uuid(), nullable=True))
    op.drop_index(op.f("ix_listings_address_words"), table_name="listings", postgresql_using="gin")
    op.drop_index(
        op.f("ix_listings_newest"),
        table_name="listings",
        postgresql_where="((status)::text = 'active'::text)",
    )
    op.drop_index(
        op.f("ix_listings_price"),
        table_name="listings",
        postgresql_where="((status)::text = 'active'::text)",
    )
    op.create_index(
        "ix_listings_address_tsvector",
        "listings",
        ["address_words"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(
        "ix_listings_last_price_cut_at",
        "listings",
        ["last_price_cut_at"],
        unique=False,
        postgresql_where=sa.text("status = 'active' AND last_price_cut_at IS NOT NULL"),
    )
    op.create_index(
        "ix_listings_search_area",
        "listings",
        ["y_meters", "x_meters", "price_eur", "area_m2", "rooms"],
        unique=False,
        postgresql_include=[
            "id",
            "published_at",
            "zone_id",
            "bathrooms",
            "floor",
            "property_type",
            "condition",
            "energy_class",
            "lift",
            "balcony",
            "terrace",
            "garden",
            "cellar",
            "parking",
            "lat",
            "lng",
        ],
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "ix_listings_search_newest",
        "listings",
        ["published_at", "id", "y_meters", "x_meters", "price_eur", "area_m2", "rooms"],
        unique=False,
        postgresql_include=[
            "zone_id",
            "bathrooms",
            "floor",
            "property_type",
            "condition",
            "energy_class",
            "lift",
            "balcony",
            "terrace",
            "garden",
            "cellar",
            "parking",
        ],
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "ix_listings_search_price",
        "listings",
        ["price_eur", "id", "y_meters", "x_meters", "area_m2", "rooms"],
        unique=False,
        postgresql_include=[
            "published_at",
            "zone_id",
            "bathrooms",
            "floor",
            "property_type",
            "condition",
            "energy_class",
            "lift",
            "balcony",
            "terrace",
            "garden",
            "cellar",
            "parking",
        ],
        postgresql_where=sa.text("status = 'active'"),
    )
    op.add_column("match_profiles", sa.Column("drawn_bounds", sa.ARRAY(sa.Double()), nullable=True))
    op.create_index(
        "ix_passport_submissions_queue",
        "passport_submissions",
        ["submitted_at"],
        unique=False,
        postgresql_where=sa.text("decided_at IS NULL"),
    )
    op.create_index(
        "ix_reports_queue",
        "reports",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("decided_at IS NULL"),
    )
    op.add_column("saved_searches", sa.Column("drawn_bounds", sa.ARRAY(sa.Double()), nullable=True))
    op.create_index(
        "ix_users_suspensions",
        "users",
        ["suspended_at", "id"],
        unique=False,
        postgresql_where=sa.text("suspended_at IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_index(
        "ix_users_suspensions",
        table_name="users",
        postgresql_where=sa.text("suspended_at IS NOT NULL"),
    )
    op.drop_column("saved_searches", "drawn_bounds")
    op.drop_index(
        "ix_reports_queue", table_name="reports", postgresql_where=sa.text("decided_at IS NULL")
    )
    op.drop_index(
        "ix_passport_submissions_queue",
        table_name="passport_submissions",
        postgresql_where=sa.text("decided_at IS NULL"),
    )
    op.drop_column("match_profiles", "drawn_bounds")
    op.drop_index(
        "ix_listings_search_price",
        table_name="listings",
        postgresql_include=[
            "published_at",
            "zone_id",
            "bathrooms",
            "floor",
            "property_type",
            "condition",
            "energy_class",
            "lift",
            "balcony",
            "terrace",
            "garden",
            "cellar",
            "parking",
        ],
        postgresql_where=sa.text("status = 'active'"),
    )
    op.drop_index(
        "ix_listings_search_newest",
        table_name="listings",
        postgresql_include=[
            "zone_id",
            "bathrooms",
            "floor",
            "property_type",
            "condition",
            "energy_class",
            "lift",
            "balcony",
            "terrace",
            "garden",
            "cellar",
            "parking",
        ],
        postgresql_where=sa.text("status = 'active'"),
    )
    op.drop_index(
        "ix_listings_search_area",
        table_name="listings",
        postgresql_include=[
            "id",
            "published_at",
            "zone_id",
            "bathrooms",
            "floor",
            "property_type",
            "condition",
            "energy_class",
            "lift",
            "balcony",
            "terrace",
            "garden",
            "cellar",
            "parking",
            "lat",
            "lng",
        ],
        postgresql_where=sa.text("status = 'active'"),
    )
    op.drop_index(
        "ix_listings_last_price_cut_at",
        table_name="listings",
        postgresql_where=sa.text("status = 'active' AND last_price_cut_at IS NOT NULL"),
    )
    op.drop_index("ix_listings_address_tsvector", table_name="listings", postgresql_using="gin")
    op.create_index(
        op.f("ix_listings_price"),
        "listings",
        ["price_eur", "id"],
        unique=False,
        postgresql_where="((status)::text = 'active'::text)",
    )
    op.create_index(
        op.f("ix_listings_newest"),
        "listings",
        ["published_at", "id"],
        unique=False,
        postgresql_where="((status)::text = 'active'::text)",
    )
    op.create_index(
        op.f("ix_listings_address_words"),
        "listings",
        [
            sa.literal_column(
                "to_tsvector('simple'::regconfig, translate(lower(address), 'àèéìòù’.'::text, 'aeeiou  '::text))"
            )
        ],
        unique=False,
        postgresql_using="gin",
    )
    op.drop_column("listings", "sale_thread_id")
    op.drop_column("listings", "address_words")
    op.drop_column("homes", "is_sold_by_deed")
    op.drop_column("homes", "sold_price_eur")
    op.drop_column("homes", "sold_on")
    op.drop_index(op.f("ix_favourites_user_id_created_at_listing_id"), table_name="favourites")
    op.drop_column("chat_messages", "subject_id")
    op.drop_column("chat_messages", "event")
    op.drop_table("sale_steps")
    op.drop_index(
        "uq_sales_in_progress_listing_id",
        table_name="sales",
        postgresql_where=sa.text("status = 'in_progress'"),
    )
    op.drop_index(op.f("ix_sales_thread_id"), table_name="sales")
    op.drop_index(op.f("ix_sales_listing_id"), table_name="sales")
    op.drop_table("sales")
    op.drop_index(op.f("ix_visits_thread_id_created_at_id"), table_name="visits")
    op.drop_index(op.f("ix_visits_proposer_id"), table_name="visits")
    op.drop_table("visits")
    op.drop_index(
        "uq_offers_open_thread_id",
        table_name="offers",
        postgresql_where=sa.text("stored_status = 'open'"),
    )
    op.drop_index(op.f("ix_offers_thread_id"), table_name="offers")
    op.drop_table("offers")
    op.drop_index(op.f("ix_pending_jobs_resubmit_at"), table_name="pending_jobs")
    op.drop_table("pending_jobs")
    op.drop_index(op.f("ix_deleted_identifiers_deleted_at"), table_name="deleted_identifiers")
    op.drop_table("deleted_identifiers")
