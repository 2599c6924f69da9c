"""A labor in progress, recent births and transfers, and a year of earlier births."""

from dev.seed.births import MINUTES_PER_DAY, NORMAL_EXAM, BirthWriter, build_apgar
from dev.seed.clients import BLOOD_TYPES, seed_client, seed_pregnancy
from dev.seed.units import convert_fahrenheit_to_celsius, convert_inches_to_cm
from dev.seed.writer import SeedWriter

# Full name, days since the birth, gestational age in days at birth, and the phase of a transfer.
EARLIER_BIRTHS = (
    ("Rosalind Achebe", 49, 283, None),
    ("Mei Lindgren", 75, 275, None),
    ("Talia Brooks", 103, 289, "intrapartum"),
    ("Farah Siddiqui", 131, 279, None),
    ("Greta Solberg", 158, 271, None),
    ("Paloma Vega", 187, 281, "postpartum"),
    ("Odessa Grant", 214, 277, None),
    ("Keiko Hart", 243, 285, "newborn"),
    ("Bronwyn Ellis", 272, 268, None),
    ("Zainab Mensah", 301, 280, None),
    ("Carys Llewellyn", 330, 262, "antepartum"),
    ("Ingrid Dahl", 356, 282, None),
)
TRANSFER_REASONS = {
    "antepartum": "Rising blood pressure",
    "intrapartum": "Asked for pain relief",
    "postpartum": "Third-degree tear",
    "newborn": "Fast breathing at two hours",
}
GOOD_APGARS = {"apgar1": build_apgar("12212"), "apgar5": build_apgar("12222")}
PLACENTA = {
    "thirdStageManagement": "physiologic",
    "placentaDelivery": "spontaneous",
    "placentaCondition": "complete",
    "cordVessels": "three",
    "episiotomy": "none",
}


def seed_labor(writer: SeedWriter) -> None:
    seed_labor_in_progress(writer)
    seed_home_birth(writer)
    seed_twin_birth(writer)
    seed_intrapartum_transfer(writer)
    for name, days_ago, gestation_days, transfer_phase in EARLIER_BIRTHS:
        birth = seed_mother(writer, name, days_ago, gestation_days, is_inactive=True)
        seed_earlier_birth(birth, transfer_phase)


def seed_mother(
    writer: SeedWriter, name: str, days_ago: int, gestation_days: int, *, is_inactive: bool = False
) -> BirthWriter:
    """Seed a client whose baby was born `days_ago`. An inactive client gets no prenatal visits."""
    values = {
        "type": "prenatal",
        "sex": "female",
        "bloodType": writer.random.choice([name for name in BLOOD_TYPES if name.endswith("+")]),
        "hasNoKnownAllergies": True,
        "hasNoPriorPregnancies": True,
        "isInactive": is_inactive,
    }
    seed_client(writer, name, age_days=writer.random.randint(25 * 365, 38 * 365), values=values)
    seed_pregnancy(
        writer,
        name,
        gestation_days=gestation_days + days_ago,
        last_visit_week=0 if is_inactive else (gestation_days - 2) // 7,
    )
    return BirthWriter(writer, name, days_ago * MINUTES_PER_DAY)


def seed_labor_in_progress(writer: SeedWriter) -> None:
    birth = BirthWriter(writer, "Nadia Okafor", origin_minutes_ago=0)
    birth.save_labor(-442)
    birth.add_stages(early=-442, active=-232)
    birth.add_entry(-245, "event", event="arrival")
    birth.add_entry(
        -240,
        "vitals",
        vitals={
            "bpSys": 122,
            "bpDia": 76,
            "pulse": 84,
            "tempC": convert_fahrenheit_to_celsius(98.4),
        },
    )
    exam = {"effacementPercent": 80, "station": -1, "presentation": "cephalic"}
    birth.add_entry(-234, "exam", dilationCm=6, details=exam | {"fetalPosition": "LOA"})
    penicillin = {"drug": "Penicillin G", "dose": 5, "doseUnit": "millionUnits", "route": "iv"}
    birth.add_entry(-212, "medication", details=penicillin | {"lot": "PG4471", "nextDoseHours": 4})
    contractions = {"intervalMinutes": 3, "durationSeconds": 60, "strength": "strong"}
    birth.add_entry(-150, "contractions", details=contractions)
    birth.add_entry(-128, "event", event="intoTub")
    birth.add_entry(-77, "membranes", details={"rupture": "spontaneous", "fluid": "clear"})
    birth.add_heart_tones(
        {-228: 138, -201: 142, -174: 136, -145: 144, -116: 140, -92: 148, -76: 164, -47: 142}
    )
    birth.add_entry(-68, "heartTones", fhr=150, baby="A", notes="On her left side")
    birth.add_entry(
        -57,
        "vitals",
        vitals={
            "bpSys": 118,
            "bpDia": 72,
            "pulse": 88,
            "tempC": convert_fahrenheit_to_celsius(98.8),
        },
    )
    birth.add_entry(-44, "exam", dilationCm=8, details={"effacementPercent": 90, "station": 0})
    birth.add_entry(-26, "heartTones", fhr=140, baby="A", details={"fhrTiming": "after"})


