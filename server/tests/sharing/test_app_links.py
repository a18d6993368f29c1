import pytest

from tests.helpers import read_error, read_json

APPLE_PATH = "/.well-known/apple-app-site-association"
ANDROID_PATH = "/.well-known/assetlinks.json"


@pytest.mark.parametrize("path", [APPLE_PATH, ANDROID_PATH])
async def test_file_is_absent_without_its_settings(guest, path):
    assert read_error(await guest.get(path)) == (404, "not_configured")


async def test_apple_file_gives_the_app_only_shared_links(guest, settings):
    settings.ios_app_id = "ABCDE12345.com.example.kickstand"

    details = read_json(await guest.get(APPLE_PATH))["applinks"]["details"]

    assert details == [{"appIDs": ["ABCDE12345.com.example.kickstand"], "components": [{"/": "/share/*"}]}]


async def test_android_file_names_the_package_and_its_certificates(guest, settings):
    settings.android_package_name = "com.example.kickstand"
    settings.android_certificate_fingerprints = ["AA:BB"]

    [statement] = read_json(await guest.get(ANDROID_PATH))

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "com.example.kickstand",
        "sha256_cert_fingerprints": ["AA:BB"],
    }
