import subprocess
import time
from contextlib import contextmanager

import pytest
from fastapi.testclient import TestClient
from psycopg import sql
from redis import Redis
from sqlalchemy import make_url

from dev.databases import connect_to_maintenance_database
from pinard.app import create_app
from pinard.identifiers import create_id
from tests.devices import sign_in_device

CLIENT = {"type": "prenatal", "lastName": "Lane"}


@contextmanager
def interrupt_database(database_url):
    """Drop every connection and refuse new ones, as PostgreSQL does while it restarts."""
    name = make_url(database_url).database
    statement = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
    with connect_to_maintenance_database(database_url) as connection:
        connection.execute(statement.format(sql.Identifier(name), sql.SQL("false")))
        try:
            connection.execute(
                "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = %s",
                [name],
            )
            yield
        finally:
            connection.execute(statement.format(sql.Identifier(name), sql.SQL("true")))


def wait_until(is_done, timeout_seconds=30):
    deadline = time.monotonic() + timeout_seconds
    while not is_done():
        assert time.monotonic() < deadline
        time.sleep(0.05)


@pytest.fixture
def redis_socket(tmp_path_factory):
    return tmp_path_factory.mktemp("redis") / "socket"


@pytest.fixture
def device_without_redis(settings, practice, redis_socket):
    app = create_app(settings.model_copy(update={"redis_url": f"unix://{redis_socket}"}))
    with TestClient(app) as http:
        yield sign_in_device(http, practice, "owner")


@contextmanager
def run_redis(redis_socket):
    arguments = ["redis-server", "--port", "0", "--unixsocket", redis_socket, "--save", ""]
    with subprocess.Popen(arguments, stdout=subprocess.DEVNULL) as process:
        try:
            wait_until(redis_socket.exists)
            with Redis(unix_socket_path=str(redis_socket)) as redis:
                yield redis
        finally:
            process.terminate()


def test_push_during_a_database_restart_gets_503_and_applies_afterwards(http, settings, device):
    item = device.build_item("clients", create_id(), CLIENT, isNew=True)

    with interrupt_database(settings.database_url):
        response = http.post("/sync/push", json={"items": [item]}, headers=device.headers)

    assert (response.status_code, response.json()["error"]["code"]) == (503, "database_unavailable")
    assert device.push(item)[0]["status"] == "applied"


def test_health_is_503_without_the_database(http, settings):
    with interrupt_database(settings.database_url):
        assert http.get("/health").status_code == 503


def test_health_reports_redis_without_failing(device_without_redis):
    response = device_without_redis.http.get("/health")

    assert (response.status_code, response.json()["redis"]) == (200, "unavailable")


def test_sync_works_without_redis(device_without_redis):
    client_id = device_without_redis.create("clients", CLIENT)

    assert device_without_redis.get_record("clients", client_id)["lastName"] == "Lane"


def test_live_updates_resume_when_an_empty_redis_returns(device_without_redis, redis_socket):
    device = device_without_redis
    with device.http.websocket_connect("/ws") as socket, run_redis(redis_socket) as redis:
        socket.send_json({"token": device.token})
        version = socket.receive_json()["version"]
        wait_until(redis.pubsub_channels)

        device.create("clients", CLIENT)

        assert socket.receive_json()["version"] == version + 1
