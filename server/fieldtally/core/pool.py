import asyncio
from functools import cached_property

from sqlalchemy import AsyncAdaptedQueuePool, PoolProxiedConnection, exc
from sqlalchemy.util import await_


class FifoPool(AsyncAdaptedQueuePool):
    """Hands connections out in the order of the requests for them.

    In the base class a new request can take a connection ahead of those that wait, so under load
    some requests time out while most are answered quickly.
    """

    @cached_property
    def checkout_lock(self) -> asyncio.Lock:
        return asyncio.Lock()

    async def acquire_checkout_lock(self) -> None:
        try:
            async with asyncio.timeout(self.timeout()):
                await self.checkout_lock.acquire()
        except TimeoutError as error:
            raise exc.TimeoutError(f"No connection was free in {self.timeout()} s.") from error

    def connect(self) -> PoolProxiedConnection:
        await_(self.acquire_checkout_lock())
        try:
            return super().connect()
        finally:
            self.checkout_lock.release()
