from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def run_in_parallel(calls):
    """Start all calls at once, each on its own thread, and return their results in order."""
    barrier = Barrier(len(calls))

    def run_call(call):
        barrier.wait()
        return call()

    with ThreadPoolExecutor(len(calls)) as executor:
        return list(executor.map(run_call, calls))
