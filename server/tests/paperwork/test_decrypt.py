from io import BytesIO

from pypdf import PdfReader, PdfWriter

from tests.paperwork.factories import BLANK_PDF, get_error_code


def encrypt_pdf(user_password):
    writer = PdfWriter(clone_from=BytesIO(BLANK_PDF))
    writer.encrypt(user_password, "owner password", algorithm="AES-256")
    output = BytesIO()
    writer.write(output)
    return output.getvalue()


def decrypt_template(device, content):
    return device.http.post("/templates/decrypt", content=content, headers=device.headers)


def test_removes_owner_only_protection(http, device):
    file_id = decrypt_template(device, encrypt_pdf("")).json()["id"]

    reader = PdfReader(BytesIO(http.get(f"/files/{file_id}", headers=device.headers).content))
    assert not reader.is_encrypted
    assert reader.pages[0].extract_text().startswith("Consent")


def test_refuses_a_user_password(device):
    assert get_error_code(decrypt_template(device, encrypt_pdf("secret"))) == "password_required"


def test_refuses_a_truncated_file(device):
    assert get_error_code(decrypt_template(device, encrypt_pdf("")[:300])) == "file_unreadable"


def test_requires_an_admin(other_device):
    assert decrypt_template(other_device, encrypt_pdf("")).status_code == 403
