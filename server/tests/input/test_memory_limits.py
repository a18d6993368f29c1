"""Large and oversized input, sent to a production process whose peak memory is measured."""

import re
import struct
import sys
from pathlib import Path

import pytest
from httpx2 import AsyncClient

from benchmarks.api_process import run_api_process
from tests.helpers import read_error, read_json
from tests.inventory_import.factories import build_csv, build_row, post_preview
from tests.media.factories import encode_image, post_media
from tests.ride_guides.factories import build_gpx, build_track

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="peak memory is read from /proc")

MIB = 1024 * 1024
MAX_REFUSAL_GROWTH_MIB = 100
MAX_PROCESSING_GROWTH_MIB = 400
START_OF_FRAME_MARKERS = rb"\xff[\xc0\xc2]"


@pytest.fixture(scope="module")
def api(database_url):
    with run_api_process(database_url) as api:
        yield api


@pytest.fixture
async def client(api, staff):
    async with AsyncClient(base_url=api.url, headers=staff.headers, timeout=60) as client:
        yield client


@pytest.fixture
def measure_growth_mib(api):
    """Return a function that gives the peak memory of the process above its level at the start of the test."""

    def read_peak_mib():
        return int(re.search(r"VmHWM:\s+(\d+)", Path(f"/proc/{api.pid}/status").read_text())[1]) // 1024

    # Writing 5 resets the peak to the current level.
    Path(f"/proc/{api.pid}/clear_refs").write_text("5")
    initial_mib = read_peak_mib()
    return lambda: read_peak_mib() - initial_mib


def encode_jpeg_with_declared_size(width, height, **save_options):
    content = bytearray(encode_image(**save_options))
    struct.pack_into(">HH", content, re.search(START_OF_FRAME_MARKERS, content).start() + 5, height, width)
    return bytes(content)


def post_gpx(client, content):
    return client.post("/staff/places/parse-gpx", files={"file": content})


async def test_2_gb_upload_without_a_content_length_is_read_only_up_to_the_limit(rider):
    chunks = iter([bytes(MIB)] * 2048)

    async def generate_body():
        yield b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="photo.jpg"\r\n\r\n'
        for chunk in chunks:
            yield chunk

    headers = {"Content-Type": "multipart/form-data; boundary=boundary"}
    response = await rider.post("/media", content=generate_body(), headers=headers)

    assert (response.status_code, 2048 - len(list(chunks))) == (413, 11)


async def test_10_mb_of_json_is_refused_before_it_is_parsed(client, measure_growth_mib):
    content = b"[" + b"{}," * 3_400_000 + b"{}]"

    response = await client.post("/auth/code", content=content, headers={"Content-Type": "application/json"})

    assert measure_growth_mib() < MAX_REFUSAL_GROWTH_MIB
    assert read_error(response) == (413, "body_too_large")


@pytest.mark.parametrize(("edge_pixels", "is_progressive"), [(60_000, False), (14_000, True)])
async def test_image_past_its_pixel_limit_is_refused(client, measure_growth_mib, edge_pixels, is_progressive):
    content = encode_jpeg_with_declared_size(edge_pixels, edge_pixels, progressive=is_progressive)

    response = await post_media(client, "offer_photo", content)

    assert measure_growth_mib() < MAX_REFUSAL_GROWTH_MIB
    assert read_error(response) == (413, "image_too_large")


async def test_200_megapixel_photo_is_accepted(client, measure_growth_mib):
    read_json(await post_media(client, "offer_photo", encode_jpeg_with_declared_size(16_320, 12_240)))

    assert measure_growth_mib() < MAX_PROCESSING_GROWTH_MIB


@pytest.mark.parametrize("post_file", [post_gpx, post_preview])
async def test_file_over_10_mb_is_refused(client, measure_growth_mib, post_file):
    assert read_error(await post_file(client, bytes(11 * MIB))) == (413, "file_too_large")
    assert measure_growth_mib() < MAX_REFUSAL_GROWTH_MIB


async def test_csv_of_a_million_rows_is_refused(client, measure_growth_mib):
    response = await post_preview(client, build_csv(build_row()) + b"a,b,c,d\n" * 1_000_000)

    assert response.status_code == 413
    assert measure_growth_mib() < MAX_REFUSAL_GROWTH_MIB


async def test_csv_of_5000_vehicles_is_accepted(client, measure_growth_mib):
    read_json(await post_preview(client, build_csv(*(build_row() for _ in range(5_000)))))

    assert measure_growth_mib() < MAX_PROCESSING_GROWTH_MIB


async def test_gpx_of_a_ten_hour_ride_is_accepted(client, measure_growth_mib):
    points = [(35 + second / 10_000, -82) for second in range(36_000)]

    read_json(await post_gpx(client, build_gpx(build_track(points))))

    assert measure_growth_mib() < MAX_PROCESSING_GROWTH_MIB
