"""The backup and restore commands of docs/deployment.md."""

import shutil
import subprocess

import pytest
from sqlalchemy import make_url

from dev.server.databases import connect_to_server, create_database_if_missing
from system_tests.support.http_client import sign_in_without_mail
from system_tests.support.write_load import run_write_load
from tests.support.actions import check_in, check_out, list_event_types
from tests.support.api_client import create_id, expect_success
from tests.support.factories import build_report, create_invite, create_photo, create_tool

PATHS = ["/me", "/tools", "/events", "/tickets", "/tickets/counts", "/users", "/invites"]


def create_backup(deployment, directory):
    dump_options = ["--format=custom", f"--file={directory / 'pegboard.dump'}"]
    subprocess.run(["pg_dump", *dump_options, deployment.database_url], check=True)
    shutil.copytree(deployment.media_directory, directory / "media")


def destroy_data(deployment):
    deployment.gunicorn.kill()
    deployment.engine.dispose()
    shutil.rmtree(deployment.media_directory)
    name = make_url(deployment.database_url).database
    with connect_to_server(deployment.database_url) as connection:
        connection.execute(f"DROP DATABASE {name} WITH (FORCE)")
    create_database_if_missing(deployment.database_url)


def restore_backup(deployment, directory):
    destroy_data(deployment)
    restore_options = ["--single-transaction", "--no-owner", f"--dbname={deployment.database_url}"]
    subprocess.run(["pg_restore", *restore_options, directory / "pegboard.dump"], check=True)
    shutil.copytree(directory / "media", deployment.media_directory)
    deployment.run_command("flask --app pegboard.wsgi revoke-tokens")
    deployment.start_gunicorn()


@pytest.fixture
def email(admin):
    return admin.get("/me").json["user"]["email"]


@pytest.fixture(autouse=True)
def photo_key(admin):
    return create_photo(admin)


def test_backup_restores_every_record_and_photo(deployment, admin, email, photo_key, tmp_path):
    tool = expect_success(check_out(admin, create_tool(admin, name="Étagère")))
    report = build_report()
    expect_success(check_in(admin, tool, condition="issue", photo_keys=[photo_key], ticket=report))
    create_invite(admin)
    paths = [*PATHS, f"/media/{photo_key}", f"/media/{photo_key}?size=thumbnail"]
    expected = [(200, admin.get(path).data) for path in paths]
    create_backup(deployment, tmp_path)

    restore_backup(deployment, tmp_path)

    responses = map(sign_in_without_mail(deployment, email).get, paths)
    assert [(response.status_code, response.data) for response in responses] == expected


def test_backup_taken_under_load_holds_every_earlier_write(deployment, admin, email, tmp_path):
    with run_write_load(admin) as load:
        earlier_ids = set(load.acknowledged_ids)
        create_backup(deployment, tmp_path)

    restore_backup(deployment, tmp_path)

    events = sign_in_without_mail(deployment, email).list_all("/events", limit=200)
    assert earlier_ids <= {event["client_id"] for event in events}


def test_queue_replayed_after_a_restore_duplicates_no_write(deployment, admin, email, tmp_path):
    client_id = create_id()
    tool = expect_success(check_out(admin, create_tool(admin), client_id=client_id))
    create_backup(deployment, tmp_path)
    restore_backup(deployment, tmp_path)
    client = sign_in_without_mail(deployment, email)

    replay = check_out(client, tool, client_id=client_id)

    assert replay.json == tool
    assert list_event_types(client, tool) == ["tool_created", "check_out"]
