from uuid import UUID

from sqlmodel import col, delete, select

from kickstand.account_management.models import DeletionRequest
from kickstand.account_management.outstanding import list_outstanding_items
from kickstand.account_management.schemas import AccountDeletionStatus
from kickstand.alerts.account_deletion import delete_alert_data
from kickstand.auth.erasure import erase_profile
from kickstand.auth.models import Profile
from kickstand.core.context import AppContext
from kickstand.core.database import DatabaseSession, use_system_role
from kickstand.core.records import insert_unless_duplicate
from kickstand.core.settings import Settings
from kickstand.financing.applications import anonymize_applications
from kickstand.media.deletion import delete_private_media
from kickstand.messages.service import anonymize_threads
from kickstand.notifications.service import delete_notifications
from kickstand.offers.account_deletion import anonymize_offers, cancel_unaccepted_offers
from kickstand.orders.account_deletion import anonymize_orders, cancel_unpaid_orders
from kickstand.vehicles.models import SavedVehicle


async def get_deletion_status(session: DatabaseSession, settings: Settings, user_id: UUID) -> AccountDeletionStatus:
    statement = select(DeletionRequest.created_at).where(DeletionRequest.user_id == user_id)
    requested_at = (await session.exec(statement)).first()
    async with use_system_role(session):
        outstanding_items = await list_outstanding_items(session, settings, user_id)
    return AccountDeletionStatus(requested_at=requested_at, outstanding_items=outstanding_items)


async def request_deletion(session: DatabaseSession, context: AppContext, user_id: UUID) -> bool:
    """Delete the account, or record the request if something is outstanding. Return whether it is deleted."""
    async with use_system_role(session):
        await insert_unless_duplicate(session, DeletionRequest(user_id=user_id))
        return await attempt_deletion(session, context, user_id)


async def delete_request(session: DatabaseSession, user_id: UUID) -> None:
    await session.exec(delete(DeletionRequest).where(col(DeletionRequest.user_id) == user_id))


async def attempt_deletion(session: DatabaseSession, context: AppContext, user_id: UUID) -> bool:
    """Cancel what is not agreed yet, then erase the account unless something is outstanding. Needs the system role."""
    await cancel_unpaid_orders(session, user_id)
    await cancel_unaccepted_offers(session, context.settings, user_id)
    # The lock waits for concurrent transactions that insert a row for this user, so the check sees their rows.
    profile = await session.get_one(Profile, user_id, with_for_update=True)
    if await list_outstanding_items(session, context.settings, user_id):
        return False

    await anonymize_orders(session, user_id)
    await anonymize_offers(session, user_id)
    await anonymize_applications(session, user_id)
    await anonymize_threads(session, user_id)
    await delete_alert_data(session, user_id)
    await delete_notifications(session, user_id)
    await session.exec(delete(SavedVehicle).where(col(SavedVehicle.user_id) == user_id))
    await delete_request(session, user_id)
    await erase_profile(session, profile)
    # Deleting a stored file cannot be rolled back, so it is the last step.
    await delete_private_media(session, context, user_id)
    return True
