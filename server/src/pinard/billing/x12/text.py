"""Conversions to the X12 character set and number format."""

import re
import unicodedata
from decimal import Decimal

TRANSLITERATIONS = {
    "Æ": "AE",
    "Œ": "OE",
    "Ø": "O",
    "Đ": "D",
    "Ð": "D",
    "Ł": "L",
    "Þ": "TH",
    "\N{RIGHT SINGLE QUOTATION MARK}": "'",
    "\N{LEFT SINGLE QUOTATION MARK}": "'",
    "\N{MODIFIER LETTER TURNED COMMA}": "'",
    "\N{EN DASH}": "-",
}


def transliterate_text(text: str | None) -> str:
    """Return upper-case ASCII without X12 delimiters, as the app's `transliterateText` does."""
    letters = re.sub("[\u0300-\u036f]", "", unicodedata.normalize("NFKD", text or "").upper())
    ascii_text = re.sub(
        r"""[^A-Z0-9 !"&'()+,./;?=#-]""", lambda match: TRANSLITERATIONS.get(match[0], " "), letters
    )
    return " ".join(ascii_text.split())


def format_text(text: str | None, max_length: int) -> str:
    return transliterate_text(text)[:max_length].rstrip()


def format_amount(cents: int) -> str:
    """Write dollars without trailing zeros: 25050 is "250.5"."""
    return f"{Decimal(cents).scaleb(-2).normalize():f}"


def format_date(date: str | None) -> str:
    return (date or "").replace("-", "")
