from porchnote.auth.models import Language
from porchnote.core.outbox import MailTemplate

INVITATION_MAIL = {
    Language.ENGLISH: MailTemplate(
        subject="Join {organisation_name} on Porchnote",
        body=(
            "{inviter_name} has invited you to join {organisation_name} on Porchnote.\n\n"
            "1. Open the Porchnote app on your phone. Your agency can tell you where to get it.\n"
            "2. Sign in as {email}, or create an account with that address.\n"
            "3. Under Your organisations, tap Accept invitation.\n\n"
            "If you weren't expecting this, you can ignore it.\n"
        ),
    ),
    Language.SPANISH: MailTemplate(
        subject="Únase a {organisation_name} en Porchnote",
        body=(
            "{inviter_name} le invitó a unirse a {organisation_name} en Porchnote.\n\n"
            "1. Abra la aplicación Porchnote en su teléfono. Su agencia le puede decir dónde obtenerla.\n"
            "2. Inicie sesión como {email} o cree una cuenta con esa dirección.\n"
            "3. En Sus organizaciones, toque Aceptar invitación.\n\n"
            "Si no esperaba este mensaje, puede ignorarlo.\n"
        ),
    ),
}

# For an address without an account, whose language is unknown.
BILINGUAL_INVITATION_MAIL = MailTemplate(
    subject=" / ".join(template.subject for template in INVITATION_MAIL.values()),
    body="\n----\n\n".join(template.body for template in INVITATION_MAIL.values()),
)
