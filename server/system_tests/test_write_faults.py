"""Under each fault, the stored events are exactly the writes that were acknowledged."""

from dev.server.processes import wait_until
from system_tests.support.write_load import run_write_load
from tests.support.databases import terminate_other_connections


def kill_oldest_worker(deployment):
    min(deployment.list_workers(), key=lambda worker: worker.create_time()).kill()


def repeat_until_a_write_fails(load, inject_fault):
    """Make sure that the fault hits a write in flight, then wait for the recovery."""

    def count_failures():
        inject_fault()
        load.wait_for_writes()
        return load.failure_count

    wait_until(count_failures, "an interrupted write")


def test_killed_worker_loses_and_duplicates_no_write(deployment, admin):
    with run_write_load(admin) as load:
        repeat_until_a_write_fails(load, lambda: kill_oldest_worker(deployment))

    assert sorted(load.list_stored_ids()) == sorted(load.acknowledged_ids)


def test_killed_server_loses_and_duplicates_no_write(deployment, admin):
    with run_write_load(admin) as load:
        deployment.gunicorn.kill()
        deployment.start_gunicorn()
        load.wait_for_writes()

    assert sorted(load.list_stored_ids()) == sorted(load.acknowledged_ids)


def test_dropped_database_connections_lose_and_duplicate_no_write(deployment, admin):
    with run_write_load(admin) as load:
        repeat_until_a_write_fails(load, lambda: terminate_other_connections(deployment.engine))

    assert sorted(load.list_stored_ids()) == sorted(load.acknowledged_ids)


def test_stopped_redis_fails_no_write(deployment, admin):
    with run_write_load(admin) as load:
        deployment.redis.kill()
        load.wait_for_writes()

    assert load.failure_count == 0
    assert sorted(load.list_stored_ids()) == sorted(load.acknowledged_ids)


def test_hung_redis_fails_no_write(deployment, admin):
    with run_write_load(admin) as load:
        deployment.redis.process.suspend()
        load.wait_for_writes()

    assert load.failure_count == 0
    assert sorted(load.list_stored_ids()) == sorted(load.acknowledged_ids)
