"""Reads CSV tables as their publishers and spreadsheets save them."""

import csv
import gzip
import re
import unicodedata
import zlib
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from decimal import Decimal
from itertools import islice
from pathlib import Path
from typing import TextIO

from soglia.core.numbers import parse_number

DELIMITERS = ",;\t|"
MAX_HEADER_LINE_NUMBER = 50


class InputFileError(Exception):
    """An operator's file is invalid. The message starts with its path and line number."""

    def __init__(self, path: Path, reason: str, line_number: int | None = None) -> None:
        location = f"{path}, line {line_number}" if line_number else str(path)
        super().__init__(f"{location}: {reason}")


@dataclass(frozen=True)
class TableHeader:
    """`column_indexes` holds the requested columns that the header has."""

    line_number: int
    delimiter: str
    column_names: list[str]
    column_indexes: dict[str, int]

    @property
    def column_count(self) -> int:
        return len(self.column_names)


@dataclass(slots=True)
class TableRow:
    """A data row. Its getters raise `InputFileError` for a missing or invalid value."""

    path: Path
    line_number: int
    header: TableHeader
    cells: list[str]

    def get_optional_text(self, column: str) -> str:
        """Return the cell with single spaces, composed accents and straight apostrophes."""
        index = self.header.column_indexes[column]
        text = " ".join(self.cells[index].split()) if index < len(self.cells) else ""
        if "\0" in text:
            raise self.build_error(f"{column} {text!r} contains a NUL character")
        if text.isascii():
            return text
        if "\N{REPLACEMENT CHARACTER}" in text:
            raise self.build_error(f"{column} {text!r} is not UTF-8; save the file as CSV UTF-8")
        return unicodedata.normalize("NFC", text).replace("’", "'").replace("‘", "'")

    def get_text(self, column: str) -> str:
        if text := self.get_optional_text(column):
            return text
        raise self.build_error(f"{column} is empty")

    def get_number(self, column: str, minimum: int, maximum: int) -> Decimal:
        try:
            return parse_number(self.get_text(column), minimum, maximum)
        except ValueError as error:
            raise self.build_error(f"{column} {error}") from None

    def build_error(self, reason: str) -> InputFileError:
        return InputFileError(self.path, reason, self.line_number)


def read_table(path: Path, columns: Sequence[str]) -> Iterator[TableRow]:
    """Yield the data rows of a UTF-8 `.csv` or `.csv.gz` file whose header has `columns`.

    The header determines the delimiter. Its case and order, other columns, title lines and
    empty rows are ignored.
    """
    with _open_table(path) as file:
        header = _find_header(path, file, columns)
        if missing_columns := [name for name in columns if name not in header.column_indexes]:
            reason = f"expected a UTF-8 CSV header with the columns {', '.join(missing_columns)}"
            raise InputFileError(path, reason, header.line_number)
        reader = csv.reader(file, delimiter=header.delimiter, skipinitialspace=True, strict=True)
        line_number = header.line_number + 1
        try:
            for cells in reader:
                if "".join(cells[header.column_count :]).strip():
                    reason = f"the row has more cells than the header's {header.column_count}"
                    raise InputFileError(path, reason, line_number)
                if "".join(cells).strip():
                    yield TableRow(path, line_number, header, cells)
                line_number = header.line_number + reader.line_num + 1
        except csv.Error as error:
            raise InputFileError(path, f"invalid CSV ({error})", line_number) from None


def read_header(path: Path, columns: Sequence[str]) -> TableHeader:
    with _open_table(path) as file:
        return _find_header(path, file, columns)


def has_column(path: Path, column: str) -> bool:
    return column in read_header(path, [column]).column_indexes


@contextmanager
def _open_table(path: Path) -> Iterator[TextIO]:
    open_file = gzip.open if path.suffix.lower() == ".gz" else open
    try:
        with open_file(path, "rt", encoding="utf-8-sig", errors="replace", newline="") as file:
            yield file
    except (OSError, EOFError, zlib.error) as error:
        raise InputFileError(path, f"cannot read the file ({error})") from None


def _find_header(path: Path, file: TextIO, columns: Sequence[str]) -> TableHeader:
    """Read up to the first line that has all `columns`; without one, return the closest match."""
    closest_header = TableHeader(1, DELIMITERS[0], [], {})
    for line_number, line in enumerate(islice(file, MAX_HEADER_LINE_NUMBER), start=1):
        for delimiter in DELIMITERS:
            try:
                cells = next(csv.reader([line.rstrip(f"{delimiter}\r\n")], delimiter=delimiter))
            except csv.Error as error:
                raise InputFileError(path, f"invalid CSV ({error})", line_number) from None
            names = [_normalize_column_name(cell) for cell in cells]
            column_indexes = {}
            for column in columns:
                name = _normalize_column_name(column)
                if names.count(name) > 1:
                    raise InputFileError(path, f"the column {column} is repeated", line_number)
                if name in names:
                    column_indexes[column] = names.index(name)
            if len(column_indexes) > len(closest_header.column_indexes):
                closest_header = TableHeader(line_number, delimiter, cells, column_indexes)
            if len(column_indexes) == len(columns):
                return closest_header
    return closest_header


def _normalize_column_name(name: str) -> str:
    return re.sub(r"[\W_]", "", name).casefold()
