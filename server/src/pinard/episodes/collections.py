from pinard.episodes.models import Episode
from pinard.episodes.schemas import EpisodeFields
from pinard.roles import CLINICAL_ROLES
from pinard.sync.definition import CollectionDefinition

DATING_PATHS = (
    "lmp",
    "edd",
    "datingMethod",
    "datingDate",
    "ultrasoundWeeks",
    "ultrasoundDays",
    "datingReason",
)

EPISODES = CollectionDefinition(
    model=Episode,
    schema=EpisodeFields,
    writer_roles=CLINICAL_ROLES,
    atomic_groups=(DATING_PATHS,),
)
