from email.message import EmailMessage
from email.policy import SMTP

from pinard.identifiers import create_id


def build_email(sender="ada@example.com", body="Hello", **headers):
    """Underscores in the names of `headers` become hyphens."""
    message = EmailMessage(policy=SMTP.clone(max_line_length=900))
    defaults = {"From": sender, "Subject": "Question", "Message_ID": f"<{create_id()}@example.com>"}
    for name, value in (defaults | headers).items():
        if value is not None:
            message[name.replace("_", "-")] = value
    message.set_content(body)
    return message
