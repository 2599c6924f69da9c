import json
from copy import deepcopy
from pathlib import Path

CASES = json.loads((Path(__file__).parents[3] / "test-cases/claims.json").read_text())


def build_content(values=None, line_count=1):
    """Return the shared complete claim with `values` set by dotted path."""
    content = deepcopy(CASES["content"])
    content["lines"] = [deepcopy(content["lines"][0]) for _ in range(line_count)]
    for path, value in (values or {}).items():
        *parents, key = path.split(".")
        target = content
        for parent in parents:
            target = target[int(parent) if parent.isdigit() else parent]
        target[key] = value
    return content
