import gzip

import pytest

from parapet.threatdb.encoding import MAX_CHUNK_BYTES, Operation, Section, encode_chunks
from parapet.threatdb.models import TableName


@pytest.mark.parametrize(("excess_bytes", "expected_row_counts"), [(0, [2]), (1, [1, 1])])
def test_a_chunk_is_limited_by_its_decompressed_size(excess_bytes, expected_row_counts):
    key_size = MAX_CHUNK_BYTES - len(b'["a",""]') + excess_bytes
    rows = [b'"a"', b'"%b"' % (b"b" * key_size)]

    chunks = list(encode_chunks(Section(TableName.DOMAINS, Operation.DELETE, rows)))

    assert [descriptor.row_count for descriptor, _ in chunks] == expected_row_counts
    assert all(len(gzip.decompress(content)) <= MAX_CHUNK_BYTES for _, content in chunks)
