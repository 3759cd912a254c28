from typing import TypeVar

from pydantic import TypeAdapter, ValidationError

from parapet.feeds.indicators import FeedError

DocumentT = TypeVar("DocumentT")


def validate_document(schema: type[DocumentT], document: object) -> DocumentT:
    """Validates parsed JSON or YAML, and refuses it with the path of its first error."""
    try:
        return TypeAdapter(schema).validate_python(document)
    except ValidationError as error:
        issue = error.errors()[0]
        path = ".".join(map(str, issue["loc"])) or "the top level"
        raise FeedError(f"unexpected structure at {path}: {issue['msg']}") from None
