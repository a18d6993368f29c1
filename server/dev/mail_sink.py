"""An SMTP server that keeps messages in memory and prints their subjects."""

import asyncio
import re
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from email import message_from_bytes, policy
from email.message import EmailMessage

from aiosmtpd.smtp import SMTP, Envelope


class MailSink:
    def __init__(self) -> None:
        self.messages: list[EmailMessage] = []

    async def handle_DATA(self, _server: SMTP, _session: object, envelope: Envelope) -> str:  # noqa: N802 - aiosmtpd hook
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        self.messages.append(message)
        print(f"Email to {message['To']}: {message['Subject']}", flush=True)
        return "250 OK"

    def find_sign_in_code(self, email: str) -> str | None:
        for message in reversed(self.messages):
            if message["To"] == email and (match := re.match(r"\d{6}\b", message["Subject"])):
                return match.group()
        return None

    @asynccontextmanager
    async def listen(self, port: int) -> AsyncIterator[int]:
        """Accept mail on loopback and yield the bound port. Port 0 selects a free one."""
        loop = asyncio.get_running_loop()
        async with await loop.create_server(lambda: SMTP(self, hostname="localhost"), "127.0.0.1", port) as server:
            yield server.sockets[0].getsockname()[1]