def seed_home_birth(writer: SeedWriter) -> None:
    birth = seed_mother(writer, "Clara Castellan", days_ago=6, gestation_days=278)
    birth.save_labor(-520)
    birth.add_stages(early=-520, active=-260, transition=-85, pushing=-38, placenta=17)
    birth.add_heart_tones({-250: 140, -190: 136, -130: 144, -70: 132, -30: 128, -10: 122})
    birth.add_entry(-255, "exam", dilationCm=5, details={"effacementPercent": 80, "station": -1})
    birth.add_entry(-45, "exam", dilationCm=10, details={"effacementPercent": 100, "station": 1})
    birth.add_entry(-52, "membranes", details={"rupture": "spontaneous", "fluid": "clear"})
    birth.add_entry(2, "event", event="skinToSkin")
    birth.add_entry(20, "bloodLoss", details={"amountMl": 250, "method": "measured"})
    birth.add_entry(95, "bloodLoss", details={"amountMl": 75, "method": "estimated"})
    for minute, pulse in ((30, 88), (120, 76)):
        vitals = {"bpSys": 116, "bpDia": 70, "pulse": pulse}
        birth.add_entry(
            minute, "vitals", vitals=vitals, details={"fundus": "firm", "lochia": "light"}
        )
        baby_vitals = {
            "pulse": pulse + 56,
            "respirations": 46,
            "tempC": convert_fahrenheit_to_celsius(98.4),
        }
        birth.add_entry(minute + 4, "babyVitals", baby="A", vitals=baby_vitals)
    newborn = {
        "firstName": "Ada",
        "sex": "female",
        "birthMode": "water",
        "weightG": 3402,
        "lengthCm": convert_inches_to_cm(20),
        "headCircumferenceCm": convert_inches_to_cm(13.5),
        "resuscitation": ["none"],
        "feeding": "breast",
        "exam": NORMAL_EXAM,
        "complications": ["none"],
        "signedOff": True,
    }
    newborn_id = birth.add_newborn(0, newborn | GOOD_APGARS)
    birth.add_checklist_item(newborn_id, 100, "vitaminK", lot="VK2208")
    birth.add_checklist_item(newborn_id, 100, "eyeProphylaxis", status="declined")
    birth.add_checklist_item(newborn_id, 1700, "bloodSpot")
    birth.add_checklist_item(newborn_id, 1710, "pulseOximetry", oximetry={"hand": 98, "foot": 99})
    perineum = {"perineum": "first", "repair": "notNeeded", "complications": ["none"]}
    birth.add_postpartum_record(150, PLACENTA | perineum | {"signedOff": True})
    birth.set_outcome("delivered", 0)
    birth.sign_labor(200, "born")


def seed_twin_birth(writer: SeedWriter) -> None:
    birth = seed_mother(writer, "Beatriz Moreno", days_ago=2, gestation_days=263)
    writer.save("episodes", {"fetusCount": 2}, record_id=birth.episode_id)
    birth.save_labor(-300, status="born", birthplace="birthCenter", othersPresent="Ana Silva")
    birth.add_stages(active=-290, pushing=-31, placenta=29)
    birth.add_heart_tones({-280: 138, -160: 142, -40: 134, -10: 126})
    birth.add_heart_tones({-279: 148, -159: 152, -39: 146, 5: 138}, baby="B")
    birth.add_entry(-64, "membranes", details={"rupture": "spontaneous", "fluid": "clear"})
    oxytocin = {"drug": "Oxytocin", "dose": 10, "doseUnit": "units", "route": "im", "lot": "OX9120"}
    birth.add_entry(16, "medication", details=oxytocin)
    birth.add_entry(35, "bloodLoss", details={"amountMl": 550, "method": "measured"})
    birth.add_entry(45, "vitals", vitals={"bpSys": 108, "bpDia": 66, "pulse": 96})
    twin = GOOD_APGARS | {"birthMode": "vaginal", "feeding": "breast"}
    birth.add_newborn(0, twin | {"firstName": "Mateo", "sex": "male", "weightG": 2890})
    second_twin = {
        "firstName": "Lucía",
        "sex": "female",
        "weightG": 2655,
        "apgar1": build_apgar("02121"),
        "resuscitation": ["stimulation"],
    }
    birth.add_newborn(14, twin | second_twin, birth_order=2)
    perineum = {"thirdStageManagement": "active", "perineum": "second", "repair": "sutured"}
    birth.add_postpartum_record(90, PLACENTA | perineum)
    birth.set_outcome("delivered", 0)


