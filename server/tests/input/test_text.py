"""What users type stays text in the documents and emails that repeat it."""

from datetime import date
from io import BytesIO

import pytest
from pypdf import PdfReader

from kickstand.core.bill_of_sale import BillOfSale, Party
from kickstand.core.pdf import MISSING_GLYPH_NOTE, render_bill_of_sale
from kickstand.notifications.outbox import send_outbox_emails
from tests.offers.factories import create_priced_offer


def extract_text(document):
    return PdfReader(BytesIO(document)).pages[0].extract_text()


def render_with_name(name):
    party = Party(name, ["418 Ridge Rd"])
    return render_bill_of_sale(
        BillOfSale("KS-1", date(2027, 1, 4), party, party, [("Model", name)], [("Price", 1)], [])
    )


@pytest.mark.parametrize("name", ["<b>Ann</b>", "**Ann** [a](b)", ") Tj ET \\ (", "Ann {nb}"])
def test_markup_in_a_name_is_printed_as_typed(name):
    assert name in extract_text(render_with_name(name))


@pytest.mark.parametrize("name", ["W" * 100, "李雷 🏍"])
def test_long_or_non_latin_name_does_not_fail_the_document(name):
    assert render_with_name(name).startswith(b"%PDF-")


def test_characters_outside_the_font_are_marked_and_explained():
    text = extract_text(render_with_name("Zoë 李雷"))

    assert "Zoë ??" in text
    assert MISSING_GLYPH_NOTE in text


def test_latin_name_needs_no_note():
    assert MISSING_GLYPH_NOTE not in extract_text(render_with_name("Zoë Nguyễn-Łukasz"))


async def test_markup_in_a_vehicle_name_is_emailed_as_plain_text(rider, staff, context, mail_sink):
    await create_priced_offer(rider, staff, model="<b>MT-07</b>")

    await send_outbox_emails(context)

    [message] = mail_sink.messages
    assert message.get_content_type() == "text/plain"
    assert "<b>MT-07</b>" in message["Subject"] + message.get_content()
