import contextlib
import gzip
import json

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from parapet.feeds import reading
from parapet.feeds.formats.detection import FeedFormat
from parapet.feeds.indicators import FeedError, SkipReason
from parapet.feeds.models import Verdict
from tests.support.feeds import CERTIFICATE, FILE_HASH, OTHER_FILE_HASH, read_feed, read_keys

ECHAP_YAML = f"""- name: Шпион
  type: stalkerware
  packages:
  - com.example.spy
  certificates:
  - {CERTIFICATE.upper()}
  - {"1" * 40}
  websites:
  c2:
    ips: [203.0.113.7]
    domains: [c2.test]
"""


def create_bundle(*patterns, **properties):
    objects = [{"type": "malware", "id": "malware--1", "name": "Spy"}]
    for index, pattern in enumerate(patterns):
        indicator_id = f"indicator--{index}"
        objects.append({"type": "indicator", "id": indicator_id, "pattern": pattern} | properties)
        objects.append(
            {
                "type": "relationship",
                "id": f"relationship--{index}",
                "relationship_type": "indicates",
                "source_ref": indicator_id,
                "target_ref": "malware--1",
            }
        )
    return json.dumps({"type": "bundle", "objects": objects}, indent=1)


SAMPLES = {
    "hashes": (f"# Title\n{FILE_HASH.upper()}  sample.apk\n", {FILE_HASH}),
    "clamav": (f"{FILE_HASH}:*:Android.Spy:73\n", {FILE_HASH}),
    "stix2": (create_bundle(f"[file:hashes.'SHA-256' = '{FILE_HASH}']"), {FILE_HASH}),
    "yaml": (ECHAP_YAML, {"com.example.spy", CERTIFICATE, "1" * 40, "203.0.113.7", "c2.test"}),
    "samples": (
        f"SHA256,Package Name,Certificate,Version,App\n{FILE_HASH},com.a.b,{CERTIFICATE},1,Spy\n",
        {FILE_HASH},
    ),
    "network": ('Title\n"App";"Type";"Indicator"\n;;\nSpy;Domain;c2.test\n', {"c2.test"}),
    "plain": ("BÜCHER.test # comment\nb.test\n", {"xn--bcher-kva.test", "b.test"}),
    "hosts": ("127.0.0.1 localhost\n0.0.0.0\ta.test b.test#comment\n", {"a.test", "b.test"}),
    "adguard": ("[Adblock Plus 2.0]\n! Title\n||a.test^\n||b.test^$all\n", {"a.test", "b.test"}),
}
ENCODERS = {
    "utf-8": str.encode,
    "bom-crlf": lambda text: text.replace("\n", "\r\n").encode("utf-8-sig"),
    "cr": lambda text: text.replace("\n", "\r").encode(),
    "utf-16": lambda text: text.encode("utf-16"),
    "blank-lines": lambda text: ("\n" + text.replace("\n", " \n\n")).encode(),
    "gzip": lambda text: gzip.compress(text.encode()),
}


@pytest.mark.parametrize("encoding", ENCODERS)
@pytest.mark.parametrize("sample", SAMPLES)
def test_detects_and_reads_each_format_in_each_encoding(sample, encoding):
    text, expected_keys = SAMPLES[sample]

    assert read_keys(ENCODERS[encoding](text)) == expected_keys


def test_ignores_an_undecodable_byte_in_a_comment():
    assert read_keys("# Liste française\na.test".encode("cp1252")) == {"a.test"}


@pytest.mark.parametrize(
    ("line", "expected_reason"),
    [
        ("@@||b.test^", SkipReason.EXCEPTION_RULE),
        ("||b.test^$badfilter", SkipReason.EXCEPTION_RULE),
        ("||b.test/ads^", SkipReason.PARTIAL_RULE),
        ("||b.test^*/ads", SkipReason.PARTIAL_RULE),
        ("||b.test^$third-party", SkipReason.PARTIAL_RULE),
        ("||b.test^$important,client=tv", SkipReason.PARTIAL_RULE),
        ("||ads*.b.test^", SkipReason.PARTIAL_RULE),
        ("b.test##.banner", SkipReason.PARTIAL_RULE),
        ("b.test#@#.banner", SkipReason.PARTIAL_RULE),
        ("b.test,c.test#?#div", SkipReason.PARTIAL_RULE),
        ("/b.test/", SkipReason.PARTIAL_RULE),
        ("b.test/~user", SkipReason.PARTIAL_RULE),
        ("203.0.113.7 b.test", SkipReason.HOST_MAPPING),
        ("::1 ip6-localhost", SkipReason.LOCAL_HOST),
        ("0.0.0.0 0.0.0.0", SkipReason.LOCAL_HOST),
    ],
)
def test_skips_a_line_that_does_not_block_a_whole_domain(line, expected_reason):
    entries, skip_counts = read_feed(f"a.test\n{line}")

    assert [entry.key for entry in entries] == ["a.test"]
    assert skip_counts == {expected_reason: 1}


def test_an_exception_cancels_the_rules_for_its_domain_and_subdomains():
    rules = "||a.test^\n||b.test^\n||cdn.b.test^\n@@||B.test^\n@@||a.test^$image\n"

    assert read_keys(rules) == {"a.test"}


def test_a_package_name_is_only_suspicious():
    [entry], _ = read_feed("com.example.spy", feed_format=FeedFormat.PACKAGES)

    assert entry.verdict is Verdict.SUSPICIOUS


