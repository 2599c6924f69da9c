from pinard.episodes.models import Episode
from pinard.episodes.schemas import EpisodeFields
from pinard.roles import CLINICAL_ROLES
from pinard.sync.definition import CollectionDefinition, Document

DATING_PATHS = (
    "lmp",
    "edd",
    "datingMethod",
    "datingDate",
    "ultrasoundWeeks",
    "ultrasoundDays",
    "datingReason",
)
OUTCOME_PATHS = ("status", "outcome", "outcomeDate")


def rank_outcome(values: Document) -> int:
    """A maternal transfer outranks any concurrent outcome."""
    return int(values.get("outcome") == "transferred")


EPISODES = CollectionDefinition(
    model=Episode,
    schema=EpisodeFields,
    writer_roles=CLINICAL_ROLES,
    atomic_groups=(DATING_PATHS, OUTCOME_PATHS),
    rank_values=rank_outcome,
)
