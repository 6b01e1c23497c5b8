"""The points of interest of a city."""

from enum import StrEnum, auto

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from soglia.cities.models import CITY_DATA_TABLE_OPTIONS, City
from soglia.core.database import Base


class PointCategory(StrEnum):
    METRO_STATION = auto()
    RAIL_STATION = auto()
    PARK_OR_PLAYGROUND = auto()
    PRESCHOOL = auto()
    PRIMARY_SCHOOL = auto()
    MIDDLE_SCHOOL = auto()
    MARKET = auto()
    SUPERMARKET = auto()
    PHARMACY = auto()
    TRAM_STOP = auto()
    BUS_STOP = auto()
    NURSERY = auto()
    HIGH_SCHOOL = auto()
    EMERGENCY_ROOM = auto()
    COMMUNITY_HEALTH_CENTRE = auto()
    CONVENIENCE_STORE = auto()


class PointOfInterest(Base):
    """`detail` has a station's lines. `outline_wkb` is the green area around a park's point."""

    __tablename__ = "points_of_interest"
    __table_args__ = (Index(None, "lat", "lng"), CITY_DATA_TABLE_OPTIONS)

    id: Mapped[int] = mapped_column(primary_key=True)
    city_id: Mapped[str] = mapped_column(ForeignKey(City.id), index=True)
    category: Mapped[PointCategory]
    name: Mapped[str]
    detail: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    outline_wkb: Mapped[bytes | None]
