from typing import Literal

from pydantic import BaseModel

from pegboard.schemas.base import UploadedFile, WriteRequest

PhotoSize = Literal["full", "thumbnail"]


class UploadPhotoRequest(WriteRequest):
    file: UploadedFile


class UploadPhotoResponse(BaseModel):
    key: str


class PhotoQuery(BaseModel):
    size: PhotoSize = "full"
