from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr
from sqlalchemy import URL

from dev.mail_sink import MailSink, ReceivedMail
from parapet.api.app import create_app
from parapet.clock import get_system_time
from parapet.mail import Mailer

SECRET_KEY = "parapet-development"  # noqa: S105
OPERATOR_TOKEN = SecretStr("parapet-development-operator")
LOCALHOST_ORIGIN_PATTERN = r"https?://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"


def create_dev_app(database_url: URL, mailer: Mailer, sink: MailSink) -> FastAPI:
    """Returns the API with CORS for the browser preview, and with `GET /dev/mail`."""
    app = create_app(
        database_url=database_url,
        mailer=mailer,
        clock=get_system_time,
        secret_key=SECRET_KEY,
        operator_token=OPERATOR_TOKEN,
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

    return app
