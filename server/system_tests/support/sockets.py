from contextlib import ExitStack

from redis import Redis

from dev.server.processes import wait_until
from dev.server.socket_client import SocketClient


def connect_to_each_worker(deployment, token):
    """Return one socket for each worker, once all workers are subscribed to Redis."""
    workers = deployment.list_workers()
    sockets = []
    for worker in workers:
        with ExitStack() as stack:
            for other_worker in set(workers) - {worker}:
                other_worker.suspend()
                stack.callback(other_worker.resume)
            sockets.append(SocketClient(deployment.port, token))
    wait_for_subscriptions(deployment)
    return sockets


def wait_for_subscriptions(deployment):
    """Wait until each worker listens to the others, which it does only once it has a socket."""
    expected = [(b"pegboard", len(deployment.list_workers()))]
    with Redis.from_url(deployment.redis_url) as redis:
        wait_until(lambda: redis.pubsub_numsub("pegboard") == expected, "the subscriptions")


def receive_revisions(sockets):
    return [wait_until(socket.receive_packet, "a `changed` event") for socket in sockets]
