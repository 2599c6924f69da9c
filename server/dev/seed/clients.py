"""Invented clients with pregnancies and prenatal visits, dated relative to today."""

from dev.seed.units import convert_inches_to_cm, convert_pounds_to_kg
from dev.seed.writer import SeedWriter
from pinard.sync.definition import Document

# Full name and today's gestational age in days.
PRENATAL_CLIENTS = (
    ("Nadia Okafor", 277),
    ("Lena Brandt", 252),
    ("Marisol Reyes", 230),
    ("Tess Whitfield", 119),
    ("Priya Raman", 266),
    ("Sofía Sánchez", 201),
    ("Maeve O'Brien", 172),
    ("Linh Nguyễn", 258),
    ("Hannah Yoder", 144),
    ("Imani Carter", 88),
    ("Yuki Tanaka", 215),
    ("Amara Diallo", 101),
    ("Chloe Bergstrom", 187),
    ("Noor Haddad", 240),
    ("Elena Petrova", 74),
    ("Willa Redcloud", 158),
    ("Grace Adeyemi", 131),
    ("Josie Lindqvist", 62),
)
# Full name, sex and age in years.
PRIMARY_CLIENTS = (("Jonah Pike", "male", 34), ("Ruth Abernathy", "female", 52))
VISIT_WEEKS = (8, 12, 16, 20, 24, 28, 30, 32, 34, 36, 37, 38, 39)
STREETS = ("Alder Street", "Madrona Lane", "Cedar Court", "Harbor View Drive", "Fern Hollow Road")
BLOOD_TYPES = ("A+", "O-", "O+", "B+", "O+", "AB+", "A+")
NOTES = (
    "Feeling well. Walking most days and sleeping on her side.",
    "Some heartburn in the evening. Suggested smaller meals.",
    "Mild low back ache, better with stretching.",
    "No concerns today. Questions answered.",
)


def seed_clients(writer: SeedWriter) -> None:
    for index, (name, gestation_days) in enumerate(PRENATAL_CLIENTS):
        seed_client(
            writer,
            name,
            age_days=(24 + index * 7 % 15) * 365 + 250,
            values={"type": "prenatal", "sex": "female", "bloodType": BLOOD_TYPES[index % 7]},
        )
        seed_pregnancy(writer, name, gestation_days=gestation_days)
    for name, sex, age in PRIMARY_CLIENTS:
        seed_client(writer, name, age_days=age * 365 + 120, values={"type": "primary", "sex": sex})


def seed_client(writer: SeedWriter, name: str, *, age_days: int, values: Document) -> str:
    first_name, last_name = name.split(" ", 1)
    index = len(writer.client_ids)
    demographics = {
        "firstName": first_name,
        "lastName": last_name,
        "dob": writer.get_date(days_ago=age_days),
        "phone": f"(360) 555-01{index + 10}",
        "email": f"client{index}@example.com",
        "address": {
            "street": f"{120 + index * 37} {STREETS[index % len(STREETS)]}",
            "city": "Olympia",
            "state": "WA",
            "postalCode": "98502",
        },
    }
    created_at = writer.get_instant(days_ago=min(age_days, 230))
    writer.client_ids[name] = writer.save("clients", demographics | values, at=created_at)
    return writer.client_ids[name]


def seed_pregnancy(
    writer: SeedWriter, name: str, *, gestation_days: int, last_visit_week: int = 42
) -> str:
    """Seed an episode whose LMP is `gestation_days` ago, with its visits so far."""
    client_id = writer.client_ids[name]
    weight_pounds = writer.random.randint(124, 163)
    episode = {
        "clientId": client_id,
        "datingMethod": "lmp",
        "lmp": writer.get_date(days_ago=gestation_days),
        "plannedBirthplace": writer.random.choice(["home", "home", "birthCenter"]),
        "prepregnancyWeightKg": convert_pounds_to_kg(weight_pounds),
        "heightCm": convert_inches_to_cm(writer.random.randint(62, 69)),
    }
    if gestation_days >= 259:
        episode["gbsStatus"] = "positive" if name == "Nadia Okafor" else "negative"
        episode["gbsCollectedOn"] = writer.get_date(days_ago=gestation_days - 252)
    episode_id = writer.save(
        "episodes", episode, at=writer.get_instant(days_ago=gestation_days - 56)
    )
    writer.episode_ids[name] = episode_id
    # Just after midnight, today's visit must not fall on yesterday.
    minutes_ago = min(10, writer.get_minutes_since_midnight())
    for week in VISIT_WEEKS:
        days_ago = gestation_days - week * 7
        if days_ago < 0 or week > last_visit_week:
            break
        date = writer.get_instant(days_ago=days_ago, minutes_ago=minutes_ago)
        visit = build_visit(writer, week, weight_pounds)
        visit |= {"clientId": client_id, "episodeId": episode_id, "date": date}
        if name == "Lena Brandt" and week == 36:
            visit["vitals"] |= {"bpSys": 142, "bpDia": 88}
        if days_ago > 2:
            visit |= {"signedOff": True, "gestationalAgeDays": week * 7}
        writer.save("visits", visit, author=writer.colleague if week % 3 == 0 else None, at=date)
    return episode_id


def build_visit(writer: SeedWriter, week: int, prepregnancy_weight_pounds: int) -> Document:
    random = writer.random
    findings: Document = {"notes": random.choice(NOTES), "urineProtein": "negative"}
    if week >= 12:
        findings["fhr"] = random.randrange(134, 156, 2)
    if week >= 20:
        findings |= {"fundalHeightCm": week + random.randint(-1, 1), "fetalMovement": "active"}
    if week >= 32:
        findings["presentation"] = "cephalic"
    gain_pounds = 2 + max(0, week - 12) * 0.93 + random.uniform(-0.7, 0.7)
    vitals = {
        "bpSys": random.randrange(106, 124, 2),
        "bpDia": random.randrange(64, 78, 2),
        "pulse": random.randrange(70, 90, 2),
        "weightKg": convert_pounds_to_kg(round(prepregnancy_weight_pounds + gain_pounds, 1)),
    }
    return {"kind": "prenatal", "vitals": vitals, "fields": findings}
