"""A version number is the Unix time of its publication.

A counter would be rewound by a database restore. It would then give a number that devices already
have to other content, and the app refuses a version that is not higher than its own.
"""

from datetime import datetime


def compute_next_version(previous_version: int | None, now: datetime) -> int:
    """Exceeds `previous_version` even within the same second, or after the clock was set back."""
    return max((previous_version or 0) + 1, int(now.timestamp()))


def is_version_current(client_version: int, newest_version: int, now: datetime) -> bool:
    """Also true of a version that a restore lost, since the next publication supersedes it."""
    return newest_version <= client_version < compute_next_version(newest_version, now)
