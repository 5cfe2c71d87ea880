"""Schemathesis sends seeded requests to every operation of the OpenAPI document.

For a longer run, set SCHEMATHESIS_OPTIONS="--phases=coverage,fuzzing --max-examples=50 --seed=2".
"""

import json
import os
from datetime import timedelta
from subprocess import DEVNULL

import pytest

from tests.auth.factories import issue_access_token
from tests.entries.factories import create_entry
from tests.feedback.factories import create_feedback
from tests.files.factories import create_upload
from tests.locker.factories import create_locker_file, create_share
from tests.products.factories import create_product
from tests.quotations.factories import create_draft, create_sent_quotation, get_id
from tests.stakeholders.factories import create_stakeholder
from tests.support.servers import run_api_process, run_to_completion
from tests.users.factories import create_user

OPTIONS = os.environ.get("SCHEMATHESIS_OPTIONS", "--phases=fuzzing --max-examples=4 --seed=1")
CHECKS = [
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_schema_conformance",
]
# These run in a second pass, so that the other operations find their records.
DESTRUCTIVE_OPERATIONS = "^DELETE |/withdraw$"
DICTIONARY_PROBABILITY = 0.8
# Valid values that the schema cannot describe.
CONSTANT_DICTIONARIES = {"currencies": ["USD", "JPY"], "zones": ["UTC", "Pacific/Kiritimati"]}
DICTIONARIES_BY_PARAMETER = {
    "body.attachmentId": "files",
    "body.currency": "currencies",
    "body.productId": "products",
    "body.productIds[*]": "products",
    "body.storageId": "files",
    "body.timeZone": "zones",
    "query.timeZone": "zones",
}


async def create_records(session, user, client):
    """Return ids of records of `user`, keyed by the first segment of their path."""
    product = await create_product(session)
    locker_file = await create_locker_file(client, "photo.png")
    quotation_paths = [await create_draft(client), await create_sent_quotation(client)]
    return {
        "entries": [(await create_entry(session, user)).id],
        "feedback": [(await create_feedback(session, user, product)).id],
        "files": [locker_file["storageId"], await create_upload(client)],
        "locker-files": [locker_file["id"]],
        "products": [product.id],
        "quotations": [get_id(path) for path in quotation_paths],
        "shares": [(await create_share(client, locker_file))["id"]],
        "stakeholders": [(await create_stakeholder(session, "Ines Duarte", product)).id],
        "users": [(await create_user(session, password_hash=None)).id],
    }


def format_binding(parameter, name):
    return f'"{parameter}" = {{dictionary = "{name}", probability = {DICTIONARY_PROBABILITY}}}'


def build_configuration(ids_by_resource):
    """Return a schemathesis.toml that makes most requests name existing records."""
    lines = ["[parameters]", *(format_binding(*item) for item in DICTIONARIES_BY_PARAMETER.items())]
    for name, values in (CONSTANT_DICTIONARIES | ids_by_resource).items():
        lines += [f"[dictionaries.{name}]", f"values = {json.dumps(values, default=str)}"]
    for resource in ids_by_resource:
        parameter = "path.storageId" if resource == "files" else "path.id"
        lines += [
            "[[operations]]",
            f'include-path-regex = "^/{resource}/[{{]"',
            # These take new ids, because a sent quotation and submitted feedback are read-only.
            'exclude-operation-id = ["saveQuotation", "submitFeedback"]',
            f"parameters = {{{format_binding(parameter, resource)}}}",
        ]
    return "\n".join(lines)


@pytest.mark.parametrize("role", ["manager", "sales"])
async def test_every_response_is_declared_and_none_is_a_server_error(
    environment, resources, session, create_client, tmp_path, role
):
    user = await create_user(session, role=role)
    ids_by_resource = await create_records(session, user, await create_client(user))
    (tmp_path / "schemathesis.toml").write_text(build_configuration(ids_by_resource))
    access_token = await issue_access_token(resources, user, lifetime=timedelta(days=1))

    async with run_api_process(environment, stdout=DEVNULL) as (url, _process):
        for selection in ("exclude", "include"):
            exit_status, report = await run_to_completion(
                {"NO_PROXY": "127.0.0.1"},
                "schemathesis.cli",
                "run",
                f"{url}/openapi.json",
                f"--{selection}-name-regex={DESTRUCTIVE_OPERATIONS}",
                f"--header=Authorization: Bearer {access_token}",
                f"--checks={','.join(CHECKS)}",
                "--suppress-health-check=all",
                *OPTIONS.split(),
                cwd=tmp_path,
            )

            assert exit_status == 0, report
