"""The branded A4 layout of the reports that users share. No text is parsed as markup."""

import unicodedata
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import cast

import fontpkg
from flask import Response
from fpdf import FPDF, FontFace, XPos, YPos
from fpdf.fonts import TTFFont

from soglia.core.formatting import Language
from soglia.core.schemas import RequestSchema
from soglia.core.thread_pool import run_in_thread_pool

# The colours of the app's light theme. Lengths are in millimetres and font sizes in points.
_NAVY = "#0F1F4B"
_FOREGROUND = "#171717"
_MUTED = "#5F6470"
_TINT = "#EFF4FE"
_BORDER = "#DDE0E7"
_MARGIN = 18
_FIGURE_HEIGHT = 26
_FIGURE_GAP = 4
_MIN_SECTION_HEIGHT = 25
_FONT_FAMILY = "lato"

_BRAND_MARK = b"""<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48">
<g fill="none" stroke-width="5.5" stroke-linecap="round">
<path d="M11 33V18a13 13 0 0 1 26 0v15" stroke="#FFFFFF"/><path d="M5 43h38" stroke="#F5B041"/>
</g></svg>"""


class PdfQuery(RequestSchema):
    language: Language = "it"


@dataclass(frozen=True)
class Figure:
    label: str
    value: str
    detail: str = ""


@dataclass(frozen=True)
class Column:
    """`width` is relative to the other columns' widths."""

    title: str
    width: float
    is_numeric: bool = False


class PdfReport(FPDF):
    """Each `add_*` call appends a block, starting a new page when needed."""

    def __init__(self, *, title: str, subtitle: str, footer: str, language: Language) -> None:
        super().__init__(format="A4")
        self._footer_text = footer
        self.add_font(_FONT_FAMILY, "", fontpkg.path(_FONT_FAMILY))
        self.add_font(_FONT_FAMILY, "B", fontpkg.path(_FONT_FAMILY, weight=700))
        self.set_title(title)
        self.set_author("Soglia")
        self.set_lang(language)
        self.set_margin(_MARGIN)
        self.set_auto_page_break(True, margin=22)
        # By default FPDF replaces `{nb}` in any text with the page count.
        self.alias_nb_pages("")
        self.c_margin = 0
        self.add_page()
        self._write_lines(title, 22, _NAVY, is_bold=True)
        self._write_lines(subtitle, 11, _MUTED)
        self.ln(5)

    def add_heading(self, text: str) -> None:
        if self.will_page_break(_MIN_SECTION_HEIGHT):
            self.add_page()
        self.ln(3)
        self._write_lines(text, 13, _NAVY, is_bold=True)
        self.ln(1)

    def add_paragraph(self, text: str) -> None:
        self._write_lines(text, 9.5, _FOREGROUND)
        self.ln(2)

    def add_figures(self, figures: Sequence[Figure]) -> None:
        """Add one row of equally wide tiles. Each of a tile's texts must fit one line."""
        if self.will_page_break(_FIGURE_HEIGHT):
            self.add_page()
        width = (self.epw + _FIGURE_GAP) / len(figures) - _FIGURE_GAP
        for index, figure in enumerate(figures):
            left = _MARGIN + index * (width + _FIGURE_GAP)
            with self.local_context(fill_color=_TINT):
                self.rect(left, self.y, width, _FIGURE_HEIGHT, "F", True, corner_radius=3)
            self._set_style(9, _MUTED)
            self.text(left + 5, self.y + 7, figure.label)
            self._set_style(20, _NAVY, is_bold=True)
            self.text(left + 5, self.y + 15.5, figure.value)
            self._set_style(9, _MUTED)
            self.text(left + 5, self.y + 21.5, figure.detail)
        self.ln(_FIGURE_HEIGHT + _FIGURE_GAP)

    def add_table(
        self,
        columns: Sequence[Column],
        rows: Sequence[Sequence[str]],
        total_row: Sequence[str] | None = None,
    ) -> None:
        """Cells wrap, and the column titles repeat on each page."""
        self._set_style(9.5, _FOREGROUND)
        self.set_draw_color(_BORDER)
        with self.table(
            col_widths=[column.width for column in columns],
            text_align=["RIGHT" if column.is_numeric else "LEFT" for column in columns],
            borders_layout="HORIZONTAL_LINES",
            headings_style=FontFace(size_pt=8, color=_MUTED),
            line_height=4.2,
            padding=(1, 2),
        ) as table:
            table.row([column.title for column in columns])
            for row in rows:
                table.row(row)
            if total_row:
                table.row(total_row, FontFace(emphasis="B", color=_NAVY, fill_color=_TINT))
        self.ln(3)

    def header(self) -> None:
        with self.local_context(fill_color=_NAVY):
            self.rect(0, 0, self.w, 20, "F")
        self.image(_BRAND_MARK, _MARGIN - 0.5, 6, 8)
        self._set_style(16, "#FFFFFF", is_bold=True)
        self.text(_MARGIN + 10, 12, "soglia")
        self.set_y(28)

    def footer(self) -> None:
        self.set_y(-16)
        self._set_style(7.5, _MUTED)
        self.multi_cell(self.epw - 12, 3.6, self._footer_text, align="L", new_y=YPos.TOP)
        self.cell(0, 3.6, str(self.page_no()), align="R")

    def normalize_text(self, text: str) -> str:
        """Compose accents, and show a character that the font lacks as `?`; FPDF would drop it."""
        code_points = cast(TTFFont, self.fonts[_FONT_FAMILY]).cmap
        return "".join(
            character if character == "\n" or ord(character) in code_points else "?"
            for character in unicodedata.normalize("NFC", text.expandtabs(1))
        )

    def _set_style(self, size: float, color: str, *, is_bold: bool = False) -> None:
        self.set_font(_FONT_FAMILY, "B" if is_bold else "", size)
        self.set_text_color(color)

    def _write_lines(self, text: str, size: float, color: str, *, is_bold: bool = False) -> None:
        self._set_style(size, color, is_bold=is_bold)
        self.multi_cell(0, self.font_size * 1.45, text, align="L", new_x=XPos.LMARGIN)


def send_pdf(build_report: Callable[[], PdfReport], file_name: str) -> Response:
    """`build_report` runs in the thread pool, so it may read only records that are loaded."""
    content = run_in_thread_pool(lambda: bytes(build_report().output()))
    response = Response(content, mimetype="application/pdf")
    response.headers.set("Content-Disposition", "attachment", filename=file_name)
    return response
