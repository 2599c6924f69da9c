import asyncio

import pytest

MEGABYTE = 1024 * 1024


async def count_consumed_megabytes(app, method, path, headers):
    """Send an endless body without Content-Length; return the status and the amount read."""
    consumed_megabytes = 0
    messages = []

    async def receive():
        nonlocal consumed_megabytes
        consumed_megabytes += 1
        assert consumed_megabytes < 100
        return {"type": "http.request", "body": b" " * MEGABYTE, "more_body": True}

    async def send(message):
        messages.append(message)

    scope = {
        "type": "http",
        "asgi": {"spec_version": "2.4"},
        "method": method,
        "path": path,
        "query_string": b"",
        "headers": [(name.lower().encode(), value.encode()) for name, value in headers.items()],
    }
    await app(scope, receive, send)
    return messages[0]["status"], consumed_megabytes


@pytest.mark.parametrize(
    ("method", "path", "limit_megabytes"),
    [
        ("POST", "/sync/push", 4),
        ("POST", "/auth/login", 4),
        ("PUT", "/files/00000000-0000-4000-8000-000000000000", 25),
    ],
)
def test_oversized_body_is_refused_at_its_limit(http, device, method, path, limit_megabytes):
    status, consumed_megabytes = asyncio.run(
        count_consumed_megabytes(http.app, method, path, device.headers)
    )

    assert status == 413
    assert consumed_megabytes <= limit_megabytes + 2
