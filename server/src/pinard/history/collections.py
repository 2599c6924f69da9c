from pinard.clients.ownership import build_client_check
from pinard.history import models, schemas
from pinard.identifiers import derive_id
from pinard.roles import CLINICAL_ROLES
from pinard.sync.definition import CollectionDefinition
from pinard.visits.collections import check_episode_client


def derive_health_history_id(client_id: str) -> str:
    return derive_id(client_id, "healthHistory")


HEALTH_HISTORIES = CollectionDefinition(
    model=models.HealthHistory, schema=schemas.HealthHistoryFields, writer_roles=CLINICAL_ROLES
)
CONFIDENTIAL_HISTORIES = CollectionDefinition(
    model=models.ConfidentialHistory,
    schema=schemas.ConfidentialHistoryFields,
    writer_roles=CLINICAL_ROLES,
)
ALLERGIES = CollectionDefinition(
    model=models.Allergy, schema=schemas.AllergyFields, writer_roles=CLINICAL_ROLES
)
MEDICATIONS = CollectionDefinition(
    model=models.Medication, schema=schemas.MedicationFields, writer_roles=CLINICAL_ROLES
)
PRIOR_PREGNANCIES = CollectionDefinition(
    model=models.PriorPregnancy, schema=schemas.PriorPregnancyFields, writer_roles=CLINICAL_ROLES
)
CRITICAL_EVENTS = CollectionDefinition(
    model=models.CriticalEvent,
    schema=schemas.CriticalEventFields,
    writer_roles=CLINICAL_ROLES,
    atomic_groups=(("readings.bpSys", "readings.bpDia"),),
    check_parents=check_episode_client,
)
CARE_NOTES = CollectionDefinition(
    model=models.CareNote,
    schema=schemas.CareNoteFields,
    writer_roles=CLINICAL_ROLES,
    check_parents=check_episode_client,
)
VISIT_DOSES = CollectionDefinition(
    model=models.VisitDose,
    schema=schemas.VisitDoseFields,
    writer_roles=CLINICAL_ROLES,
    atomic_groups=(("drug", "otherDrug", "dose", "unit"),),
    lock_parent_field="visitId",
    check_parents=build_client_check({"visits": "visitId"}),
)

HISTORY_COLLECTIONS: tuple[CollectionDefinition, ...] = (
    HEALTH_HISTORIES,
    CONFIDENTIAL_HISTORIES,
    ALLERGIES,
    MEDICATIONS,
    PRIOR_PREGNANCIES,
    CRITICAL_EVENTS,
    CARE_NOTES,
    VISIT_DOSES,
)
