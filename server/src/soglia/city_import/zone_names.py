"""Zone names as users read them, from OMI's upper-case `Zona_Descr`."""

import re

from soglia.addresses.display_names import derive_display_name

MAX_PLACES_IN_NAME = 2
_PARENTHESES = re.compile(r"\(([^)]*)\)?")
_SEPARATORS = {"-": " – ", ",": ", ", ":": ": "}
_SPELLINGS = {
    "Axa": "AXA",
    "C. Storico": "Centro Storico",
    "Eur": "EUR",
    "P. Ta": "Porta",
    "Peep": "PEEP",
    "Pieta": "Pietà",
    "Universita": "Università",
}
_MISSPELLING = re.compile(rf"\b({'|'.join(map(re.escape, _SPELLINGS))})\b")


def parse_zone_label(label: str) -> tuple[str, str | None]:
    """Split `'PIGNETO (PIAZZA DEL PIGNETO)'` into the name and its landmarks.

    Of a label that lists places, the first two are the name and the others are landmarks.
    """
    label = label.strip("' ")
    places = [place for place in _PARENTHESES.sub(" ", label).split(",") if place.strip()]
    landmarks = places[MAX_PLACES_IN_NAME:] + _PARENTHESES.findall(label)
    return _format_places(places[:MAX_PLACES_IN_NAME]), _format_places(landmarks) or None


def _format_places(places: list[str]) -> str:
    parts = re.split("([-,:])", ",".join(places).replace(".", ". "))
    text = "".join(_SEPARATORS.get(part) or derive_display_name(part) for part in parts)
    text = re.sub(r"\b[a-z]\.", lambda initial: initial[0].upper(), text)
    return _MISSPELLING.sub(lambda match: _SPELLINGS[match[0]], text)
