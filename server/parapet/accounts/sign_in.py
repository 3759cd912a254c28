import hmac
import secrets
from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from parapet.accounts.keys import derive_key
from parapet.accounts.models import Account, License, SignInCode
from parapet.errors import ErrorCode, ServiceError
from parapet.mail import Mailer

CODE_DIGIT_COUNT = 6
CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5


async def send_code(
    database: AsyncSession, mailer: Mailer, *, email: str, secret_key: str, now: datetime
) -> None:
    """Mails a new code to `email`, which invalidates the previous code."""
    code = f"{secrets.randbelow(10**CODE_DIGIT_COUNT):0{CODE_DIGIT_COUNT}}"
    values = {
        "code_hash": _hash_code(email, code, secret_key),
        "failed_attempt_count": 0,
        "expires_at": now + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    await database.exec(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=["email"], set_=values)
    )
    # Returns the connection to the pool before the slow SMTP exchange.
    await database.commit()
    await mailer.send_mail(
        recipient=email,
        subject="Your Parapet sign-in code",
        text=(
            f"Your Parapet sign-in code is {code}\n\n"
            f"It works once and expires in {CODE_LIFETIME_MINUTES} minutes.\n"
            "If you didn't ask for it, you can ignore this message.\n"
        ),
    )


async def redeem_code(
    database: AsyncSession, *, email: str, code: str, secret_key: str, now: datetime
) -> Account:
    """Consumes the code and returns the account of `email`, created on the first sign-in.

    A failed attempt is committed here. After a success the caller commits, so that the code is
    consumed in the transaction that creates the session.
    """
    error = ServiceError(ErrorCode.INVALID_CODE, "The code is wrong, expired or already used")
    # The row lock serializes concurrent attempts for one address.
    stored_code = await database.get(SignInCode, email, with_for_update=True)
    if (
        stored_code is None
        or stored_code.expires_at <= now
        or stored_code.failed_attempt_count >= MAX_ATTEMPT_COUNT
    ):
        raise error
    if not hmac.compare_digest(stored_code.code_hash, _hash_code(email, code, secret_key)):
        stored_code.failed_attempt_count += 1
        await database.commit()
        raise error
    await database.delete(stored_code)
    return await _get_or_create_account(database, email, now)


async def _get_or_create_account(database: AsyncSession, email: str, now: datetime) -> Account:
    account = (await database.exec(select(Account).where(Account.email == email))).one_or_none()
    if account is None:
        account = Account(email=email, created_at=now)
        database.add(account)
        await database.flush()
        database.add(License(account_id=account.id))
    return account


def _hash_code(email: str, code: str, secret_key: str) -> bytes:
    # An unkeyed hash of six digits could be reversed by enumeration from a database dump.
    key = derive_key(secret_key, "sign-in-code")
    return hmac.digest(key, f"{email}\n{code}".encode(), "sha256")
