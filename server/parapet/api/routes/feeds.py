"""Feed uploads. A customer's session token is never accepted here."""

import secrets
from datetime import datetime
from typing import Annotated, Any

from anyio import to_thread
from fastapi import APIRouter, Depends, Request
from fastapi.exceptions import RequestValidationError
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from pydantic import ConfigDict, InstanceOf, ValidationError, WithJsonSchema
from sqlalchemy import URL
from starlette.datastructures import FormData, UploadFile

from parapet.api.dependencies import ContextDep, NowDep
from parapet.api.errors import describe_errors
from parapet.api.schemas import Schema
from parapet.database import run_transaction
from parapet.errors import ErrorCode, ServiceError
from parapet.feeds.formats.detection import FeedFormat
from parapet.feeds.importing import CreditText, ImportReport, SourceDetails, import_feed
from parapet.feeds.indicators import SkipReason
from parapet.feeds.models import Verdict
from parapet.feeds.reading import Category, FeedFile, ReadOptions

BinaryFile = Annotated[
    InstanceOf[UploadFile], WithJsonSchema({"type": "string", "format": "binary"})
]
OperatorBearerDep = Annotated[
    HTTPAuthorizationCredentials | None,
    Depends(HTTPBearer(scheme_name="OperatorToken", auto_error=False)),
]


class FeedUpload(Schema, SourceDetails):
    model_config = ConfigDict(extra="forbid")

    file: list[BinaryFile]
    category: Category | None = None
    format: FeedFormat | None = None
    threat_name: CreditText | None = None
    max_verdict: Verdict = Verdict.MALWARE
    allow_shrink: bool = False


class SkipSummaryResponse(Schema):
    reason: SkipReason
    count: int
    examples: list[str]


class ImportReportResponse(Schema):
    source: str
    entry_count: int
    added_count: int
    changed_count: int
    removed_count: int
    withdrawn_count: int
    skipped: list[SkipSummaryResponse]


async def require_operator(context: ContextDep, bearer: OperatorBearerDep) -> None:
    if context.operator_token is None:
        raise ServiceError(ErrorCode.NOT_FOUND, "Not Found")
    expected_token = context.operator_token.get_secret_value().encode()
    if bearer is None or not secrets.compare_digest(bearer.credentials.encode(), expected_token):
        raise ServiceError(ErrorCode.UNAUTHORIZED, "The bearer token is not the operator token")


def _describe_request_body() -> dict[str, Any]:
    schema = FeedUpload.model_json_schema()
    # References to `$defs` would not resolve inside the OpenAPI document.
    enums = schema.pop("$defs")
    for name, enum in (("category", Category), ("format", FeedFormat), ("maxVerdict", Verdict)):
        schema["properties"][name] = enums[enum.__name__]
    return {"required": True, "content": {"multipart/form-data": {"schema": schema}}}


router = APIRouter(
    prefix="/operator/feeds",
    tags=["operator"],
    dependencies=[Depends(require_operator)],
    responses=describe_errors(ErrorCode.UNAUTHORIZED, ErrorCode.NOT_FOUND),
)


# The form is not a declared parameter, because FastAPI would write an unauthenticated client's
# files to disk before it runs `require_operator`.
@router.post("", openapi_extra={"requestBody": _describe_request_body()})
async def upload_feed(request: Request, context: ContextDep, now: NowDep) -> ImportReportResponse:
    """Replaces the entries of a source with those of the files. The worker publishes the change."""
    async with request.form() as form:
        upload = _validate_form(form)
        report = await to_thread.run_sync(_import_upload, context.engine.url, upload, now)
    return ImportReportResponse.model_validate(report)


def _validate_form(form: FormData) -> FeedUpload:
    fields: dict[str, object] = {name: value for name, value in form.items() if value != ""}
    if "file" in fields:
        fields["file"] = form.getlist("file")
    try:
        return FeedUpload.model_validate(fields)
    except ValidationError as error:
        raise RequestValidationError(error.errors()) from None


def _import_upload(database_url: URL, upload: FeedUpload, now: datetime) -> ImportReport:
    files = [FeedFile(file.filename or "file", file.file) for file in upload.file]
    options = ReadOptions(upload.format, upload.category, upload.threat_name, upload.max_verdict)
    # An import holds its connection for seconds, so it does not take one from the API's pool.
    with run_transaction(database_url) as database:
        return import_feed(
            database, upload, files, options, allow_shrink=upload.allow_shrink, now=now
        )
