from pathlib import Path

from sqlmodel import Session, col, select

from parapet.errors import ErrorCode, ServiceError
from parapet.threatdb.models import Payload, PayloadPart


def export_snapshot(database: Session, output_path: Path) -> Payload:
    """Writes the newest snapshot. A failure leaves an existing file at `output_path` intact."""
    snapshot = database.exec(
        select(Payload)
        .where(col(Payload.from_version).is_(None))
        .order_by(col(Payload.version).desc())
    ).first()
    if snapshot is None:
        raise ServiceError(ErrorCode.NOT_FOUND, "no version is published; run publish-threatdb")
    parts = database.exec(
        select(PayloadPart.content)
        .where(PayloadPart.payload_id == snapshot.id)
        .order_by(col(PayloadPart.part_index))
        .execution_options(yield_per=1)
    )
    partial_path = output_path.with_name(f"{output_path.name}.partial")
    try:
        with parts, partial_path.open("wb") as output:
            output.writelines(parts)
        partial_path.replace(output_path)
    finally:
        partial_path.unlink(missing_ok=True)
    return snapshot
