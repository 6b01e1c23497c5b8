"""Combines the files of an `omi/` directory into zones with their price history."""

import re
from pathlib import Path

from soglia.cities.semesters import Semester
from soglia.city_import.files import find_files
from soglia.city_import.omi_outlines import read_outlines
from soglia.city_import.omi_tables import read_price_ranges, read_zone_labels
from soglia.city_import.records import ZoneRecord
from soglia.city_import.zone_names import parse_zone_label
from soglia.core.tables import InputFileError

SEMESTER_IN_FILE_NAME = re.compile(r"(?<!\d)(\d{4})([12])_(VALORI|ZONE)", re.IGNORECASE)
SEMESTER_DIRECTORY_NAME = re.compile(r"\d{4}-[12]")


def read_omi_directory(
    directory: Path, cadastral_code: str
) -> tuple[list[Semester], list[ZoneRecord]]:
    """Return the semesters and the zones, named and outlined by the latest files present."""
    price_paths = _find_tables(directory, "VALORI")
    label_paths = _find_tables(directory, "ZONE")
    label_path = label_paths[max(label_paths)]
    if max(label_paths) not in price_paths:
        raise InputFileError(label_path, "this semester's VALORI table is missing")
    outline_path = _find_latest_outlines(directory, price_paths, cadastral_code)

    ranges = {
        semester: read_price_ranges(path, cadastral_code) for semester, path in price_paths.items()
    }
    current_ranges = ranges[max(ranges)]
    labels = read_zone_labels(label_path, cadastral_code)
    outlines = read_outlines(outline_path, cadastral_code)
    if codes := sorted(current_ranges.keys() - outlines.keys()):
        reason = f"no outline for {', '.join(codes)}, quoted in {max(ranges)}"
        raise InputFileError(outline_path, reason)
    if codes := sorted(outlines.keys() - labels.keys()):
        raise InputFileError(label_path, f"no row for {', '.join(codes)} of {outline_path.name}")

    zones = []
    for code, outline in outlines.items():
        name, description = parse_zone_label(labels[code])
        medians = {
            semester: semester_ranges[code].midpoint_eur_m2
            for semester, semester_ranges in ranges.items()
            if code in semester_ranges
        }
        zones.append(
            ZoneRecord(code, name or code, description, outline, current_ranges.get(code), medians)
        )
    return sorted(ranges), zones


def _find_tables(directory: Path, table_name: str) -> dict[Semester, Path]:
    paths: dict[Semester, Path] = {}
    for path in find_files(directory, f"*{table_name}*.csv"):
        semester = _parse_semester(path)
        if semester in paths:
            raise InputFileError(path, f"{paths[semester]} also holds {semester}; keep only one")
        paths[semester] = path
    if not paths:
        raise InputFileError(directory, f"no file is named like QI_20261_{table_name}.csv")
    return paths


def _parse_semester(path: Path) -> Semester:
    match = SEMESTER_IN_FILE_NAME.search(path.name)
    if match is None:
        raise InputFileError(path, "the file name has no semester, as in QI_20261_VALORI.csv")
    semester = f"{match[1]}-{match[2]}"
    if SEMESTER_DIRECTORY_NAME.fullmatch(path.parent.name) and path.parent.name != semester:
        raise InputFileError(path, f"the file is named for {semester}, not {path.parent.name}")
    return semester


def _find_latest_outlines(
    directory: Path, price_paths: dict[Semester, Path], cadastral_code: str
) -> Path:
    """Return the KML beside the latest VALORI table that has one: the city's, or the only one."""
    for semester in sorted(price_paths, reverse=True):
        for pattern in (f"*{cadastral_code}*.kml", "*.kml"):
            paths = find_files(price_paths[semester].parent, pattern)
            if len(paths) > 1:
                reason = f"found {len(paths)} KML files; expected one {cadastral_code}.kml"
                raise InputFileError(price_paths[semester].parent, reason)
            if paths:
                return paths[0]
    raise InputFileError(directory, f"no semester has the outlines file {cadastral_code}.kml")
