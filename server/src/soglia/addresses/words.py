"""The words of Italian street names, and their normalization for comparison."""

import re
import unicodedata

MAIN_STREET_TYPES = frozenset(
    {"via", "viale", "vicolo", "piazza", "piazzale", "largo", "corso"}
    | {"lungotevere", "lungomare", "circonvallazione"}
)
"""The types that users omit or confuse. Rarer ones (`borgo`, `salita`) are part of the name."""

PARTICLES = frozenset(
    {"d", "di", "de", "del", "dell", "della", "delle", "dello", "dei", "degli"}
    | {"da", "dal", "dall", "dalla", "dalle", "a", "al", "all", "alla", "alle", "allo", "ai"}
    | {"in", "nel", "nell", "sul", "sull", "sulla", "per", "e", "ed"}
    | {"il", "l", "la", "le", "li", "lo"}
)
"""Articles, prepositions and conjunctions."""

_CONTRACTIONS = {
    "b.go": "borgo",
    "c.ne": "circonvallazione",
    "c.so": "corso",
    "circ.ne": "circonvallazione",
    "f.lli": "fratelli",
    "l.go": "largo",
    "l.mare": "lungomare",
    "l.re": "lungotevere",
    "l.tevere": "lungotevere",
    "lungo.tevere": "lungotevere",
    "m.te": "monte",
    "p.le": "piazzale",
    "p.ta": "porta",
    "p.te": "ponte",
    "p.tta": "piazzetta",
    "p.za": "piazza",
    "p.zale": "piazzale",
    "p.zza": "piazza",
    "p.zzale": "piazzale",
    "s.ta": "santa",
    "s.to": "santo",
    "v.le": "viale",
    "v.lo": "vicolo",
}
_EXPANSIONS = {contraction.replace(".", ""): word for contraction, word in _CONTRACTIONS.items()}
_CONTRACTION_PATTERN = re.compile(rf"\b({'|'.join(_CONTRACTIONS).replace('.', ' ?')})\b")


def normalize_text(text: str) -> str:
    """Return lower-case words, numbers and commas, separated by spaces and without accents.

    Contractions are expanded: `P.zza dell’Unità, n°4/A` is `piazza dell unita , n 4 a`.
    """
    # NFKD would turn an ordinal indicator into a letter.
    decomposed_text = unicodedata.normalize("NFKD", re.sub("[ºª]", " ", text)).lower()
    unaccented_text = re.sub("[\u0300-\u036f]", "", decomposed_text)
    spaced_text = " ".join(re.findall("[a-z]+|[0-9]+|,", unaccented_text))
    return _CONTRACTION_PATTERN.sub(
        lambda match: _EXPANSIONS[match[0].replace(" ", "")], spaced_text
    )


def split_words(text: str) -> list[str]:
    return normalize_text(text).replace(",", " ").split()
