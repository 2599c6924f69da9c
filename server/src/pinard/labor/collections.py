from collections.abc import Mapping

from pydantic.alias_generators import to_camel

from pinard.errors import ApiError, ErrorCode
from pinard.labor import models
from pinard.labor.newborn_schemas import ApgarScore, NewbornChecklistItemFields, NewbornFields
from pinard.labor.schemas import LaborEntryFields, LaborFields, PostpartumRecordFields
from pinard.labor.transfer_schemas import HospitalOutcomeFields, TransferFields
from pinard.roles import CLINICAL_ROLES
from pinard.sync.definition import CollectionDefinition, Document
from pinard.visits.vitals import BLOOD_PRESSURE_PATHS

APGAR_MINUTES = (1, 5, 10, 15, 20)
# A device that missed the birth or the transfer must not put the client back in labor.
LABOR_STATUS_RANKS = {"born": 1, "transferred": 2}


def check_same_chart(document: Document, parents: Mapping[str, Document]) -> None:
    """Refuse a record whose parent belongs to another client or episode."""
    for collection, parent in parents.items():
        for field in ("clientId", "episodeId"):
            if field in parent and field in document and parent[field] != document[field]:
                raise ApiError(
                    ErrorCode.INVALID_VALUE,
                    f"{field} differs from that of the parent in {collection}",
                    field=field,
                )


def rank_labor_status(values: Document) -> int:
    return LABOR_STATUS_RANKS.get(values.get("status", ""), 0)


LABORS = CollectionDefinition(
    model=models.Labor,
    schema=LaborFields,
    writer_roles=CLINICAL_ROLES,
    rank_values=rank_labor_status,
    check_parents=check_same_chart,
)
LABOR_ENTRIES = CollectionDefinition(
    model=models.LaborEntry,
    schema=LaborEntryFields,
    writer_roles=CLINICAL_ROLES,
    atomic_groups=(
        BLOOD_PRESSURE_PATHS,
        ("fhr", "details.isFhrNotHeard"),
        ("details.dose", "details.doseUnit"),
    ),
    lock_parent_field="laborId",
    check_parents=check_same_chart,
)
NEWBORNS = CollectionDefinition(
    model=models.Newborn,
    schema=NewbornFields,
    writer_roles=CLINICAL_ROLES,
    # A total must never combine the subscores of two observers.
    atomic_groups=tuple(
        tuple(f"apgar{minute}.{to_camel(name)}" for name in ApgarScore.model_fields)
        for minute in APGAR_MINUTES
    ),
    check_parents=check_same_chart,
)
NEWBORN_CHECKLIST_ITEMS = CollectionDefinition(
    model=models.NewbornChecklistItem,
    schema=NewbornChecklistItemFields,
    writer_roles=CLINICAL_ROLES,
    check_parents=check_same_chart,
)
POSTPARTUM_RECORDS = CollectionDefinition(
    model=models.PostpartumRecord,
    schema=PostpartumRecordFields,
    writer_roles=CLINICAL_ROLES,
    check_parents=check_same_chart,
)
TRANSFERS = CollectionDefinition(
    model=models.Transfer,
    schema=TransferFields,
    writer_roles=CLINICAL_ROLES,
    atomic_groups=(("cancelledAt", "cancellationReason"),),
    check_parents=check_same_chart,
)
HOSPITAL_OUTCOMES = CollectionDefinition(
    model=models.HospitalOutcome,
    schema=HospitalOutcomeFields,
    writer_roles=CLINICAL_ROLES,
    check_parents=check_same_chart,
)

LABOR_COLLECTIONS = (
    LABORS,
    LABOR_ENTRIES,
    NEWBORNS,
    NEWBORN_CHECKLIST_ITEMS,
    POSTPARTUM_RECORDS,
    TRANSFERS,
    HOSPITAL_OUTCOMES,
)
