"""The files by which iOS and Android verify that the app may open this server's shared links."""

from fastapi import APIRouter
from pydantic import JsonValue

from kickstand.core.dependencies import Context
from kickstand.core.errors import NotFoundError

router = APIRouter(prefix="/.well-known")


@router.get("/apple-app-site-association")
async def get_apple_association(context: Context) -> JsonValue:
    app_id = context.settings.ios_app_id
    if app_id is None:
        raise NotFoundError("not_configured", "IOS_APP_ID is not set")
    return {"applinks": {"details": [{"appIDs": [app_id], "components": [{"/": "/share/*"}]}]}}


@router.get("/assetlinks.json")
async def get_android_asset_links(context: Context) -> JsonValue:
    package_name = context.settings.android_package_name
    fingerprints = context.settings.android_certificate_fingerprints
    if package_name is None or not fingerprints:
        raise NotFoundError("not_configured", "ANDROID_PACKAGE_NAME or ANDROID_CERTIFICATE_FINGERPRINTS is not set")
    return [
        {
            "relation": ["delegate_permission/common.handle_all_urls"],
            "target": {
                "namespace": "android_app",
                "package_name": package_name,
                "sha256_cert_fingerprints": [*fingerprints],
            },
        }
    ]
