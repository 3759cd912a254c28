from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime

from fastapi import APIRouter
from sqlmodel.ext.asyncio.session import AsyncSession

from parapet.accounts import licenses
from parapet.accounts.models import License
from parapet.accounts.rate_limits import Quota, Requester
from parapet.api.dependencies import (
    AppContext,
    ContextDep,
    DatabaseDep,
    NowDep,
    PrincipalDep,
    RequesterDep,
)
from parapet.api.errors import describe_errors
from parapet.api.schemas import DesktopKeyRequest, LicenseResponse, PurchaseRequest
from parapet.errors import ErrorCode, ServiceError

BINDING_ERRORS = (
    ErrorCode.ENTITLEMENT_IN_USE,
    ErrorCode.ENTITLEMENT_REVOKED,
    ErrorCode.RATE_LIMITED,
)

router = APIRouter(
    prefix="/license", tags=["license"], responses=describe_errors(ErrorCode.UNAUTHORIZED)
)


@router.get("")
async def get_license(
    principal: PrincipalDep, database: DatabaseDep, now: NowDep
) -> LicenseResponse:
    """Returns the license. The statuses `none` (a running trial) and `active` get updates."""
    return _describe_license(await licenses.get_license(database, principal.account_id), now)


@router.post(
    "/desktop-key",
    responses=describe_errors(ErrorCode.INVALID_KEY, ErrorCode.ALREADY_LICENSED, *BINDING_ERRORS),
)
async def redeem_desktop_key(
    body: DesktopKeyRequest,
    principal: PrincipalDep,
    requester: RequesterDep,
    context: ContextDep,
    database: DatabaseDep,
    now: NowDep,
) -> LicenseResponse:
    """Licenses the account with a desktop product's key. Idempotent per account."""
    async with _limit_failures(context, database, requester, now):
        account_license = await licenses.redeem_desktop_key(
            database, account_id=principal.account_id, key=body.key, now=now
        )
    return _describe_license(account_license, now)


@router.post("/purchase", responses=describe_errors(ErrorCode.INVALID_RECEIPT, *BINDING_ERRORS))
async def record_purchase(
    body: PurchaseRequest,
    principal: PrincipalDep,
    requester: RequesterDep,
    context: ContextDep,
    database: DatabaseDep,
    now: NowDep,
) -> LicenseResponse:
    """Licenses the account with a receipt that the store confirms. Idempotent per account."""
    async with _limit_failures(context, database, requester, now):
        purchase_id = await context.receipt_verifier.verify_receipt(body.receipt)
        if purchase_id is None:
            raise ServiceError(ErrorCode.INVALID_RECEIPT, "The store did not confirm receipt")
        account_license = await licenses.record_purchase(
            database, account_id=principal.account_id, purchase_id=purchase_id, now=now
        )
    return _describe_license(account_license, now)


@asynccontextmanager
async def _limit_failures(
    context: AppContext, database: AsyncSession, requester: Requester, now: datetime
) -> AsyncIterator[None]:
    """Counts the block as a failure unless it completes, and then commits its changes."""
    limits = context.rate_limits.license_failures
    quota = Quota("license-failure", limits, requester, context.secret_key)
    async with quota.charge_attempt(database, now):
        yield
    await quota.refund_event(database)
    await database.commit()


def _describe_license(account_license: License, now: datetime) -> LicenseResponse:
    status = licenses.get_current_status(account_license.status, account_license.trial_ends_at, now)
    return LicenseResponse.model_validate(account_license).model_copy(update={"status": status})
