"""The bill of sale, for vehicles that the operator buys and for those that it sells."""

from dataclasses import dataclass
from datetime import date
from typing import Self

from anyio import to_thread

from kickstand.core.address import Address


@dataclass(frozen=True)
class Party:
    name: str
    address_lines: tuple[str, ...] = ()

    @classmethod
    def from_address(cls, address: Address) -> Self:
        return cls(address.name, (address.street, f"{address.city}, {address.state} {address.zip}"))


@dataclass(frozen=True)
class BillOfSale:
    reference: str
    sale_date: date
    seller: Party
    buyer: Party
    vehicle_rows: list[tuple[str, str]]
    price_lines: list[tuple[str, int]]
    """Labels with amounts in cents. The last line is the total."""
    terms: list[str]


async def create_pdf(bill: BillOfSale) -> bytes:
    # fpdf2 takes 27 MiB, so it is imported only by a process that renders a document.
    from kickstand.core.pdf import render_bill_of_sale

    return await to_thread.run_sync(render_bill_of_sale, bill)
