"""Mark the homes whose listing was sold before `homes.sold_on` existed, and tune autovacuum."""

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
    # An index-only search reads the heap for each page that changed since the last vacuum.
    op.execute(
        "ALTER TABLE listings SET "
        "(autovacuum_vacuum_scale_factor = 0.005, autovacuum_vacuum_insert_scale_factor = 0.005)"
    )


def downgrade() -> None:
    """The marks and the storage parameters are valid under revision 0002."""
