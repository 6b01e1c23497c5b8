"""Add visits, offers and sales."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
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


def downgrade() -> None:
    op.drop_column("chat_messages", "subject_id")
    op.drop_column("chat_messages", "event")
    op.drop_index(op.f("ix_visits_thread_id_created_at_id"), table_name="visits")
    op.drop_index(op.f("ix_visits_proposer_id"), table_name="visits")
    op.drop_table("visits")
