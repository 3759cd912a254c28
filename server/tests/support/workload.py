"""Concurrent users and an operator, who all repeat an operation that an outage refused."""

from collections import Counter
from itertools import cycle
from random import Random
from threading import Lock

import httpx2
from sqlalchemy.exc import OperationalError

from tests.support.api import Api

MAX_RESPONSES_BETWEEN_OUTAGES = 25
MAX_FAILURES_PER_OUTAGE = 8
DEVICE_COUNT = 6


class OutageSchedule:
    """Stops the services in turn after a seeded number of responses, and starts them again."""

    def __init__(self, services, seed):
        self._services = cycle(services)
        self._random = Random(seed)
        self._lock = Lock()
        self._stopped_service = None
        self._remaining_count = MAX_RESPONSES_BETWEEN_OUTAGES
        self.status_counts = Counter()

    def record_status(self, status):
        with self._lock:
            self.status_counts[status] += 1
            if self._stopped_service is None or status == 503:
                self._remaining_count -= 1
            if self._remaining_count > 0:
                return
            if self._stopped_service is None:
                self._stopped_service = next(self._services)
                self._stopped_service.stop()
                self._remaining_count = self._random.randint(1, MAX_FAILURES_PER_OUTAGE)
            else:
                self.end_outage()

    def end_outage(self):
        if self._stopped_service is not None:
            self._stopped_service.start()
        self._stopped_service = None
        self._remaining_count = self._random.randint(1, MAX_RESPONSES_BETWEEN_OUTAGES)


class RetryingTransport(httpx2.HTTPTransport):
    """Sends each request to the next port, until the response is complete and not a 503."""

    def __init__(self, ports, schedule):
        super().__init__(trust_env=False)
        self._ports = cycle(ports)
        self._schedule = schedule

    def handle_request(self, request):
        while True:
            request.url = request.url.copy_with(port=next(self._ports))
            try:
                response = super().handle_request(request)
                response.read()
                status = response.status_code
            except (httpx2.RemoteProtocolError, httpx2.ReadError):
                # The server can only close the connection once a download has begun.
                status = 503
            self._schedule.record_status(status)
            if status != 503:
                return response


def run_user(client, mail_sink, index, key):
    """Signs in on DEVICE_COUNT devices, then redeems `key`. Returns the statuses of both."""
    api = Api(client, mail_sink)
    email = f"user{index}@example.com"
    activation_statuses = []
    for device_index in range(DEVICE_COUNT):
        client.headers["X-Forwarded-For"] = f"192.0.2.{index * DEVICE_COUNT + device_index}"
        # A code is used up if only the reply to the COMMIT of its redemption was lost.
        while (response := api.verify_code(api.request_code(email), email)).status_code == 400:
            pass
        headers = {"Authorization": f"Bearer {response.raise_for_status().json()['token']}"}
        response = api.activate_device(headers, f"installation-{device_index}")
        activation_statuses.append(response.status_code)
        if response.is_success:
            # Raises unless the signature, the chunks and the entry counts agree.
            api.download_update(headers).apply_to({})
    return activation_statuses, api.redeem_key(headers, key).status_code


def run_operator(operator, schedule, domains):
    """Imports and publishes each domain as a source."""
    for domain in domains:
        _repeat_until_success(schedule, operator.import_files, domain, domain)
        _repeat_until_success(schedule, operator.publish_changes)


def _repeat_until_success(schedule, operation, *arguments):
    while True:
        try:
            return operation(*arguments)
        except OperationalError:
            schedule.record_status(503)
