"""Writes a small invented city in the official formats."""

import json

from sqlalchemy import select

from soglia.addresses.models import Entrance, Street
from soglia.core.database import db

CITY_CODE = "Z999"
PRICE_HEADER = "Prov;Comune_amm;Zona;Cod_Tip;Stato;Compr_min;Compr_max;Loc_min;Loc_max;Sup_NL_loc;"
ZONE_WEST_LONGITUDES = {"B1": 15.00, "B2": 15.01, "B3": 15.02}
ADDRESSES = """street,house_number,lat,lng
VIA DELLA LIBERTA',1,40.005,15.005
VIA DELLA LIBERTA',4A,40.00512,15.00534
CORSO VENTI SETTEMBRE,83,40.00521,15.01543
"""


def write_city(directory):
    manifest = {"name": "Testville", "local_name": "Borgoprova", "cadastral_code": CITY_CODE}
    (directory / "addresses").mkdir(parents=True)
    (directory / "city.json").write_text(json.dumps(manifest))
    (directory / "addresses/addresses.csv").write_text(ADDRESSES)
    (directory / "addresses/streets.csv").write_text(
        "street,display_name\nCORSO VENTI SETTEMBRE,Corso XX Settembre\nVIA DELLA LIBERTA',\n"
    )
    write_semester(directory, "2025-1", ["B1;20;NORMALE;3500;4500;10;12"])
    write_semester(
        directory, "2026-1", ["B1;20;NORMALE;3600;4600;10,5;12,3", "B2;20;NORMALE;2000;3000;;"]
    )
    return directory


def write_semester(directory, semester, price_rows, zone_codes=("B1", "B2")):
    """Each of `price_rows` holds the cells from `Zona` to `Loc_max`."""
    semester_directory = directory / "omi" / semester
    semester_directory.mkdir(parents=True, exist_ok=True)
    title = f"Quotazioni Immobiliari - Semestre {semester}"
    tables = {
        "VALORI": [PRICE_HEADER, *(f"XX;{CITY_CODE};{row};L;" for row in price_rows)],
        "ZONE": [
            "Comune_amm;Zona_Descr;Zona;",
            *(f"{CITY_CODE};'BORGO {code} (VIA ALTA,VIA BASSA)';{code};" for code in zone_codes),
        ],
    }
    for table_name, lines in tables.items():
        path = semester_directory / f"QI_{semester.replace('-', '')}_{table_name}.csv"
        path.write_text("\n".join([title, *lines, ""]))
    placemarks = "\n".join(map(build_placemark, zone_codes))
    (semester_directory / f"{CITY_CODE}.kml").write_text(
        f'<kml xmlns="http://www.opengis.net/kml/2.2"><Document>\n{placemarks}\n</Document></kml>'
    )


def build_placemark(zone_code):
    west = ZONE_WEST_LONGITUDES[zone_code]
    east = round(west + 0.01, 2)
    return f"""<Placemark><ExtendedData><Data name="CODCOM"><value>{CITY_CODE}</value></Data>
<Data name="CODZONA"><value>{zone_code}</value></Data></ExtendedData>
<Polygon><outerBoundaryIs><LinearRing><coordinates>
{west},40,0 {east},40,0 {east},40.01,0 {west},40.01,0 {west},40,0
</coordinates></LinearRing></outerBoundaryIs></Polygon></Placemark>"""


def replace_text(path, old, new):
    text = path.read_text()
    assert old in text
    path.write_text(text.replace(old, new, 1), encoding="utf-8")


def list_stored_addresses(app):
    columns = (Street.display_name, Entrance.number, Entrance.suffix, Entrance.lat, Entrance.lng)
    statement = (
        select(*columns)
        .join(Entrance, Entrance.street_id == Street.id)
        .where(Street.city_id == CITY_CODE)
    )
    with app.app_context():
        return sorted(map(tuple, db.session.execute(statement)))
