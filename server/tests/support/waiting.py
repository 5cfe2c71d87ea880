import asyncio
import inspect

TIMEOUT_SECONDS = 30
POLL_INTERVAL_SECONDS = 0.02


async def wait_until(predicate):
    """Poll `predicate`, a function or a coroutine function, until its result is truthy."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            result = predicate()
            if inspect.isawaitable(result):
                result = await result
            if result:
                return result
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
