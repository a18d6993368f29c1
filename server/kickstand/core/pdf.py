"""The PDF layout of a bill of sale."""

from pathlib import Path
from typing import cast

from fpdf import FPDF, FontFace, XPos, YPos
from fpdf.fonts import TTFFont

from kickstand.core.bill_of_sale import BillOfSale
from kickstand.core.formatting import format_cents, format_date

FONT_DIRECTORY = Path(__file__).parent / "fonts"
FONT_FAMILY = "Barlow"
MARGIN_POINTS = 54
LINE_HEIGHT_POINTS = 15
MISSING_GLYPH_NOTE = "Each ? stands for a character that could not be printed. Please write it in by hand."

PRIMARY_COLOR = "#FF9401"
PRIMARY_TEXT_COLOR = "#A84F00"
TEXT_COLOR = "#222B45"
SECONDARY_TEXT_COLOR = "#626B80"
DIVIDER_COLOR = "#E4E7EC"
HIGHLIGHT_COLOR = "#FFF3E2"


def render_bill_of_sale(bill: BillOfSale) -> bytes:
    document = _create_document(f"Bill of sale {bill.reference}")
    _write_title(document, bill)
    _write_parties(document, bill)
    _write_rows(document, "Vehicle", bill.vehicle_rows)
    price_rows = [(label, format_cents(amount_cents)) for label, amount_cents in bill.price_lines]
    _write_rows(document, "Price", price_rows, has_total=True)
    _write_terms(document, bill)
    _write_signature_lines(document)
    return bytes(document.output())


def _create_document(title: str) -> FPDF:
    document = FPDF(unit="pt", format="letter")
    document.set_title(title)
    # By default, "{nb}" in a name would be replaced with the page count.
    document.alias_nb_pages("")
    document.add_font(FONT_FAMILY, "", FONT_DIRECTORY / "Barlow-Regular.ttf")
    document.add_font(FONT_FAMILY, "B", FONT_DIRECTORY / "Barlow-Bold.ttf")
    document.set_margin(MARGIN_POINTS)
    document.c_margin = 0
    document.add_page()
    document.set_draw_color(DIVIDER_COLOR)
    with document.local_context(fill_color=PRIMARY_COLOR):
        document.rect(0, 0, document.w, 12, style="F")
    return document


def _set_text_style(document: FPDF, size: int, color: str = TEXT_COLOR, *, is_bold: bool = False) -> None:
    document.set_font(FONT_FAMILY, "B" if is_bold else "", size)
    document.set_text_color(color)


def _write_paragraph(document: FPDF, text: str, line_height: int = LINE_HEIGHT_POINTS) -> None:
    document.multi_cell(0, line_height, text, align="L", new_x=XPos.LMARGIN, new_y=YPos.NEXT)


def _write_heading(document: FPDF, text: str) -> None:
    document.ln(18)
    _set_text_style(document, 9, PRIMARY_TEXT_COLOR, is_bold=True)
    _write_paragraph(document, text.upper())
    _set_text_style(document, 11)


def _write_title(document: FPDF, bill: BillOfSale) -> None:
    _set_text_style(document, 28, is_bold=True)
    _write_paragraph(document, "Bill of sale", line_height=34)
    _set_text_style(document, 11, SECONDARY_TEXT_COLOR)
    _write_paragraph(document, f"No. {bill.reference}  ·  {format_date(bill.sale_date)}")


def _write_parties(document: FPDF, bill: BillOfSale) -> None:
    parties = [bill.seller, bill.buyer]
    document.ln(18)
    _set_text_style(document, 11)
    names = [_replace_missing_glyphs(document, party.name) for party in parties]
    addresses = [_replace_missing_glyphs(document, "\n".join(party.address_lines)) for party in parties]
    with document.table(
        borders_layout="NONE",
        headings_style=FontFace(emphasis="B", size_pt=9, color=PRIMARY_TEXT_COLOR),
        line_height=LINE_HEIGHT_POINTS,
        padding=(0, 12, 0, 0),
        text_align="LEFT",
        v_align="TOP",
    ) as table:
        table.row(["SELLER", "BUYER"])
        table.row(names, style=FontFace(emphasis="B"))
        table.row(addresses)
    if any("?" in text for text in names + addresses):
        _set_text_style(document, 9, SECONDARY_TEXT_COLOR)
        _write_paragraph(document, MISSING_GLYPH_NOTE)


def _replace_missing_glyphs(document: FPDF, text: str) -> str:
    """Substitute "?" for each character outside the current font, which fpdf2 would omit."""
    font = cast(TTFFont, document.current_font)
    return "".join(character if character.isspace() or ord(character) in font.cmap else "?" for character in text)


def _write_rows(document: FPDF, heading: str, rows: list[tuple[str, str]], *, has_total: bool = False) -> None:
    total_style = FontFace(emphasis="B", size_pt=13, fill_color=HIGHLIGHT_COLOR)
    _write_heading(document, heading)
    with document.table(
        borders_layout="HORIZONTAL_LINES",
        first_row_as_headings=False,
        line_height=LINE_HEIGHT_POINTS,
        padding=(4, 8),
        text_align=("LEFT", "RIGHT"),
    ) as table:
        for index, row in enumerate(rows):
            table.row(row, style=total_style if has_total and index == len(rows) - 1 else None)


def _write_terms(document: FPDF, bill: BillOfSale) -> None:
    _write_heading(document, "Terms")
    _set_text_style(document, 10)
    for term in bill.terms:
        _write_paragraph(document, term, line_height=13)
        document.ln(4)


def _write_signature_lines(document: FPDF) -> None:
    document.ln(44)
    document.set_draw_color(SECONDARY_TEXT_COLOR)
    _set_text_style(document, 9, SECONDARY_TEXT_COLOR)
    column_width, gap_width = document.epw * 0.46, document.epw * 0.08
    document.cell(column_width, 18, "Seller's signature and date", border="T")
    document.cell(gap_width)
    document.cell(column_width, 18, "Buyer's signature and date", border="T")
