from typing import Protocol


class ReceiptVerifier(Protocol):
    async def verify_receipt(self, receipt: str) -> str | None:
        """Returns the store's id of the lifetime purchase that `receipt` proves, or None.

        Raises ServiceError with SERVICE_UNAVAILABLE if the store cannot be reached.
        """


class NoStoreReceiptVerifier:
    """The verifier of a deployment that sells through no store: no receipt is genuine."""

    async def verify_receipt(self, receipt: str) -> None:  # noqa: ARG002
        return None
