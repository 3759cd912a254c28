import pytest
from pydantic import SecretStr

from tests.support.api import get_error
from tests.support.feeds import FILE_HASH

OPERATOR_TOKEN = "o" * 32
OPERATOR_HEADERS = {"Authorization": f"Bearer {OPERATOR_TOKEN}"}
FIELDS = {"source": "feed", "license": "MIT", "category": "adult"}


@pytest.fixture
def operator_api(create_api):
    return create_api(operator_token=SecretStr(OPERATOR_TOKEN))


def upload_feed(api, *contents, headers=OPERATOR_HEADERS, **fields):
    files = [("file", ("list.txt", content.encode())) for content in contents or ["a.test"]]
    return api.client.post("/operator/feeds", data=FIELDS | fields, files=files, headers=headers)


def test_imports_the_files(operator_api, operator):
    upload_feed(operator_api, "a.test", FILE_HASH, threatName="Spy", title="")

    tables = operator.publish_tables()
    assert tables["domains"] == {"a.test": 4}
    assert tables["file_hashes"][FILE_HASH] == ["malware", "Spy"]


def test_reports_the_result_of_an_import(operator_api):
    response = upload_feed(operator_api, "a.test\ncom", FILE_HASH)

    assert response.json() == {
        "source": "feed",
        "entryCount": 2,
        "addedCount": 2,
        "changedCount": 0,
        "removedCount": 0,
        "withdrawnCount": 0,
        "skipped": [{"reason": "public_suffix", "count": 1, "examples": ["list.txt:2: 'com'"]}],
    }


def test_accepts_a_file_that_is_spooled_to_disk(operator_api):
    content = "\n".join(f"{index:064x}" for index in range(20_000))

    assert upload_feed(operator_api, content).json()["entryCount"] == 20_000


def test_is_disabled_without_an_operator_token(api):
    assert get_error(upload_feed(api)) == (404, "not_found")


@pytest.mark.parametrize("headers", [{}, {"Authorization": b"Bearer wr\xf6ng"}])
def test_rejects_a_missing_or_wrong_token(operator_api, headers):
    assert get_error(upload_feed(operator_api, headers=headers)) == (401, "unauthorized")


def test_rejects_a_customer_token(operator_api, device_headers):
    assert get_error(upload_feed(operator_api, headers=device_headers)) == (401, "unauthorized")


@pytest.mark.parametrize(
    "fields", [{"category": "unknown"}, {"source": "a b"}, {"title": "\0"}, {"licence": "MIT"}]
)
def test_rejects_an_invalid_field(operator_api, fields):
    assert get_error(upload_feed(operator_api, **fields)) == (422, "invalid_request")


def test_names_the_cause_of_a_refused_file(operator_api):
    response = upload_feed(operator_api, "")

    assert get_error(response) == (422, "invalid_request")
    assert "list.txt: the file is empty" in response.json()["message"]


@pytest.mark.parametrize("headers", [{}, {"Content-Length": "1"}], ids=["declared", "undeclared"])
def test_limits_the_upload_size(create_api, monkeypatch, headers):
    monkeypatch.setattr("parapet.api.app.MAX_UPLOAD_SIZE_BYTES", 1_000)
    api = create_api(operator_token=SecretStr(OPERATOR_TOKEN))

    response = upload_feed(api, "a.test\n" * 200, headers=OPERATOR_HEADERS | headers)

    assert response.status_code == 413
