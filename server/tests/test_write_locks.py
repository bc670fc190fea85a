from uuid import uuid4

import pytest

from pegboard.errors import ServiceUnavailableError
from pegboard.write_locks import hold_write_lock


def is_write_lock_free(org_id):
    try:
        with hold_write_lock(org_id, timeout_seconds=0):
            return True
    except ServiceUnavailableError:
        return False


def test_lock_excludes_a_second_write_of_the_organisation():
    org_id = uuid4()

    with hold_write_lock(org_id):
        assert not is_write_lock_free(org_id)


def test_lock_does_not_delay_another_organisation():
    with hold_write_lock(uuid4()):
        assert is_write_lock_free(uuid4())


def test_lock_is_released_after_a_failed_write():
    org_id = uuid4()

    with pytest.raises(RuntimeError), hold_write_lock(org_id):
        raise RuntimeError

    assert is_write_lock_free(org_id)
