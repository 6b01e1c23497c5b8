"""A city as its sources describe it, ready to be stored."""

from collections.abc import Callable, Iterable, Mapping, Sequence
from dataclasses import dataclass
from decimal import Decimal

from shapely.geometry.base import BaseGeometry

from soglia.addresses.loading import AddressRow
from soglia.cities.semesters import Semester
from soglia.maps.loading import BasemapSource
from soglia.points_of_interest.loading import PointOfInterestRow

ProgressReporter = Callable[[str], object]


@dataclass(frozen=True)
class PriceRange:
    min_eur_m2: Decimal
    max_eur_m2: Decimal
    monthly_rent_eur_m2: Decimal | None

    @property
    def midpoint_eur_m2(self) -> Decimal:
        return (self.min_eur_m2 + self.max_eur_m2) / 2


@dataclass(frozen=True)
class ZoneRecord:
    """`outline` is a valid polygonal geometry in longitude and latitude."""

    code: str
    name: str
    description: str | None
    outline: BaseGeometry
    current_range: PriceRange | None
    medians_eur_m2: Mapping[Semester, Decimal]


@dataclass(frozen=True)
class AddressSource:
    """`rows` may be lazy, and raise `InputFileError` during iteration."""

    rows: Iterable[AddressRow]
    display_names: Mapping[str, str]


@dataclass(frozen=True)
class PointOfInterestSource:
    rows: Sequence[PointOfInterestRow]
    green_areas: Sequence[BaseGeometry]


@dataclass(frozen=True)
class CityRecord:
    cadastral_code: str
    name: str
    local_name: str
    semesters: Sequence[Semester]
    zones: Sequence[ZoneRecord]
    addresses: AddressSource | None
    basemap: BasemapSource | None
    points_of_interest: PointOfInterestSource | None
    source_digest: str
    has_approximate_outlines: bool = False

    @property
    def current_semester(self) -> Semester:
        return max(self.semesters)

    def build_zone_id(self, zone: ZoneRecord) -> str:
        return f"{self.cadastral_code}-{zone.code}"
