from porchnote.auth.models import Language
from porchnote.core.outbox import MailTemplate

UNREAD_ALERTS_MAIL = {
    Language.ENGLISH: MailTemplate(
        subject="Unread alerts from {organisation_name}",
        body=(
            "Unread alerts from {organisation_name}: {alert_count}\n\n"
            "Open Porchnote and tap the bell to see what changed.\n\n"
            "You can turn these e-mails off in your profile.\n"
        ),
    ),
    Language.SPANISH: MailTemplate(
        subject="Alertas sin leer de {organisation_name}",
        body=(
            "Alertas sin leer de {organisation_name}: {alert_count}\n\n"
            "Abra Porchnote y toque la campana para ver qué cambió.\n\n"
            "Puede desactivar estos correos en su perfil.\n"
        ),
    ),
}
