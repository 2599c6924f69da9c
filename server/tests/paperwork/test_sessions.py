def test_logout_ends_the_session(http, login):
    assert http.post("/portal/logout", headers=login.headers).status_code == 204

    assert http.post("/portal/logout", headers=login.headers).status_code == 401


def test_correcting_the_email_ends_access(http, device, login):
    device.write("clients", login.client_id, {"email": "ada@example.com"}, baseVersion=10**9)

    assert http.post("/portal/logout", headers=login.headers).status_code == 401
