import errno
import os
from hashlib import sha256

import pytest

from pinard.errors import ApiError, ErrorCode
from pinard.files.schemas import MAX_FILE_BYTES
from pinard.files.storage import get_existing_path, get_file, store_file
from pinard.identifiers import create_id
from tests.devices import sign_in_device

CONTENT = b"%PDF-1.7 consent"


@pytest.fixture
def file_id():
    return create_id()


def upload_file(device, file_id, content=CONTENT, content_type="application/pdf", **params):
    headers = device.headers | {"Content-Type": content_type}
    return device.http.put(f"/files/{file_id}", content=content, headers=headers, params=params)


def download_file(device, file_id):
    return device.http.get(f"/files/{file_id}", headers=device.headers)


def list_stored_paths(settings, practice):
    return [path for path in (settings.file_storage_dir / practice.id).rglob("*") if path.is_file()]


def test_upload_returns_hash_and_size(device, file_id):
    assert upload_file(device, file_id).json() == {
        "id": file_id,
        "sha256": sha256(CONTENT).hexdigest(),
        "sizeBytes": len(CONTENT),
    }


def test_another_device_downloads_the_upload(device, other_device, file_id):
    upload_file(device, file_id)
    response = download_file(other_device, file_id)
    assert (response.content, response.headers["content-type"]) == (CONTENT, "application/pdf")


def test_multipart_upload_stores_the_file_field(device, file_id):
    files = {"file": ("scan.pdf", CONTENT, "application/pdf")}
    device.http.put(f"/files/{file_id}", files=files, headers=device.headers)
    assert download_file(device, file_id).content == CONTENT


def test_multipart_upload_without_file_field_is_refused(device, file_id):
    files = {"other": ("scan.pdf", CONTENT)}
    response = device.http.put(f"/files/{file_id}", files=files, headers=device.headers)
    assert response.json()["error"]["code"] == "required"


def test_repeated_upload_succeeds(device, file_id):
    upload_file(device, file_id)
    assert upload_file(device, file_id).status_code == 200


def test_different_content_conflicts_and_keeps_the_original(device, file_id):
    upload_file(device, file_id)
    assert upload_file(device, file_id, b"other").status_code == 409
    assert download_file(device, file_id).content == CONTENT


def test_repeated_upload_cannot_change_the_owner(device, file_id):
    upload_file(device, file_id, clientId=create_id())
    assert upload_file(device, file_id, clientId=create_id()).status_code == 409


def test_repeated_upload_restores_missing_content(device, settings, practice, file_id):
    upload_file(device, file_id)
    list_stored_paths(settings, practice)[0].unlink()
    assert download_file(device, file_id).status_code == 404
    upload_file(device, file_id)
    assert download_file(device, file_id).content == CONTENT


def test_file_of_the_maximum_size_is_accepted(device, file_id):
    assert upload_file(device, file_id, bytes(MAX_FILE_BYTES)).status_code == 200


def test_oversized_upload_leaves_nothing(device, settings, practice, file_id):
    response = upload_file(device, file_id, bytes(MAX_FILE_BYTES + 1))
    assert (response.status_code, list_stored_paths(settings, practice)) == (413, [])


def test_empty_upload_is_refused(device, file_id):
    assert upload_file(device, file_id, b"").json()["error"]["code"] == "file_unreadable"


def test_full_disk_gives_storage_full(device, settings, practice, file_id, monkeypatch):
    def raise_disk_full(_):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(os, "fsync", raise_disk_full)
    response = upload_file(device, file_id)
    assert (response.status_code, response.json()["error"]["code"]) == (507, "storage_full")
    assert list_stored_paths(settings, practice) == []


def test_html_is_served_as_binary(device, file_id):
    upload_file(device, file_id, b"<p>text</p>", "text/html")
    assert download_file(device, file_id).headers["content-type"] == "application/octet-stream"


def test_another_practice_gets_404(http, device, create_practice, file_id):
    upload_file(device, file_id)
    outsider = sign_in_device(http, create_practice(), "owner")
    assert download_file(outsider, file_id).status_code == 404


@pytest.mark.parametrize("method", ["GET", "PUT"])
def test_request_without_token_gets_401(http, file_id, method):
    assert http.request(method, f"/files/{file_id}").status_code == 401


def test_lookup_for_a_client_excludes_files_of_others(context, device, practice, file_id):
    upload_file(device, file_id, clientId=create_id())
    with context.sessions() as session, pytest.raises(ApiError) as raised:
        get_file(session, practice_id=practice.id, file_id=file_id, client_id=create_id())
    assert raised.value.code is ErrorCode.NOT_FOUND


def test_stored_bytes_read_back(context, settings, practice, file_id):
    with context.sessions.begin() as session:
        file = store_file(
            session,
            settings,
            practice_id=practice.id,
            file_id=file_id,
            content=CONTENT,
            content_type="application/pdf",
        )
    assert get_existing_path(settings, file).read_bytes() == CONTENT
