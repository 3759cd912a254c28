"""The complete schema. Importing a models module registers its tables."""

import parapet.accounts.models
import parapet.feeds.models
import parapet.threatdb.models  # noqa: F401
from parapet.database import Table

metadata = Table.metadata
