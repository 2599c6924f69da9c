from tests.devices import get_instant


def edit_visit(device, visit, payload, **overrides):
    return device.write("visits", visit["id"], payload, baseVersion=visit["version"], **overrides)


def get_vitals(device, visit):
    return device.get_record("visits", visit["id"])["vitals"]


def test_concurrent_edits_of_different_paths_both_apply(device, other_device, visit):
    edit_visit(device, visit, {"vitals": {"pulse": 88}})
    result = edit_visit(other_device, visit, {"vitals": {"tempC": 37.2}})

    assert result["status"] == "applied"
    assert get_vitals(device, visit) == {"bpSys": 120, "bpDia": 80, "pulse": 88, "tempC": 37.2}


def test_later_timestamp_wins_a_conflict(device, other_device, visit):
    edit_visit(device, visit, {"vitals": {"pulse": 88}}, createdAt=get_instant(minutes=-1))
    result = edit_visit(
        other_device, visit, {"vitals": {"pulse": 99}}, createdAt=get_instant(minutes=-2)
    )

    assert result["status"] == "conflict"
    assert get_vitals(device, visit)["pulse"] == 88


def test_losing_value_is_audited(device, other_device, visit):
    edit_visit(device, visit, {"vitals": {"pulse": 88}})
    edit_visit(other_device, visit, {"vitals": {"pulse": 99}}, createdAt=get_instant(minutes=-2))

    assert device.get_events(visit["id"])[-1]["changes"] == [
        {"field": "vitals.pulse", "oldValue": 88, "newValue": 99, "applied": False}
    ]


def test_edit_of_a_seen_value_wins_despite_clock_skew(device, other_device, visit):
    edit_visit(device, visit, {"vitals": {"pulse": 88}}, createdAt=get_instant(days=365))
    seen_visit = other_device.get_record("visits", visit["id"])

    edit_visit(other_device, seen_visit, {"vitals": {"pulse": 90}}, createdAt=get_instant(days=-1))

    assert get_vitals(device, visit)["pulse"] == 90


def test_blood_pressure_merges_as_one_value(device, other_device, visit):
    edit_visit(device, visit, {"vitals": {"bpSys": 150, "bpDia": 80}})
    edit_visit(other_device, visit, {"vitals": {"bpSys": 120, "bpDia": 70}})

    assert get_vitals(device, visit) == {"bpSys": 120, "bpDia": 70, "pulse": 70}


def test_retry_does_not_revert_a_later_edit_from_the_same_device(device, visit):
    first_item = device.build_item(
        "visits", visit["id"], {"vitals": {"pulse": 71}}, baseVersion=visit["version"]
    )
    edit_visit(device, visit, {"vitals": {"pulse": 72}})

    device.push(first_item)

    assert get_vitals(device, visit)["pulse"] == 72


def test_default_that_sets_one_path_of_an_atomic_group_applies(device, client_id):
    episode_id = device.create("episodes", {"clientId": client_id})

    assert device.get_record("episodes", episode_id)["status"] == "active"


def test_null_object_clears_all_its_paths(device, visit):
    edit_visit(device, visit, {"vitals": None})

    assert get_vitals(device, visit) == {}


def test_name_is_derived_from_concurrently_edited_parts(device, other_device, client_id):
    version = device.get_record("clients", client_id)["version"]
    device.write("clients", client_id, {"firstName": "Eve"}, baseVersion=version)
    result = other_device.write("clients", client_id, {"lastName": "Moss"}, baseVersion=version)

    assert result["status"] == "applied"
    assert device.get_record("clients", client_id)["name"] == "Eve Moss"
