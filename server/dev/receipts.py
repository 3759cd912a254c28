RECEIPT_PREFIX = "dev-store-receipt:"


class DevReceiptVerifier:
    """Accepts the receipts of the app's billing stand-in: the prefix, then the purchase id."""

    async def verify_receipt(self, receipt: str) -> str | None:
        return receipt.removeprefix(RECEIPT_PREFIX) if receipt.startswith(RECEIPT_PREFIX) else None
