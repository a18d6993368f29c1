"""Demo data goes through the API, so it obeys every rule that real data does."""

from dataclasses import dataclass
from typing import Any

from httpx2 import AsyncClient

from dev.accounts import create_test_login
from kickstand.auth.models import Role
from kickstand.core.context import AppContext
from kickstand.media.models import MediaPurpose


@dataclass(frozen=True)
class DemoUser:
    client: AsyncClient
    token: str

    async def send_request(self, method: str, path: str, **options: Any) -> Any:  # noqa: ANN401 - JSON in and out
        headers = {"Authorization": f"Bearer {self.token}", **options.pop("headers", {})}
        response = await self.client.request(method, path, headers=headers, **options)
        if response.is_error:
            raise RuntimeError(f"{method} {path} failed with {response.status_code}: {response.text}")
        return response.json() if response.content else None

    async def upload_media(self, content: bytes, purpose: MediaPurpose) -> str:
        media = await self.send_request("POST", "/media", files={"file": content}, data={"purpose": purpose.value})
        return str(media["key"])


@dataclass(frozen=True)
class DemoEnvironment:
    context: AppContext
    client: AsyncClient

    async def sign_in(self, email: str, role: Role = Role.USER) -> DemoUser:
        return DemoUser(self.client, (await create_test_login(self.context, email, role)).token)
