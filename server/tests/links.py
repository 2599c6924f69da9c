import re
from datetime import UTC, datetime

from sqlalchemy import update

from pinard.accounts.models import LinkToken
from pinard.accounts.passwords import hash_token


def extract_token(message):
    return re.search(r"#token=([\w-]+)", message.get_content())[1]


def expire_token(context, token):
    with context.sessions.begin() as session:
        session.execute(
            update(LinkToken)
            .where(LinkToken.token_hash == hash_token(token))
            .values(expires_at=datetime.now(UTC))
        )


def get_error(response):
    return response.status_code, response.json()["error"]["code"]
