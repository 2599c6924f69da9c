import pytest
from fastapi.testclient import TestClient

from pinard.app import create_app


@pytest.fixture
def portal_directory(tmp_path, monkeypatch):
    monkeypatch.setenv("PORTAL_DIR", str(tmp_path / "portal"))
    return tmp_path / "portal"


@pytest.fixture
def server(settings, portal_directory):
    with TestClient(create_app(settings)) as client:
        yield client


@pytest.fixture
def built_server(server, portal_directory):
    (portal_directory / "assets").mkdir(parents=True)
    (portal_directory / "index.html").write_text("<title>Client portal</title>")
    (portal_directory / "assets" / "index-a1b2.js").write_text("")
    return server


def test_missing_build_leaves_the_api_working(server):
    assert server.get("/portal/").status_code == 503
    assert server.get("/health").status_code == 200


def test_root_redirects_to_the_portal(built_server):
    assert "Client portal" in built_server.get("/").text


def test_page_is_revalidated(built_server):
    assert built_server.get("/portal/").headers["cache-control"] == "no-cache"


def test_page_cannot_be_framed(built_server):
    policy = built_server.get("/portal/").headers["content-security-policy"]

    assert "frame-ancestors 'none'" in policy


def test_hashed_asset_is_immutable(built_server):
    assert "immutable" in built_server.get("/portal/assets/index-a1b2.js").headers["cache-control"]


def test_unknown_path_has_the_api_error_shape(built_server):
    assert built_server.get("/portal/unknown").json()["error"]["code"] == "not_found"


@pytest.fixture
def precompressed_url(built_server, portal_directory):
    (portal_directory / "assets" / "index-a1b2.js.br").write_bytes(b"\x3b")
    return "/portal/assets/index-a1b2.js"


def test_asset_is_sent_precompressed_under_its_own_type(built_server, precompressed_url):
    headers = built_server.head(precompressed_url, headers={"Accept-Encoding": "gzip, br"}).headers

    assert (headers["content-encoding"], headers["content-type"]) == ("br", "text/javascript")


@pytest.mark.parametrize("encodings", ["identity", "br;q=0"])
def test_browser_without_brotli_gets_the_plain_asset(built_server, precompressed_url, encodings):
    response = built_server.get(precompressed_url, headers={"Accept-Encoding": encodings})

    assert (response.status_code, response.headers.get("content-encoding")) == (200, None)


def test_asset_without_a_brotli_copy_is_sent_plain(built_server):
    response = built_server.get("/portal/assets/index-a1b2.js", headers={"Accept-Encoding": "br"})

    assert (response.status_code, response.headers.get("content-encoding")) == (200, None)
