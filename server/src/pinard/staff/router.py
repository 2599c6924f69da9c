from fastapi import APIRouter

from pinard.accounts.dependencies import AdminPrincipal
from pinard.accounts.links import load_link_token
from pinard.accounts.schemas import LinkTokenRequest
from pinard.accounts.service import find_account
from pinard.context import Context
from pinard.practices.models import Practice
from pinard.schemas import RecordId
from pinard.staff import access_events, devices, invitations, members
from pinard.staff.invitations import INVITATION_PURPOSE
from pinard.staff.schemas import (
    AcceptInvitationRequest,
    DevicePatch,
    Invitation,
    InvitationPreview,
    InvitationRequest,
    MemberPatch,
    StaffDevice,
)
from pinard.sync.batch import open_write_batch

router = APIRouter(tags=["staff"])
router.include_router(access_events.router)


@router.get("/staff/invitations")
def list_staff_invitations(principal: AdminPrincipal, context: Context) -> list[Invitation]:
    with context.sessions.begin() as session:
        return invitations.list_invitations(session, principal.practice_id)


@router.post("/staff/invitations", status_code=204)
def invite_staff(body: InvitationRequest, principal: AdminPrincipal, context: Context) -> None:
    with open_write_batch(context, principal.practice_id) as batch:
        invitations.send_invitation(batch, context.settings, body, author=principal.author)


@router.delete("/staff/invitations/{invitation_id}", status_code=204)
def cancel_staff_invitation(
    invitation_id: RecordId, principal: AdminPrincipal, context: Context
) -> None:
    with open_write_batch(context, principal.practice_id) as batch:
        invitations.cancel_invitation(batch, invitation_id, author=principal.author)


@router.post("/auth/invitation/preview")
def preview_staff_invitation(body: LinkTokenRequest, context: Context) -> InvitationPreview:
    with context.sessions.begin() as session:
        link = load_link_token(session, body.token, purpose=INVITATION_PURPOSE)
        return InvitationPreview(
            practice_name=session.get_one(Practice, (link.practice_id, link.practice_id)).name,
            email=link.subject,
            roles=link.details["roles"],
            needs_password=find_account(session, link.subject) is None,
            server_url=context.settings.public_url,
        )


@router.post("/auth/invitation/accept", status_code=204)
def accept_staff_invitation(body: AcceptInvitationRequest, context: Context) -> None:
    with context.sessions.begin() as session:
        link = load_link_token(session, body.token, purpose=INVITATION_PURPOSE)
    with open_write_batch(context, str(link.practice_id)) as batch:
        invitations.accept_invitation(batch, body.token, body.password)


@router.patch("/staff/members/{user_id}", status_code=204)
def update_staff_member(
    user_id: RecordId, body: MemberPatch, principal: AdminPrincipal, context: Context
) -> None:
    with open_write_batch(context, principal.practice_id) as batch:
        members.update_member(batch, user_id, body, author=principal.author)


@router.get("/staff/devices")
def list_staff_devices(principal: AdminPrincipal, context: Context) -> list[StaffDevice]:
    with context.sessions.begin() as session:
        return devices.list_devices(session, principal.practice_id)


@router.patch("/staff/devices/{device_id}", status_code=204)
def rename_staff_device(
    device_id: RecordId, body: DevicePatch, principal: AdminPrincipal, context: Context
) -> None:
    with open_write_batch(context, principal.practice_id) as batch:
        devices.update_device(batch, device_id, {"label": body.label}, author=principal.author)


@router.post("/staff/devices/{device_id}/revoke", status_code=204)
def revoke_staff_device(device_id: RecordId, principal: AdminPrincipal, context: Context) -> None:
    with open_write_batch(context, principal.practice_id) as batch:
        payload = {"revokedAt": batch.received_at}
        devices.update_device(batch, device_id, payload, author=principal.author)
