"""Reduces an HTML email to its text. Nothing in it is fetched or executed."""

import re
from html.parser import HTMLParser

HIDDEN_TAGS = frozenset({"script", "style", "title", "template"})
PARAGRAPH_TAGS = frozenset({"p", "blockquote", "table", "h1", "h2", "h3", "h4", "h5", "h6", "hr"})
LINE_TAGS = frozenset({"div", "tr", "li", "ul", "ol", "pre", "dt", "dd"})
# Dropping these would turn 10<sup>3</sup> into 103, or struck-out text into a statement.
INLINE_MARKERS = {
    "sup": ("^", ""),
    "s": ("[struck out: ", "]"),
    "del": ("[struck out: ", "]"),
    "strike": ("[struck out: ", "]"),
    "li": ("• ", ""),
    "td": (" ", " "),
    "th": (" ", " "),
    "br": ("\n", ""),
}


class TextExtractor(HTMLParser):
    def __init__(self) -> None:
        super().__init__()
        self.chunks: list[str] = []
        self._is_hidden = False
        self._is_preformatted = False
        self._is_line_empty = True
        self._link_url = ""
        self._link_start_index = 0

    def handle_starttag(self, tag: str, attrs: list[tuple[str, str | None]]) -> None:
        self._handle_boundary(tag, is_start=True)
        self._append(INLINE_MARKERS.get(tag, ("", ""))[0])
        if tag == "a":
            self._link_url = dict(attrs).get("href") or ""
            self._link_start_index = len(self.chunks)

    def handle_endtag(self, tag: str) -> None:
        self._append(INLINE_MARKERS.get(tag, ("", ""))[1])
        if tag == "a" and self._link_url.startswith(("http://", "https://")):
            if self._link_url.rstrip("/") not in "".join(self.chunks[self._link_start_index :]):
                self._append(f" ({self._link_url})")
            self._link_url = ""
        self._handle_boundary(tag, is_start=False)

    def handle_data(self, data: str) -> None:
        if not self._is_hidden:
            self._append(data if self._is_preformatted else re.sub(r"\s+", " ", data))

    def _handle_boundary(self, tag: str, *, is_start: bool) -> None:
        if tag in HIDDEN_TAGS:
            self._is_hidden = is_start
        if tag == "pre":
            self._is_preformatted = is_start
        if tag in PARAGRAPH_TAGS:
            self._append("\n\n")
        elif tag in LINE_TAGS and not self._is_line_empty:
            self._append("\n")

    def _append(self, text: str) -> None:
        self.chunks.append(text)
        if text.strip(" "):
            self._is_line_empty = text.endswith("\n")


def convert_html_to_text(html: str) -> str:
    extractor = TextExtractor()
    extractor.feed(html)
    extractor.close()
    lines = [" ".join(line.split()) for line in "".join(extractor.chunks).split("\n")]
    return re.sub(r"\n{3,}", "\n\n", "\n".join(lines)).strip()
