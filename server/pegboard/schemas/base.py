"""Base classes of request and response models.

A response model that mirrors a database model has the suffix `Schema`, which OpenAPI omits.
"""

import hashlib
from typing import Annotated, Generic, TypeVar
from uuid import UUID

from pydantic import BaseModel, BeforeValidator, Field, PlainSerializer, WithJsonSchema
from pydantic_core import PydanticCustomError
from werkzeug.datastructures import FileStorage

from pegboard.errors import PayloadTooLargeError

MAX_UPLOAD_MEGABYTES = 10
MAX_UPLOAD_BYTES = MAX_UPLOAD_MEGABYTES * 1024 * 1024

ItemT = TypeVar("ItemT", bound=BaseModel)


def _read_upload(file: object) -> bytes:
    if not isinstance(file, FileStorage):
        raise PydanticCustomError("file_type", "Input should be a file")
    content = file.stream.read()
    if len(content) > MAX_UPLOAD_BYTES:
        raise PayloadTooLargeError(f"A file can be at most {MAX_UPLOAD_MEGABYTES} MB")
    return content


# The content of a multipart file. It serialises as its hash, by which replays are compared.
UploadedFile = Annotated[
    bytes,
    BeforeValidator(_read_upload),
    PlainSerializer(lambda content: hashlib.sha256(content).hexdigest()),
    WithJsonSchema({"type": "string", "format": "binary"}),
]


class WriteRequest(BaseModel):
    client_id: UUID


class PageQuery(BaseModel):
    cursor: Annotated[str, Field(max_length=1000)] | None = None
    limit: Annotated[int, Field(ge=1, le=200)] = 50


class Page(BaseModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None
    has_more: bool
