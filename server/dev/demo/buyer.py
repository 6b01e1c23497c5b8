"""Creates the demo buyer, who looks for a flat south-east of the centre."""

from decimal import Decimal

from soglia.accounts.models import PassportStatus
from soglia.accounts.service import create_user, find_user
from soglia.cities.zone_lookup import find_zone
from soglia.core.database import commit_transaction
from soglia.market.filter_schemas import Amenity
from soglia.market.match_schemas import MatchProfileRequest
from soglia.market.profiles import set_profile

BUYER_EMAIL = "buyer@example.com"
PIGNETO, RE_DI_ROMA, GARBATELLA = (41.889, 12.526), (41.8815, 12.514), (41.862, 12.487)


def load_demo_buyer() -> None:
    """Skip an existing account, so that its edits survive a restart. Needs an app context."""
    if find_user(BUYER_EMAIL) is not None:
        return
    buyer = create_user(BUYER_EMAIL)
    buyer.passport_status = PassportStatus.VERIFIED
    zones = [find_zone(lat, lng) for lat, lng in (PIGNETO, RE_DI_ROMA, GARBATELLA)]
    request = MatchProfileRequest(
        budget_max=Decimal(350_000),
        min_area_m2=75,
        zone_ids=[zone.id for zone in zones if zone is not None],
        needs=[Amenity.LIFT, Amenity.BALCONY],
    )
    set_profile(buyer.id, request)
    commit_transaction()
