"""Decoding uploads and keeping them in the media directory."""

import logging
import math
import os
import secrets
from contextlib import suppress
from io import BytesIO
from pathlib import Path
from threading import Lock

from PIL import Image, ImageOps
from werkzeug.utils import secure_filename

from pegboard.errors import (
    InvalidFieldsError,
    NotFoundError,
    PayloadTooLargeError,
    ServiceUnavailableError,
)
from pegboard.schemas.media import PhotoSize
from pegboard.services.cpu_jobs import run_in_thread

logger = logging.getLogger(__name__)

_KEY_LENGTH = 32
_MAX_MEGAPIXELS = 50
_JPEG_QUALITY = 80
# In descending order, since each size is scaled from the one before.
_LONG_SIDES: dict[PhotoSize, int] = {"full": 1600, "thumbnail": 320}
# Decoding one photo at a time bounds a worker's memory.
_conversion_lock = Lock()

JpegsBySize = dict[PhotoSize, bytes]


def generate_key() -> str:
    return secrets.token_hex(_KEY_LENGTH // 2)


def convert_photo(content: bytes) -> JpegsBySize:
    """Return an uploaded JPEG upright, scaled down and without metadata, in each size."""
    with _conversion_lock:
        return run_in_thread(lambda: _encode_sizes(_decode_jpeg(content)))


def store_photo(media_directory: Path, key: str, jpegs: JpegsBySize) -> None:
    contents = {_get_photo_path(media_directory, key, size): jpeg for size, jpeg in jpegs.items()}
    run_in_thread(lambda: _write_atomically(contents))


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


def _encode_sizes(image: Image.Image) -> JpegsBySize:
    jpegs = {}
    for size, long_side in _LONG_SIDES.items():
        image.thumbnail((long_side, long_side))
        output = BytesIO()
        image.save(output, "JPEG", quality=_JPEG_QUALITY)
        jpegs[size] = output.getvalue()
    return jpegs


def _write_atomically(contents: dict[Path, bytes]) -> None:
    # Unique names, because a request and its replay can write the same photo at once.
    temporary_paths = {path: path.with_suffix(f".{secrets.token_hex(4)}.tmp") for path in contents}
    try:
        for path, temporary_path in temporary_paths.items():
            path.parent.mkdir(parents=True, exist_ok=True)
            temporary_path.write_bytes(contents[path])
            _flush_to_disk(temporary_path)
        for path, temporary_path in temporary_paths.items():
            temporary_path.replace(path)
            _flush_to_disk(path.parent)
    except OSError as error:
        logger.exception("Cannot write to MEDIA_DIRECTORY")
        for temporary_path in temporary_paths.values():
            # What cannot be deleted now is deleted when the photo expires.
            with suppress(OSError):
                temporary_path.unlink()
        raise ServiceUnavailableError("The server can't store photos right now") from error


def _flush_to_disk(path: Path) -> None:
    """Make a file or directory survive a power loss, since the phone then deletes its copy."""
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
