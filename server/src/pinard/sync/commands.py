"""Support for endpoints that a device calls from its outbox."""

from pinard.accounts.authentication import Principal
from pinard.accounts.authorship import load_device_authors, resolve_author
from pinard.errors import ApiError, ErrorCode
from pinard.roles import Role
from pinard.schemas import ApiModel, Instant, RecordId
from pinard.sync.batch import WriteBatch
from pinard.sync.mutation import Author


class CommandRequest(ApiModel):
    """Use `id` as the id of the command's mutation or event, so that a replay writes nothing."""

    id: RecordId
    # The user who queued the command. Default: the caller.
    author_id: RecordId | None = None
    created_at: Instant | None = None


def authorize_command(
    batch: WriteBatch, principal: Principal, command: CommandRequest, allowed_roles: frozenset[Role]
) -> Author:
    """Check the roles of the command's author, and return her for the writes that follow."""
    author = resolve_author(
        load_device_authors(batch.session, principal),
        command.author_id or principal.user_id,
        batch.clamp_time(command.created_at),
    )
    if allowed_roles.isdisjoint(author.roles or ()):
        raise ApiError(
            ErrorCode.FORBIDDEN, f"requires one of roles={sorted(map(str, allowed_roles))}"
        )
    return Author(author.user_id, author.device_id, author.submitted_by)
