"""The production server refuses oversized input under a memory cap, and keeps serving."""

import json
import random
import resource
import struct
import sys
import zlib
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing, suppress
from http.client import HTTPConnection
from io import BytesIO
from itertools import chain, repeat
from pathlib import Path
from uuid import uuid4

import pytest
from pypdf import PdfWriter
from werkzeug.datastructures import FileStorage
from werkzeug.test import encode_multipart

from soglia.market.filter_schemas import MAX_STROKE_POINT_COUNT
from tests.support.homes import create_home
from tests.support.images import create_image_file
from tests.support.processes import TIMEOUT_SECONDS

pytestmark = [
    pytest.mark.faults,
    pytest.mark.skipif(sys.platform != "linux", reason="Needs prlimit and /proc"),
]

MIB = 1024 * 1024
JSON_HEADERS = {"Content-Type": "application/json"}


class Server:
    """One gunicorn worker, called as the user of `client`."""

    def __init__(self, address, master_pid, client):
        self.address, self.master_pid, self.client = address, master_pid, client

    def get_worker_pid(self):
        return int(Path(f"/proc/{self.master_pid}/task/{self.master_pid}/children").read_text())

    def cap_memory(self, headroom_bytes):
        worker_pid = self.get_worker_pid()
        data_page_count = int(Path(f"/proc/{worker_pid}/statm").read_text().split()[5])
        limit = data_page_count * resource.getpagesize() + headroom_bytes
        resource.prlimit(worker_pid, resource.RLIMIT_DATA, (limit, resource.RLIM_INFINITY))

    def send_request(self, method, path, body=None, headers=None):
        """Return the status and the error code. An iterator `body` is sent in chunks."""
        headers = {"Authorization": f"Bearer {self.client.access_token}", **(headers or {})}
        with closing(HTTPConnection(self.address, timeout=TIMEOUT_SECONDS)) as connection:
            # The server closes the connection without reading the rest of a refused body.
            with suppress(BrokenPipeError, ConnectionResetError):
                connection.request(method, path, body, headers)
            response = connection.getresponse()
            return response.status, json.load(response).get("code")

    def upload_file(self, method, path, content, **fields):
        file = FileStorage(BytesIO(content), "file")
        boundary, body = encode_multipart({**fields, "file": file})
        headers = {
            "Content-Type": f"multipart/form-data; boundary={boundary}",
            "Idempotency-Key": str(uuid4()),
        }
        return self.send_request(method, path, body, headers)

    def search_listings(self, body):
        return self.send_request("POST", "/listings/search", body, JSON_HEADERS)


@pytest.fixture
def start_server(start_web_server, client):
    def start_gunicorn(**settings):
        server = start_web_server(settings)
        return Server(server.address, server.process.pid, client)

    return start_gunicorn


@pytest.fixture
def home(client, sample_rome):
    return create_home(client)


def create_blank_png(side_pixels):
    """Return a valid RGBA PNG without holding its pixels in memory."""
    compressor = zlib.compressobj(1)
    row = bytes(1 + 4 * side_pixels)
    pixels = b"".join(compressor.compress(row) for _ in range(side_pixels)) + compressor.flush()
    header = struct.pack(">IIBBBBB", side_pixels, side_pixels, 8, 6, 0, 0, 0)
    return b"\x89PNG\r\n\x1a\n" + b"".join(
        struct.pack(">I", len(chunk) - 4) + chunk + struct.pack(">I", zlib.crc32(chunk))
        for chunk in (b"IHDR" + header, b"IDAT" + pixels, b"IEND")
    )


def create_blank_pdf(page_count):
    writer, output = PdfWriter(), BytesIO()
    for _ in range(page_count):
        writer.add_blank_page(595, 842)
    writer.write(output)
    return output.getvalue()


def build_scribble_body(point_count):
    generator = random.Random(1)
    stroke = [
        [round(generator.uniform(12.4, 12.6), 5), round(generator.uniform(41.8, 42), 5)]
        for _ in range(point_count)
    ]
    return json.dumps({"drawnArea": {"type": "Polygon", "coordinates": [stroke]}})


