from fastapi import APIRouter, status

from parapet.accounts import lifecycle
from parapet.api.dependencies import DatabaseDep, PrincipalDep
from parapet.api.errors import describe_errors
from parapet.errors import ErrorCode

router = APIRouter(
    prefix="/account", tags=["account"], responses=describe_errors(ErrorCode.UNAUTHORIZED)
)


@router.delete("", status_code=status.HTTP_204_NO_CONTENT)
async def delete_account(principal: PrincipalDep, database: DatabaseDep) -> None:
    """Deletes the account and its data. Its key or purchase can then license another account."""
    await lifecycle.delete_account(database, account_id=principal.account_id, email=principal.email)
