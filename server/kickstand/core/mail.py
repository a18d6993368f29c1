from email.message import EmailMessage
from email.utils import formatdate, make_msgid

import aiosmtplib

from kickstand.core.errors import UnavailableError
from kickstand.core.settings import Settings

SMTP_TIMEOUT_SECONDS = 10


async def send_mail(
    settings: Settings, *, recipient: str, subject: str, body: str, unsubscribe_url: str | None = None
) -> None:
    message = EmailMessage()
    message["From"] = settings.mail_sender
    message["To"] = recipient
    message["Subject"] = subject
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    if unsubscribe_url:
        message["List-Unsubscribe"] = f"<{unsubscribe_url}>"
        message["List-Unsubscribe-Post"] = "List-Unsubscribe=One-Click"
    message.set_content(body)
    try:
        await aiosmtplib.send(
            message,
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            start_tls=settings.smtp_start_tls,
            timeout=SMTP_TIMEOUT_SECONDS,
        )
    except aiosmtplib.SMTPException as error:
        raise UnavailableError("mail_unavailable", f"SMTP delivery failed with {type(error).__name__}") from error
