from sqlalchemy import text

from tests.support.waiting import wait_until

BLOCKED_TRANSACTION_COUNT = text(
    "SELECT count(*) FROM pg_locks"
    " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


async def wait_for_blocked_transactions(session, expected_count):
    """Wait until `expected_count` transactions wait for a lock that `session` holds."""

    async def is_blocked():
        return await session.scalar(BLOCKED_TRANSACTION_COUNT) == expected_count

    await wait_until(is_blocked)
