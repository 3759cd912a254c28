from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic import SecretStr
from pydantic.alias_generators import to_camel
from sqlalchemy import URL

from parapet.accounts.codes import CodeService
from parapet.accounts.models import CodePurpose
from parapet.accounts.rate_limits import DEFAULT_RATE_LIMITS, RateLimits
from parapet.accounts.receipts import NoStoreReceiptVerifier, ReceiptVerifier
from parapet.accounts.sessions import SessionManager
from parapet.api.dependencies import AppContext
from parapet.api.errors import BODY_LIMIT_RESPONSES, add_error_handlers, describe_errors
from parapet.api.event_hub import EventHub
from parapet.api.routes import account, auth, devices, events, feeds, health, licenses, threatdb
from parapet.clock import Clock
from parapet.database import create_api_engine
from parapet.errors import ErrorCode
from parapet.mail import Mailer

MAX_BODY_SIZE_BYTES = 16 * 1024
MAX_UPLOAD_SIZE_BYTES = 256 * 1024 * 1024


def create_app(
    *,
    database_url: URL,
    mailer: Mailer,
    clock: Clock,
    secret_key: str,
    operator_token: SecretStr | None = None,
    receipt_verifier: ReceiptVerifier | None = None,
    rate_limits: RateLimits = DEFAULT_RATE_LIMITS,
) -> FastAPI:
    app = create_api()
    app.state.context = AppContext(
        engine=create_api_engine(database_url),
        clock=clock,
        secret_key=secret_key,
        operator_token=operator_token,
        rate_limits=rate_limits,
        receipt_verifier=receipt_verifier or NoStoreReceiptVerifier(),
        sessions=SessionManager(database_url, clock, secret_key),
        sign_in_codes=CodeService(CodePurpose.SIGN_IN, mailer, rate_limits, secret_key),
        pin_reset_codes=CodeService(CodePurpose.PIN_RESET, mailer, rate_limits, secret_key),
        event_hub=EventHub(database_url),
    )
    return app


def create_api() -> FastAPI:
    """Returns the routes without their collaborators, which suffices to generate OpenAPI."""
    app = FastAPI(
        title="Parapet",
        version=version("parapet"),
        # The interactive pages load their scripts from a CDN.
        docs_url=None,
        redoc_url=None,
        lifespan=_manage_lifespan,
        generate_unique_id_function=_get_operation_id,
        responses=describe_errors(
            ErrorCode.INVALID_REQUEST, ErrorCode.INTERNAL_ERROR, ErrorCode.SERVICE_UNAVAILABLE
        )
        | BODY_LIMIT_RESPONSES,
    )
    add_error_handlers(app)
    # Routes are matched in order, and update checks are nearly all of the traffic.
    threatdb.add_route(app)
    for module in (auth, account, devices, licenses, events, health):
        app.include_router(module.router, max_body_size=MAX_BODY_SIZE_BYTES)
    app.include_router(feeds.router, max_body_size=MAX_UPLOAD_SIZE_BYTES)
    return app


@asynccontextmanager
async def _manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    async with context.event_hub.run_listener():
        yield
    await context.sessions.close()
    await context.engine.dispose()


def _get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)
