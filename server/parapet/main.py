"""Production entry point: the application factory that `parapet serve` runs."""

import gc

from fastapi import FastAPI

from parapet.api.app import create_app
from parapet.clock import get_system_time
from parapet.mail import SmtpMailer
from parapet.settings import ServerSettings, load_settings

GC_ALLOCATION_THRESHOLD = 20_000


def create_production_app() -> FastAPI:
    settings = load_settings(ServerSettings)
    # Requests that wait for a batch survive the young generations, which would trigger full
    # collections that traverse every imported module.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    return create_app(
        database_url=settings.database_url,
        mailer=SmtpMailer(
            host=settings.smtp_host,
            port=settings.smtp_port,
            security=settings.smtp_security,
            sender=settings.smtp_sender,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value(),
        ),
        clock=get_system_time,
        secret_key=settings.secret_key.get_secret_value(),
        operator_token=settings.operator_token,
    )
