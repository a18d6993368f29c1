from datetime import timedelta

import pytest
from sqlalchemy import select

from kickstand.media import tasks
from kickstand.media.models import MediaFile
from kickstand.media.tasks import delete_unreferenced_media
from tests.helpers import advance_time
from tests.media.factories import upload_media
from tests.offers.factories import create_submitted_offer
from tests.orders.factories import create_paid_order
from tests.vehicles.factories import create_listed_vehicle, put_vehicle


@pytest.fixture
def run_job_over_days(context, database):
    """Return a function that runs the job at the start and the end of a number of days, and lists the keys left."""

    async def run_job(day_count):
        await delete_unreferenced_media(context)
        advance_time(database, MediaFile, timedelta(days=day_count))
        await delete_unreferenced_media(context)
        return set(database.scalars(select(MediaFile.key)))

    return run_job


async def test_unattached_upload_is_kept_for_thirty_days(rider, run_job_over_days):
    key = await upload_media(rider, "offer_photo")

    assert await run_job_over_days(29) == {key}


async def test_unattached_uploads_are_deleted_in_batches_after_thirty_days(rider, run_job_over_days, monkeypatch):
    monkeypatch.setattr(tasks, "DELETION_BATCH_SIZE", 2)
    for _ in range(3):
        await upload_media(rider, "offer_photo")

    assert await run_job_over_days(30) == set()


async def test_stored_files_are_deleted_with_the_upload(rider, context, run_job_over_days):
    await upload_media(rider, "offer_photo")

    await run_job_over_days(30)

    assert await context.media_store.list().collect_async() == []


async def test_photo_removed_from_a_listing_is_deleted(staff, run_job_over_days):
    kept_key, removed_key = [await upload_media(staff, "vehicle_photo") for _ in range(2)]
    vehicle = await create_listed_vehicle(staff, photo_keys=[kept_key, removed_key])
    await put_vehicle(staff, vehicle, photo_keys=[kept_key])

    assert await run_job_over_days(30) == {kept_key}


async def test_retention_starts_when_the_photo_is_removed(staff, run_job_over_days):
    key = await upload_media(staff, "vehicle_photo")
    vehicle = await create_listed_vehicle(staff, photo_keys=[key])
    await run_job_over_days(365)
    await put_vehicle(staff, vehicle, photo_keys=[])

    assert await run_job_over_days(29) == {key}


async def test_photos_of_an_offer_are_kept(rider, run_job_over_days):
    offer = await create_submitted_offer(rider)

    assert await run_job_over_days(30) == set(offer["photo_keys"])


async def test_photo_that_only_the_json_of_an_order_names_is_kept(rider, staff, run_job_over_days):
    key = await upload_media(staff, "vehicle_photo")
    order = await create_paid_order(rider, staff, photo_keys=[key])
    vehicle = (await staff.get(f"/staff/vehicles/{order['vehicle_id']}")).json()
    assert (await put_vehicle(staff, vehicle, photo_keys=[])).is_success

    assert await run_job_over_days(30) == {key}


async def test_attaching_an_upload_cancels_its_deletion_at_once(rider, database, run_job_over_days):
    keys = [await upload_media(rider, "offer_photo") for _ in range(4)]
    await run_job_over_days(29)

    await create_submitted_offer(rider, photo_keys=keys)

    assert set(database.scalars(select(MediaFile.unreferenced_since))) == {None}
