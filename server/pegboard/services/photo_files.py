"""Decoding uploads and keeping them in the media directory."""

import logging
import math
import os
import secrets
from io import BytesIO
from pathlib import Path

from PIL import Image, ImageOps
from werkzeug.utils import secure_filename

from pegboard.errors import (
    InvalidFieldsError,
    NotFoundError,
    PayloadTooLargeError,
    ServiceUnavailableError,
)
from pegboard.schemas.media import PhotoSize

logger = logging.getLogger(__name__)

_KEY_LENGTH = 32
_MAX_MEGAPIXELS = 50
_JPEG_QUALITY = 80
# In descending order, since each size is scaled from the one before.
_LONG_SIDES: dict[PhotoSize, int] = {"full": 1600, "thumbnail": 320}


def store_photo(media_directory: Path, content: bytes) -> str:
    """Store a JPEG upright, scaled down and without metadata, in each size; return its key."""
    image = _decode_jpeg(content)
    key = secrets.token_hex(_KEY_LENGTH // 2)
    try:
        for size, long_side in _LONG_SIDES.items():
            image.thumbnail((long_side, long_side))
            _save_atomically(image, _get_photo_path(media_directory, key, size))
    except OSError as error:
        logger.exception("Cannot write to MEDIA_DIRECTORY")
        delete_photo(media_directory, key)
        raise ServiceUnavailableError("The server can't store photos right now") from error
    return key


def delete_photo(media_directory: Path, key: str) -> None:
    """Delete every size of a photo, including a partly written one."""
    path = _get_photo_path(media_directory, key, "full")
    for file in path.parent.glob(f"{key}.*"):
        file.unlink(missing_ok=True)


def get_existing_photo_path(media_directory: Path, key: str, size: PhotoSize) -> Path:
    if len(key) == _KEY_LENGTH and key == secure_filename(key):
        path = _get_photo_path(media_directory, key, size)
        if path.is_file():
            return path.absolute()
    raise NotFoundError("Photo")


def _get_photo_path(media_directory: Path, key: str, size: PhotoSize) -> Path:
    return media_directory / key[:2] / f"{key}.{size}.jpg"


def _decode_jpeg(content: bytes) -> Image.Image:
    try:
        return _load_upright_pixels(Image.open(BytesIO(content), formats=["JPEG"]))
    except Image.DecompressionBombError as error:
        message = f"A photo can be at most {_MAX_MEGAPIXELS} megapixels"
        raise PayloadTooLargeError(message) from error
    except Exception as error:
        # Pillow reports corrupt headers and EXIF data with almost any exception type.
        raise InvalidFieldsError({"file": "The photo is not a complete JPEG image"}) from error


def _load_upright_pixels(image: Image.Image) -> Image.Image:
    if image.width * image.height > _MAX_MEGAPIXELS * 1_000_000:
        raise Image.DecompressionBombError
    # `draft` lets the decoder skip most pixels of a large photo.
    scale = min(1, _LONG_SIDES["full"] / max(image.size))
    image.draft("RGB", (math.ceil(image.width * scale), math.ceil(image.height * scale)))
    upright_image = ImageOps.exif_transpose(image).convert("RGB")
    upright_image.info.clear()
    return upright_image


def _save_atomically(image: Image.Image, path: Path) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_suffix(".tmp")
    with temporary_path.open("wb") as file:
        image.save(file, "JPEG", quality=_JPEG_QUALITY)
        file.flush()
        # The phone deletes its copy once the write is acknowledged.
        os.fsync(file.fileno())
    temporary_path.replace(path)
