"""Invented health histories, notes and primary care for the seeded clients."""

from dev.seed.postpartum import seed_postpartum_visits
from dev.seed.units import convert_fahrenheit_to_celsius, convert_pounds_to_kg
from dev.seed.writer import SeedWriter
from pinard.history.collections import derive_health_history_id
from pinard.sync.definition import Document

# These clients have not filled in their paperwork yet.
WITHOUT_HISTORY = ("Tess Whitfield", "Marisol Reyes", "Josie Lindqvist", "Elena Petrova")
ALLERGIES = {
    "Lena Brandt": ("Penicillin", "Hives", "moderate"),
    "Priya Raman": ("Latex", "Wheezing and swelling", "severe"),
    "Nadia Okafor": ("Sulfa drugs", "Rash", "mild"),
}
HOME_BIRTH: Document = {
    "outcome": "liveBirth",
    "gestationWeeks": 40,
    "birthWeightG": 3430,
    "birthMode": "vaginal",
    "birthplace": "home",
    "complications": ["none"],
}
PRIOR_PREGNANCIES: dict[str, list[Document]] = {
    "Lena Brandt": [HOME_BIRTH | {"notes": "Nine-hour labor. Breastfed for a year."}],
    "Nadia Okafor": [HOME_BIRTH],
    "Priya Raman": [
        {"outcome": "miscarriage", "gestationWeeks": 9},
        HOME_BIRTH
        | {
            "gestationWeeks": 39,
            "birthMode": "cesarean",
            "birthplace": "hospital",
            "complications": ["hemorrhage"],
            "notes": "Breech. Low transverse incision.",
        },
    ],
    "Hannah Yoder": [HOME_BIRTH, HOME_BIRTH | {"birthWeightG": 3710}],
}
ANSWERS: Document = {
    "primaryCareProvider": "Westside Family Clinic",
    "preferredHospital": "Capital Medical Center",
    "lmpCertainty": "certain",
    "conceptionMethod": "unassisted",
    "currentSymptoms": ["fatigue", "heartburn"],
    "menarcheAge": 13,
    "cycleLengthDays": 28,
    "cycleRegularity": "regular",
    "gynecologicConditions": ["none"],
    "medicalConditions": ["none"],
    "hadTransfusion": "no",
    "acceptsTransfusion": "yes",
    "infections": ["chickenpox"],
    "vaccines": ["tdap", "influenza", "mmr"],
    "familyConditions": ["hypertension"],
    "geneticConditions": ["none"],
    "mentalHealthConditions": ["none"],
    "tobaccoUse": "never",
    "alcoholUse": "past",
    "cannabisUse": "never",
    "otherDrugUse": "never",
    "activity": "Walks most days",
    "household": "Partner",
    "supportPeople": "Sister, two streets away",
    "birthWishes": "Would like to use the tub, and to delay cord clamping.",
    "feedingPlan": "breast",
}
NORMAL_EXAM = dict.fromkeys(("general", "headAndMouth", "heart", "lungs", "abdomen"), "normal")


def seed_history(writer: SeedWriter) -> None:
    for name in writer.episode_ids:
        if name not in WITHOUT_HISTORY:
            seed_health_history(writer, name)
    seed_primary_care(writer)
    seed_phone_call(writer)
    seed_postpartum_visits(writer)


def seed_health_history(writer: SeedWriter, name: str) -> None:
    client_id = writer.client_ids[name]
    row = {"clientId": client_id, "source": "staff"}
    at = writer.get_instant(days_ago=14)
    history = row | {"answers": ANSWERS, "completedAt": at, "reviewedAt": at}
    writer.save("healthHistories", history, record_id=derive_health_history_id(client_id), at=at)
    writer.save("medications", row | {"name": "Prenatal vitamin", "dose": "One a day"}, at=at)
    if name in ALLERGIES:
        allergy = dict(zip(("substance", "reaction", "severity"), ALLERGIES[name], strict=True))
        writer.save("allergies", row | allergy, at=at)
    pregnancies = PRIOR_PREGNANCIES.get(name, [])
    for index, pregnancy in enumerate(pregnancies):
        year = writer.now.year - 1 - 2 * (len(pregnancies) - index)
        writer.save("priorPregnancies", row | pregnancy | {"year": year}, at=at)
    confirmations = {
        "hasNoKnownAllergies": name not in ALLERGIES or None,
        "hasNoPriorPregnancies": not pregnancies or None,
    }
    writer.save("clients", confirmations, record_id=client_id, at=at)


def seed_primary_care(writer: SeedWriter) -> None:
    visits: list[tuple[str, int, Document]] = [
        (
            "Jonah Pike",
            9,
            {
                "vitals": {
                    "bpSys": 124,
                    "bpDia": 78,
                    "pulse": 88,
                    "tempC": convert_fahrenheit_to_celsius(100.8),
                },
                "exam": NORMAL_EXAM | {"headAndMouth": "abnormal"},
                "fields": {
                    "complaint": "Sore throat for three days",
                    "examFindings": "Red pharynx, no exudate.",
                    "assessment": "Viral pharyngitis. Rapid strep test negative.",
                    "plan": "Fluids and rest. Return if no better in five days.",
                },
            },
        ),
        (
            "Ruth Abernathy",
            40,
            {
                "vitals": {
                    "bpSys": 128,
                    "bpDia": 82,
                    "pulse": 72,
                    "weightKg": convert_pounds_to_kg(151),
                },
                "exam": NORMAL_EXAM | {"breasts": "normal", "pelvic": "normal"},
                "fields": {
                    "complaint": "Annual exam",
                    "assessment": "Well. Occasional hot flashes.",
                    "plan": "Pap test sent. Mammogram referral given.",
                },
            },
        ),
    ]
    for name, days_ago, values in visits:
        at = writer.get_instant(days_ago=days_ago)
        visit = {"clientId": writer.client_ids[name], "kind": "primary", "date": at}
        writer.save("visits", visit | values | {"signedOff": True}, at=at)


def seed_phone_call(writer: SeedWriter) -> None:
    at = writer.get_instant(days_ago=3)
    note = {
        "clientId": writer.client_ids["Priya Raman"],
        "episodeId": writer.episode_ids["Priya Raman"],
        "kind": "phoneCall",
        "at": at,
        "text": "Irregular tightenings since dinner. No fluid or bleeding, baby moving well.",
        "plan": "Bath, fluids and rest. Call if they become regular.",
        "signedOff": True,
    }
    writer.save("careNotes", note, at=at)
