import logging
from collections.abc import Mapping
from typing import LiteralString

import psycopg
from psycopg.rows import TupleRow
from sqlalchemy import URL

from parapet.database import CONNECT_OPTIONS, format_conninfo
from parapet.errors import ErrorCode, ServiceError

logger = logging.getLogger(__name__)


class DirectConnection:
    """One autocommit connection for one caller at a time, without a pool's ping before each use."""

    def __init__(self, database_url: URL, options: str) -> None:
        self._conninfo = format_conninfo(database_url)
        self._options = options
        self._connection: psycopg.AsyncConnection | None = None

    async def fetch_rows(
        self, query: LiteralString, parameters: Mapping[str, object]
    ) -> list[TupleRow]:
        """`query` must be idempotent: it is repeated once if the open connection has been lost."""
        try:
            if self._connection is not None:
                try:
                    return await _run_query(self._connection, query, parameters)
                except psycopg.OperationalError as error:
                    logger.warning("Reconnecting to PostgreSQL: %s", error)
                    await self.close()
            self._connection = await psycopg.AsyncConnection.connect(
                self._conninfo, autocommit=True, options=self._options, **CONNECT_OPTIONS
            )
            return await _run_query(self._connection, query, parameters)
        except psycopg.OperationalError as error:
            logger.error("PostgreSQL is unavailable: %s", error)
            raise ServiceError(
                ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable"
            ) from error

    async def close(self) -> None:
        if self._connection is not None:
            await self._connection.close()
            self._connection = None


async def _run_query(
    connection: psycopg.AsyncConnection, query: LiteralString, parameters: Mapping[str, object]
) -> list[TupleRow]:
    cursor = await connection.execute(query, parameters, prepare=True, binary=True)
    return await cursor.fetchall()
