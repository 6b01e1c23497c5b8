"""A city's map style and the resources that it names. MapLibre requests them without a token."""

import gzip
from http import HTTPStatus

from flask import Blueprint, Response, jsonify, request

from soglia.cities.service import get_city
from soglia.core.endpoint import Access, endpoint
from soglia.core.errors import NotFoundError
from soglia.maps import glyphs, service
from soglia.maps.palettes import PALETTES
from soglia.maps.style import build_style

CACHE_CONTROL = "public, max-age=3600"
PROTOBUF_MIMETYPE = "application/x-protobuf"

blueprint = Blueprint("maps", __name__, url_prefix="/maps")


@blueprint.get("/<city_id>/styles/<scheme>.json")
@endpoint(Access.PUBLIC)
def get_map_style(city_id: str, scheme: str) -> Response:
    """Return the city's MapLibre style. `scheme` is `light` or `dark`."""
    if scheme not in PALETTES:
        raise NotFoundError("Style", scheme)
    city = get_city(city_id)
    style = build_style(city, service.find_tile_coverage(city), scheme, f"{request.url_root}maps")
    return _make_cacheable(jsonify(style))


@blueprint.get("/<city_id>/features.json")
@endpoint(Access.PUBLIC)
def get_map_features(city_id: str) -> Response:
    """Return the GeoJSON that the style draws beside the tiles."""
    response = service.get_feature_collection(get_city(city_id)).build_response()
    response.headers["Cache-Control"] = CACHE_CONTROL
    return response


@blueprint.get(
    "/<city_id>/tiles/<int(max=24):zoom>/<int(max=16777215):x>/<int(max=16777215):y>.pbf"
)
@endpoint(Access.PUBLIC, can_be_empty=True)
def get_map_tile(city_id: str, zoom: int, x: int, y: int) -> Response:
    """Return a vector tile, or 204 where the basemap has none."""
    gzipped_tile = service.find_gzipped_tile(get_city(city_id), zoom, x, y)
    if gzipped_tile is None:
        return _make_cacheable(Response(status=HTTPStatus.NO_CONTENT))
    return _build_protobuf_response(gzipped_tile)


@blueprint.get("/glyphs/<font_name>/<int:first>-<int:last>.pbf")
@endpoint(Access.PUBLIC)
def get_map_glyphs(font_name: str, first: int, last: int) -> Response:
    """Return the font's glyphs in a range of 256 code points, even if it has none there."""
    if font_name not in glyphs.FONT_WEIGHTS or not glyphs.is_glyph_range(first, last):
        raise NotFoundError("Glyph range", f"{font_name}/{first}-{last}")
    return _build_protobuf_response(glyphs.build_gzipped_range(font_name, first))


def _build_protobuf_response(gzipped_body: bytes) -> Response:
    response = Response(gzipped_body, mimetype=PROTOBUF_MIMETYPE)
    if request.accept_encodings["gzip"]:
        response.content_encoding = "gzip"
    else:
        response.set_data(gzip.decompress(gzipped_body))
    return _make_cacheable(response)


def _make_cacheable(response: Response) -> Response:
    response.headers["Cache-Control"] = CACHE_CONTROL
    response.add_etag(weak=True)
    response.make_conditional(request)
    return response
