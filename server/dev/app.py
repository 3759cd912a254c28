from dataclasses import replace

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr
from sqlalchemy import URL

from dev.mail_sink import MailSink, ReceivedMail
from dev.receipts import DevReceiptVerifier
from parapet.accounts.desktop_keys import create_desktop_keys
from parapet.accounts.rate_limits import DEFAULT_RATE_LIMITS, RateLimits, Scope
from parapet.api.app import create_app
from parapet.clock import get_system_time
from parapet.database import run_transaction
from parapet.mail import Mailer

SECRET_KEY = "parapet-development"  # noqa: S105
OPERATOR_TOKEN = SecretStr("parapet-development-operator")
LOCALHOST_ORIGIN_PATTERN = r"https?://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"

# Every development client is on loopback, and a test login signs in many times a day.
RELAXED_RATE_LIMITS = RateLimits(
    code_requests=[
        replace(limit, max_count=100_000) for limit in DEFAULT_RATE_LIMITS.code_requests
    ],
    code_failures=[DEFAULT_RATE_LIMITS.code_failures[0]],
    short_code_failures=[
        replace(limit, max_count=100_000) for limit in DEFAULT_RATE_LIMITS.short_code_failures
    ],
    license_failures=[
        limit for limit in DEFAULT_RATE_LIMITS.license_failures if limit.scope is not Scope.CLIENT
    ],
)


def create_dev_app(
    database_url: URL, mailer: Mailer, sink: MailSink, rate_limits: RateLimits = RELAXED_RATE_LIMITS
) -> FastAPI:
    """Returns the API with CORS for the browser preview, and with the `/dev` routes."""
    app = create_app(
        database_url=database_url,
        mailer=mailer,
        clock=get_system_time,
        secret_key=SECRET_KEY,
        operator_token=OPERATOR_TOKEN,
        receipt_verifier=DevReceiptVerifier(),
        rate_limits=rate_limits,
    )
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOCALHOST_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )

    @app.get("/dev/mail", include_in_schema=False)
    async def list_mail() -> list[ReceivedMail]:
        return list(sink.messages)

    @app.post("/dev/desktop-keys", include_in_schema=False)
    def create_desktop_key() -> str:
        with run_transaction(database_url) as database:
            return create_desktop_keys(database, 1, get_system_time())[0]

    return app
