from sqlalchemy.orm import Mapped

from takelark.deferred import DeferredCall


class FileDeletion(DeferredCall):
    """A storage prefix to empty. It has no owner, since it must outlive a deleted account."""

    __tablename__ = "file_deletions"

    prefix: Mapped[str]
