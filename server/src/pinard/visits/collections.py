from collections.abc import Mapping

from pinard.errors import ApiError, ErrorCode
from pinard.roles import CLINICAL_ROLES
from pinard.sync.definition import CollectionDefinition, Document
from pinard.visits.models import Visit
from pinard.visits.schemas import VisitFields
from pinard.visits.vitals import BLOOD_PRESSURE_PATHS


def check_episode_client(record: Document, parents: Mapping[str, Document]) -> None:
    """An episode holds the records of its client and of her newborns, and nobody else's."""
    episode = parents.get("episodes")
    allowed_client_ids = (record["clientId"], parents["clients"].get("motherClientId"))
    if episode is not None and episode["clientId"] not in allowed_client_ids:
        raise ApiError(
            ErrorCode.INVALID_VALUE, "episode belongs to another client", field="episodeId"
        )


VISITS = CollectionDefinition(
    model=Visit,
    schema=VisitFields,
    writer_roles=CLINICAL_ROLES,
    atomic_groups=(BLOOD_PRESSURE_PATHS, ("fields.fhr", "fields.isFhrNotHeard")),
    check_parents=check_episode_client,
)
