"""Who may attach and see an uploaded photo, and for how long."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from pathlib import Path

from sqlalchemy import ColumnElement, and_, delete, select
from sqlalchemy.orm import Session

from pegboard.errors import BadRequestError, ErrorCode, NotFoundError
from pegboard.models import Photo
from pegboard.schemas.media import UploadPhotoResponse
from pegboard.services.context import ActingUser, WriteContext
from pegboard.services.media import photo_files

_UNATTACHED_LIFETIME = timedelta(days=30)
# Longer than a write that attaches a photo just before it expires.
_DELETION_DELAY = timedelta(hours=1)


def register_photo(write: WriteContext) -> UploadPhotoResponse:
    key = photo_files.generate_key()
    write.session.add(
        Photo(key=key, org_id=write.user.org_id, uploader_id=write.user.id, created_at=write.now)
    )
    write.should_broadcast = False
    return UploadPhotoResponse(key=key)


def is_registered(session: Session, key: str) -> bool:
    with session.begin():
        return session.get(Photo, key) is not None


def attach_photos(write: WriteContext, keys: list[str]) -> Sequence[Photo]:
    """Keep the acting user's uploads from expiring. This alone does not share them."""
    if not keys:
        return []
    photos = write.session.scalars(
        select(Photo).where(
            Photo.key.in_(keys), Photo.uploader_id == write.user.id, ~_match_expired(write.now)
        )
    ).all()
    if len(photos) != len(keys):
        raise BadRequestError(ErrorCode.PHOTO_UNAVAILABLE, "A photo has to be uploaded again")
    for photo in photos:
        photo.attached_at = write.now
    return photos


def attach_tool_photo(write: WriteContext, key: str) -> None:
    (photo,) = attach_photos(write, [key])
    photo.is_shared = True


def attach_return_photos(write: WriteContext, keys: list[str]) -> None:
    for photo in attach_photos(write, keys):
        if photo.is_return_photo:
            raise BadRequestError(
                ErrorCode.PHOTO_UNAVAILABLE, "This photo was already used for another return"
            )
        photo.is_return_photo = True
        photo.is_shared = True


def require_visible_photo(session: Session, acting_user: ActingUser, key: str) -> None:
    photo = session.get(Photo, key)
    if photo is None or photo.org_id != acting_user.org_id:
        raise NotFoundError("Photo")
    if not (photo.is_shared or photo.uploader_id == acting_user.id or acting_user.is_admin):
        raise NotFoundError("Photo")


def delete_expired_photos(session: Session, media_directory: Path, now: datetime) -> None:
    """Delete each photo's files before its row, so that the next run resumes an interrupted one."""
    statement = select(Photo.key).where(_match_expired(now - _DELETION_DELAY))
    for key in session.scalars(statement).all():
        photo_files.delete_photo(media_directory, key)
        session.execute(delete(Photo).filter_by(key=key))
        session.commit()


def _match_expired(time: datetime) -> ColumnElement[bool]:
    return and_(Photo.attached_at.is_(None), Photo.created_at < time - _UNATTACHED_LIFETIME)
