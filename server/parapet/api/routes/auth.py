from fastapi import APIRouter, status

from parapet.accounts import sessions, sign_in
from parapet.api.dependencies import ContextDep, DatabaseDep, NowDep
from parapet.api.errors import describe_errors
from parapet.api.schemas import AccountResponse, CodeRequest, SessionResponse, VerifyRequest
from parapet.errors import ErrorCode

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", status_code=status.HTTP_204_NO_CONTENT)
async def request_code(
    body: CodeRequest, context: ContextDep, database: DatabaseDep, now: NowDep
) -> None:
    """Mails a sign-in code. The response is the same whether or not the account exists."""
    await sign_in.send_code(
        database, context.mailer, email=body.email, secret_key=context.secret_key, now=now
    )


@router.post("/verify", responses=describe_errors(ErrorCode.INVALID_CODE))
async def verify_code(
    body: VerifyRequest, context: ContextDep, database: DatabaseDep, now: NowDep
) -> SessionResponse:
    """Exchanges a sign-in code for a session token. The first sign-in creates the account."""
    account = await sign_in.redeem_code(
        database, email=body.email, code=body.code, secret_key=context.secret_key, now=now
    )
    token = await sessions.create_session(
        database, account_id=account.id, secret_key=context.secret_key, now=now
    )
    return SessionResponse(token=token, account=AccountResponse.model_validate(account))
