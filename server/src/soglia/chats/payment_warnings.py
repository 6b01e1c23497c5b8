"""Detects an IBAN or a request for a deposit in Italian or English text."""

import re
import unicodedata
from enum import StrEnum, auto


class PaymentWarning(StrEnum):
    IBAN = auto()
    DEPOSIT = auto()


_COUNTRIES_BY_IBAN_LENGTH = {
    15: "NO",
    16: "BE",
    18: "DK FI FO GL NL",
    19: "MK SI",
    20: "AT BA EE KZ LT LU XK",
    21: "CH HR LI LV",
    22: "BG BH CR DE GB GE IE ME RS VA",
    23: "AE GI IL IQ",
    24: "AD CZ ES MD PK RO SA SE SK TN VG",
    25: "LY PT",
    26: "IS TR",
    27: "FR GR IT MC SM",
    28: "AL AZ BY CY DO HU LB PL",
    29: "BR EG QA UA",
    30: "JO KW MU",
    31: "MT SC",
    33: "RU",
}
_IBAN_LENGTHS = {
    country: length
    for length, countries in _COUNTRIES_BY_IBAN_LENGTH.items()
    for country in countries.split()
}
_IBAN_START = re.compile(r"([A-Z]{2})\d{2}")
# This shape is specific enough to match without the checksum, so a mistyped IBAN matches too.
_ITALIAN_IBAN = re.compile(r"IT\d{2}[A-Z]\d{10}[A-Z\d]{10}")

_DEPOSIT_TERM = (
    r"capp?arr?[ae]|accont[oi]|cauzion[ei]|deposito cauzionale|(un|l|di un|come|piccolo) anticipo"
    r"|deposits?|down ?payments?|(advance|upfront) payments?|(booking|holding|reservation) fees?"
    r"|earnest money|western union|money ?gram|poste ?pay"
)
_PAYMENT_TERM = (
    r"(pag|vers)(a|are|ar[mc]i|ami|ate|amento|ass[ei])|paghi|versi|bonifico|ricarica|soldi|denaro"
    r"|pay|payment|wire|transfer|money|euros?"
)
# These also mean "early", "storeroom" or "book a visit", so they count only near a payment term.
_ADVANCE_TERM = (
    r"anticipo|anticipat[oaie]|(come|di|un) deposito|per (blocca|ferma|prenota|riserva)r\w+"
    r"|prima (della visita|di veder\w+)"
    r"|in advance|up ?front|to (hold|reserve|secure)|before (the|your) (visit|viewing)"
)
_WORD_GAP = r"( \w+){0,6} "
_DEPOSIT_REQUEST = re.compile(
    rf"\b({_DEPOSIT_TERM}"
    rf"|({_PAYMENT_TERM}){_WORD_GAP}({_ADVANCE_TERM})"
    rf"|({_ADVANCE_TERM}){_WORD_GAP}({_PAYMENT_TERM}))\b"
)
_THANKS_IN_ADVANCE = re.compile(r"(grazie( mille)?|ringrazio) in anticipo|thank(s| you) in advance")


def find_payment_warning(text: str) -> PaymentWarning | None:
    words = _split_words(text)
    if _contains_iban("".join(words).upper()):
        return PaymentWarning.IBAN
    if _DEPOSIT_REQUEST.search(_THANKS_IN_ADVANCE.sub("", " ".join(words))):
        return PaymentWarning.DEPOSIT
    return None


def _split_words(text: str) -> list[str]:
    """Return lower-case ASCII words, without accents and invisible characters."""
    visible_text = "".join(
        character
        for character in unicodedata.normalize("NFKD", text.replace("€", " euro "))
        if unicodedata.category(character) not in ("Mn", "Cf")
    )
    return re.findall(r"[a-z0-9]+", visible_text.lower())


def _contains_iban(characters: str) -> bool:
    if _ITALIAN_IBAN.search(characters):
        return True
    for match in _IBAN_START.finditer(characters):
        if length := _IBAN_LENGTHS.get(match[1]):
            candidate = characters[match.start() : match.start() + length]
            if len(candidate) == length and _is_valid_iban(candidate):
                return True
    return False


def _is_valid_iban(candidate: str) -> bool:
    """Apply the ISO 13616 checksum. Prose passes it once in 97, but is not mostly digits."""
    is_mostly_digits = sum(map(str.isdigit, candidate)) * 2 >= len(candidate)
    digits = "".join(str(int(character, 36)) for character in candidate[4:] + candidate[:4])
    return is_mostly_digits and int(digits) % 97 == 1
