from pinard.clients.ownership import build_client_check
from pinard.errors import ApiError, ErrorCode
from pinard.labs.models import LabCheck, LabOrder, LabReport, LabResult
from pinard.labs.schemas import LabCheckFields, LabOrderFields, LabReportFields, LabResultFields
from pinard.roles import CLINICAL_ROLES, SERVER_ONLY, Role
from pinard.sync.definition import CollectionDefinition, Document

REVIEW_PATHS = ("reviewedRevision", "reviewedAt", "reviewedBy")


def authorize_result(result: Document, _: frozenset[Role]) -> None:
    if result.get("observationKey"):
        raise ApiError(ErrorCode.RECORD_LOCKED, "an imported result is read-only")


LAB_ORDERS = CollectionDefinition(
    model=LabOrder, schema=LabOrderFields, writer_roles=CLINICAL_ROLES
)
LAB_REPORTS = CollectionDefinition(
    model=LabReport,
    schema=LabReportFields,
    writer_roles=CLINICAL_ROLES,
    field_roles=dict.fromkeys(REVIEW_PATHS, frozenset({Role.PROVIDER})),
    server_fields=frozenset(
        {
            "accession",
            "patientLastName",
            "patientFirstName",
            "patientDob",
            "patientIdentifiers",
            "motherName",
            "documentFileIds",
            "documentProblem",
            "severity",
            "revision",
        }
    ),
    atomic_groups=(REVIEW_PATHS,),
)
LAB_RESULTS = CollectionDefinition(
    model=LabResult,
    schema=LabResultFields,
    writer_roles=CLINICAL_ROLES,
    server_fields=frozenset({"observationKey", "isSuperseded", "attachmentPath"}),
    authorize=authorize_result,
    check_parents=build_client_check({"labReports": "reportId"}),
)
LAB_CHECKS = CollectionDefinition(model=LabCheck, schema=LabCheckFields, writer_roles=SERVER_ONLY)

LABS_COLLECTIONS = (LAB_ORDERS, LAB_REPORTS, LAB_RESULTS, LAB_CHECKS)