def test_watchware_is_only_suspicious_and_blocks_no_domain():
    entries, skip_counts = read_feed(ECHAP_YAML.replace("stalkerware", "watchware"))

    assert {(entry.verdict, entry.threat_name) for entry in entries} == {("suspicious", "Шпион")}
    assert skip_counts == {SkipReason.WATCHWARE_DOMAIN: 2}


def test_a_clamav_pua_signature_is_only_suspicious():
    entries, _ = read_feed(f"{FILE_HASH}:9:PUA.Adware\n{OTHER_FILE_HASH}:9:Trojan")

    assert [entry.verdict for entry in entries] == ["suspicious", "malware"]


@pytest.mark.parametrize(
    ("pattern", "expected_keys"),
    [
        ("[domain-name:value='b.test' OR ipv4-addr:value='192.0.2.7/32']", {"b.test", "192.0.2.7"}),
        (f"[file:name = 'a' AND file:hashes.'SHA-256' = '{FILE_HASH}']", {FILE_HASH}),
        (f"[app:cert.sha1='{CERTIFICATE}']", {CERTIFICATE}),
        ("[domain-name:value = 'b.test' AND network-traffic:protocols = 'ftp']", set()),
        ("[domain-name:value != 'b.test']", set()),
        ("[domain-name:value NOT = 'b.test']", set()),
        ("[domain-name:value = 'b.test'] REPEATS 5 TIMES", set()),
        ("[url:value = 'https://b.test/path']", set()),
        ("[ipv4-addr:value = '192.0.2.0/24']", set()),
    ],
)
def test_imports_only_the_stix_comparisons_that_imply_a_match(pattern, expected_keys):
    bundle = create_bundle("[domain-name:value='a.test']", pattern)

    assert read_keys(bundle) == {"a.test"} | expected_keys


def test_names_a_stix_indicator_after_the_malware_that_it_indicates():
    [entry], _ = read_feed(create_bundle("[app:id='com.example.spy']"))

    assert entry.threat_name == "Spy"


@pytest.mark.parametrize(
    "properties",
    [{"revoked": True}, {"valid_until": "2026-01-01T00:00:00Z"}, {"indicator_types": ["benign"]}],
)
def test_skips_an_inactive_stix_indicator(properties):
    with pytest.raises(FeedError, match="1 revoked_expired_or_benign"):
        read_feed(create_bundle("[domain-name:value='a.test']", **properties))


@pytest.mark.parametrize(
    ("name", "content", "expected_message"),
    [
        ("list", "", "list: the file is empty"),
        ("list", "# Only a comment", "the file is empty"),
        ("list", "<!DOCTYPE html>\nexample.test", "HTML"),
        ("list", "404: Not Found", "not recognized"),
        ("list", b"PK\x03\x04\x14\0\0\0", "not text"),
        ("list", "Read me\nand see\nexample.test", "2 of 3 values are malformed"),
        ("list.gz", gzip.compress(b"a.test")[:-4], "invalid gzip"),
        ("main.hdb", f"{'a' * 32}:9:Trojan", "1 md5_or_sha1_file_hash"),
        ("main.sfp", f"{FILE_HASH}:9:Benign", "lists benign files"),
        ("cert_hashes.txt", FILE_HASH, "set format to certificates"),
        ("package_names.txt", "com.example.app", "set format to packages"),
        ("bundle", '{"type": "bundle", "objects": [', "invalid JSON"),
        ("bundle", '{"objects": []}', "unexpected structure at type"),
        ("ioc.yaml", "- name: A\n\ttype: x", "invalid YAML"),
        ("samples.csv", f'SHA256,App\n{FILE_HASH},"Spy', "invalid CSV at line 2"),
        ("samples.csv", f"SHA256,App\n{FILE_HASH},Épier".encode("cp1252"), "save it as UTF-8"),
    ],
)
def test_refuses_a_file_and_names_the_cause(name, content, expected_message):
    with pytest.raises(FeedError, match=expected_message):
        read_feed(content, name)


def test_refuses_a_domain_list_without_a_category():
    with pytest.raises(FeedError, match="needs a category"):
        read_feed("a.test", category=None)


def test_limits_the_decompressed_size(monkeypatch):
    monkeypatch.setattr(reading, "MAX_CONTENT_BYTES", 1_000)

    with pytest.raises(FeedError, match="exceeds 1000 bytes"):
        read_feed(gzip.compress(b"a.test\n" * 1_000))


@settings(max_examples=1_000, deadline=None, derandomize=True)
@given(
    sample=st.sampled_from(list(SAMPLES)),
    offset=st.integers(0, 500),
    deleted_count=st.integers(0, 8),
    inserted=st.binary(max_size=4) | st.text(":#|^$@[]{}\"'\n -./é\0", max_size=4).map(str.encode),
)
def test_a_mutated_file_gives_valid_entries_or_is_refused(sample, offset, deleted_count, inserted):
    content = SAMPLES[sample][0].encode()
    offset %= len(content)

    with contextlib.suppress(FeedError):
        entries, _ = read_feed(content[:offset] + inserted + content[offset + deleted_count :])

        assert all(entry.key.isascii() and entry.key.isprintable() for entry in entries)
        assert all((entry.threat_name or "").isprintable() for entry in entries)
