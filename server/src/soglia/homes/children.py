"""Reading and writing the records under `/homes/{id}/` that the app's edit queue replays.

Every write locks the home, which serializes it with other writes and with the home's deletion.
"""

import datetime
from dataclasses import dataclass
from typing import Generic, TypeVar
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Select, select
from sqlalchemy.orm import Mapped, declared_attr, mapped_column

from soglia.core.client_ids import build_missing_record_error, claim_client_id
from soglia.core.clock import get_current_time
from soglia.core.database import Base, db
from soglia.core.errors import NotFoundError
from soglia.core.pagination import Page, PageQuery, fetch_page
from soglia.core.schemas import RequestSchema, ResponseSchema
from soglia.homes.service import get_owned_home, lock_owned_home


class HomeChild(Base):
    """A record whose id the client chooses, deleted with its home."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    home_id: Mapped[UUID] = mapped_column(ForeignKey("homes.id", ondelete="CASCADE"), sort_order=-1)
    created_at: Mapped[datetime.datetime] = mapped_column(default=get_current_time)

    @declared_attr.directive
    @classmethod
    def __table_args__(cls) -> tuple[Index]:
        return (Index(None, "home_id", "created_at", "id"),)

    def validate_fields(self) -> None:
        """Raise `InvalidFieldsError` if fields that are valid singly contradict each other."""


class CreateChildRequest(RequestSchema):
    id: UUID


class ChildResponse(ResponseSchema):
    id: UUID
    home_id: UUID
    created_at: datetime.datetime


ChildT = TypeVar("ChildT", bound=HomeChild)


@dataclass(frozen=True)
class ChildCollection(Generic[ChildT]):
    """The `model` rows of one home.

    Another user's home or record raises 404. A write to a deleted one raises 410.
    """

    model: type[ChildT]
    owner_id: UUID
    home_id: UUID

    def list_records(self, query: PageQuery) -> Page[ChildT]:
        get_owned_home(self.owner_id, self.home_id)
        return fetch_page(self._select_records(), query, [self.model.created_at, self.model.id])

    def get_record(self, record_id: UUID) -> ChildT:
        """Return the record for a read."""
        get_owned_home(self.owner_id, self.home_id)
        record = db.session.scalar(self._select_records().where(self.model.id == record_id))
        if record is None:
            raise NotFoundError(self.model.__name__, record_id)
        return record

    def lock_record(self, record_id: UUID) -> ChildT:
        """Return the record for a write, under its own row lock and the home's."""
        lock_owned_home(self.owner_id, self.home_id)
        statement = self._select_records().where(self.model.id == record_id).with_for_update()
        record = db.session.scalar(statement)
        if record is None:
            raise build_missing_record_error(self.model, record_id, self.owner_id)
        return record

    def create_record(self, request: CreateChildRequest) -> ChildT:
        """A replayed `request.id` returns the stored record unchanged, with any later edits."""
        lock_owned_home(self.owner_id, self.home_id)
        if not claim_client_id(self.model, request.id, self.owner_id):
            return self.lock_record(request.id)
        record = self.model(home_id=self.home_id, **request.model_dump())
        record.validate_fields()
        db.session.add(record)
        db.session.flush()
        return record

    def update_record(self, record_id: UUID, request: RequestSchema) -> ChildT:
        """Apply the fields that `request` sets, and validate the merged record."""
        record = self.lock_record(record_id)
        for field_name, value in request.model_dump(exclude_unset=True).items():
            setattr(record, field_name, value)
        record.validate_fields()
        return record

    def delete_record(self, record_id: UUID) -> None:
        db.session.delete(self.lock_record(record_id))

    def _select_records(self) -> Select[ChildT]:
        return select(self.model).where(self.model.home_id == self.home_id)
