"""One-time codes that prove access to a mailbox."""

import hmac
import secrets
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from parapet.accounts.keys import compute_keyed_hash
from parapet.accounts.models import CodePurpose, OneTimeCode
from parapet.accounts.rate_limits import Quota, RateLimits, Requester
from parapet.errors import ErrorCode, ServiceError
from parapet.mail import Mailer

CODE_DIGIT_COUNT = 6
CODE_LIFETIME_MINUTES = 10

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


@dataclass(frozen=True)
class CodeService:
    """Sends and redeems the codes of one purpose. Purposes share neither codes nor counters."""

    purpose: CodePurpose
    mailer: Mailer
    rate_limits: RateLimits
    secret_key: str

    async def send_code(self, database: AsyncSession, requester: Requester, now: datetime) -> None:
        """Mails a new code. It replaces the same client's previous code, and no other client's."""
        quota = Quota(
            f"{self.purpose}-request", self.rate_limits.code_requests, requester, self.secret_key
        )
        await quota.charge_event(database, now)
        # Returns the connection to the pool before the slow SMTP exchange.
        await database.commit()
        code = f"{secrets.randbelow(10**CODE_DIGIT_COUNT):0{CODE_DIGIT_COUNT}}"
        try:
            await self.mailer.send_mail(
                recipient=requester.email,
                subject=SUBJECTS[self.purpose],
                text=TEXT_TEMPLATES[self.purpose].format(code=code, minutes=CODE_LIFETIME_MINUTES),
            )
        except ServiceError as error:
            # Retries during an outage must not block the user after it.
            if error.code is ErrorCode.SERVICE_UNAVAILABLE:
                await quota.refund_event(database)
                await database.commit()
            raise
        values = {
            "code_hash": self._hash_code(requester, code),
            "expires_at": now + timedelta(minutes=CODE_LIFETIME_MINUTES),
        }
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
        quota = Quota(
            f"{self.purpose}-failure", self.rate_limits.code_failures, requester, self.secret_key
        )
        await quota.charge_event(database, now)
        is_for_address = (
            col(OneTimeCode.email) == requester.email,
            col(OneTimeCode.purpose) == self.purpose,
        )
        # Two candidates: the client's own code, which a stranger's request cannot displace, and the
        # newest other code, for a client whose network changed after its request.
        candidates = await database.exec(
            select(OneTimeCode.code_hash)
            .where(*is_for_address, OneTimeCode.expires_at > now)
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
            raise ServiceError(ErrorCode.INVALID_CODE, "The code is wrong, expired or already used")
        await database.exec(delete(OneTimeCode).where(*is_for_address))
        await quota.refund_event(database)

    def _hash_code(self, requester: Requester, code: str) -> bytes:
        return compute_keyed_hash(self.secret_key, f"{self.purpose}-code", requester.email, code)

    def _hash_client(self, requester: Requester) -> bytes:
        return compute_keyed_hash(self.secret_key, "code-client", requester.client_network)
