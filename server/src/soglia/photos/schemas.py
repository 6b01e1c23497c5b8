"""Schemas shared by the routes that accept or serve a photo."""

from uuid import UUID

from soglia.core.schemas import RequestSchema, ResponseSchema, UploadedFile
from soglia.photos.models import PhotoSize


class PhotoUploadForm(RequestSchema):
    file: UploadedFile


class PhotoQuery(RequestSchema):
    size: PhotoSize = PhotoSize.DISPLAY


class PhotoResponse(ResponseSchema):
    id: UUID
    width: int
    height: int
