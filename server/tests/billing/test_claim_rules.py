import pytest

from pinard.billing.claim_content import ClaimContent, get_claim_number
from pinard.billing.claim_problems import find_claim_problems
from pinard.billing.x12.text import transliterate_text
from tests.billing.content import CASES, build_content


@pytest.mark.parametrize("case", CASES["cases"], ids=lambda case: case["name"])
def test_finds_claim_problems(case):
    content = ClaimContent.model_validate(build_content(case["set"], case.get("lineCount", 1)))

    assert [" ".join(problem) for problem in find_claim_problems(content)] == case["expected"]


@pytest.mark.parametrize(("text", "expected"), CASES["transliterations"])
def test_transliterates_text(text, expected):
    assert transliterate_text(text) == expected


def test_derives_claim_number():
    claim_id, expected = CASES["claimNumber"]

    assert get_claim_number(claim_id) == expected
