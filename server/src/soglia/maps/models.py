"""A city's basemap: vector tiles, and GeoJSON features that the tiles lack."""

from typing import Any

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from soglia.cities.models import CITY_DATA_TABLE_OPTIONS, City
from soglia.core.database import Base


class Basemap(Base):
    """`tile_coverage` is TileJSON's `minzoom`, `maxzoom` and `bounds`, or null with no tiles."""

    __tablename__ = "basemaps"
    __table_args__ = CITY_DATA_TABLE_OPTIONS

    city_id: Mapped[str] = mapped_column(ForeignKey(City.id, ondelete="CASCADE"), primary_key=True)
    tile_coverage: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    features: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, deferred=True)


class MapTile(Base):
    """A gzipped Mapbox Vector Tile, addressed in the XYZ scheme."""

    __tablename__ = "map_tiles"
    __table_args__ = CITY_DATA_TABLE_OPTIONS

    city_id: Mapped[str] = mapped_column(
        ForeignKey(Basemap.city_id, ondelete="CASCADE"), primary_key=True
    )
    zoom: Mapped[int] = mapped_column(primary_key=True)
    x: Mapped[int] = mapped_column(primary_key=True)
    y: Mapped[int] = mapped_column(primary_key=True)
    gzipped_data: Mapped[bytes]
