"""Reads HL7 v2 ORU^R01 files. No input raises: what is unreadable is returned with its cause."""

from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass, field, replace
from datetime import tzinfo
from hashlib import sha256

from pinard.labs.hl7.framing import decode_message, split_messages
from pinard.labs.hl7.segments import EMPTY_SEGMENT, Segment, parse_segments, pick_component
from pinard.labs.hl7.types import (
    Observation,
    Patient,
    Report,
    UnreadableMessage,
    UnreadableMessageError,
)
from pinard.labs.hl7.values import STATUSES, read_documents, read_flag, read_unit, read_value

MAX_IDENTIFIER_COUNT = 20


@dataclass
class OrderGroup:
    """An OBR with the segments that belong to it."""

    orc: Segment
    obr: Segment
    notes: list[str] = field(default_factory=list)
    # Each OBX with its notes.
    results: list[tuple[Segment, list[str]]] = field(default_factory=list)


@dataclass
class PatientGroup:
    patient: Patient = field(default_factory=Patient)
    notes: list[str] = field(default_factory=list)
    orders: list[OrderGroup] = field(default_factory=list)


def read_hl7_file(content: bytes, timezone: tzinfo) -> Iterator[Report | UnreadableMessage]:
    """`timezone` applies to timestamps without an offset."""
    messages = split_messages(content)
    if not messages:
        # A batch without messages is how some labs say that they have no results.
        if b"BHS" not in content and b"FHS" not in content:
            yield UnreadableMessage(content, "labNotHl7", "the file is empty")
        return
    for message in messages:
        try:
            yield from parse_oru_message(decode_message(message), timezone)
        except UnreadableMessageError as error:
            original = content if len(messages) == 1 else message.content
            yield UnreadableMessage(original, error.cause, str(error))


def parse_oru_message(text: str, timezone: tzinfo) -> list[Report]:
    header, *segments = parse_segments(text)
    if header.get_component(9) != "ORU" or header.get_component(9, 2) not in ("R01", ""):
        raise UnreadableMessageError("labNotResult", "MSH-9 is not ORU^R01: not a result message")
    reports = []
    for group in group_segments(segments):
        orders_by_accession: dict[str, list[OrderGroup]] = {}
        for order in group.orders:
            # Without any identifier, only the same message again is the same report.
            accession = find_accession(order) or sha256(text.encode()).hexdigest()[:16]
            orders_by_accession.setdefault(accession, []).append(order)
        reports += [
            build_report(header, group, accession, orders, timezone)
            for accession, orders in orders_by_accession.items()
        ]
    if not reports:
        raise UnreadableMessageError("labNoResults", "the message has no OBR or OBX segment")
    return reports


def group_segments(segments: list[Segment]) -> list[PatientGroup]:
    groups = [PatientGroup()]
    orc = EMPTY_SEGMENT
    # The list that receives NTE segments: that of the preceding PID, OBR or OBX.
    notes = groups[-1].notes
    for segment in segments:
        group = groups[-1]
        match segment.name:
            case "PID":
                groups.append(PatientGroup(read_patient(segment)))
                orc, notes = EMPTY_SEGMENT, groups[-1].notes
            case "NK1" if segment.get_component(3) == "MTH":
                group.patient = replace(
                    group.patient,
                    mother_last_name=segment.get_component(2),
                    mother_first_name=segment.get_component(2, 2),
                )
            case "ORC":
                orc, notes = segment, group.notes
            case "OBR":
                group.orders.append(OrderGroup(orc, segment))
                notes = group.orders[-1].notes
            case "OBX":
                if not group.orders:
                    group.orders.append(OrderGroup(orc, EMPTY_SEGMENT))
                notes = []
                group.orders[-1].results.append((segment, notes))
            case "SPM" if group.orders:
                notes = group.orders[-1].notes
            case "NTE":
                notes.append(segment.get_text(3))
    return groups


def read_patient(pid: Segment) -> Patient:
    repetitions = pid.list_components(2) + pid.list_components(3)
    identifiers = {
        pick_component(components, 1)
        for components in repetitions[:MAX_IDENTIFIER_COUNT]
        # A Social Security number identifies nobody here, so it is not stored.
        if pick_component(components, 5) != "SS"
    }
    return Patient(
        identifiers=tuple(sorted(identifiers - {""})),
        last_name=pid.get_component(5),
        first_name=pid.get_component(5, 2),
        dob=pid.get_date(7),
    )


def find_order_number(order: OrderGroup) -> str:
    return order.obr.get_component(2) or order.orc.get_component(2)


def find_accession(order: OrderGroup) -> str:
    """Without the lab's number, the order number or the collection time identifies a report."""
    return (
        order.obr.get_component(3)
        or order.orc.get_component(3)
        or find_order_number(order)
        or order.obr.get_component(7)
    )


def build_report(
    header: Segment, group: PatientGroup, accession: str, orders: list[OrderGroup], timezone: tzinfo
) -> Report:
    report = Report(
        patient=group.patient,
        lab_name=header.get_component(4) or header.get_component(3),
        accession=accession,
        order_number=next(filter(None, map(find_order_number, orders)), ""),
        collected_at=None,
        notes=["\n".join(group.notes).strip()],
    )
    sent_at = header.get_instant(7, timezone)
    occurrence_counts: Counter[tuple[str, str, str]] = Counter()
    document_segments = []
    for order in orders:
        panel = order.obr.get_label(4)
        panel_code = order.obr.get_component(4) or panel
        collected_at = order.obr.get_instant(7, timezone)
        reported_at = order.obr.get_instant(22, timezone) or sent_at
        report.collected_at = report.collected_at or collected_at
        report.panels.append(panel)
        if panel_note := "\n".join(order.notes).strip():
            report.notes.append(f"{panel}: {panel_note}" if len(orders) > 1 else panel_note)
        for obx, notes in order.results:
            if obx.get_component(2).upper() == "ED":
                document_segments.append(obx)
                report.notes.append("\n".join(notes).strip())
                continue
            test, test_code = obx.get_label(3), obx.get_component(3)
            key = (panel_code, test_code or test, obx.get_text(4))
            status_code = obx.get_component(11).upper()
            observation = Observation(
                identity=(*key, occurrence_counts[key]),
                panel=panel,
                test=test or panel or "?",
                test_code=test_code,
                value=read_value(obx),
                unit=read_unit(obx),
                reference_range=obx.get_text(7),
                flag=read_flag(obx),
                status=STATUSES.get(status_code),
                confirms_earlier_value=status_code == "U",
                collected_at=collected_at or obx.get_instant(14, timezone),
                reported_at=reported_at,
                notes=notes,
            )
            occurrence_counts[key] += 1
            report.observations.append(observation)
            report.collected_at = report.collected_at or observation.collected_at
    report.notes = list(dict.fromkeys(filter(None, report.notes)))
    read_documents(report, document_segments)
    return report
