"""Generated requests to every route in the OpenAPI file, on a database that holds records."""

from base64 import urlsafe_b64encode

import pytest
import schemathesis
from anyio import to_thread
from hypothesis import HealthCheck, Phase, given, settings
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from dev.settings import SERVER_DIRECTORY

EXAMPLE_COUNT = 3
# These would end the session that the other requests use.
SKIPPED_OPERATION_NAMES = ["delete_session", "request_account_deletion"]
SCHEMA = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
OPERATIONS = [result.ok() for result in SCHEMA.exclude(operation_id=SKIPPED_OPERATION_NAMES).get_all_operations()]
OPERATIONS_WITH_INPUT = [operation for operation in OPERATIONS if operation.query or operation.body]

CURSOR_CONTENTS = [
    b"\x00",
    b"[]",
    b'[99999999999999999999, "00000000-0000-0000-0000-000000000000"]',
    b'["0001-01-01T00:00:00+23:59", "00000000-0000-0000-0000-000000000000"]',
]
EXTREME_VALUES = ["abc\x00", "9" * 30, "nan", *(urlsafe_b64encode(content).decode() for content in CURSOR_CONTENTS)]
REQUIRED_QUERY_VALUES = {
    "lat": 35,
    "lng": -82,
    "radius_miles": 50,
    "category": "sight",
    "price_cents": 850_000,
    "search_query": "yamaha",
}


@pytest.fixture
def select_client(rider, staff):
    return lambda operation: staff if operation.path.startswith("/staff/") else rider


def check_generated_requests(operation, api_url, token, records, mode):
    path_parameters = {
        parameter.name: records[parameter.name] for parameter in operation.path_parameters if parameter.name in records
    }

    @settings(max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck))
    @given(operation.as_strategy(mode, path_parameters=path_parameters or None))
    def check_request(case):
        checks = [not_a_server_error, response_schema_conformance]
        case.call_and_validate(api_url, headers={"Authorization": f"Bearer {token}"}, checks=checks)

    check_request()


@pytest.mark.parametrize(
    ("mode", "operations"),
    [(GenerationMode.POSITIVE, OPERATIONS), (GenerationMode.NEGATIVE, OPERATIONS_WITH_INPUT)],
    ids=["valid", "invalid"],
)
async def test_generated_requests_get_replies_that_match_the_schema(
    api_url, select_client, records, subtests, mode, operations
):
    for operation in operations:
        token = select_client(operation).token
        with subtests.test(operation.label):
            await to_thread.run_sync(check_generated_requests, operation, api_url, token, records, mode)


async def test_extreme_query_values_cause_no_server_error(select_client, records):
    for operation in OPERATIONS:
        required_values = {
            parameter.name: REQUIRED_QUERY_VALUES[parameter.name]
            for parameter in operation.query
            if parameter.is_required
        }
        for parameter in operation.query:
            for value in EXTREME_VALUES:
                url = operation.path.format(**records)
                response = await select_client(operation).get(url, params=required_values | {parameter.name: value})

                assert not response.is_server_error, f"{url} failed with {parameter.name}={value!r}"
