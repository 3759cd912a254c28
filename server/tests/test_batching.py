import asyncio

import pytest

from parapet.batching import MAX_BATCH_SIZE, BatchLoader

pytestmark = pytest.mark.anyio


class Source:
    def __init__(self):
        self.batches = []
        self.error = None
        self.has_begun = asyncio.Event()

    async def load_batch(self, keys):
        self.batches.append(keys)
        self.has_begun.set()
        await asyncio.sleep(0)
        if self.error:
            raise self.error
        return {key: key.upper() for key in keys if key != "missing"}


@pytest.fixture
def source():
    return Source()


@pytest.fixture
def loader(source):
    return BatchLoader(source.load_batch)


async def test_combines_concurrent_lookups(loader, source):
    values = await asyncio.gather(*map(loader.load_value, ["a", "missing", "b"]))

    assert values == ["A", None, "B"]
    assert len(source.batches) == 1


async def test_a_lookup_does_not_join_a_running_batch(loader, source):
    first_lookup = asyncio.create_task(loader.load_value("a"))
    await source.has_begun.wait()

    await asyncio.gather(loader.load_value("a"), first_lookup)

    assert source.batches == [["a"], ["a"]]


async def test_a_cancelled_lookup_does_not_affect_its_batch(loader, source):
    lookups = [asyncio.create_task(loader.load_value(key)) for key in "ab"]
    await source.has_begun.wait()

    lookups[0].cancel()

    assert await lookups[1] == "B"


async def test_recovers_after_a_failed_batch(loader, source):
    source.error = ConnectionError()
    with pytest.raises(ConnectionError):
        await loader.load_value("a")
    source.error = None

    assert await loader.load_value("a") == "A"


async def test_splits_many_lookups_into_bounded_batches(loader, source):
    values = await asyncio.gather(*map(loader.load_value, "a" * (MAX_BATCH_SIZE + 1)))

    assert set(values) == {"A"}
    assert list(map(len, source.batches)) == [MAX_BATCH_SIZE, 1]