def stream_gibibyte(prefix):
    return chain([prefix], repeat(b" " * MIB, 1024))


def test_oversized_input_is_refused_within_128_mib(start_server, home):
    server = start_server()
    cover_path = f"/homes/{home['id']}/cover"
    bill_fields = {"homeId": home["id"], "expectedCost": 2}
    multipart_headers = {"Content-Type": "multipart/form-data; boundary=x"}
    file_part = b'--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
    pixel_bomb = create_blank_png(8000)
    assert server.upload_file("PUT", cover_path, create_image_file().read()) == (200, None)
    worker_pid = server.get_worker_pid()
    server.cap_memory(128 * MIB)

    outcomes = {
        "declared JSON": server.send_request(
            "POST", "/listings/search", None, JSON_HEADERS | {"Content-Length": str(1024 * MIB)}
        ),
        "chunked JSON": server.search_listings(stream_gibibyte(b"{}")),
        "deep JSON": server.search_listings("[" * 500_000 + "]" * 500_000),
        "long integer": server.search_listings(f'{{"limit": {"9" * 500_000}}}'),
        "long text": server.search_listings(json.dumps({"street": "a" * 1_000_000})),
        "long list": server.search_listings(json.dumps({"zoneIds": [0] * 300_000})),
        "huge polygon": server.search_listings(build_scribble_body(40_000)),
        "longest scribble": server.search_listings(build_scribble_body(MAX_STROKE_POINT_COUNT)),
        "large photo": server.upload_file("PUT", cover_path, bytes(21 * MIB)),
        "chunked photo": server.send_request(
            "PUT", cover_path, stream_gibibyte(file_part), multipart_headers
        ),
        "many parts": server.send_request(
            "PUT", cover_path, (file_part + b"a\r\n") * 5000 + b"--x--", multipart_headers
        ),
        "photo bomb": server.upload_file("PUT", cover_path, pixel_bomb),
        "bill bomb": server.upload_file("POST", "/ai/bill", pixel_bomb, **bill_fields),
        "long PDF": server.upload_file("POST", "/ai/bill", create_blank_pdf(5000), **bill_fields),
    }

    assert outcomes == {
        "declared JSON": (413, "request_entity_too_large"),
        "chunked JSON": (413, "request_entity_too_large"),
        "deep JSON": (400, "bad_request"),
        "long integer": (400, "bad_request"),
        "long text": (422, "validation_failed"),
        "long list": (422, "validation_failed"),
        "huge polygon": (422, "validation_failed"),
        # Within the vertex limit, but too ragged to enclose an area.
        "longest scribble": (422, "validation_failed"),
        "large photo": (413, "request_entity_too_large"),
        "chunked photo": (413, "request_entity_too_large"),
        "many parts": (413, "request_entity_too_large"),
        "photo bomb": (413, "photo_too_large"),
        "bill bomb": (413, "file_too_large"),
        # Only the first pages of a bill are read.
        "long PDF": (202, None),
    }
    assert server.send_request("GET", "/health") == (200, None)
    assert server.get_worker_pid() == worker_pid


def test_concurrent_largest_photos_fit_in_1280_mib(start_server, client, sample_rome):
    """Four simultaneous decodings would exceed the cap."""
    server = start_server()
    paths = [f"/homes/{create_home(client)['id']}/cover" for _ in range(4)]
    largest_photo = create_blank_png(7745)
    server.cap_memory(1280 * MIB)

    with ThreadPoolExecutor(len(paths)) as executor:
        outcomes = list(
            executor.map(lambda path: server.upload_file("PUT", path, largest_photo), paths)
        )

    assert outcomes == [(200, None)] * len(paths)


def test_request_rate_is_shared_across_processes(start_server):
    """Each start spends one request of the address on its health check."""
    first_server, second_server = (start_server(REQUESTS_PER_MINUTE="2") for _ in range(2))

    outcomes = [
        server.send_request("GET", "/me") for server in (first_server, second_server, first_server)
    ]

    assert outcomes == [(200, None), (200, None), (429, "too_many_requests")]
