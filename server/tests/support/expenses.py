"""Request bodies of bills and entries."""

from uuid import uuid4


def build_bill_body(**fields):
    period = {"periodStart": "2026-03-01", "periodEnd": "2026-03-31"}
    return {"id": str(uuid4()), "category": "gas", "amount": 90, **period, **fields}


def build_entry_body(**fields):
    return {"id": str(uuid4()), "category": "rent", "amount": 90, "date": "2026-03-05", **fields}
