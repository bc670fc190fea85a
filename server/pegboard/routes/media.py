from http import HTTPStatus

from flask import Blueprint, Response, send_file

from pegboard.errors import DomainError
from pegboard.extensions import get_session, get_settings
from pegboard.schemas.media import PhotoQuery, UploadPhotoRequest, UploadPhotoResponse
from pegboard.services import photo_files, photos
from pegboard.web.authentication import Access, get_acting_user
from pegboard.web.endpoint import define_endpoint
from pegboard.web.writes import execute_write

blueprint = Blueprint("media", __name__)


@blueprint.post("/media")
@define_endpoint(Access.MEMBER, UploadPhotoResponse, HTTPStatus.CREATED)
def upload_photo(form: UploadPhotoRequest) -> str:
    """Store a JPEG and return the key by which a later write attaches it."""
    media_directory = get_settings().media_directory
    key = photo_files.store_photo(media_directory, form.file)
    try:
        response_json = execute_write(form, lambda write: photos.register_photo(write, key))
    except DomainError:
        photo_files.delete_photo(media_directory, key)
        raise
    is_replay = UploadPhotoResponse.model_validate_json(response_json).key != key
    if is_replay:
        photo_files.delete_photo(media_directory, key)
    return response_json


@blueprint.get("/media/<key>")
@define_endpoint(Access.MEMBER, None)
def get_photo(key: str, query: PhotoQuery) -> Response:
    """Download a photo as JPEG."""
    path = photo_files.get_existing_photo_path(get_settings().media_directory, key, query.size)
    photos.require_visible_photo(get_session(), get_acting_user(), key)
    response = send_file(path, mimetype="image/jpeg")
    response.headers["Cache-Control"] = "private, max-age=31536000, immutable"
    return response
