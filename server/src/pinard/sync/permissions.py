"""Which authors may make which mutations."""

from pinard.errors import ApiError, ErrorCode
from pinard.roles import Role
from pinard.sync.definition import CollectionDefinition
from pinard.sync.mutation import Mutation

SERVER_OWNED_FIELDS = frozenset({"id", "version", "createdAt", "createdBy", "signedAt", "signedBy"})


def authorize_mutation(definition: CollectionDefinition, mutation: Mutation) -> None:
    roles = mutation.author.roles
    if roles is None:
        return
    if roles.isdisjoint(definition.writer_roles):
        raise ApiError(
            ErrorCode.FORBIDDEN, f"roles={sorted(map(str, roles))} cannot write {definition.name}"
        )
    if mutation.is_sign_off and Role.PROVIDER not in roles:
        raise ApiError(ErrorCode.FORBIDDEN, "sign-off requires role=provider", field="signedOff")
    if mutation.op == "delete" and not definition.is_deletable:
        raise ApiError(ErrorCode.RECORD_LOCKED, f"{definition.name} cannot be deleted")
    for field in mutation.payload:
        if field in SERVER_OWNED_FIELDS or field in definition.server_fields:
            raise ApiError(ErrorCode.FORBIDDEN, "only the server sets this field", field=field)
        if roles.isdisjoint(definition.field_roles.get(field, definition.writer_roles)):
            raise ApiError(
                ErrorCode.FORBIDDEN, "the author's roles exclude this field", field=field
            )
