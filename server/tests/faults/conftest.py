import pytest
from sqlalchemy import text

from parapet.database import create_sync_engine
from tests.support.proxy import HOST, run_proxy

DEFAULT_POSTGRESQL_PORT = 5432


@pytest.fixture(scope="module")
def module_database_proxy(database_url):
    with run_proxy(database_url.host, database_url.port or DEFAULT_POSTGRESQL_PORT) as proxy:
        yield proxy


@pytest.fixture
def database_proxy(module_database_proxy):
    yield module_database_proxy
    module_database_proxy.start()


@pytest.fixture(scope="module")
def proxy_url(database_url, module_database_proxy):
    """The test database, reached through `database_proxy`."""
    return database_url.set(host=HOST, port=module_database_proxy.port)


@pytest.fixture
def proxy_engine(proxy_url):
    engine = create_sync_engine(proxy_url)
    yield engine
    engine.dispose()


@pytest.fixture
def _reset_broker(engine):
    """Drops the tables that Kombu creates, which the migrations do not know."""
    yield
    with engine.begin() as connection:
        connection.execute(text("DROP TABLE IF EXISTS kombu_message, kombu_queue"))
