"""Invented one-page consent forms."""

from io import BytesIO
from textwrap import wrap

from pypdf import PdfWriter
from pypdf.generic import ContentStream, DictionaryObject, NameObject

from pinard.identifiers import create_id
from pinard.sync.definition import Document

PAGE_WIDTH = 612
PAGE_HEIGHT = 792
MARGIN = 72
FONTS = {"/Regular": "/Times-Roman", "/Bold": "/Times-Bold", "/Italic": "/Times-Italic"}
CHECK_LABEL = "I have read this and my questions were answered"
# Type, label, prefill, and the left, top, width and height in points.
BOXES = (
    ("check", CHECK_LABEL, None, (MARGIN, 330, 16, 16)),
    ("text", "Your full name", "name", (MARGIN, 370, 260, 24)),
    ("signature", "Your signature", None, (MARGIN, 420, 260, 64)),
)


def build_boxes() -> list[Document]:
    return [
        {
            "id": create_id(),
            "type": box_type,
            "label": label,
            "prefill": prefill,
            "required": True,
            "page": 0,
            "x": left / PAGE_WIDTH,
            "y": top / PAGE_HEIGHT,
            "w": width / PAGE_WIDTH,
            "h": height / PAGE_HEIGHT,
        }
        for box_type, label, prefill, (left, top, width, height) in BOXES
    ]


def format_text(text: str, left: int, baseline: int, font: str = "/Regular", size: int = 12) -> str:
    return f"BT {font} {size} Tf {left} {PAGE_HEIGHT - baseline} Td <{text.encode().hex()}> Tj ET"


def build_consent_pdf(title: str, paragraphs: tuple[str, ...], signer_name: str = "") -> bytes:
    """Texts are ASCII. With `signer_name`, the form is filled in."""
    operations = [format_text(title, MARGIN, 90, "/Bold", 18)]
    lines = [line for paragraph in paragraphs for line in (*wrap(paragraph, 92), "")]
    operations += [format_text(line, MARGIN, 128 + 16 * index) for index, line in enumerate(lines)]
    for box_type, label, _, (left, top, width, height) in BOXES:
        bottom = PAGE_HEIGHT - top - height
        if box_type == "check":
            operations += [
                f"{left} {bottom} {width} {height} re S",
                format_text(label, left + 26, top + 12),
                format_text(signer_name and "X", left + 4, top + 12),
            ]
        else:
            style = ("/Italic", 24) if box_type == "signature" else ("/Regular", 12)
            operations += [
                f"{left} {bottom} m {left + width} {bottom} l S",
                format_text(label, left, top + height + 12, size=9),
                format_text(signer_name, left + 2, top + height - 6, *style),
            ]

    writer = PdfWriter()
    page = writer.add_blank_page(PAGE_WIDTH, PAGE_HEIGHT)
    fonts = DictionaryObject()
    for key, name in FONTS.items():
        font = {"/Type": "/Font", "/Subtype": "/Type1", "/BaseFont": name}
        fonts[NameObject(key)] = DictionaryObject(
            {NameObject(entry): NameObject(value) for entry, value in font.items()}
        )
    page[NameObject("/Resources")] = DictionaryObject({NameObject("/Font"): fonts})
    content = ContentStream(None, writer)
    content.set_data("\n".join(["0.5 w", *operations]).encode())
    page.replace_contents(content)
    output = BytesIO()
    writer.write(output)
    return output.getvalue()
