from datetime import timedelta

from sqlmodel import col, delete

from kickstand.alerts.delivery import send_alert_batch
from kickstand.alerts.detection import process_change_batch
from kickstand.alerts.models import Alert
from kickstand.core.context import AppContext, PeriodicJob
from kickstand.vehicles.models import Vehicle, VehicleStatus


async def send_vehicle_alerts(context: AppContext) -> None:
    """Each batch commits by itself, so a stopped run loses and repeats nothing."""
    async with context.open_system_session() as session:
        while await process_change_batch(session):
            await session.commit()
        while await send_alert_batch(session, context.settings):
            await session.commit()


async def purge_sold_vehicle_alerts(context: AppContext) -> None:
    async with context.open_system_session() as session:
        is_sold = (col(Alert.vehicle_id) == Vehicle.id) & (col(Vehicle.status) == VehicleStatus.SOLD)
        await session.exec(delete(Alert).where(is_sold))


PERIODIC_JOBS = [
    PeriodicJob(send_vehicle_alerts, timedelta(minutes=1)),
    PeriodicJob(purge_sold_vehicle_alerts, timedelta(days=1)),
]
