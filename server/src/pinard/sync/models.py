"""Tables of the sync protocol, and the base of every collection's model."""

from datetime import datetime

from sqlalchemy import BigInteger, ForeignKey, ForeignKeyConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column
from sqlalchemy.schema import SchemaItem

from pinard.database import Base, JsonArray, UuidColumn


class PracticeCounter(Base):
    """The tenant root. Every writer locks its row until commit, so versions commit in order."""

    __tablename__ = "practice_counters"

    practice_id: Mapped[UuidColumn] = mapped_column(primary_key=True)
    version: Mapped[int] = mapped_column(BigInteger)
    # When `pinard finish-restore` last ran.
    restored_at: Mapped[datetime | None]


class PracticeScoped(Base):
    __abstract__ = True

    practice_id: Mapped[UuidColumn] = mapped_column(
        ForeignKey("practice_counters.practice_id"), primary_key=True, sort_order=-2
    )
    id: Mapped[UuidColumn] = mapped_column(primary_key=True, sort_order=-1)


class SyncedRecord(PracticeScoped):
    __abstract__ = True

    version: Mapped[int] = mapped_column(BigInteger)
    # The output of `encode_stamps`.
    field_versions: Mapped[JsonArray]
    deleted_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    created_by: Mapped[UuidColumn | None]


class SignableRecord(SyncedRecord):
    __abstract__ = True

    signed_off: Mapped[bool | None]
    signed_by: Mapped[UuidColumn | None]
    signed_at: Mapped[datetime | None]


def build_table_args(**parent_tables: str) -> tuple[SchemaItem, ...]:
    """Build the pull index, and a foreign key for each `column_name="parent_table"`.

    The foreign keys define the collection's parents. They are deferred because one flush writes
    parents and children in any order.
    """
    table_args: list[SchemaItem] = [Index(None, "practice_id", "version")]
    for column_name, table_name in parent_tables.items():
        table_args += [
            ForeignKeyConstraint(
                ["practice_id", column_name],
                [f"{table_name}.practice_id", f"{table_name}.id"],
                deferrable=True,
                initially="DEFERRED",
            ),
            Index(None, "practice_id", column_name),
        ]
    return tuple(table_args)


class AuditEvent(PracticeScoped):
    """One mutation or access. A trigger refuses UPDATE, DELETE and TRUNCATE."""

    __tablename__ = "audit_events"
    __table_args__ = (
        UniqueConstraint("practice_id", "version"),
        Index(None, "practice_id", "record_id"),
    )

    version: Mapped[int] = mapped_column(BigInteger)
    action: Mapped[str]
    record_type: Mapped[str]
    record_id: Mapped[UuidColumn]
    client_id: Mapped[UuidColumn | None]
    user_id: Mapped[UuidColumn | None]
    submitted_by: Mapped[UuidColumn | None]
    device_id: Mapped[UuidColumn | None]
    sequence: Mapped[int] = mapped_column(BigInteger)
    at: Mapped[datetime]
    received_at: Mapped[datetime]
    status: Mapped[str]
    changes: Mapped[JsonArray]
