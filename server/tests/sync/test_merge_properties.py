import json

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from pinard.identifiers import create_id
from pinard.registry import COLLECTIONS
from pinard.sync.merge import merge_fields
from pinard.sync.mutation import WriteStamp

VISITS = COLLECTIONS["visits"]
QUICK = settings(
    max_examples=150,
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
VALUES = st.none() | st.integers(0, 5)
PATCHES = st.fixed_dictionaries({}, optional={"vitals.pulse": VALUES, "fields.notes": VALUES}) | (
    st.fixed_dictionaries({"vitals.bpSys": VALUES, "vitals.bpDia": VALUES})
)
EDITS = st.lists(PATCHES, min_size=1, max_size=6)
JSON_VALUES = st.recursive(
    st.none()
    | st.booleans()
    | st.integers()
    | st.sampled_from([10**40, "\x00", "\ud800", "2027-01-04", "0001-01-01T00:00:00+23:59"])
    | st.floats()
    | st.text(max_size=8),
    lambda children: (
        st.lists(children, max_size=2)
        | st.dictionaries(
            st.sampled_from(["pulse", "notes", "value", "a.b", ""]), children, max_size=2
        )
    ),
    max_leaves=4,
)


def merge_edits(indexed_edits, get_device_id):
    """Merge concurrent edits; an edit's index is its sequence and orders its timestamp."""
    current, stamps, changes = {}, {}, []
    for version, (index, incoming) in enumerate(indexed_edits, start=1):
        write = WriteStamp(version, get_device_id(index), index, f"{index:04}")
        result = merge_fields(
            definition=VISITS,
            current=current,
            stamps=stamps,
            incoming=incoming,
            write=write,
            base_version=0,
        )
        current |= result.winning_values
        stamps |= dict.fromkeys(result.winning_values, write)
        changes += result.changes
    return current, changes


@QUICK
@given(EDITS, st.randoms(), st.integers(1, 6))
def test_result_is_independent_of_arrival_order(edits, random, device_count):
    in_order = list(enumerate(edits))
    shuffled = random.sample(in_order, len(in_order))

    def get_device_id(index):
        return str(index % device_count)

    assert merge_edits(shuffled, get_device_id)[0] == merge_edits(in_order, get_device_id)[0]


@QUICK
@given(EDITS, st.randoms())
def test_every_written_value_is_audited(edits, random):
    _, changes = merge_edits(random.sample(list(enumerate(edits)), len(edits)), str)

    written = {item for edit in edits for item in edit.items() if item[1] is not None}
    assert written <= {(change["field"], change["newValue"]) for change in changes}


@QUICK
@given(st.data())
def test_arbitrary_edit_of_a_real_record_affects_only_its_item(http, populated_device, data):
    device, records = populated_device
    collection = data.draw(st.sampled_from(sorted(records)))
    field_names = [*COLLECTIONS[collection].column_names, "deletedAt", "signedOff"]
    payload = data.draw(st.dictionaries(st.sampled_from(field_names), JSON_VALUES, max_size=2))
    valid_payload = {"type": "primary", "lastName": "Lane"}
    items = [
        device.build_item(collection, records[collection]["id"], payload),
        device.build_item("clients", create_id(), valid_payload, isNew=True),
    ]

    response = http.post(
        "/sync/push",
        content=json.dumps({"items": items}),
        headers=device.headers | {"Content-Type": "application/json"},
    )

    assert response.json()["results"][1]["status"] == "applied"
