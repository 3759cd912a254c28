"""Maps every failure to a `{code, message}` response, except 413, which is plain text."""

import logging
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse, PlainTextResponse, Response
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from parapet.api.schemas import ErrorResponse
from parapet.errors import ErrorCode, ServiceError

logger = logging.getLogger(__name__)

STATUS_BY_CODE = {
    ErrorCode.INVALID_CODE: HTTPStatus.BAD_REQUEST,
    ErrorCode.INVALID_KEY: HTTPStatus.BAD_REQUEST,
    ErrorCode.INVALID_RECEIPT: HTTPStatus.BAD_REQUEST,
    ErrorCode.UNAUTHORIZED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.LICENSE_REQUIRED: HTTPStatus.FORBIDDEN,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.METHOD_NOT_ALLOWED: HTTPStatus.METHOD_NOT_ALLOWED,
    ErrorCode.DEVICE_LIMIT_REACHED: HTTPStatus.CONFLICT,
    ErrorCode.ALREADY_LICENSED: HTTPStatus.CONFLICT,
    ErrorCode.ENTITLEMENT_IN_USE: HTTPStatus.CONFLICT,
    ErrorCode.ENTITLEMENT_REVOKED: HTTPStatus.CONFLICT,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.INVALID_REQUEST: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
    ErrorCode.SERVICE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
}

# Starlette raises HTTPException for routing failures, and FastAPI for an undecodable body.
CODE_BY_ROUTING_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
}

BODY_LIMIT_RESPONSES: dict[int | str, dict[str, Any]] = {
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE.value: {
        "description": "The request body is too large",
        "content": {"text/plain": {"schema": {"type": "string"}}},
    }
}
RETRY_AFTER_HEADER = {
    "Retry-After": {"description": "Seconds", "required": True, "schema": {"type": "integer"}}
}


def describe_errors(
    *codes: ErrorCode, model: type[object] = ErrorResponse
) -> dict[int | str, dict[str, Any]]:
    """Returns the OpenAPI `responses` of `codes`."""
    responses: dict[int | str, dict[str, Any]] = {}
    for status in sorted({STATUS_BY_CODE[code] for code in codes}):
        description = ", ".join(f"`{code}`" for code in codes if STATUS_BY_CODE[code] is status)
        responses[status.value] = {"model": model, "description": description}
        if status is HTTPStatus.TOO_MANY_REQUESTS:
            responses[status.value]["headers"] = RETRY_AFTER_HEADER
    return responses


def create_error_response(code: ErrorCode, message: str) -> JSONResponse:
    return JSONResponse(
        ErrorResponse(code=code, message=message).model_dump(mode="json"),
        status_code=STATUS_BY_CODE[code],
        headers={"WWW-Authenticate": "Bearer"} if code is ErrorCode.UNAUTHORIZED else None,
    )


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ServiceError)
    async def handle_service_error(_request: Request, error: ServiceError) -> JSONResponse:
        response = create_error_response(error.code, error.message)
        response.headers.update(error.headers)
        return response

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        message = "; ".join(
            f"{'.'.join(map(str, issue['loc']))}: {issue['msg']}" for issue in error.errors()
        )
        return create_error_response(ErrorCode.INVALID_REQUEST, message)

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_request: Request, error: HTTPException) -> Response:
        if error.status_code == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
            return PlainTextResponse(error.detail, error.status_code)
        code = CODE_BY_ROUTING_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        response = create_error_response(code, error.detail)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(_request: Request, error: Exception) -> JSONResponse:
        logger.error("PostgreSQL is unavailable: %s", error)
        return create_error_response(ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable")

    # Starlette raises the exception again after this handler, so the server logs its traceback.
    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        return create_error_response(ErrorCode.INTERNAL_ERROR, "Internal server error")
