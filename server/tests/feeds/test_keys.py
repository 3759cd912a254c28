import hashlib

import pytest

from parapet.feeds.domains import normalize_domain
from parapet.feeds.indicators import SkipReason
from parapet.feeds.keys import (
    normalize_certificate_digest,
    normalize_file_hash,
    normalize_package_name,
)


@pytest.mark.parametrize(
    ("text", "expected_key"),
    [
        ("Bad.Example.COM.", "bad.example.com"),
        ("BÜCHER.test", "xn--bcher-kva.test"),
        ("bu\u0308cher.test", "xn--bcher-kva.test"),
        ("faß.test", "xn--fa-hia.test"),
        ("💩.test", "xn--ls8h.test"),
        ("a_b.bücher.test", "a_b.xn--bcher-kva.test"),
        ("\uff42\uff41\uff44\u3002test", "bad.test"),
        ("b\u00adad.test", "bad.test"),
        ("-bad-.test", "-bad-.test"),
        ("*.bad.test", "bad.test"),
        ("HTTPS://bad.test/", "bad.test"),
        ("hxxp://bad[.]test", "bad.test"),
        ("parapet-example.github.io", "parapet-example.github.io"),
        ("203.0.113.7", "203.0.113.7"),
        ("2001:DB8:0:0::1", "2001:db8::1"),
        ("http://[2001:db8::1]/", "2001:db8::1"),
    ],
)
def test_normalizes_a_host_as_a_browser_does(text, expected_key):
    assert normalize_domain(text) == expected_key


@pytest.mark.parametrize(
    ("expected_reason", "texts"),
    [
        (SkipReason.PUBLIC_SUFFIX, ["com", "*.CO.UK", "github.io", "рф", "https://duckdns.org/"]),
        (SkipReason.LOCAL_HOST, ["localhost", "printer.local", "127.0.0.1", "192.168.1.1", "::1"]),
        (SkipReason.PARTIAL_RULE, ["a.test/path", "https://a.test/?q", "a.test:8080", "a.test/#x"]),
        (SkipReason.MALFORMED, ["", "word", "a..test", "a b.test", "me@a.test", "a.test\n"]),
        (SkipReason.MALFORMED, ["1.2.3", "300.1.1.1", "x" * 64 + ".test", "a." * 130 + "test"]),
    ],
)
def test_refuses_a_host(expected_reason, texts):
    assert {text: normalize_domain(text) for text in texts} == dict.fromkeys(texts, expected_reason)


@pytest.mark.parametrize("content", [b"", b"\0", b"\n", b"\xff"])
def test_refuses_the_hash_of_an_empty_or_one_byte_file(content):
    digest = hashlib.sha256(content).hexdigest().upper()

    assert normalize_file_hash(digest) is SkipReason.TRIVIAL_FILE


@pytest.mark.parametrize("length", [32, 40])
def test_skips_md5_and_sha1_file_hashes(length):
    assert normalize_file_hash("a" * length) is SkipReason.WEAK_HASH


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (":".join(["AB"] * 20), "ab" * 20),
        ("AB" * 32, "ab" * 32),
        ("ab" * 16, SkipReason.MD5_CERTIFICATE),
        ("61ED377E85D386A8DFEE6B864BD85B0BFAA5AF81", SkipReason.TEST_CERTIFICATE),
    ],
)
def test_normalizes_a_certificate_digest(text, expected):
    assert normalize_certificate_digest(text) == expected


def test_keeps_the_letter_case_of_a_package_name():
    assert normalize_package_name("com.example.SpyApp") == "com.example.SpyApp"
