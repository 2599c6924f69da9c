"""The static pages that emailed links open. They read their token from the URL's fragment."""

from pathlib import Path
from typing import Literal

from fastapi import APIRouter
from fastapi.responses import FileResponse

INVITATION_PAGE_PATH = "/account/invitation"
RESET_PAGE_PATH = "/account/reset-password"
STATIC_DIRECTORY = Path(__file__).parent / "static"
HEADERS = {
    "Cache-Control": "no-cache",
    "Content-Security-Policy": (
        "default-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}

router = APIRouter(include_in_schema=False)


@router.get(INVITATION_PAGE_PATH)
@router.get(RESET_PAGE_PATH)
def get_account_page() -> FileResponse:
    return FileResponse(STATIC_DIRECTORY / "account.html", headers=HEADERS)


@router.get("/account/static/{filename}")
def get_account_asset(filename: Literal["account.css", "account.js", "logo.svg"]) -> FileResponse:
    return FileResponse(STATIC_DIRECTORY / filename, headers=HEADERS)
