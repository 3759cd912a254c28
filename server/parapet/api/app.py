from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic import SecretStr
from pydantic.alias_generators import to_camel
from sqlalchemy import URL

from parapet.api.dependencies import AppContext
from parapet.api.errors import add_error_handlers, describe_errors
from parapet.api.routes import auth, devices, feeds, threatdb
from parapet.clock import Clock
from parapet.database import create_api_engine
from parapet.errors import ErrorCode
from parapet.mail import Mailer


def create_app(
    *,
    database_url: URL,
    mailer: Mailer,
    clock: Clock,
    secret_key: str,
    operator_token: SecretStr | None = None,
) -> FastAPI:
    app = create_api()
    app.state.context = AppContext(
        engine=create_api_engine(database_url),
        mailer=mailer,
        clock=clock,
        secret_key=secret_key,
        operator_token=operator_token,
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
        ),
    )
    add_error_handlers(app)
    app.include_router(auth.router)
    app.include_router(devices.router)
    app.include_router(feeds.router)
    app.include_router(threatdb.router)
    return app


@asynccontextmanager
async def _manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    yield
    await context.engine.dispose()


def _get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)
