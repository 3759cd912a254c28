import pytest

from tests.support.feeds import Operator


@pytest.fixture
def operator(engine):
    return Operator(engine)
