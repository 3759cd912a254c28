from concurrent.futures import ThreadPoolExecutor

from dev.receipts import RECEIPT_PREFIX
from parapet.api.schemas import normalize_email
from tests.support.payloads import decode_payload

EMAIL = "owner@example.test"
OTHER_EMAIL = "other@example.test"
RECEIPT = f"{RECEIPT_PREFIX}order-1"
# No mailed code has letters.
WRONG_CODE = "wrong"


class Api:
    """The requests that an app sends. `headers` is the result of `sign_in`."""

    def __init__(self, client, mail_sink):
        self.client = client
        self.mail_sink = mail_sink

    def request_code(self, email=EMAIL):
        self.client.post("/auth/code", json={"email": email}).raise_for_status()
        return self.mail_sink.find_code(normalize_email(email))

    def verify_code(self, code, email=EMAIL):
        return self.client.post("/auth/verify", json={"email": email, "code": code})

    def sign_in(self, email=EMAIL):
        token = self.verify_code(self.request_code(email), email).json()["token"]
        return {"Authorization": f"Bearer {token}"}

    def activate_device(self, headers, installation_id="installation", name="Pixel 9"):
        body = {"installationId": installation_id, "name": name, "platform": "phone"}
        return self.client.post("/devices/activate", json=body, headers=headers)

    def list_devices(self, headers):
        return self.client.get("/devices", headers=headers).raise_for_status().json()

    def remove_device(self, headers, device_id):
        return self.client.delete(f"/devices/{device_id}", headers=headers)

    def get_license(self, headers):
        return self.client.get("/license", headers=headers).raise_for_status().json()

    def redeem_key(self, headers, key):
        return self.client.post("/license/desktop-key", json={"key": key}, headers=headers)

    def record_purchase(self, headers, receipt=RECEIPT):
        return self.client.post("/license/purchase", json={"receipt": receipt}, headers=headers)

    def request_pin_reset_code(self, headers):
        self.client.post("/auth/pin-reset/code", headers=headers).raise_for_status()
        return self.mail_sink.messages[0].find_code()

    def verify_pin_reset_code(self, headers, code):
        return self.client.post("/auth/pin-reset/verify", json={"code": code}, headers=headers)

    def request_update(self, headers, from_version=None):
        params = {} if from_version is None else {"from": from_version}
        return self.client.get("/threatdb", params=params, headers=headers)

    def download_update(self, headers, from_version=None):
        return decode_payload(self.request_update(headers, from_version).raise_for_status().content)


def get_error(response):
    return response.status_code, response.json()["code"]


def run_concurrently(function, arguments):
    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(function, arguments))
