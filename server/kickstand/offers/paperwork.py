"""What a seller provides after accepting: a bank account, a pickup address and documents."""

import asyncio
from uuid import UUID

from kickstand.core.address import Address
from kickstand.core.context import AppContext
from kickstand.core.database import DatabaseSession
from kickstand.core.errors import InvalidFieldError, UnavailableError
from kickstand.core.payment_provider import (
    PAYMENT_TIMEOUT_SECONDS,
    BankDetails,
    BankDetailsRejectedError,
    PaymentProvider,
    PaymentProviderUnreachableError,
)
from kickstand.media.models import MediaPurpose
from kickstand.media.service import check_media_keys
from kickstand.offers import notices
from kickstand.offers.actions import lock_offer_for_action
from kickstand.offers.lifecycle import update_offer
from kickstand.offers.models import OfferRequest
from kickstand.offers.payouts import reschedule_unsent_deposits
from kickstand.offers.schemas import BankAccountInput, OfferDocumentsInput, SellerOfferAction


async def set_bank_account(
    session: DatabaseSession, context: AppContext, offer_id: UUID, body: BankAccountInput
) -> OfferRequest:
    await lock_offer_for_action(session, offer_id, SellerOfferAction.SET_BANK_ACCOUNT)
    # Committing releases the lock and the connection during the provider call.
    await session.commit()
    bank_token = await _tokenise_bank_account(context.providers.payments, body)

    offer = await lock_offer_for_action(session, offer_id, SellerOfferAction.SET_BANK_ACCOUNT)
    if offer.payout_ref is None:
        await reschedule_unsent_deposits(session, context.settings, offer)
    await update_offer(session, offer, payout_ref=bank_token, payout_account_last_four=body.account_number[-4:])
    await notices.notify_bank_account_changed(session, offer)
    return offer


async def set_pickup_address(session: DatabaseSession, offer_id: UUID, address: Address) -> OfferRequest:
    offer = await lock_offer_for_action(session, offer_id, SellerOfferAction.SET_PICKUP_ADDRESS)
    await update_offer(session, offer, pickup_address=address.model_dump())
    return offer


async def set_documents(session: DatabaseSession, offer_id: UUID, body: OfferDocumentsInput) -> OfferRequest:
    offer = await lock_offer_for_action(session, offer_id, SellerOfferAction.SET_DOCUMENTS)
    for field, keys in body:
        await check_media_keys(session, keys, MediaPurpose.DOCUMENT, field=field)
    await update_offer(session, offer, **body.model_dump())
    return offer


async def _tokenise_bank_account(provider: PaymentProvider, body: BankAccountInput) -> str:
    try:
        call = provider.tokenise_bank_details(BankDetails(**body.model_dump()))
        return await asyncio.wait_for(call, PAYMENT_TIMEOUT_SECONDS)
    except BankDetailsRejectedError:
        raise InvalidFieldError("account_number", "bank_account_rejected", "the provider refused the account") from None
    except (PaymentProviderUnreachableError, TimeoutError) as error:
        raise UnavailableError("payments_unavailable", f"tokenisation failed with {type(error).__name__}") from None
