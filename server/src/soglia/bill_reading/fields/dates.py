"""The notations of a period on an Italian bill. Patterns expect lower case without accents."""

import calendar
import datetime
import re
from collections.abc import Sequence

from soglia.bill_reading.reading import Period
from soglia.expenses.models import MAX_PERIOD_DAYS

_MONTH_NAMES = (
    "gennaio",
    "febbraio",
    "marzo",
    "aprile",
    "maggio",
    "giugno",
    "luglio",
    "agosto",
    "settembre",
    "ottobre",
    "novembre",
    "dicembre",
)
_OCR_VARIANTS = str.maketrans({"i": "[il1]", "l": "[il1]", "o": "[o0]"})
_MONTH_PATTERNS = [
    f"{name}|{name[:4]}|{name[:3]}".translate(_OCR_VARIANTS) for name in _MONTH_NAMES
]
_ORDINAL_PATTERNS = (
    "1|i|primo",
    "2|ii|secondo",
    "3|iii|terzo",
    "4|iv|quarto",
    "5|v|quinto",
    "6|vi|sesto",
)
_MONTH_COUNTS = {"bi": 2, "tri": 3, "quadri": 4, "se": 6}

MONTH_PATTERN = "|".join(_MONTH_PATTERNS)
_YEAR = r"(?:20\d\d|\d\d(?![,:/]\d))(?!\d)"
_START = r"(?<!\d)(?<!\d[/.,])"
_RANGE_SEPARATOR = r"\s*(?:-+>?|>|(?:fino\s)?a(?:[l1id]|ll')?:?|\s)\s*"


def _create_date_pattern(name: str, is_partial: bool) -> str:
    """A partial date can omit what it shares with the end date, as in "dal 1 al 31 marzo 2026"."""
    optional = "?" if is_partial else ""
    month = rf"[\s/.-]{{0,3}}(?P<{name}_month>{MONTH_PATTERN}|(?<=[/.-])\s?\d\d?(?!\d))"
    year = rf"[\s/.'-]{{0,3}}(?P<{name}_year>{_YEAR})"
    return rf"(?P<{name}_day>\d\d?)[°o]??(?:{month}\.?(?:{year}){optional}){optional}"


DAY_RANGE = re.compile(
    _START
    + _create_date_pattern("start", is_partial=True)
    # A day without its month needs an explicit separator, or any number could start a range.
    + rf"(?(start_month){_RANGE_SEPARATOR}|(?:\s*al\s*|-))"
    + _create_date_pattern("end", is_partial=False)
)
ISO_RANGE = re.compile(
    rf"(?P<start_year>20\d\d)-(?P<start_month>\d\d)-(?P<start_day>\d\d){_RANGE_SEPARATOR}"
    r"(?P<end_year>20\d\d)-(?P<end_month>\d\d)-(?P<end_day>\d\d)"
)
MONTH_RANGE = re.compile(
    rf"(?P<start_month>{MONTH_PATTERN})[ .'/-]*(?P<start_year>{_YEAR})?"
    rf"(?:\s*[-/,]?\s*(?:{MONTH_PATTERN})(?=\s*[-/,e]))*?(?:{_RANGE_SEPARATOR}|\s*[/e]\s*)"
    rf"(?P<end_month>{MONTH_PATTERN})[\s.'/-]*(?P<end_year>{_YEAR})"
)
NUMERIC_MONTH_RANGE = re.compile(
    rf"{_START}(?P<start_month>\d\d)/(?P<start_year>20\d\d){_RANGE_SEPARATOR}"
    r"(?P<end_month>\d\d)/(?P<end_year>20\d\d)"
)
YEAR_PART = re.compile(
    rf"\b(?P<ordinal>{'|'.join(_ORDINAL_PATTERNS)})[°o^.'\s]*(?P<part>{'|'.join(_MONTH_COUNTS)})"
    rf"m(?:estre)?[\s.'/-]*(?:del\s|anno\s)?(?P<end_year>{_YEAR})"
)
SINGLE_MONTH = re.compile(
    # The lookbehinds reject the month of a full date.
    r"(?<![\w/.-])(?<!\b\d[\s°])(?<!\b\d\d\s)(?<!°\s)"
    rf"(?P<end_month>{MONTH_PATTERN}|\d\d(?=/20))[\s.'/]*(?P<end_year>{_YEAR})"
)
WHOLE_YEAR = re.compile(
    r"\b(?:anno(?: d'imposta| di (?:riferimento|competenza|imposta))?|annualita|esercizio|tari)"
    r"[\s:)]*(?P<end_year>20\d\d)(?![/-]?\d)"
)


def parse_period(match: re.Match[str]) -> Period | None:
    """Convert a match of any pattern of this module. Return None for impossible dates."""
    groups = {name: text for name, text in match.groupdict().items() if text}
    start_month, end_month = _parse_months(groups)
    end_year = 2000 + int(groups["end_year"]) % 100
    start_year = 2000 + int(groups.get("start_year", end_year - (start_month > end_month))) % 100
    try:
        _, last_day = calendar.monthrange(end_year, end_month)
        start = datetime.date(start_year, start_month, int(groups.get("start_day", 1)))
        end = datetime.date(end_year, end_month, int(groups.get("end_day", last_day)))
    except ValueError:
        return None
    return Period(start, end) if 0 < (end - start).days < MAX_PERIOD_DAYS else None


def _parse_months(groups: dict[str, str]) -> tuple[int, int]:
    if "part" in groups:
        month_count = _MONTH_COUNTS[groups["part"]]
        end_month = _find_position(groups["ordinal"], _ORDINAL_PATTERNS) * month_count
        return end_month - month_count + 1, end_month
    if "end_month" not in groups:
        return 1, 12
    end_text = groups["end_month"]
    return _parse_month(groups.get("start_month", end_text)), _parse_month(end_text)


def _parse_month(text: str) -> int:
    return int(text) if text.strip().isdigit() else _find_position(text, _MONTH_PATTERNS)


def _find_position(text: str, patterns: Sequence[str]) -> int:
    return next(index for index, pattern in enumerate(patterns, 1) if re.fullmatch(pattern, text))
