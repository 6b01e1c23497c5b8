"""Mark the homes whose listing was sold before `homes.sold_on` existed."""

from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    # Schema 0001 allowed a new listing after a sold one. Such a home stays unsold.
    op.execute(
        """
        UPDATE homes
        SET sold_on = (latest.sold_at AT TIME ZONE 'Europe/Rome')::date,
            sold_price_eur = latest.sold_price_eur
        FROM (
            SELECT DISTINCT ON (home_id) home_id, status, sold_at, sold_price_eur
            FROM listings
            ORDER BY home_id, created_at DESC
        ) AS latest
        WHERE latest.home_id = homes.id AND latest.status = 'sold' AND homes.sold_on IS NULL
        """
    )


def downgrade() -> None:
    """The marks are valid under revision 0002."""
