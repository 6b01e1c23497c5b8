"""Reads a city directory, as `docs/city-data.md` describes it."""

from pathlib import Path

from pydantic import BaseModel, Field

from soglia.city_import.address_tables import read_address_directory
from soglia.city_import.basemap import read_basemap_directory
from soglia.city_import.files import compute_digest, find_files, read_json_file
from soglia.city_import.omi import read_omi_directory
from soglia.city_import.omi_tables import CADASTRAL_CODE_PATTERN
from soglia.city_import.points_of_interest import read_points_of_interest
from soglia.city_import.records import CityRecord, ProgressReporter

MANIFEST_FILE_NAME = "city.json"


class CityManifest(BaseModel, str_strip_whitespace=True, str_min_length=1):
    name: str
    local_name: str
    cadastral_code: str = Field(pattern=f"(?i)^{CADASTRAL_CODE_PATTERN}$")
    map_attribution: str | None = None


def read_city_directory(directory: Path, report_progress: ProgressReporter) -> CityRecord:
    manifest = read_json_file(directory / MANIFEST_FILE_NAME, CityManifest)
    cadastral_code = manifest.cadastral_code.upper()
    report_progress(f"Reading {manifest.name} ({cadastral_code}) from {directory}")
    semesters, zones = read_omi_directory(directory / "omi", cadastral_code)
    return CityRecord(
        cadastral_code=cadastral_code,
        name=manifest.name,
        local_name=manifest.local_name,
        semesters=semesters,
        zones=zones,
        addresses=read_address_directory(directory / "addresses", cadastral_code, report_progress),
        basemap=read_basemap_directory(
            directory / "basemap", cadastral_code, manifest.map_attribution
        ),
        points_of_interest=read_points_of_interest(directory),
        source_digest=compute_directory_digest(directory),
    )


def compute_directory_digest(directory: Path) -> str:
    """Return a hash of the files that `read_city_directory` reads."""
    return compute_digest(
        [
            directory / MANIFEST_FILE_NAME,
            *find_files(directory / "omi", "*"),
            *find_files(directory / "addresses", "*"),
            *find_files(directory / "basemap", "*"),
            *find_files(directory / "poi", "*"),
        ]
    )
