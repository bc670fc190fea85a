from datetime import timedelta

import pytest
from sqlalchemy import func, select

from pegboard import tasks
from pegboard.models import AuthRequestCount, AuthToken, Photo, SignInState
from tests.support.actions import check_in, request_code
from tests.support.api_client import create_id, get_error
from tests.support.factories import build_jpeg, create_photo, create_ticket
from tests.support.files import count_files


def run_expiry_task(clock, **elapsed_time):
    clock.shift(timedelta(**elapsed_time))
    tasks.delete_expired_data.apply(throw=True)


def count_rows(engine, model):
    with engine.connect() as connection:
        return connection.scalar(select(func.count()).select_from(model))


@pytest.mark.parametrize(
    ("model", "hours", "expected_count"),
    [
        (AuthRequestCount, 0.9, 1),
        (AuthRequestCount, 1.1, 0),
        (SignInState, 23, 1),
        (SignInState, 25, 0),
    ],
)
def test_sign_in_record_is_kept_while_it_counts_against_a_limit(
    anonymous, mailbox, engine, clock, model, hours, expected_count
):
    request_code(anonymous, mailbox, "jo@example.com")

    run_expiry_task(clock, hours=hours)

    assert count_rows(engine, model) == expected_count


@pytest.mark.usefixtures("colleague")
def test_only_a_token_unused_for_90_days_is_deleted(employee, engine, clock):
    clock.shift(timedelta(days=2))
    employee.get("/me")

    run_expiry_task(clock, days=89)

    assert count_rows(engine, AuthToken) == 1
    assert employee.get("/me").status_code == 200


def test_unattached_photo_is_deleted_after_30_days(employee, engine, settings, clock):
    create_photo(employee)

    run_expiry_task(clock, days=31)

    assert (count_rows(engine, Photo), count_files(settings.media_directory)) == (0, 0)


def test_photo_can_be_attached_for_30_days(employee, held_tool, clock):
    key = create_photo(employee)

    run_expiry_task(clock, days=30)

    assert check_in(employee, held_tool, photo_keys=[key]).status_code == 200


def test_photo_cannot_be_attached_shortly_before_its_deletion(employee, held_tool, engine, clock):
    key = create_photo(employee)
    run_expiry_task(clock, days=30, minutes=30)

    response = check_in(employee, held_tool, photo_keys=[key])

    assert get_error(response) == (400, "photo_unavailable")
    assert count_rows(engine, Photo) == 1


def test_attached_photo_is_kept(employee, tool, clock):
    key = create_photo(employee)
    create_ticket(employee, tool, photo_keys=[key])

    run_expiry_task(clock, days=60)

    assert employee.get(f"/media/{key}").status_code == 200


def test_replayed_upload_of_a_deleted_photo_leaves_no_file(employee, settings, clock):
    client_id = create_id()
    employee.upload("/media", build_jpeg(), client_id=client_id)
    run_expiry_task(clock, days=31)

    employee.upload("/media", build_jpeg(), client_id=client_id)

    assert count_files(settings.media_directory) == 0


def test_every_scheduled_task_exists(app):
    celery = app.extensions["celery"]

    assert {entry["task"] for entry in celery.conf.beat_schedule.values()} <= set(celery.tasks)