def seed_intrapartum_transfer(writer: SeedWriter) -> None:
    birth = seed_mother(writer, "Dana Kowalski", days_ago=12, gestation_days=286)
    birth.save_labor(-1100)
    birth.add_stages(early=-1100, active=-700)
    birth.add_heart_tones({-690: 142, -560: 138, -430: 146, -310: 152, -270: 150})
    for minute, dilation_cm in ((-695, 6), (-480, 7), (-280, 7)):
        birth.add_entry(minute, "exam", dilationCm=dilation_cm, details={"fetalPosition": "ROP"})
    birth.add_entry(-500, "membranes", details={"rupture": "spontaneous", "fluid": "thinMeconium"})
    birth.add_entry(
        -275,
        "vitals",
        vitals={
            "bpSys": 126,
            "bpDia": 80,
            "pulse": 98,
            "tempC": convert_fahrenheit_to_celsius(99.3),
        },
    )
    transfer = {
        "phase": "intrapartum",
        "urgency": "nonUrgent",
        "reason": "No change in dilation for three hours",
        "transport": "car",
        "calledAt": birth.get_instant(-260),
        "departedAt": birth.get_instant(-245),
        "arrivedAt": birth.get_instant(-225),
    }
    transfer_id = birth.add_transfer(-265, transfer)
    birth.add_hospital_birth(
        transfer_id, "cesarean", GOOD_APGARS | {"firstName": "Emil", "sex": "male", "weightG": 3980}
    )
    birth.set_outcome("transferred", -265)
    birth.sign_labor(60, "transferred")


def seed_earlier_birth(birth: BirthWriter, transfer_phase: str | None) -> None:
    random = birth.writer.random
    newborn = GOOD_APGARS | {
        "sex": random.choice(["female", "male"]),
        "weightG": random.randrange(2950, 4150, 5),
        "signedOff": True,
    }
    transfer = {
        "phase": transfer_phase,
        "urgency": "nonUrgent",
        "reason": TRANSFER_REASONS.get(transfer_phase or ""),
        "signedOff": True,
    }
    if transfer_phase != "antepartum":
        birth.save_labor(-420)
        birth.add_stages(active=-random.randint(240, 400))
    if transfer_phase in ("antepartum", "intrapartum"):
        birth.add_hospital_birth(birth.add_transfer(-200, transfer), "vaginal", newborn)
        birth.set_outcome("transferred", -200, is_closed=True)
        if transfer_phase == "intrapartum":
            birth.sign_labor(60, "transferred")
        return
    birth.add_stages(pushing=-random.randint(12, 80), placenta=random.randint(8, 26))
    blood_loss = {"amountMl": random.randrange(150, 500, 50), "method": "estimated"}
    birth.add_entry(40, "bloodLoss", details=blood_loss)
    newborn_id = birth.add_newborn(0, newborn | {"birthMode": random.choice(["vaginal", "water"])})
    is_mother_transferred = transfer_phase == "postpartum"
    perineum = "thirdA" if is_mother_transferred else random.choice(["intact", "first", "second"])
    birth.add_postpartum_record(90, PLACENTA | {"perineum": perineum, "signedOff": True})
    if transfer_phase:
        birth.add_transfer(
            120, transfer if is_mother_transferred else transfer | {"newbornId": newborn_id}
        )
    outcome, minute = ("transferred", 120) if is_mother_transferred else ("delivered", 0)
    birth.set_outcome(outcome, minute, is_closed=True)
    birth.sign_labor(200, "transferred" if is_mother_transferred else "born")
