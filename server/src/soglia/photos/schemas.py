"""Schemas shared by the routes that accept or serve a photo."""

from soglia.core.schemas import RequestSchema, UploadedFile
from soglia.photos.models import PhotoSize


class PhotoUploadForm(RequestSchema):
    file: UploadedFile


class PhotoQuery(RequestSchema):
    size: PhotoSize = PhotoSize.DISPLAY
