from porchnote.auth.models import Language
from porchnote.core.outbox import MailTemplate

SIGN_IN_FAILURES_MAIL = {
    Language.ENGLISH: MailTemplate(
        subject="Repeated failed sign-ins at {organisation_name}",
        body=(
            "There were {failure_count} failed attempts to sign in to Porchnote as {member_name}.\n\n"
            "Ask {member_name} whether they were the one trying. If they forgot their password, they can "
            "reset it from the sign-in screen. If it wasn't them, they should change their password.\n\n"
            "For the times and devices, open More, then Audit log. "
            "To block the account's access, open More, then Staff, and deactivate it.\n"
        ),
    ),
    Language.SPANISH: MailTemplate(
        subject="Varios inicios de sesión fallidos en {organisation_name}",
        body=(
            "Hubo {failure_count} intentos fallidos de iniciar sesión en Porchnote como {member_name}.\n\n"
            "Pregunte a {member_name} si los intentos fueron suyos. Si olvidó su contraseña, puede "
            "restablecerla en la pantalla de inicio de sesión. Si no fueron suyos, debe cambiarla.\n\n"
            "Para ver las horas y los dispositivos, abra Más y luego Registro de auditoría. "
            "Para bloquear el acceso de la cuenta, abra Más, luego Personal, y desactívela.\n"
        ),
    ),
}
