"""Serves the client portal's production build."""

from contextlib import suppress
from mimetypes import guess_type
from pathlib import Path

from fastapi import FastAPI
from fastapi.responses import PlainTextResponse, RedirectResponse, Response
from fastapi.staticfiles import StaticFiles
from pydantic_settings import BaseSettings, SettingsConfigDict
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import Scope

from pinard.files.storage import BINARY_CONTENT_TYPE

REPOSITORY_DIRECTORY = Path(__file__).resolve().parents[4]
# React Native for Web sets inline styles, and pdf.js decodes scans with WebAssembly.
CONTENT_SECURITY_POLICY = (
    "default-src 'self'; script-src 'self' 'wasm-unsafe-eval'; style-src 'self' 'unsafe-inline'; "
    "img-src 'self' data: blob:; font-src 'self' data:; object-src 'none'; base-uri 'none'; "
    "form-action 'none'; frame-ancestors 'none'"
)
SECURITY_HEADERS = {
    "Content-Security-Policy": CONTENT_SECURITY_POLICY,
    "Cross-Origin-Opener-Policy": "same-origin",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}
# Vite names the files in this directory by the hash of their content.
HASHED_DIRECTORY = "assets"


class PortalSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    portal_dir: Path = REPOSITORY_DIRECTORY / "dist" / "portal"


class PortalFiles(StaticFiles):
    async def check_config(self) -> None:
        """The build can be absent at startup and appear later."""

    async def get_response(self, path: str, scope: Scope) -> Response:
        if path == "." and not Path(str(self.directory), "index.html").is_file():
            return PlainTextResponse("The client portal is not installed on this server.", 503)
        is_hashed = Path(path).parent.name == HASHED_DIRECTORY
        precompressed = await self.find_precompressed(path, scope) if is_hashed else None
        response = precompressed or await super().get_response(path, scope)
        response.headers.update(SECURITY_HEADERS)
        response.headers["Cache-Control"] = (
            "public, max-age=31536000, immutable" if is_hashed else "no-cache"
        )
        return response

    async def find_precompressed(self, path: str, scope: Scope) -> Response | None:
        """Return the build's Brotli copy of `path`, if it exists and the browser accepts it."""
        encodings = Headers(scope=scope).get("accept-encoding", "").split(",")
        if "br" in map(str.strip, encodings):
            with suppress(HTTPException):
                response = await super().get_response(f"{path}.br", scope)
                response.headers["Content-Type"] = guess_type(path)[0] or BINARY_CONTENT_TYPE
                response.headers["Content-Encoding"] = "br"
                response.headers["Vary"] = "Accept-Encoding"
                return response
        return None


def install_portal(app: FastAPI) -> None:
    """Call after the API's routers, which share the prefix and take precedence."""

    @app.get("/", include_in_schema=False)
    @app.get("/portal", include_in_schema=False)
    async def redirect_to_portal() -> RedirectResponse:
        return RedirectResponse("/portal/")

    directory = PortalSettings().portal_dir
    app.mount("/portal", PortalFiles(directory=directory, html=True, check_dir=False))
