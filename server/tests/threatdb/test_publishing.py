import tracemalloc

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlmodel import Session, func, literal, select

from dev.seed import load_signing_key
from parapet.threatdb import publishing
from parapet.threatdb.models import Payload, PublishedEntry
from tests.support.api import run_concurrently

# Few keys and values, so that a history removes, changes and restores the same entries.
TABLES = st.dictionaries(
    st.sampled_from(["packages", "heuristic_rules"]),
    st.dictionaries(
        st.sampled_from(["a", "B", 'quote"\\', "é"]),
        st.sampled_from([["malware", "Троян"], ["suspicious", "A"], {"weight": 1}]),
        min_size=1,
    ),
)


def create_domains(domain_count, category=1):
    return {"domains": {f"{index}.test": category for index in range(domain_count)}}


def list_payload_versions(engine):
    with Session(engine) as database:
        return set(database.exec(select(Payload.version)))


@settings(
    max_examples=15,
    deadline=None,
    derandomize=True,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(history=st.lists(TABLES, min_size=2, max_size=5))
def test_every_earlier_version_updates_to_the_newest_content(
    api, device_headers, publish_tables, monkeypatch, history
):
    monkeypatch.setattr(publishing, "MAX_DELTA_VERSIONS", 4)
    releases = [(publish_tables(tables), tables) for tables in history]
    earlier_releases = [(release, tables) for release, tables in releases if release][:-1]

    assert api.download_update(device_headers).apply_to({}) == history[-1]
    for release, tables in earlier_releases:
        delta = api.download_update(device_headers, release.version)
        assert delta.manifest["fromVersion"] == release.version
        assert delta.apply_to(tables) == history[-1]


def test_unchanged_content_creates_no_version(publish_tables):
    publish_tables(create_domains(2))

    assert publish_tables(create_domains(2)) is None


def test_the_signature_count_excludes_sources(publish_tables):
    release = publish_tables(create_domains(2) | {"sources": {"feed": {"title": "Feed"}}})

    assert release.signature_count == 2


def test_a_delta_omits_changes_that_were_reverted(api, device_headers, publish_tables):
    version = publish_tables({"domains": {"a.test": 1}}).version
    publish_tables({"domains": {"b.test": 1}})
    publish_tables({"domains": {"a.test": 1}})

    assert api.download_update(device_headers, version).chunks == []


def test_keys_ascend_in_byte_order_across_chunks(api, device_headers, publish_tables):
    domains = create_domains(20_000)["domains"] | {"a-b.test": 1, "a.test": 1, "ab.test": 1}
    publish_tables({"domains": domains})

    chunks = api.download_update(device_headers).chunks

    assert [len(chunk) for chunk in chunks] == [20_000, 3]
    assert [key for chunk in chunks for key in chunk] == sorted(domains)


def test_a_client_behind_the_delta_window_gets_a_snapshot(
    api, device_headers, publish_tables, monkeypatch
):
    monkeypatch.setattr(publishing, "MAX_DELTA_VERSIONS", 2)
    first, second, *_ = [publish_tables(create_domains(count)).version for count in range(1, 5)]

    assert api.download_update(device_headers, first).manifest["fromVersion"] is None
    assert api.download_update(device_headers, second).manifest["fromVersion"] == second


def test_a_client_that_lacks_most_entries_gets_a_snapshot(api, device_headers, publish_tables):
    version = publish_tables(create_domains(1)).version
    publish_tables(create_domains(20_002))

    assert api.download_update(device_headers, version).manifest["fromVersion"] is None


def test_prunes_entries_behind_the_delta_window(engine, publish_tables, monkeypatch):
    monkeypatch.setattr(publishing, "MAX_DELTA_VERSIONS", 1)
    for category in (1, 2, 4):
        publish_tables(create_domains(1, category))

    with Session(engine) as database:
        assert set(database.exec(select(PublishedEntry.value))) == {2, 4}


def test_keeps_payloads_for_a_day_after_they_are_superseded(engine, publish_tables, clock):
    first = publish_tables(create_domains(1)).version
    clock.advance(days=7)
    second = publish_tables(create_domains(2)).version
    assert list_payload_versions(engine) == {first, second}

    clock.advance(hours=24)
    third = publish_tables(create_domains(3)).version
    assert list_payload_versions(engine) == {second, third}


def test_concurrent_publications_get_distinct_versions(publish_tables):
    releases = run_concurrently(publish_tables, [create_domains(count) for count in (1, 2, 3)])

    assert len({release.version for release in releases}) == 3


def test_a_failed_publication_keeps_the_previous_version(api, device_headers, publish_tables):
    publish_tables(create_domains(1))

    with pytest.raises(ValueError, match="exceeds the chunk limit"):
        publish_tables({"heuristic_rules": {"oversized": "x" * 8 * 1024 * 1024}})

    assert api.download_update(device_headers).apply_to({}) == create_domains(1)


def test_peak_memory_does_not_grow_with_the_entry_count(engine, clock):
    def measure_peak_bytes(entry_count):
        index = func.generate_series(1, entry_count).column_valued()
        entries = select(literal("domains"), func.concat(index, ".test"), func.to_jsonb(index))
        tracemalloc.start()
        with Session(engine) as database:
            publishing.publish_version(
                database, entries, signing_key=load_signing_key(), now=clock()
            )
        _, peak_bytes = tracemalloc.get_traced_memory()
        tracemalloc.stop()
        return peak_bytes

    assert measure_peak_bytes(150_000) < 1.5 * measure_peak_bytes(50_000)
