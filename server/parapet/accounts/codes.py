"""One-time codes that prove access to a mailbox."""

import hmac
import secrets
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from parapet.accounts.keys import compute_keyed_hash
from parapet.accounts.models import CodePurpose, OneTimeCode
from parapet.accounts.rate_limits import Limit, Quota, RateLimitError, RateLimits, Requester
from parapet.errors import ErrorCode, ServiceError
from parapet.mail import Mailer

SHORT_CODE_DIGIT_COUNT = 6
# Safe without a limit on the failures of an address, which other clients could exhaust.
LONG_CODE_DIGIT_COUNT = 12
CODE_LIFETIME_MINUTES = 10
CODE_LIFETIME = timedelta(minutes=CODE_LIFETIME_MINUTES)

SUBJECTS = {
    CodePurpose.SIGN_IN: "Your Parapet sign-in code",
    CodePurpose.PIN_RESET: "Your code to reset the parental PIN in Parapet",
}
TEXT_TEMPLATES = {
    CodePurpose.SIGN_IN: (
        "Your Parapet sign-in code is {code}\n\n"
        "It works once and expires in {minutes} minutes.\n"
        "If you didn't ask for it, you can ignore this message.\n"
    ),
    CodePurpose.PIN_RESET: (
        "Your code to reset the parental PIN is {code}\n\n"
        "Entering it in Parapet resets the parental PIN on that device after 24 hours.\n"
        "It works once and expires in {minutes} minutes.\n\n"
        "If you didn't ask for it, someone with your device is trying to reset the PIN.\n"
        "Don't share the code.\n"
    ),
}
LONG_CODE_NOTICE = (
    "\nThis code is longer than usual because many wrong codes were entered for your address.\n"
    f"Enter all {LONG_CODE_DIGIT_COUNT} digits.\n"
)


class InvalidCodeError(ServiceError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.INVALID_CODE, "The code is wrong, expired or already used")


@dataclass(frozen=True)
class CodeService:
    """Sends and redeems the codes of one purpose. Purposes share neither codes nor counters."""

    purpose: CodePurpose
    mailer: Mailer
    rate_limits: RateLimits
    secret_key: str

    async def send_code(self, database: AsyncSession, requester: Requester, now: datetime) -> None:
        """Mails a new code. It replaces the same client's previous code, and no other client's."""
        needs_long_code = await self._create_short_code_quota(requester).is_exhausted(database, now)
        digit_count = LONG_CODE_DIGIT_COUNT if needs_long_code else SHORT_CODE_DIGIT_COUNT
        code = f"{secrets.randbelow(10**digit_count):0{digit_count}}"
        text = TEXT_TEMPLATES[self.purpose].format(code=code, minutes=CODE_LIFETIME_MINUTES)
        quota = self._create_quota("request", self.rate_limits.code_requests, requester)
        async with quota.charge_attempt(database, now):
            await self.mailer.send_mail(
                recipient=requester.email,
                subject=SUBJECTS[self.purpose],
                text=text + LONG_CODE_NOTICE if needs_long_code else text,
            )
        values = {"code_hash": self._hash_code(requester, code), "expires_at": now + CODE_LIFETIME}
        await database.exec(
            insert(OneTimeCode)
            .values(
                email=requester.email,
                purpose=self.purpose,
                client_hash=self._hash_client(requester),
                **values,
            )
            .on_conflict_do_update(index_elements=["email", "purpose", "client_hash"], set_=values)
        )
        await database.commit()

    async def redeem_code(
        self, database: AsyncSession, requester: Requester, code: str, now: datetime
    ) -> None:
        """Consumes `code`, or commits the failure and raises. The caller commits a success."""
        quotas = [self._create_quota("failure", self.rate_limits.code_failures, requester)]
        await quotas[0].charge_event(database, now)
        if len(code) != LONG_CODE_DIGIT_COUNT:
            quotas.append(self._create_short_code_quota(requester))
            try:
                await quotas[1].charge_event(database, now)
            except RateLimitError:
                # The user's remedy is that of an expired code: request a new one, which is long.
                raise InvalidCodeError from None
        is_for_address = (
            col(OneTimeCode.email) == requester.email,
            col(OneTimeCode.purpose) == self.purpose,
        )
        # Two candidates: the client's own code, which no other client can replace, and the
        # newest other code, for a client whose network changed after its request.
        candidates = await database.exec(
            select(OneTimeCode.code_hash)
            .where(*is_for_address, OneTimeCode.expires_at > now)
            # Setting the clock back must not extend a code. The margin allows for clock skew.
            .where(OneTimeCode.expires_at <= now + 2 * CODE_LIFETIME)
            .order_by(
                col(OneTimeCode.client_hash) != self._hash_client(requester),
                col(OneTimeCode.expires_at).desc(),
            )
            .limit(2)
            .with_for_update()
        )
        code_hash = self._hash_code(requester, code)
        if not any(hmac.compare_digest(candidate, code_hash) for candidate in candidates):
            await database.commit()
            raise InvalidCodeError
        await database.exec(delete(OneTimeCode).where(*is_for_address))
        for quota in quotas:
            await quota.refund_event(database)

    def _create_quota(self, action: str, limits: Sequence[Limit], requester: Requester) -> Quota:
        return Quota(f"{self.purpose}-{action}", limits, requester, self.secret_key)

    def _create_short_code_quota(self, requester: Requester) -> Quota:
        return self._create_quota("short-failure", self.rate_limits.short_code_failures, requester)

    def _hash_code(self, requester: Requester, code: str) -> bytes:
        return compute_keyed_hash(self.secret_key, f"{self.purpose}-code", requester.email, code)

    def _hash_client(self, requester: Requester) -> bytes:
        return compute_keyed_hash(self.secret_key, "code-client", requester.client_network)
