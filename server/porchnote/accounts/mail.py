"""Account mail. A code goes in the body only, because the outbox keeps subjects."""

from porchnote.auth.models import Language
from porchnote.core.outbox import MailTemplate

REGISTRATION_CODE_MAIL = {
    Language.ENGLISH: MailTemplate(
        "Your code to create a Porchnote account",
        "Enter this code in the Porchnote app to create your account:\n\n{code}\n\n"
        "It works once, for {minutes} minutes. If you didn't ask for it, ignore this message.\n",
    ),
    Language.SPANISH: MailTemplate(
        "Su código para crear una cuenta de Porchnote",
        "Escriba este código en la aplicación Porchnote para crear su cuenta:\n\n{code}\n\n"
        "Sirve una sola vez, durante {minutes} minutos. Si no lo pidió, ignore este mensaje.\n",
    ),
}

ACCOUNT_EXISTS_MAIL = {
    Language.ENGLISH: MailTemplate(
        "You already have a Porchnote account",
        "This address already has a Porchnote account, so you don't need a code.\n\n"
        'Go back and sign in, or tap "Forgot your password?" to choose a new password. '
        "If you didn't try to create an account, ignore this message.\n",
    ),
    Language.SPANISH: MailTemplate(
        "Ya tiene una cuenta de Porchnote",
        "Esta dirección ya tiene una cuenta de Porchnote, así que no necesita un código.\n\n"
        'Regrese e inicie sesión, o toque "¿Olvidó su contraseña?" para elegir una nueva. '
        "Si no intentó crear una cuenta, ignore este mensaje.\n",
    ),
}

PASSWORD_RESET_CODE_MAIL = {
    Language.ENGLISH: MailTemplate(
        "Your code to reset your Porchnote password",
        "Enter this code in the Porchnote app to choose a new password:\n\n{code}\n\n"
        "It works once, for {minutes} minutes. Don't share it with anyone, not even your office. "
        "If you didn't ask for it, ignore this message: your password stays the same.\n",
    ),
    Language.SPANISH: MailTemplate(
        "Su código para restablecer la contraseña de Porchnote",
        "Escriba este código en la aplicación Porchnote para elegir una contraseña nueva:\n\n{code}\n\n"
        "Sirve una sola vez, durante {minutes} minutos. No lo comparta con nadie, ni con su oficina. "
        "Si no lo pidió, ignore este mensaje: su contraseña no cambia.\n",
    ),
}

PASSWORD_CHANGED_MAIL = {
    Language.ENGLISH: MailTemplate(
        "Your Porchnote password was changed",
        "Your Porchnote password was changed, and your other devices were signed out.\n\n"
        'If this was not you, tap "Forgot your password?" in the app now and tell your office.\n',
    ),
    Language.SPANISH: MailTemplate(
        "Se cambió su contraseña de Porchnote",
        "Se cambió su contraseña de Porchnote y se cerró la sesión en sus otros dispositivos.\n\n"
        'Si no fue usted, toque ahora "¿Olvidó su contraseña?" en la aplicación y avise a su oficina.\n',
    ),
}
