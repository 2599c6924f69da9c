from pinard.billing import models, schemas
from pinard.clients.ownership import build_client_check
from pinard.errors import ApiError, ErrorCode
from pinard.roles import ADMIN_ROLES, STAFF_ROLES, Role
from pinard.sync.definition import CollectionDefinition, Document

check_same_client = build_client_check({"visits": "clientId", "claims": "clientId"})


def check_claim_is_draft(claim: Document, _roles: frozenset[Role]) -> None:
    if claim.get("content") is not None:
        raise ApiError(ErrorCode.ALREADY_SUBMITTED, "a submitted claim cannot be changed")


BILLING_PROFILES = CollectionDefinition(
    model=models.BillingProfile,
    schema=schemas.BillingProfileFields,
    writer_roles=ADMIN_ROLES,
    is_deletable=False,
)
BILLING_PROVIDERS = CollectionDefinition(
    model=models.BillingProvider, schema=schemas.BillingProviderFields, writer_roles=ADMIN_ROLES
)
PAYERS = CollectionDefinition(
    model=models.Payer, schema=schemas.PayerFields, writer_roles=ADMIN_ROLES
)
FEES = CollectionDefinition(model=models.Fee, schema=schemas.FeeFields, writer_roles=ADMIN_ROLES)
COVERAGES = CollectionDefinition(
    model=models.Coverage, schema=schemas.CoverageFields, writer_roles=STAFF_ROLES
)
CHARGES = CollectionDefinition(
    model=models.Charge,
    schema=schemas.ChargeFields,
    writer_roles=ADMIN_ROLES,
    is_deletable=False,
    check_parents=check_same_client,
)
PAYMENTS = CollectionDefinition(
    model=models.Payment,
    schema=schemas.PaymentFields,
    writer_roles=ADMIN_ROLES,
    is_deletable=False,
    check_parents=check_same_client,
)
CLAIMS = CollectionDefinition(
    model=models.Claim,
    schema=schemas.ClaimFields,
    writer_roles=ADMIN_ROLES,
    server_fields=frozenset(
        {
            "status",
            "delivery",
            "content",
            "claimNumber",
            "payerClaimNumber",
            "responseText",
            "isDenied",
            "isReplaced",
            "submittedAt",
        }
    ),
    authorize=check_claim_is_draft,
    check_parents=check_same_client,
)

BILLING_COLLECTIONS = (
    BILLING_PROFILES,
    BILLING_PROVIDERS,
    PAYERS,
    FEES,
    COVERAGES,
    CHARGES,
    CLAIMS,
    PAYMENTS,
)
