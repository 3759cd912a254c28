import pytest
from fastapi.testclient import TestClient

from dev.seed import load_signing_key
from parapet.main import create_production_app

ENVIRONMENT = {
    "DATABASE_URL": "postgres://parapet:password@127.0.0.1/parapet",
    "SECRET_KEY": "s" * 32,
    "THREATDB_SIGNING_KEY": "1" * 64,
    "SMTP_HOST": "127.0.0.1",
    "SMTP_SENDER": "no-reply@example.com",
}


@pytest.fixture(autouse=True)
def _set_environment(monkeypatch, tmp_path):
    # The temporary directory has no `.env` file.
    monkeypatch.chdir(tmp_path)
    for name, value in ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


def test_the_production_app_has_no_development_route_and_no_cors():
    with TestClient(create_production_app()) as client:
        response = client.get("/dev/mail", headers={"Origin": "http://localhost:8081"})

    assert response.status_code == 404
    assert "Access-Control-Allow-Origin" not in response.headers


@pytest.mark.parametrize("name", ENVIRONMENT)
def test_refuses_to_start_without_a_required_setting(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        create_production_app()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "too-short"),
        ("THREATDB_SIGNING_KEY", "abc123"),
        ("DATABASE_URL", "mysql://parapet:hunter2@127.0.0.1/parapet"),
        ("DATABASE_URL", "hunter2"),
    ],
)
def test_names_an_invalid_setting_without_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name) as exit_info:
        create_production_app()

    assert value not in str(exit_info.value)


def test_refuses_the_development_signing_key(monkeypatch):
    monkeypatch.setenv("THREATDB_SIGNING_KEY", load_signing_key().private_bytes_raw().hex())

    with pytest.raises(SystemExit, match="development key"):
        create_production_app()
