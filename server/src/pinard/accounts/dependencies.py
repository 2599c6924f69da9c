"""Request dependencies that authenticate the caller and check her roles."""

from collections.abc import Awaitable, Callable
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from pinard.accounts.authentication import Principal, authenticate_token, check_token
from pinard.context import Context
from pinard.errors import ApiError, ErrorCode
from pinard.roles import ADMIN_ROLES, STAFF_ROLES, Role

BEARER_SCHEME = HTTPBearer(auto_error=False)


async def get_bearer_token(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(BEARER_SCHEME)],
) -> str:
    if credentials is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "Authorization header has no bearer token")
    return credentials.credentials


BearerToken = Annotated[str, Depends(get_bearer_token)]


async def get_session_id(token: BearerToken, context: Context) -> str:
    return str((await check_token(context, token)).id)


# A live session, which need not have selected a practice.
SessionId = Annotated[str, Depends(get_session_id)]


def require_roles(allowed_roles: frozenset[Role]) -> Callable[..., Awaitable[Principal]]:
    async def get_principal(token: BearerToken, context: Context) -> Principal:
        principal = await authenticate_token(context, token)
        if principal.roles.isdisjoint(allowed_roles):
            raise ApiError(
                ErrorCode.FORBIDDEN, f"requires one of roles={sorted(map(str, allowed_roles))}"
            )
        return principal

    return get_principal


AnyPrincipal = Annotated[Principal, Depends(require_roles(frozenset(Role)))]
StaffPrincipal = Annotated[Principal, Depends(require_roles(STAFF_ROLES))]
AdminPrincipal = Annotated[Principal, Depends(require_roles(ADMIN_ROLES))]
