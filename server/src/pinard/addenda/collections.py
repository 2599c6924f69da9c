from collections.abc import Mapping

from pinard.addenda.models import Addendum
from pinard.addenda.schemas import AddendumFields
from pinard.errors import ApiError, ErrorCode
from pinard.roles import CLINICAL_ROLES, Role
from pinard.sync.definition import CollectionDefinition, Document, RecordKey
from pinard.sync.paths import build_document, flatten_document


def define_addenda(targets: Mapping[str, CollectionDefinition]) -> CollectionDefinition:
    """Define the addenda collection over `targets`, the collections that an addendum can name."""

    def authorize(addendum: Document, roles: frozenset[Role]) -> None:
        if addendum["kind"] == "conflict":
            raise ApiError(
                ErrorCode.FORBIDDEN, "only the server writes kind=conflict", field="kind"
            )
        if addendum["recordType"] not in targets:
            raise ApiError(ErrorCode.INVALID_VALUE, "collection is unknown", field="recordType")
        if roles.isdisjoint(targets[addendum["recordType"]].writer_roles):
            raise ApiError(ErrorCode.FORBIDDEN, "the author cannot write the amended record")

    def check_changes(addendum: Document, parents: Mapping[str, Document]) -> None:
        changes = {change["field"]: change.get("value") for change in addendum.get("changes", [])}
        if not changes or addendum["kind"] == "conflict":
            return
        if addendum["kind"] != "correction":
            raise ApiError(ErrorCode.INVALID_VALUE, "requires kind=correction", field="changes")
        target = targets[addendum["recordType"]]
        for path in changes:
            field, separator, _ = path.partition(".")
            if field in target.parent_collections or bool(separator) != (
                field in target.object_fields
            ):
                raise ApiError(ErrorCode.INVALID_VALUE, "path cannot be corrected", field=path)
        target.validate(build_document(flatten_document(target, parents[target.name]) | changes))

    return CollectionDefinition(
        model=Addendum,
        schema=AddendumFields,
        writer_roles=CLINICAL_ROLES,
        is_immutable=True,
        get_dynamic_parents=lambda addendum: [
            RecordKey(addendum["recordType"], addendum["recordId"])
        ],
        authorize=authorize,
        check_parents=check_changes,
    )
