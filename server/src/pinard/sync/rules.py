"""The decision table for one mutation (docs/sync.md). Raises before it changes any state."""

from dataclasses import dataclass, field, replace

from pinard.errors import ApiError, ErrorCode
from pinard.sync.batch import WriteBatch
from pinard.sync.conflict_addenda import build_conflict_addendum, build_unseen_edit_addenda
from pinard.sync.definition import CollectionDefinition, Document
from pinard.sync.merge import is_concurrent, is_superseded, merge_fields
from pinard.sync.mutation import Mutation, RecordState, WriteStamp
from pinard.sync.paths import (
    PathValues,
    build_change,
    build_document,
    diff_values,
    flatten_document,
    flatten_patch,
)
from pinard.sync.relations import check_no_live_children, find_sign_off_stamp, load_parents


@dataclass(slots=True)
class Decision:
    action: str
    state: RecordState
    changes: list[Document]
    has_conflict: bool = False
    addenda: list[Mutation] = field(default_factory=list)


class MutationRules:
    def __init__(
        self, batch: WriteBatch, definition: CollectionDefinition, mutation: Mutation
    ) -> None:
        self.batch = batch
        self.definition = definition
        self.mutation = mutation
        self.write = WriteStamp(
            batch.version + 1,
            mutation.author.device_id,
            mutation.sequence,
            batch.clamp_time(mutation.created_at),
        )
        stored_state = batch.get_record(mutation.key)
        self.exists = stored_state is not None
        self.state = stored_state or RecordState({}, self.write.at, mutation.author.user_id)
        self.current = flatten_document(definition, self.state.document)

    def decide(self) -> Decision:
        mutation = self.mutation
        if not self.exists and (not mutation.is_new or mutation.op == "delete"):
            raise ApiError(ErrorCode.MISSING_REFERENCE, f"id={mutation.record_id} is unknown")
        if self.exists and self.definition.is_immutable:
            raise ApiError(ErrorCode.RECORD_LOCKED, f"{self.definition.name} is immutable")
        if sign_off := find_sign_off_stamp(self.batch, self.definition, self.state):
            return self.decide_for_signed_record(sign_off)
        if mutation.op == "delete":
            return self.decide_delete()
        if mutation.is_sign_off or mutation.is_recreation:
            return self.decide_replacement()
        if self.state.deleted_at is not None:
            return self.audit_only(has_conflict=self.is_concurrent(self.state.stamps["deletedAt"]))
        return self.decide_merge()

    def decide_for_signed_record(self, sign_off: WriteStamp) -> Decision:
        mutation = self.mutation
        if sign_off.version <= mutation.base_version:
            raise ApiError(ErrorCode.RECORD_LOCKED, f"id={mutation.record_id} is signed off")
        if self.is_superseded(sign_off):
            return self.audit_only(has_conflict=False)
        decision = self.audit_only(has_conflict=True)
        decision.has_conflict = bool(decision.changes)
        if mutation.op == "upsert" and decision.changes:
            decision.addenda.append(
                build_conflict_addendum(
                    source_id=mutation.id,
                    key=mutation.key,
                    author=mutation.author,
                    at=self.write.at,
                    values={change["field"]: change["newValue"] for change in decision.changes},
                )
            )
        return decision

    def decide_delete(self) -> Decision:
        stamps = self.state.stamps
        if self.state.deleted_at is not None or self.is_superseded(*stamps.values()):
            return self.audit_only(has_conflict=False)
        self.authorize_document(self.state.document)
        check_no_live_children(self.batch, self.mutation.key)
        return Decision(
            "delete",
            replace(
                self.state, deleted_at=self.write.at, stamps=stamps | {"deletedAt": self.write}
            ),
            [build_change("deletedAt", None, self.write.at, applied=True)],
            self.is_concurrent(*stamps.values()),
        )

    def decide_replacement(self) -> Decision:
        """A sign-off or a re-creation: the payload becomes the whole record."""
        mutation, old_state = self.mutation, self.state
        deletion = old_state.stamps.get("deletedAt")
        if deletion and self.is_superseded(deletion):
            return self.audit_only(has_conflict=False)
        if not mutation.is_sign_off and self.is_superseded(*old_state.stamps.values()):
            # A retried re-creation must not erase the device's own later edits.
            return self.decide_merge()
        document, incoming = self.validate_payload()
        state = replace(
            old_state,
            document=document,
            deleted_at=None,
            stamps=old_state.stamps | dict.fromkeys([*incoming, "deletedAt"], self.write),
        )
        decision = Decision("create", state, diff_values(self.current, incoming, applied=True))
        if old_state.deleted_at is not None:
            decision.changes.append(
                build_change("deletedAt", old_state.deleted_at, None, applied=True)
            )
        if not mutation.is_sign_off:
            state.created_at, state.created_by = self.write.at, mutation.author.user_id
            decision.has_conflict = self.is_concurrent(*old_state.stamps.values())
            return decision

        state.signed_at, state.signed_by = self.write.at, mutation.author.user_id
        state.stamps["signedOff"] = self.write
        decision.action = "signOff"
        decision.changes.append(build_change("signedOff", False, True, applied=True))
        if old_state.version > mutation.base_version:
            decision.addenda += build_unseen_edit_addenda(
                self.batch, self.definition, mutation, incoming
            )
        decision.has_conflict = bool(decision.addenda) or (
            old_state.deleted_at is not None and self.is_concurrent(old_state.stamps["deletedAt"])
        )
        return decision

    def decide_merge(self) -> Decision:
        document, incoming = self.validate_payload()
        merge = merge_fields(
            definition=self.definition,
            current=self.current,
            stamps=self.state.stamps,
            incoming=incoming,
            write=self.write,
            base_version=self.mutation.base_version,
        )
        if len(merge.winning_values) < len(incoming) or self.mutation.is_recreation:
            document = self.definition.validate(build_document(self.current | merge.winning_values))
        stamps = self.state.stamps | dict.fromkeys(merge.winning_values, self.write)
        return Decision(
            "update" if self.exists else "create",
            replace(self.state, document=document, stamps=stamps),
            merge.changes,
            merge.has_conflict,
        )

    def audit_only(self, *, has_conflict: bool) -> Decision:
        """Keep the record as it is and audit the mutation's values as not applied."""
        if self.mutation.op == "delete":
            change = build_change("deletedAt", self.state.deleted_at, self.write.at, applied=False)
            return Decision("delete", self.state, [change], has_conflict)
        _, incoming = self.validate_payload()
        changes = diff_values(self.current, incoming, applied=False)
        return Decision("update", self.state, changes, has_conflict)

    def validate_payload(self) -> tuple[Document, PathValues]:
        """Return the document as if the whole payload won, and the normalized written paths."""
        definition, mutation = self.definition, self.mutation
        patch = dict(mutation.payload)
        if patch.pop("deletedAt", None) is not None:
            raise ApiError(ErrorCode.INVALID_VALUE, "deletedAt must be null", field="deletedAt")
        if definition.is_signable and not isinstance(patch.pop("signedOff", False), bool):
            raise ApiError(ErrorCode.INVALID_VALUE, "expected a boolean", field="signedOff")

        base = self.current
        is_replacement = mutation.is_sign_off or mutation.is_recreation
        if is_replacement:
            base = {path: base[path] for path in base if path in definition.server_fields}
        written = flatten_patch(definition, patch, base)
        document = definition.validate(build_document(base | written))
        self.authorize_document(document)
        load_parents(self.batch, definition, document)

        values = flatten_document(definition, document)
        # Defaults count as written when they change.
        current = self.current
        paths = [*written, *[path for path, value in values.items() if value != current.get(path)]]
        if is_replacement:
            paths += current
        for group in definition.atomic_groups:
            if not set(group).isdisjoint(paths):
                paths += group
        return document, {
            path: values.get(path) for path in paths if path not in definition.derived_fields
        }

    def authorize_document(self, document: Document) -> None:
        roles = self.mutation.author.roles
        if roles is not None and self.definition.authorize:
            self.definition.authorize(document, roles)

    def is_concurrent(self, *stamps: WriteStamp) -> bool:
        return is_concurrent(stamps, self.write, self.mutation.base_version)

    def is_superseded(self, *stamps: WriteStamp) -> bool:
        return is_superseded(stamps, self.write, self.mutation.base_version)
