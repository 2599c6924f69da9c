"""Builds small ORU^R01 messages."""

CLIENT = {"type": "prenatal", "firstName": "María", "lastName": "O'Neil-López", "dob": "1991-04-09"}


def build_obx(
    value="11.8", *, kind="NM", unit="g/dL", flag="", status="F", test="718-7^Hemoglobin"
):
    return f"OBX|1|{kind}|{test}||{value}|{unit}|11-15|{flag}|||{status}"


def build_pid(identifier="", name="ONEIL LOPEZ^MARIA", dob="19910409"):
    return f"PID|1||{identifier}||{name}||{dob}|F"


def build_obr(order_number="", accession="A100", panel="CBC^Blood count", collected="202401150900"):
    return f"OBR|1|{order_number}|{accession}|{panel}|||{collected}"


def build_text(
    *segments, pid=None, obr=None, sent="202401160800", kind="ORU^R01", character_set=""
):
    header = f"MSH|^~\\&|LIS|North Lab|||{sent}||{kind}|1|P|2.5.1||||||{character_set}"
    body = [pid or build_pid(), obr or build_obr(), *(segments or [build_obx()])]
    return "".join(f"{segment}\r" for segment in [header, *body])


def build_message(*segments, **options):
    return build_text(*segments, **options).encode()
