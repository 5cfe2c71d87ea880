"""Issues codes and enqueues the messages that contain them."""

from sqlalchemy.ext.asyncio import AsyncSession

from fieldtally.auth.codes import CODE_LIFETIMES, issue_code
from fieldtally.auth.models import CodePurpose
from fieldtally.core.settings import Settings
from fieldtally.mail.message import Mail, Mailbox
from fieldtally.mail.outbox import enqueue_mail
from fieldtally.users.events import build_user_event
from fieldtally.users.models import User


async def send_invite(
    session: AsyncSession, settings: Settings, *, user: User, manager: User
) -> None:
    lifetime = CODE_LIFETIMES[CodePurpose.INVITE]
    code_id, code = await issue_code(session, settings, user_id=user.id, purpose=CodePurpose.INVITE)
    mail = Mail(
        recipient=Mailbox(user.email, user.name),
        reply_to=Mailbox(manager.email, manager.name),
        subject=f"{manager.name} invited you to Fieldtally",
        template="auth/templates/invite",
        context={
            "user": user,
            "manager": manager,
            "code": code,
            "valid_days": lifetime.days,
            "install_url": settings.app_install_url,
        },
    )
    message = await enqueue_mail(
        session,
        settings,
        mail,
        reference_id=code_id,
        status_event=build_user_event(user),
        lifetime=lifetime,
    )
    user.invite_message_id = message.id


async def send_reset_code(session: AsyncSession, settings: Settings, *, user: User) -> None:
    lifetime = CODE_LIFETIMES[CodePurpose.RESET]
    code_id, code = await issue_code(session, settings, user_id=user.id, purpose=CodePurpose.RESET)
    mail = Mail(
        recipient=Mailbox(user.email, user.name),
        subject="Reset your Fieldtally password",
        template="auth/templates/reset",
        context={"user": user, "code": code, "valid_minutes": lifetime.seconds // 60},
    )
    await enqueue_mail(session, settings, mail, reference_id=code_id, lifetime=lifetime)
