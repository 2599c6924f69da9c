import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text

from pinard.app import create_app
from pinard.mail.models import MailFailure
from pinard.mail.smtp import DeliveryError
from pinard.mail.tasks import send_due_mail
from tests.devices import log_in, sign_in_device
from tests.links import expire_token, extract_token, get_error
from tests.portal_clients import sign_in_client

PASSWORD = "a new long password"


def post_invitation(device, email, roles=("assistant",)):
    body = {"name": "Noor Haddad", "email": email, "roles": roles}
    return device.http.post("/staff/invitations", json=body, headers=device.headers)


def list_invitations(device):
    return device.http.get("/staff/invitations", headers=device.headers).json()


def accept(http, token, password=PASSWORD):
    return http.post("/auth/invitation/accept", json={"token": token, "password": password})


@pytest.fixture
def invite(device, read_mail):
    def send(email, **options):
        assert post_invitation(device, email, **options).status_code == 204
        return extract_token(read_mail(email.lower())[-1])

    return send


def test_invitee_signs_in_with_the_invited_roles(http, practice, invite, new_email):
    accept(http, invite(new_email.upper()))

    assert log_in(http, new_email, PASSWORD).json()["practices"] == [
        {"id": practice.id, "name": practice.name, "roles": ["assistant"]}
    ]


def test_invitee_is_no_member_before_accepting(device, invite, new_email):
    invite(new_email)

    assert new_email not in [user["email"] for user in device.pull("users")]


def test_existing_account_joins_and_keeps_its_password(http, invite, create_practice):
    other_practice = create_practice()
    email = other_practice.emails["owner"]

    accept(http, invite(email), PASSWORD)

    assert log_in(http, email, PASSWORD).status_code == 401
    assert len(log_in(http, email, other_practice.password).json()["practices"]) == 2


def test_preview_asks_an_existing_account_for_no_password(http, invite, create_practice):
    token = invite(create_practice().emails["owner"])

    preview = http.post("/auth/invitation/preview", json={"token": token}).json()

    assert preview["needsPassword"] is False


def test_deactivated_member_returns_with_only_the_invited_roles(http, practice, device, invite):
    admin = sign_in_device(http, practice, "admin")
    http.patch(f"/staff/members/{admin.user_id}", json={"isActive": False}, headers=device.headers)

    accept(http, invite(practice.emails["admin"]), None)

    user = device.get_record("users", admin.user_id)
    assert (user["roles"], user["deactivatedAt"]) == (["assistant"], None)


def test_portal_client_of_the_practice_can_join_its_staff(
    http, context, practice, client_id, invite
):
    email = sign_in_client(context, practice.id, client_id).email

    accept(http, invite(email))

    assert log_in(http, email, PASSWORD).json()["practices"][0]["roles"] == ["assistant"]


def test_used_link_is_refused(http, invite, new_email):
    token = invite(new_email)
    accept(http, token)

    assert get_error(accept(http, token, "another long password")) == (422, "link_invalid")


def test_expired_link_is_refused(http, context, invite, new_email):
    token = invite(new_email)
    expire_token(context, token)

    assert get_error(accept(http, token)) == (410, "link_expired")


def test_new_invitation_replaces_the_earlier_link(http, invite, new_email):
    first_token = invite(new_email)
    invite(new_email)

    assert get_error(accept(http, first_token)) == (422, "link_invalid")


def test_cancelled_link_is_refused(http, device, invite, new_email):
    token = invite(new_email)
    [invitation] = list_invitations(device)

    http.delete(f"/staff/invitations/{invitation['id']}", headers=device.headers)

    assert get_error(accept(http, token)) == (422, "link_invalid")


def test_other_practice_cannot_cancel(http, device, invite, new_email, create_practice):
    invite(new_email)
    [invitation] = list_invitations(device)
    outsider = sign_in_device(http, create_practice(), "owner")

    response = http.delete(f"/staff/invitations/{invitation['id']}", headers=outsider.headers)

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("password", [None, "short"])
def test_refused_password_leaves_the_link_usable(http, invite, new_email, password):
    token = invite(new_email)

    assert accept(http, token, password).json()["error"]["field"] == "password"
    assert accept(http, token).status_code == 204


def test_invitation_token_cannot_reset_a_password(http, invite, create_practice):
    token = invite(create_practice().emails["owner"])

    response = http.post("/auth/reset-password", json={"token": token, "password": PASSWORD})

    assert get_error(response) == (422, "link_invalid")


def test_database_holds_no_token_once_the_mail_is_sent(context, invite, new_email):
    token = invite(new_email)

    with context.sessions() as session:
        rows = session.scalars(
            text("SELECT l::text FROM link_tokens l UNION ALL SELECT m::text FROM outgoing_mail m")
        ).all()

    assert [row for row in rows if token in row] == []


def test_active_staff_cannot_be_invited(practice, device):
    assert get_error(post_invitation(device, practice.emails["admin"])) == (409, "already_exists")


@pytest.mark.parametrize("email", ["noor", "a@example.com, b@example.com", "a@example.com\nBcc: b"])
def test_malformed_address_is_refused(device, email):
    assert post_invitation(device, email).json()["error"]["field"] == "email"


@pytest.mark.parametrize("roles", [[], ["client"]])
def test_invitation_needs_staff_roles(device, new_email, roles):
    assert post_invitation(device, new_email, roles).status_code == 422


def test_list_shows_a_refused_mail(context, device, new_email):
    def refuse(*_):
        raise DeliveryError(MailFailure.RECIPIENT_REFUSED, "code=550", is_permanent=True)

    post_invitation(device, new_email)
    send_due_mail(context, gateway=refuse)

    [invitation] = list_invitations(device)
    assert (invitation["mailStatus"], invitation["mailFailure"]) == ("failed", "recipient_refused")


def test_invitation_without_smtp_is_refused_and_not_stored(settings, practice, new_email):
    with TestClient(create_app(settings.model_copy(update={"smtp_url": None}))) as http:
        device = sign_in_device(http, practice, "owner")

        assert get_error(post_invitation(device, new_email)) == (409, "not_configured")
        assert list_invitations(device) == []
