import shutil

import pytest

from tests.support.city_files import write_city, write_semester


@pytest.fixture
def import_prices(tmp_path, import_city):
    """Return a function that imports a semester from prices by zone code; `None` is unquoted."""
    directory = write_city(tmp_path / "testville")

    def import_semester(semester, **prices):
        shutil.rmtree(directory / "omi")
        cells = {code: str(price).replace(".", ",") for code, price in prices.items() if price}
        rows = [f"{code};20;NORMALE;{cell};{cell};;" for code, cell in cells.items()]
        write_semester(directory, semester, rows, tuple(prices))
        result = import_city(directory)
        assert result.exit_code == 0, result.output

    return import_semester
