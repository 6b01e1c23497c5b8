"""The top-up packs. Each is a consumable product with the same id in both stores."""

from dataclasses import dataclass
from decimal import Decimal


@dataclass(frozen=True)
class CoinPack:
    """`price_eur` is the list price; the store sets and charges the actual one."""

    product_id: str
    coin_count: int
    price_eur: Decimal


COIN_PACKS = (
    CoinPack("coins_10", 10, Decimal("4.99")),
    CoinPack("coins_25", 25, Decimal("9.99")),
    CoinPack("coins_60", 60, Decimal("19.99")),
)


def find_pack(product_id: str) -> CoinPack | None:
    return next((pack for pack in COIN_PACKS if pack.product_id == product_id), None)
