"""Keeps link tokens and search text out of Uvicorn's access log."""

import logging
import re

# The segment after `/q/` or `/shared/` is the credential of a customer's link.
LINK_TOKEN = re.compile(r"(?<=/q/)[^/]+|(?<=/shared/)[^/]+", re.IGNORECASE)


def redact_request_target(record: logging.LogRecord) -> bool:
    """Drop the query string from `record`, and mask a link token in its path."""
    if isinstance(record.args, tuple):
        client_address, method, target, *remaining = record.args
        path = LINK_TOKEN.sub("[token]", str(target).partition("?")[0])
        record.args = (client_address, method, path, *remaining)
    return True


def redact_access_log() -> None:
    logging.getLogger("uvicorn.access").addFilter(redact_request_target)
