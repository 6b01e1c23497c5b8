"""A city's streets and their numbered entrances."""

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from soglia.cities.models import CITY_DATA_TABLE_OPTIONS, City
from soglia.core.database import Base


class Street(Base):
    """`official_name` is as the register writes it. `lat` and `lng` are the median entrance's."""

    __tablename__ = "streets"
    __table_args__ = CITY_DATA_TABLE_OPTIONS

    id: Mapped[int] = mapped_column(primary_key=True)
    city_id: Mapped[str] = mapped_column(ForeignKey(City.id), index=True)
    official_name: Mapped[str]
    display_name: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    entrance_count: Mapped[int]


class Entrance(Base):
    """House number `4A` is `number` 4 with `suffix` `A`; a plain number has an empty suffix."""

    __tablename__ = "entrances"
    __table_args__ = (Index(None, "lat", "lng"), CITY_DATA_TABLE_OPTIONS)

    # No foreign key: its per-row check doubles the time of the bulk load, the only writer.
    street_id: Mapped[int] = mapped_column(primary_key=True)
    number: Mapped[int] = mapped_column(primary_key=True)
    suffix: Mapped[str] = mapped_column(primary_key=True)
    lat: Mapped[float]
    lng: Mapped[float]
