"""Invented postpartum visits for a seeded birth."""

from dev.seed.units import convert_fahrenheit_to_celsius
from dev.seed.writer import SeedWriter

MOTHER = "Clara Castellan"
INFANT = "Ada Castellan"
# Days ago, the infant's weight in grams and the mother's lochia.
VISITS = ((5, 3290, "moderate"), (3, 3170, "moderate"), (1, 3260, "scant"))
EPDS_SCORES = (0, 0, 1, 2, 1, 1, 0, 1, 0, 0)


def seed_postpartum_visits(writer: SeedWriter) -> None:
    for days_ago, weight_g, lochia in VISITS:
        at = writer.get_instant(days_ago=days_ago)
        visit = {"episodeId": writer.episode_ids[MOTHER], "date": at, "signedOff": True}
        mother_visit = visit | {
            "clientId": writer.client_ids[MOTHER],
            "kind": "postpartumMother",
            "vitals": {
                "bpSys": 110 + days_ago * 2,
                "bpDia": 70,
                "pulse": 76,
                "tempC": convert_fahrenheit_to_celsius(98.2),
            },
            "fields": {
                "fundus": "firm",
                "lochia": lochia,
                "perineum": "healing",
                "breasts": "full",
                "feeding": "breast",
                "sleepHours": 6,
                "intake": "good",
                "emotionalNotes": "Tired and happy. Her mother is staying for two weeks.",
            },
        }
        if days_ago == 1:
            mother_visit["epds"] = {
                f"item{number}": score for number, score in enumerate(EPDS_SCORES, start=1)
            }
        infant_visit = visit | {
            "clientId": writer.client_ids[INFANT],
            "kind": "postpartumInfant",
            "vitals": {
                "pulse": 136,
                "respirations": 44,
                "tempC": convert_fahrenheit_to_celsius(98.4),
            },
            "fields": {
                "weightG": weight_g,
                "feeding": "breast",
                "feedsPerDay": 10,
                "wetDiapers": 7 - days_ago,
                "soiledDiapers": 3,
                "jaundice": "face" if days_ago == 3 else "none",
                "cord": "drying",
                "temperament": "content",
            },
        }
        writer.save("visits", mother_visit, at=at)
        writer.save("visits", infant_visit, at=at)
