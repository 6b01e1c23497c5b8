"""Add visits, offers and sales."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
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
