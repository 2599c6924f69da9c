def delete_record(device, collection, record_id, base_version=0):
    return device.write(collection, record_id, {}, op="delete", baseVersion=base_version)


def test_delete_with_live_children_is_rejected(device, client_id, visit):
    assert delete_record(device, "clients", client_id)["error"]["code"] == "record_in_use"


def test_children_and_parent_delete_in_one_push(device, client_id, visit):
    results = device.push(
        device.build_item("visits", visit["id"], {}, op="delete"),
        device.build_item("clients", client_id, {}, op="delete"),
    )

    assert [result["status"] for result in results] == ["applied", "applied"]


def test_new_child_restores_a_deleted_parent(device, other_device, client_id, visit_values):
    delete_record(device, "clients", client_id)

    other_device.create("visits", visit_values)

    assert device.get_record("clients", client_id)["deletedAt"] is None


def test_concurrent_edit_leaves_a_record_deleted(device, other_device, visit):
    delete_record(device, "visits", visit["id"], visit["version"])

    result = other_device.write(
        "visits", visit["id"], {"vitals": {"pulse": 99}}, baseVersion=visit["version"]
    )

    assert result["status"] == "conflict"
    assert device.get_record("visits", visit["id"])["deletedAt"] is not None


def test_recreation_restores_only_the_new_values(device, visit, visit_values):
    delete_record(device, "visits", visit["id"])

    payload = visit_values | {"vitals": {"tempC": 37}, "deletedAt": None}
    device.write("visits", visit["id"], payload, isNew=True)

    record = device.get_record("visits", visit["id"])
    assert (record["deletedAt"], record["vitals"]) == (None, {"tempC": 37})
