"""Test logins and the practices that they belong to."""

from functools import cache

from sqlalchemy.orm import Session

from dev.seed.billing import seed_billing
from dev.seed.clients import seed_clients
from dev.seed.files import seed_files
from dev.seed.history import seed_history
from dev.seed.labor import seed_labor
from dev.seed.labs import seed_labs
from dev.seed.messaging import seed_messaging
from dev.seed.paperwork import seed_paperwork
from dev.seed.reminders import seed_reminders
from dev.seed.staff import seed_staff
from dev.seed.writer import TIMEZONE, SeedWriter
from pinard.accounts.models import Account
from pinard.accounts.passwords import hash_password
from pinard.accounts.service import find_account
from pinard.context import AppContext
from pinard.identifiers import create_id
from pinard.practices.service import add_user, create_practice
from pinard.roles import Role
from pinard.schemas import ApiModel
from pinard.sync.batch import WriteBatch
from pinard.sync.mutation import Author

PASSWORD = "pinard-dev-password"
OWNER = ("rosa", "Rosa Mendel")
STAFF = {
    Role.PROVIDER: ("kim", "Kim Dawson"),
    Role.ASSISTANT: ("ana", "Ana Silva"),
    Role.ADMIN: ("bea", "Bea Novak"),
}
SEED_STEPS = (
    seed_clients,
    seed_labor,
    seed_history,
    seed_files,
    seed_paperwork,
    seed_messaging,
    seed_reminders,
    seed_labs,
    seed_billing,
    seed_staff,
)

get_password_hash = cache(lambda: hash_password(PASSWORD))


class SeededPractice(ApiModel):
    id: str
    name: str
    password: str
    # Keys: owner, provider, assistant, admin.
    emails: dict[str, str]


def get_or_create_account(session: Session, login: tuple[str, str], email_tag: str) -> Account:
    email = f"{login[0]}{email_tag}@example.com"
    account = find_account(session, email)
    if account is None:
        account = Account(
            id=create_id(), name=login[1], email=email, password_hash=get_password_hash()
        )
        session.add(account)
    return account


def seed_practice(context: AppContext, *, email_tag: str, is_populated: bool) -> SeededPractice:
    name = "Riverbend Midwifery" if is_populated else "New Leaf Midwifery"
    with context.sessions.begin() as session:
        owner = get_or_create_account(session, OWNER, email_tag)
        practice_id = create_practice(session, name=name, timezone=TIMEZONE, owner=owner)
        batch = WriteBatch(session, practice_id)
        accounts = {"owner": owner}
        for role, login in STAFF.items():
            accounts[role] = get_or_create_account(session, login, email_tag)
            add_user(batch, account=accounts[role], roles=[role])
        if is_populated:
            populate_practice(
                context, batch, owner_id=owner.id, colleague_id=accounts[Role.PROVIDER].id
            )
        batch.flush()
    emails = {key: account.email for key, account in accounts.items()}
    return SeededPractice(id=practice_id, name=name, password=PASSWORD, emails=emails)


def populate_practice(
    context: AppContext, batch: WriteBatch, *, owner_id: str, colleague_id: str
) -> None:
    writer = SeedWriter(
        context, batch, Author(owner_id, create_id()), Author(colleague_id, create_id())
    )
    writer.save("devices", {"label": "Clinic iPad"}, record_id=writer.owner.device_id)
    writer.save("devices", {"label": "Birth bag tablet"}, record_id=writer.colleague.device_id)
    address = {"street": "410 River Road", "city": "Olympia", "state": "WA", "postalCode": "98501"}
    writer.save(
        "practices",
        {"address": address, "onCallPhone": "(360) 555-0100"},
        record_id=batch.practice_id,
    )
    for seed_step in SEED_STEPS:
        seed_step(writer)


def seed_dev_practices(context: AppContext) -> None:
    """Create one populated and one empty practice, unless the database is already seeded."""
    with context.sessions() as session:
        if find_account(session, f"{OWNER[0]}@example.com"):
            return
    seed_practice(context, email_tag="", is_populated=True)
    seed_practice(context, email_tag="", is_populated=False)
