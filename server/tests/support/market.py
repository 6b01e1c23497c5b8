"""Searches the market and sets match profiles through the API."""

ROME_VIEWPORT = {"west": 12.3, "south": 41.7, "east": 12.7, "north": 42.1}


def build_drawn_area(*positions):
    return {"type": "Polygon", "coordinates": [[list(position) for position in positions]]}


def build_square_viewport(center, half_side_degrees):
    lat, lng, offset = center["lat"], center["lng"], half_side_degrees
    return {
        "west": lng - offset,
        "south": lat - offset,
        "east": lng + offset,
        "north": lat + offset,
    }


def build_square_area(center, half_side_degrees):
    west, south, east, north = build_square_viewport(center, half_side_degrees).values()
    return build_drawn_area((west, south), (east, south), (east, north), (west, north))


def post_filters(client, operation, **filters):
    """`operation` is `search`, `count`, `quick-picks` or `pins`."""
    response = client.post(f"/listings/{operation}", json=filters)
    assert response.status_code == 200, response.json
    return response.json


def search_listing_ids(client, **filters):
    return [item["id"] for item in post_filters(client, "search", **filters)["items"]]


def set_match_profile(client, **criteria):
    response = client.put("/match-profile", json=criteria)
    assert response.status_code == 200, response.json
    return response.json["profile"]
