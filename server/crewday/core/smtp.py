from urllib.parse import unquote, urlsplit

from aiosmtplib import SMTP

LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "::1"}
SMTP_TIMEOUT_SECONDS = 60
MIN_PERMANENT_SMTP_CODE = 500


def create_smtp_client(smtp_url: str) -> SMTP:
    """Return a client for `async with`. `smtps://` is implicit TLS; `smtp://` requires STARTTLS except on loopback."""
    url = urlsplit(smtp_url)
    use_tls = url.scheme == "smtps"
    return SMTP(
        hostname=url.hostname,
        port=url.port,
        username=unquote(url.username) if url.username else None,
        password=unquote(url.password) if url.password else None,
        use_tls=use_tls,
        # None upgrades the connection only if the server offers it.
        start_tls=None if use_tls or url.hostname in LOOPBACK_HOSTS else True,
        timeout=SMTP_TIMEOUT_SECONDS,
    )
