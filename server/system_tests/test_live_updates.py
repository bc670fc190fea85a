from contextlib import closing

import pytest
from websocket import ABNF

from dev.server.socket_client import SocketClient
from system_tests.support.sockets import (
    connect_to_each_worker,
    receive_revisions,
    wait_for_subscriptions,
)
from tests.support.factories import create_tool


@pytest.fixture
def sockets(deployment, admin):
    sockets = connect_to_each_worker(deployment, admin.token)
    yield sockets
    for socket in sockets:
        socket.close()


def send_unfinished_message(socket, megabytes):
    socket.connection.send_frame(ABNF.create_frame(b"", ABNF.OPCODE_BINARY, fin=0))
    for _ in range(megabytes):
        socket.connection.send_frame(ABNF.create_frame(bytes(2**20), ABNF.OPCODE_CONT, fin=0))


def test_write_reaches_the_sockets_of_both_workers(admin, sockets):
    tool = create_tool(admin)

    assert receive_revisions(sockets) == [tool["revision"]] * 2


def test_write_reaches_both_workers_after_redis_restarts(deployment, admin, sockets):
    deployment.redis.kill()
    deployment.start_redis()
    wait_for_subscriptions(deployment)

    tool = create_tool(admin)

    assert receive_revisions(sockets) == [tool["revision"]] * 2


def test_logout_closes_the_sockets_of_both_workers(admin, sockets):
    admin.post("/auth/logout")

    for socket in sockets:
        with pytest.raises(ConnectionAbortedError):
            receive_revisions([socket])


def test_revoke_tokens_command_closes_the_sockets_of_both_workers(deployment, sockets):
    deployment.run_command("flask --app pegboard.wsgi revoke-tokens")

    for socket in sockets:
        with pytest.raises(ConnectionAbortedError):
            receive_revisions([socket])


def test_oversized_socket_message_is_cut_off_before_it_ends(deployment, admin):
    socket = SocketClient(deployment.port, admin.token)

    with closing(socket), pytest.raises(ConnectionError):
        send_unfinished_message(socket, megabytes=32)


def test_socket_compression_is_declined(deployment, admin):
    with closing(SocketClient(deployment.port, admin.token)) as socket:
        assert "sec-websocket-extensions" not in socket.connection.getheaders()
