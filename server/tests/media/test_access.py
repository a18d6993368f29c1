from tests.helpers import read_error
from tests.media.factories import post_media, upload_media


async def test_guest_reads_a_vehicle_photo_with_immutable_caching(guest, staff):
    response = await guest.get(f"/media/{await upload_media(staff, 'vehicle_photo')}")

    assert response.status_code == 200
    assert "immutable" in response.headers["cache-control"]


async def test_only_staff_upload_public_photos(rider):
    assert read_error(await post_media(rider, "vehicle_photo")) == (403, "staff_only")


async def test_private_file_is_readable_by_its_owner_and_staff_only(guest, rider, other_rider, staff):
    key = await upload_media(rider, "document")

    statuses = [(await client.get(f"/media/{key}")).status_code for client in (rider, staff, other_rider, guest)]

    assert statuses == [200, 200, 404, 404]
