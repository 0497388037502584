import json
import subprocess
import sys

import hypothesis
import schemathesis
from schemathesis.checks import allow_header_conformance, ignored_auth, positive_data_acceptance

from harness.database import PROJECT_DIRECTORY
from tests.factories import OWNER_HEADERS, build_starts_at

OPENAPI_PATH = PROJECT_DIRECTORY / "openapi.json"
EXCLUDED_CHECKS = [
    # Starlette's 405 response lists the methods of only the first route with that path.
    allow_header_conformance,
    # It repeats a successful DELETE with a wrong secret, when the poll is rightly a 404.
    ignored_auth,
    # JSON Schema cannot express unique player keys, so a schema-valid body can get a 422.
    positive_data_acceptance,
]

schema = schemathesis.openapi.from_path(OPENAPI_PATH, config=schemathesis.Config(seed=1))


def test_prints_the_committed_document_without_settings():
    output = subprocess.check_output([sys.executable, "-m", "squadsheet.openapi"], env={})

    assert json.loads(output) == json.loads(OPENAPI_PATH.read_text())


@schema.parametrize()
@hypothesis.settings(max_examples=30, database=None, deadline=None)
def test_conforms_to_the_document(case, workers, create_poll):
    # A generated id matches no poll and a generated time is rarely current, so valid cases
    # would never reach the database without these replacements.
    if case.meta.generation.mode.is_positive:
        body = case.body if isinstance(case.body, dict) else {}
        if "startsAt" in body:
            body["startsAt"] = build_starts_at(days=3)
        if "id" in case.path_parameters:
            player = {"key": body.get("playerKey", "a"), "label": "A"}
            case.path_parameters["id"] = create_poll(players=[player])

    case.call_and_validate(
        base_url=str(workers[0].base_url), headers=OWNER_HEADERS, excluded_checks=EXCLUDED_CHECKS
    )
