from datetime import UTC, datetime

from fastapi import APIRouter, Request

from pinard.accounts import password_router, service
from pinard.accounts.authentication import issue_token
from pinard.accounts.dependencies import AnyPrincipal, SessionId
from pinard.accounts.models import AuthSession
from pinard.accounts.passwords import hash_token, verify_password
from pinard.accounts.rate_limit import (
    MAX_FAILURES_PER_ADDRESS,
    MAX_FAILURES_PER_EMAIL,
    begin_attempt,
    get_email_subject,
    mark_attempt_successful,
)
from pinard.accounts.schemas import (
    LoginRequest,
    LoginResponse,
    SelectPracticeRequest,
    SelectPracticeResponse,
)
from pinard.context import Context
from pinard.errors import ApiError, ErrorCode
from pinard.portal.accounts import verify_portal_password
from pinard.practices.models import User
from pinard.sync.batch import open_write_batch

router = APIRouter(prefix="/auth", tags=["accounts"])
router.include_router(password_router.router)


@router.post("/login")
def log_in(body: LoginRequest, request: Request, context: Context) -> LoginResponse:
    attempt_ids = begin_attempt(
        context,
        {
            get_email_subject(body.email): MAX_FAILURES_PER_EMAIL,
            f"address:{request.client and request.client.host}": MAX_FAILURES_PER_ADDRESS,
        },
    )
    with context.sessions.begin() as session:
        account = service.find_account(session, body.email)
    is_valid = verify_password(body.password, account.password_hash if account else None)
    if account is None or not is_valid:
        if verify_portal_password(context, email=body.email, password=body.password):
            raise ApiError(
                ErrorCode.FORBIDDEN, "credentials belong to a portal account", field="portal"
            )
        raise ApiError(ErrorCode.INVALID_CREDENTIALS, "email or password is incorrect")
    mark_attempt_successful(context, attempt_ids)
    with context.sessions.begin() as session:
        practices = service.list_practices(session, account.id)
        login = service.start_session(
            session,
            account_id=account.id,
            device_key_hash=hash_token(body.device_key),
            device_label=body.device_label,
        )
    return LoginResponse(token=issue_token(context.settings, login), practices=practices)


@router.post("/practice")
def select_practice(
    body: SelectPracticeRequest, login_id: SessionId, context: Context
) -> SelectPracticeResponse:
    with context.sessions.begin() as session:
        login = session.get_one(AuthSession, login_id)
        user = session.get(User, (body.practice_id, login.account_id))
    if user is None or user.deactivated_at is not None:
        raise ApiError(ErrorCode.FORBIDDEN, f"not a member of practice_id={body.practice_id}")
    with open_write_batch(context, body.practice_id) as batch:
        auth_session = service.start_practice_session(batch, login)
    return SelectPracticeResponse(
        token=issue_token(context.settings, auth_session),
        user_id=user.id,
        user_name=user.name,
        device_id=str(auth_session.device_id),
    )


@router.post("/logout", status_code=204)
def log_out(principal: AnyPrincipal, context: Context) -> None:
    with context.sessions.begin() as session:
        session.get_one(AuthSession, principal.session_id).ended_at = datetime.now(UTC)
