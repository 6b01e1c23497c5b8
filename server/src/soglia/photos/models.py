"""The record of a stored photo."""

from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from soglia.core.clock import get_current_time
from soglia.core.database import Base


class PhotoSize(StrEnum):
    DISPLAY = auto()
    THUMBNAIL = auto()


class Photo(Base):
    """One immutable JPEG file per `PhotoSize`. `width` and `height` are the display size's."""

    __tablename__ = "photos"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    width: Mapped[int]
    height: Mapped[int]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
