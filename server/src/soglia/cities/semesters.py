"""OMI semesters, written `YYYY-S` (`2026-1`) so that text order is time order."""

from datetime import date
from functools import cache

Semester = str


@cache
def get_semester_end(semester: Semester) -> date:
    year, half = semester.split("-")
    return date(int(year), 6, 30) if half == "1" else date(int(year), 12, 31)


def subtract_one_year(semester: Semester) -> Semester:
    year, half = semester.split("-")
    return f"{int(year) - 1}-{half}"
