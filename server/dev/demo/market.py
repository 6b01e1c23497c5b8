"""Creates the demo market by replaying each listing's history through the product's services."""

from datetime import datetime, timedelta
from decimal import Decimal
from itertools import cycle, islice
from random import Random

import time_machine

from dev.demo.market_homes import generate_homes
from dev.demo.pictures import PictureLibrary
from soglia.accounts.models import PassportStatus, User
from soglia.accounts.service import create_user, find_user
from soglia.core.clock import get_current_time
from soglia.core.database import commit_transaction
from soglia.homes.models import Home
from soglia.homes.service import create_home
from soglia.listing_drafts.facts import collect_facts
from soglia.listing_drafts.schemas import DraftTone
from soglia.listing_drafts.writer import write_draft
from soglia.listings import publication
from soglia.listings.models import Listing
from soglia.listings.schemas import CreateListingRequest, UpdateListingRequest
from soglia.listings.service import create_listing, update_listing

SELLER_EMAILS = [f"seller{number}@example.com" for number in range(1, 51)]
RANDOM_SEED = 753
MEAN_AGE_DAYS = 35


def load_demo_market(listing_count: int = 210) -> None:
    """Skip an existing market, so that its edits survive a restart. Needs an app context."""
    if find_user(SELLER_EMAILS[0]) is not None:
        return
    random = Random(RANDOM_SEED)
    pictures = PictureLibrary(Random(RANDOM_SEED))
    sellers = [_create_seller(random, email) for email in SELLER_EMAILS]
    requests = islice(generate_homes(random), listing_count)
    with publication.listing_published.muted(), publication.listing_price_cut.muted():
        for seller, request in zip(cycle(sellers), requests):
            listing = _create_draft(random, create_home(seller.id, request))
            pictures.add_photos(listing)
            if random.random() < 0.6:
                pictures.add_floor_plan(listing)
            _replay_history(random, listing)
    commit_transaction()


def _create_seller(random: Random, email: str) -> User:
    seller = create_user(email)
    if random.random() < 0.65:
        seller.passport_status = PassportStatus.VERIFIED
    return seller


def _create_draft(random: Random, home: Home) -> Listing:
    is_urgent_sale = random.random() < 0.12
    price_ratio = random.uniform(0.8, 0.87) if is_urgent_sale else random.uniform(0.88, 1.08)
    tone = random.choice(list(DraftTone))
    energy_index = home.energy_performance_index
    request = CreateListingRequest(
        home_id=home.id,
        price_eur=_scale_price(home.current_valuations[-1].value, price_ratio),
        text=write_draft(collect_facts(home), "it", tone, random.getrandbits(32)).description,
        shows_exact_location=random.random() < 0.2,
        envelope_performance_index=energy_index and round(energy_index * 0.6, 1),
    )
    return create_listing(home.owner_id, request)


def _replay_history(random: Random, listing: Listing) -> None:
    age_days = random.expovariate(1 / MEAN_AGE_DAYS)
    event_time = listing.created_at = get_current_time() - timedelta(days=age_days)
    with time_machine.travel(event_time):
        publication.publish_listing(listing)
    if age_days > 10 and random.random() < 0.2:
        event_time = _choose_later_time(random, event_time)
        price_eur = _scale_price(listing.price_eur, random.uniform(0.92, 0.97))
        with time_machine.travel(event_time):
            update_listing(listing, UpdateListingRequest(price_eur=price_eur))
    if listing.published_at and age_days > 30 and random.random() < 0.15:
        sold_price_eur = _scale_price(listing.price_eur, random.uniform(0.9, 0.99))
        with time_machine.travel(_choose_later_time(random, event_time)):
            publication.mark_listing_sold(listing, sold_price_eur)
    listing.view_count = round(age_days**0.7 * random.uniform(6, 24))
    listing.save_count = round(listing.view_count * random.uniform(0.03, 0.1))


def _choose_later_time(random: Random, start_time: datetime) -> datetime:
    return start_time + (get_current_time() - start_time) * random.uniform(0.5, 0.98)


def _scale_price(price_eur: Decimal, ratio: float) -> Decimal:
    return Decimal(round(int(float(price_eur) * ratio), -3))
