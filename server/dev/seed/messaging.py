"""Invented conversations. None is urgent and unanswered, which would page the test logins."""

from dev.seed.writer import SeedWriter
from pinard.messaging.review import file_review_item
from pinard.sync.definition import Document, RecordKey
from pinard.sync.mutation import SERVER_AUTHOR

DAY = 24 * 60
# By client: minutes ago, direction and text. The client's last message is unread if it is newest.
CHATS = {
    "Marisol Reyes": (
        (3 * DAY + 40, "in", "Is it okay to take Tums every night? The heartburn keeps me up."),
        (
            3 * DAY,
            "out",
            "Yes, up to the dose on the label. Take it two hours apart from your iron.",
        ),
        (3 * DAY - 12, "in", "Thank you! I'll try that tonight."),
        (DAY + 90, "out", "How is the heartburn? We can talk about other options on Thursday."),
        (55, "in", "Much better. Could we move Thursday to the afternoon? My shift changed."),
    ),
    "Priya Raman": (
        (
            2 * DAY + 30,
            "out",
            "The birth pool is ready to pick up at the clinic whenever it suits.",
        ),
        (2 * DAY, "in", "Wonderful. Arjun will come by on Saturday morning."),
        (2 * DAY - 20, "out", "Perfect. Remember the hose adapter for your kitchen tap."),
    ),
    "Hannah Yoder": ((200, "in", "I felt the baby move for the first time last night!"),),
}


def seed_messaging(writer: SeedWriter) -> None:
    for name, chat in CHATS.items():
        for index, (minutes_ago, direction, body) in enumerate(chat):
            values: Document = {"channel": "chat", "direction": direction, "body": body}
            if direction == "out":
                values["seenAt"] = writer.get_instant(minutes_ago=minutes_ago - 5)
            elif index < len(chat) - 1:
                values["isRead"] = True
            save_message(writer, name, minutes_ago, values)
    seed_answered_urgent_message(writer)
    seed_emails(writer)


def save_message(writer: SeedWriter, name: str | None, minutes_ago: int, values: Document) -> str:
    at = writer.get_instant(minutes_ago=minutes_ago)
    return writer.save(
        "messages",
        values | {"clientId": name and writer.client_ids[name], "at": at},
        author=writer.owner if values["direction"] == "out" else SERVER_AUTHOR,
        at=at,
    )


def seed_answered_urgent_message(writer: SeedWriter) -> None:
    question = {
        "channel": "chat",
        "direction": "in",
        "body": "The baby has hardly moved since dinner and I'm worried.",
        "urgent": True,
        "isRead": True,
        "respondedAt": writer.get_instant(minutes_ago=5 * DAY - 1),
        "respondedBy": writer.owner.user_id,
    }
    answer = {
        "channel": "chat",
        "direction": "out",
        "body": "Calling you now. Please keep your phone close.",
        "seenAt": writer.get_instant(minutes_ago=5 * DAY - 3),
    }
    save_message(writer, "Noor Haddad", 5 * DAY, question)
    save_message(writer, "Noor Haddad", 5 * DAY - 2, answer)


def seed_emails(writer: SeedWriter) -> None:
    client = writer.batch.get_record(RecordKey("clients", writer.client_ids["Marisol Reyes"]))
    thread = {"channel": "email", "emailAddress": client and client.document["email"]}
    handout = {
        "direction": "out",
        "subject": "Class dates",
        "body": "Hi Marisol,\n\nThe next childbirth class meets on Tuesdays at 6 pm.\n\nRosa",
        "emailStatus": "sent",
    }
    reply = {
        "direction": "in",
        "subject": "Re: Class dates",
        "body": "Tuesdays work for us. Please put us down for two.",
        "isRead": True,
    }
    save_message(writer, "Marisol Reyes", 9 * DAY, thread | handout)
    save_message(writer, "Marisol Reyes", 8 * DAY, thread | reply)
    unmatched = {
        "channel": "email",
        "direction": "in",
        "emailAddress": "i.carter@work.example.com",
        "subject": "Letter for my employer",
        "body": "Hello,\n\nI'm writing from my work address. HR has asked for a letter that "
        "confirms my due date. Could you send one this week?\n\nThank you,\nImani",
    }
    message_id = save_message(writer, None, 130, unmatched)
    file_review_item(
        writer.batch,
        kind="email",
        key=message_id,
        cause="unknownSender",
        summary=f"{unmatched['subject']} · {unmatched['emailAddress']}",
        source_id=message_id,
    )
