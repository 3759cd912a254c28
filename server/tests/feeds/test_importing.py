import hashlib

import psycopg
import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from parapet.feeds import merging
from parapet.feeds.indicators import FeedError
from parapet.feeds.models import Verdict
from parapet.feeds.reading import CATEGORY_BITS, Category
from parapet.feeds.sources import delete_source
from parapet.feeds.withdrawals import create_withdrawals, delete_withdrawals
from tests.support.api import run_concurrently
from tests.support.feeds import FILE_HASH, NOW

IMPORTS = st.tuples(
    st.sampled_from(["first", "second"]),
    st.sets(st.sampled_from(["a.test", "b.test", "c.test"]), min_size=1),
    st.sampled_from([Category.ADULT, Category.MALWARE]),
)


def create_domain_list(domain_count):
    return "\n".join(f"host{index}.test" for index in range(domain_count))


def test_reports_the_difference_to_the_previous_import(operator):
    operator.import_files("feed", "kept.test\nremoved.test", f"{FILE_HASH}:9:Old")

    report = operator.import_files(
        "feed", "kept.test\nadded.test\nADDED.test\ncom", f"{FILE_HASH}:9:New"
    )

    assert (report.added_count, report.changed_count, report.removed_count) == (1, 1, 1)
    assert {item.reason: (item.count, item.examples) for item in report.skipped} == {
        "duplicate": (1, []),
        "public_suffix": (1, ["feed:4: 'com'"]),
    }


def test_an_entry_stays_while_any_source_lists_it(operator):
    operator.import_files("first", "shared.test\nfirst.test")
    operator.import_files("second", "shared.test")

    operator.run_operation(delete_source, "first")

    tables = operator.publish_tables()
    assert tables["domains"] == {"shared.test": 32}
    assert tables["sources"] == {"second": {"title": "second", "license": "CC0-1.0", "url": None}}


def test_publishes_the_strongest_verdict_and_prefers_a_named_listing(operator):
    operator.import_files("first", f"{FILE_HASH}:9:Adware", max_verdict=Verdict.SUSPICIOUS)
    operator.import_files("second", FILE_HASH)
    operator.import_files("third", f"{FILE_HASH}:9:Trojan")

    assert operator.publish_tables()["file_hashes"][FILE_HASH] == ["malware", "Trojan"]


def test_one_refused_file_keeps_the_whole_source(operator):
    operator.import_files("feed", "old.test")

    with pytest.raises(FeedError):
        operator.import_files("feed", "new.test", "")

    assert operator.publish_tables()["domains"] == {"old.test": 32}


def test_removing_most_of_a_large_source_needs_allow_shrink(operator):
    operator.import_files("feed", create_domain_list(2_000))

    with pytest.raises(FeedError, match="would remove 1990 of the 2000 entries"):
        operator.import_files("feed", create_domain_list(10))
    report = operator.import_files("feed", create_domain_list(10), allow_shrink=True)

    assert report.removed_count == 1_990


def test_concurrent_imports_of_one_source_do_not_mix(operator):
    run_concurrently(lambda text: operator.import_files("feed", text), ["a.test", "b.test"])

    assert len(operator.publish_tables()["domains"]) == 1


def test_the_next_delta_deletes_a_withdrawn_entry(operator):
    operator.import_files("feed", "bücher.test\nbad.test")
    release = operator.publish_changes()

    operator.run_operation(create_withdrawals, "https://BÜCHER.test/", reason="", now=NOW)
    operator.publish_changes()

    assert operator.read_payload(release.version).chunks == [["xn--bcher-kva.test"]]


def test_a_withdrawal_outlasts_imports_until_it_is_restored(operator):
    operator.import_files("first", FILE_HASH)
    operator.run_operation(create_withdrawals, FILE_HASH.upper(), reason="", now=NOW)

    report = operator.import_files("second", FILE_HASH)
    assert report.withdrawn_count == 1
    assert FILE_HASH not in operator.publish_tables()["file_hashes"]

    operator.run_operation(delete_withdrawals, FILE_HASH)
    assert operator.publish_tables()["file_hashes"][FILE_HASH] == ["malware", "Generic"]


def test_withdrawing_an_unlisted_subdomain_names_the_listed_parent(operator):
    operator.import_files("feed", "shop.test")

    with pytest.raises(FeedError, match=r"a parent domain is listed: shop\.test"):
        operator.run_operation(create_withdrawals, "www.shop.test", reason="", now=NOW)


def test_publishes_eicar_and_the_heuristic_rules_without_any_source(operator):
    parts = ["X5O!P%@AP[4\\PZX54(P^)7CC)7}$EICAR", "STANDARD", "ANTIVIRUS", "TEST", "FILE!$H+H*"]
    eicar_hash = hashlib.sha256("-".join(parts).encode()).hexdigest()

    assert operator.publish_tables() == {
        "file_hashes": {eicar_hash: ["malware", "EICAR-Test-File"]},
        "heuristic_rules": merging.load_heuristic_rules(),
    }


def test_publishes_changed_heuristic_rules(operator, monkeypatch, tmp_path):
    operator.publish_changes()
    rules_path = tmp_path / "rules.json"
    rules_path.write_text('{"rule": {"weight": 1}}')
    monkeypatch.setattr(merging, "HEURISTIC_RULES_PATH", rules_path)

    assert operator.publish_tables()["heuristic_rules"] == {"rule": {"weight": 1}}


def test_an_identical_import_creates_no_version(operator):
    operator.import_files("feed", "a.test")
    operator.publish_changes()

    operator.import_files("feed", "A.test")

    assert operator.publish_changes() is None


def test_a_publication_notifies_listeners(operator, database_url):
    url = database_url.set(drivername="postgresql").render_as_string(hide_password=False)
    with psycopg.connect(url, autocommit=True) as listener:
        listener.execute("LISTEN threat_db_published")

        release = operator.publish_changes()

        [notification] = listener.notifies(timeout=30, stop_after=1)
    assert notification.payload == str(release.version)


@settings(
    max_examples=12,
    deadline=None,
    derandomize=True,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(history=st.lists(IMPORTS, min_size=2, max_size=5))
def test_every_earlier_version_updates_to_the_union_of_the_sources(operator, history):
    listings = {}
    tables_by_version = {}
    initial_imports = [(source, {"a.test"}, Category.DRUGS) for source in ("first", "second")]
    for source, domains, category in initial_imports + history:
        operator.import_files(source, "\n".join(domains), category=category)
        listings[source] = dict.fromkeys(domains, CATEGORY_BITS[category])
        if release := operator.publish_changes():
            tables_by_version[release.version] = operator.read_payload().apply_to({})

    _, newest_tables = tables_by_version.popitem()
    first, second = listings.values()
    expected_domains = {key: first.get(key, 0) | second.get(key, 0) for key in first | second}
    assert newest_tables["domains"] == expected_domains
    for version, tables in tables_by_version.items():
        assert operator.read_payload(version).apply_to(tables) == newest_tables
