from fastapi import APIRouter, status

from parapet.accounts import devices, lifecycle
from parapet.accounts.rate_limits import Requester
from parapet.api.dependencies import (
    ClientNetworkDep,
    ContextDep,
    DatabaseDep,
    NowDep,
    PrincipalDep,
    RequesterDep,
)
from parapet.api.errors import describe_errors
from parapet.api.schemas import (
    AccountResponse,
    CodeRequest,
    PinResetRequest,
    PinResetResponse,
    SessionResponse,
    VerifyRequest,
)
from parapet.errors import ErrorCode

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post(
    "/code",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=describe_errors(ErrorCode.RATE_LIMITED),
)
async def request_code(
    body: CodeRequest,
    client_network: ClientNetworkDep,
    context: ContextDep,
    database: DatabaseDep,
    now: NowDep,
) -> None:
    """Mails a sign-in code. The response is the same whether or not the account exists."""
    await context.sign_in_codes.send_code(database, Requester(body.email, client_network), now)


@router.post("/verify", responses=describe_errors(ErrorCode.INVALID_CODE, ErrorCode.RATE_LIMITED))
async def verify_code(
    body: VerifyRequest,
    client_network: ClientNetworkDep,
    context: ContextDep,
    database: DatabaseDep,
    now: NowDep,
) -> SessionResponse:
    """Exchanges a sign-in code for a session token. The first sign-in creates the account."""
    requester = Requester(body.email, client_network)
    await context.sign_in_codes.redeem_code(database, requester, body.code, now)
    account = await lifecycle.get_or_create_account(database, body.email, now)
    token = await context.sessions.create_session(database, account.id)
    return SessionResponse(token=token, account=AccountResponse.model_validate(account))


@router.post(
    "/sign-out",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=describe_errors(ErrorCode.UNAUTHORIZED),
)
async def sign_out(principal: PrincipalDep, database: DatabaseDep) -> None:
    """Revokes the session and removes its device from the account."""
    await devices.sign_out(database, principal)


@router.post(
    "/pin-reset/code",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=describe_errors(ErrorCode.UNAUTHORIZED, ErrorCode.RATE_LIMITED),
)
async def request_pin_reset_code(
    requester: RequesterDep, context: ContextDep, database: DatabaseDep, now: NowDep
) -> None:
    """Mails a code for resetting the parental PIN to the session's account."""
    await context.pin_reset_codes.send_code(database, requester, now)


@router.post(
    "/pin-reset/verify",
    responses=describe_errors(
        ErrorCode.INVALID_CODE, ErrorCode.UNAUTHORIZED, ErrorCode.RATE_LIMITED
    ),
)
async def verify_pin_reset_code(
    body: PinResetRequest,
    principal: PrincipalDep,
    requester: RequesterDep,
    context: ContextDep,
    database: DatabaseDep,
    now: NowDep,
) -> PinResetResponse:
    """Consumes a PIN reset code. It creates no session."""
    await context.pin_reset_codes.redeem_code(database, requester, body.code, now)
    await database.commit()
    return PinResetResponse(account_id=principal.account_id, server_time=now)
