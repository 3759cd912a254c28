from fastapi import APIRouter, status
from sqlmodel import select

from parapet.api.dependencies import DatabaseDep

router = APIRouter(tags=["health"])


@router.get("/health", status_code=status.HTTP_204_NO_CONTENT)
async def check_health() -> None:
    """Succeeds while the process runs, whatever the state of PostgreSQL and SMTP."""


@router.get("/ready", status_code=status.HTTP_204_NO_CONTENT)
async def check_readiness(database: DatabaseDep) -> None:
    """Succeeds if PostgreSQL answers. SMTP is not checked: updates must go on without it."""
    await database.exec(select(1))
