"""Reads one city's zone outlines from OMI's KML."""

from collections import defaultdict
from pathlib import Path
from xml.etree import ElementTree
from xml.etree.ElementTree import Element

import shapely
from shapely.geometry.base import BaseGeometry

from soglia.city_import.geometry import LATITUDE_LIMITS, LONGITUDE_LIMITS
from soglia.core.numbers import parse_number
from soglia.core.tables import InputFileError


def read_outlines(path: Path, cadastral_code: str) -> dict[str, BaseGeometry]:
    """Return each zone's outline by zone code, with self-intersections repaired."""
    document = _KmlDocument(path)
    polygons_by_zone_code = defaultdict(list)
    for placemark in document.root.iterfind(".//{*}Placemark"):
        if document.get_field(placemark, "CODCOM") == cadastral_code:
            zone_code = document.get_field(placemark, "CODZONA")
            for polygon in placemark.iterfind(".//{*}Polygon"):
                polygons_by_zone_code[zone_code].append(document.parse_polygon(polygon))
    outlines = {code: shapely.union_all(parts) for code, parts in polygons_by_zone_code.items()}
    if not outlines:
        raise InputFileError(path, f"no polygon has CODCOM {cadastral_code}")
    return {code: outline for code, outline in outlines.items() if not outline.is_empty}


class _KmlDocument:
    """Parsed line by line, so that an error can name the line of its element."""

    def __init__(self, path: Path) -> None:
        self._path = path
        self._line_numbers: dict[Element, int] = {}
        self._current_line_number = 0
        builder = ElementTree.TreeBuilder(element_factory=self._create_element)
        parser = ElementTree.XMLParser(target=builder)
        try:
            for line in path.read_bytes().splitlines(keepends=True):
                self._current_line_number += 1
                parser.feed(line)
            self.root: Element = parser.close()
        except ElementTree.ParseError as error:
            raise InputFileError(path, f"invalid XML ({error})", error.position[0]) from None

    def get_field(self, placemark: Element, name: str) -> str:
        value = placemark.findtext(f".//{{*}}Data[@name='{name}']/{{*}}value", "").strip()
        if not value:
            raise self._build_error(placemark, f"the placemark has no {name}")
        return value.upper()

    def parse_polygon(self, polygon: Element) -> BaseGeometry:
        shell = polygon.find("{*}outerBoundaryIs//{*}coordinates")
        if shell is None:
            raise self._build_error(polygon, "the polygon has no outer boundary")
        holes = polygon.iterfind("{*}innerBoundaryIs//{*}coordinates")
        geometry = shapely.Polygon(self._parse_ring(shell), list(map(self._parse_ring, holes)))
        return shapely.make_valid(geometry, method="structure", keep_collapsed=False)

    def _parse_ring(self, coordinates: Element) -> list[tuple[float, float]]:
        positions: list[tuple[float, float]] = []
        lines = (coordinates.text or "").split("\n")
        for line_number, line in enumerate(lines, start=self._line_numbers[coordinates]):
            try:
                positions.extend(map(_parse_position, line.split()))
            except ValueError as error:
                raise InputFileError(self._path, f"coordinate {error}", line_number) from None
        if len(positions) < 4:
            raise self._build_error(coordinates, "the ring has fewer than 4 positions")
        return positions

    def _create_element(self, tag: str, attributes: dict[str, str]) -> Element:
        element = Element(tag, attributes)
        self._line_numbers[element] = self._current_line_number
        return element

    def _build_error(self, element: Element, reason: str) -> InputFileError:
        return InputFileError(self._path, reason, self._line_numbers[element])


def _parse_position(text: str) -> tuple[float, float]:
    if "," not in text:
        raise ValueError(f"{text!r} is not longitude,latitude")
    lng, lat, *_altitude = text.split(",")
    return float(parse_number(lng, *LONGITUDE_LIMITS)), float(parse_number(lat, *LATITUDE_LIMITS))
