"""Who may attach and see an uploaded photo."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from pegboard.errors import BadRequestError, ErrorCode, NotFoundError
from pegboard.models import Photo
from pegboard.schemas.media import UploadPhotoResponse
from pegboard.services.context import ActingUser, WriteContext


def register_photo(write: WriteContext, key: str) -> UploadPhotoResponse:
    write.session.add(
        Photo(key=key, org_id=write.user.org_id, uploader_id=write.user.id, created_at=write.now)
    )
    write.should_broadcast = False
    return UploadPhotoResponse(key=key)


def attach_photos(write: WriteContext, keys: list[str]) -> Sequence[Photo]:
    """Keep the acting user's uploads from expiring. This alone does not share them."""
    if not keys:
        return []
    photos = write.session.scalars(
        select(Photo).where(Photo.key.in_(keys), Photo.uploader_id == write.user.id)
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
