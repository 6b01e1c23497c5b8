"""The email about unread messages. It contains nothing that a user wrote."""

from soglia.core.formatting import Language
from soglia.core.mail import Email

_SUBJECTS: dict[Language, str] = {
    "en": "You have a new message on Soglia",
    "it": "Hai un nuovo messaggio su Soglia",
}
_BODIES: dict[Language, str] = {
    "en": (
        "You have an unread message about the home in {zone_name}. "
        "Open Chats in Soglia to read it and reply.\n\n"
        "You can turn these emails off from your profile in the app."
    ),
    "it": (
        "Hai un messaggio da leggere sulla casa in zona {zone_name}. "
        "Apri le chat di Soglia per leggerlo e rispondere.\n\n"
        "Puoi disattivare queste email dal tuo profilo nell’app."
    ),
}


def build_unread_email(recipient: str, language: Language, zone_name: str) -> Email:
    return Email(recipient, _SUBJECTS[language], _BODIES[language].format(zone_name=zone_name))
