"""Every operation in openapi.json is a manager's, unless it is listed here."""

import json
import re
from uuid import uuid4

import pytest

from tests.support.database import SERVER_DIRECTORY
from tests.support.responses import get_error

SALESPERSON_OPERATION_IDS = {
    *("checkHealth", "signIn", "refreshSession", "signOut", "requestReset", "confirmReset"),
    *("getOwnUser", "changePassword", "recordLocation", "clearLocation"),
    *("listEntries", "getEntry", "saveEntry", "deleteEntry"),
    *("getOrganization", "listRegionalOptions", "listCustomerSuggestions"),
    *("listProducts", "listCatalogChanges", "getProduct"),
    *("uploadFile", "downloadFile", "downloadThumbnail"),
    *("listLockerFiles", "getLockerFile", "createLockerFile", "updateLockerFile"),
    *("deleteLockerFile", "shareFile", "listShares", "getShare", "revokeShare"),
    *("listQuotations", "getQuotation", "saveQuotation", "deleteQuotation", "getQuotationPdf"),
    *("sendQuotation", "resendQuotation", "duplicateQuotation"),
    *("recordQuotationOutcome", "withdrawQuotation"),
    *("listFeedback", "getFeedback", "submitFeedback"),
}

OPERATIONS = {
    operation["operationId"]: (method, path)
    for path, item in json.loads((SERVER_DIRECTORY / "openapi.json").read_bytes())["paths"].items()
    for method, operation in item.items()
}


@pytest.mark.parametrize("operation_id", sorted(OPERATIONS.keys() - SALESPERSON_OPERATION_IDS))
async def test_salesperson_is_refused_a_manager_operation(salesperson_client, operation_id):
    method, path = OPERATIONS[operation_id]

    response = await salesperson_client.request(method, re.sub(r"{\w+}", str(uuid4()), path))

    assert response.status_code == 403, f"Guard {operation_id}, or list it as a salesperson's."
    assert get_error(response) == (403, "forbidden")


def test_every_listed_operation_exists():
    assert SALESPERSON_OPERATION_IDS - OPERATIONS.keys() == set()
