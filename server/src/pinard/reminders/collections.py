from pinard.reminders.models import Reminder
from pinard.reminders.schemas import ReminderFields
from pinard.roles import STAFF_ROLES
from pinard.sync.definition import CollectionDefinition

REMINDERS = CollectionDefinition(
    model=Reminder,
    schema=ReminderFields,
    writer_roles=STAFF_ROLES,
    atomic_groups=(("done", "doneAt", "resolution"), ("dueAt", "isRescheduled")),
)

REMINDERS_COLLECTIONS = (REMINDERS,)
