import pytest

from tests.support.database import create_backup, restore_backup

BACKUP_TABLES = {"domains": {"kept.test": 1}}


@pytest.fixture
def lost_version(engine, device_headers, publish_tables, clock):  # noqa: ARG001
    """The last of three versions that were published between a backup and its restore.

    The backup includes the session of `device_headers`.
    """
    publish_tables(BACKUP_TABLES)
    backup = create_backup(engine)
    for index in range(3):
        clock.advance(hours=1)
        release = publish_tables({"domains": {f"lost{index}.test": 1}})
    restore_backup(engine, backup)
    clock.advance(minutes=1)
    return release.version


def test_a_device_keeps_a_lost_version_until_the_next_one(api, device_headers, lost_version):
    assert api.request_update(device_headers, lost_version).status_code == 304


def test_the_first_version_after_a_restore_is_newer(publish_tables, lost_version):
    assert publish_tables({"domains": {"new.test": 1}}).version > lost_version


def test_a_lost_version_is_never_the_base_of_a_delta(
    api, device_headers, publish_tables, lost_version
):
    for index in range(5):
        publish_tables({"domains": {f"new{index}.test": 1}})

        assert api.download_update(device_headers, lost_version).manifest["fromVersion"] is None
