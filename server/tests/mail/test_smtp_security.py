import ssl
import subprocess

import pytest
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from fieldtally.mail.smtp import DeliveryError, send_mail
from tests.mail.factories import build_mail
from tests.support.smtp import run_smtp_server
from tests.support.waiting import TIMEOUT_SECONDS

USERNAME = "fieldtally"
PASSWORD = "pässword with spaces"

pytestmark = pytest.mark.filterwarnings("ignore:Requiring AUTH while not requiring TLS")


@pytest.fixture(scope="module")
def certificate_path(tmp_path_factory):
    """A self-signed certificate for 127.0.0.1, with its key in the same file."""
    path = tmp_path_factory.mktemp("tls") / "certificate.pem"
    command = ["openssl", "req", "-x509", "-nodes", "-newkey", "rsa:2048", "-subj", "/CN=test"]
    command += ["-addext", "subjectAltName=IP:127.0.0.1", "-keyout", path, "-out", path]
    subprocess.run(command, check=True, capture_output=True)
    return path


def check_credentials(server, session, envelope, mechanism, credentials):
    is_valid = (credentials.login, credentials.password) == (USERNAME.encode(), PASSWORD.encode())
    return AuthResult(success=is_valid, handled=False)


@pytest.fixture(params=["starttls", "tls"])
async def send_secure_mail(request, settings, inbox, certificate_path, monkeypatch):
    """Send to a server that requires encryption and a login; arguments override settings."""
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path)
    options = {
        "starttls": {"tls_context": context, "require_starttls": True},
        # aiosmtpd counts only STARTTLS as encryption.
        "tls": {"implicit_tls_context": context, "auth_require_tls": False},
    }[request.param]

    async with run_smtp_server(
        inbox, authenticator=check_credentials, auth_required=True, **options
    ) as port:
        values = {
            "smtp_port": port,
            "smtp_security": request.param,
            "smtp_username": USERNAME,
            "smtp_password": SecretStr(PASSWORD),
        }
        yield lambda **overrides: send_mail(
            settings.model_copy(update=values | overrides),
            build_mail(),
            timeout_seconds=TIMEOUT_SECONDS,
        )


async def test_message_is_delivered_after_a_login(send_secure_mail, inbox):
    await send_secure_mail()

    assert len(inbox.messages) == 1


@pytest.mark.parametrize(
    ("overrides", "reply_code"),
    [({"smtp_password": SecretStr("incorrect")}, "535"), ({"smtp_username": None}, "530")],
    ids=["incorrect_password", "no_login"],
)
async def test_refused_login_is_not_permanent(send_secure_mail, overrides, reply_code):
    with pytest.raises(DeliveryError, match=reply_code) as raised:
        await send_secure_mail(**overrides)

    assert not raised.value.is_permanent


async def test_untrusted_certificate_is_refused(send_secure_mail, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    with pytest.raises(DeliveryError, match="CERTIFICATE_VERIFY_FAILED"):
        await send_secure_mail()


async def test_certificate_of_another_host_is_refused(send_secure_mail):
    with pytest.raises(DeliveryError, match="Hostname mismatch"):
        await send_secure_mail(smtp_host="localhost")
