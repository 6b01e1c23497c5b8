"""A user who writes records, uploads files and starts paid jobs, and notes what was accepted."""

from io import BytesIO
from random import Random
from uuid import uuid4

from tests.support.ai_jobs import post_job
from tests.support.homes import build_home_body
from tests.support.images import create_image_file
from tests.support.vault import generate_key, get_document_path, set_up_vault

APPRAISAL_COST = 3
OUTAGE_STATUSES = {502, 503}
PLAINTEXT_BYTES = 100_000


class OutageError(Exception):
    pass


def read_body(response):
    if response.status_code in OUTAGE_STATUSES:
        raise OutageError
    assert response.status_code < 300, response.text
    return response.json


class Workload:
    """`user` is an in-process client, which the faults do not affect."""

    def __init__(self, user, server):
        self.user = user
        self.client = server.create_client(user)
        self.public_key = set_up_vault(user)["publicKey"]
        self.random = Random(0)
        self.round_count = 0
        self.homes, self.jobs, self.ciphertext_by_url = [], [], {}

    def run_round(self):
        """Raise `OutageError` at the first request that is not acknowledged."""
        try:
            home = read_body(self.client.post("/homes", json=build_home_body()))
            self.homes.append(home)
            job = read_body(post_job(self.client, "/ai/appraisal", home, APPRAISAL_COST))
            self.jobs.append(job)
            self.upload_document(home)
            self.homes[-1] = self.upload_cover(home)
        finally:
            self.round_count += 1

    def upload_cover(self, home):
        form = {"file": (create_image_file((400, 300)), "cover.jpg")}
        return read_body(self.client.put(f"/homes/{home['id']}/cover", data=form))

    def upload_document(self, home):
        body = {
            "id": str(uuid4()),
            "type": "deed",
            "title": "Rogito",
            "mimeType": "application/pdf",
            "sizeBytes": PLAINTEXT_BYTES,
            "wrappedKey": generate_key(),
            "publicKey": self.public_key,
        }
        document = read_body(self.client.post(f"/homes/{home['id']}/documents", json=body))
        url = f"{get_document_path(document)}/content"
        ciphertext = self.random.randbytes(PLAINTEXT_BYTES + 100)
        read_body(self.client.put(url, data={"file": (BytesIO(ciphertext), "content")}))
        self.ciphertext_by_url[url] = ciphertext

    def check_acknowledged_writes(self, server):
        client = server.create_client(self.user)
        for home in self.homes:
            assert client.get(f"/homes/{home['id']}/valuations").status_code == 200
            if home["coverPhotoUrl"]:
                assert client.get(home["coverPhotoUrl"]).status_code == 200
        for job in self.jobs:
            assert client.get(f"/ai/jobs/{job['id']}").status_code == 200
        for url, ciphertext in self.ciphertext_by_url.items():
            assert client.get(url).data == ciphertext
