import asyncio
from collections.abc import Awaitable, Callable, Mapping
from typing import Generic, TypeVar

# While the callers of one batch do their work, the next batch is already loading.
MAX_BATCH_SIZE = 32

KeyT = TypeVar("KeyT")
ValueT = TypeVar("ValueT")


class BatchLoader(Generic[KeyT, ValueT]):
    """Combines concurrent lookups into one call of `load_batch`, with one call at a time.

    Nothing is cached, and a lookup never joins a call that has begun. So its result reflects every
    change that was committed before the lookup.
    """

    def __init__(
        self, load_batch: Callable[[list[KeyT]], Awaitable[Mapping[KeyT, ValueT]]]
    ) -> None:
        self._load_batch = load_batch
        self._waiters: list[tuple[KeyT, asyncio.Future[ValueT | None]]] = []
        self._task: asyncio.Task[None] | None = None

    async def load_value(self, key: KeyT) -> ValueT | None:
        """Returns None if the result of `load_batch` has no `key`."""
        future: asyncio.Future[ValueT | None] = asyncio.get_running_loop().create_future()
        self._waiters.append((key, future))
        if self._task is None or self._task.done():
            self._task = asyncio.create_task(self._run_batches())
        return await future

    async def _run_batches(self) -> None:
        while self._waiters:
            batch = self._waiters[:MAX_BATCH_SIZE]
            del self._waiters[:MAX_BATCH_SIZE]
            try:
                values = await self._load_batch([key for key, _ in batch])
            except Exception as error:  # noqa: BLE001
                # Failing the queue too keeps it from waiting for one timeout per batch.
                batch, self._waiters = batch + self._waiters, []
                for _, future in batch:
                    if not future.cancelled():
                        future.set_exception(error)
            else:
                for key, future in batch:
                    if not future.cancelled():
                        future.set_result(values.get(key))
