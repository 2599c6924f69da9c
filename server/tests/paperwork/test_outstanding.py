import json

import pytest

from dev.settings import SERVER_DIRECTORY
from pinard.paperwork.outstanding import PaperworkRecords, list_outstanding_documents

SHARED = json.loads((SERVER_DIRECTORY.parent / "test-cases" / "paperwork.json").read_text())


@pytest.mark.parametrize("case", SHARED["cases"], ids=lambda case: case["name"])
def test_lists_outstanding_documents(case):
    records = PaperworkRecords(
        client={"type": "prenatal"} | case.get("client", {}),
        episodes=case.get("episodes", []),
        requests=case.get("requests", []),
        documents=case.get("documents", []),
        templates=SHARED["templates"],
    )

    outstanding = list_outstanding_documents(records)

    assert [item.template["id"] for item in outstanding] == case["expectedIds"]
