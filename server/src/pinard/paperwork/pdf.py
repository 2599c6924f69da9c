"""Reads uploaded PDFs. pypdf raises many exception types for damaged input."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from io import BytesIO

from pypdf import PasswordType, PdfReader, PdfWriter

from pinard.errors import ApiError, ErrorCode

PDF_CONTENT_TYPE = "application/pdf"

# Its warnings quote the content of the file.
logging.getLogger("pypdf").setLevel(logging.CRITICAL)


@contextmanager
def open_pdf(content: bytes) -> Iterator[PdfReader]:
    """Yield a reader, decrypted with the empty password that owner-only protection has."""
    try:
        reader = PdfReader(BytesIO(content))
        if reader.is_encrypted and reader.decrypt("") == PasswordType.NOT_DECRYPTED:
            raise ApiError(ErrorCode.PASSWORD_REQUIRED, "PDF has a user password", field="file")
        yield reader
    except ApiError:
        raise
    except Exception as error:
        message = f"PDF is unreadable: {type(error).__name__}"
        raise ApiError(ErrorCode.FILE_UNREADABLE, message, field="file") from None


def count_pages(content: bytes) -> int:
    with open_pdf(content) as reader:
        return len(reader.pages)


def decrypt_pdf(content: bytes) -> bytes:
    output = BytesIO()
    with open_pdf(content) as reader:
        PdfWriter(clone_from=reader).write(output)
    return output.getvalue()
