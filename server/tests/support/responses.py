def get_error(response):
    """Return the status and the error code."""
    return response.status_code, response.json()["code"]


def get_field_errors(response):
    assert get_error(response) == (422, "validation_failed")
    return response.json()["fields"]


def list_item_values(response, field):
    """Return `field` of each item of a page."""
    assert response.status_code == 200
    return [item[field] for item in response.json()["items"]]


async def list_all_pages(client, path, field, **params):
    """Follow `nextCursor`, and return `field` of each item as one list for each page."""
    pages = []
    while True:
        response = await client.get(path, params=params)
        pages.append(list_item_values(response, field))
        params["cursor"] = response.json()["nextCursor"]
        if params["cursor"] is None:
            return pages
