"""Branded pages that a customer opens from a private link, without signing in."""

from collections.abc import Mapping

from fastapi import status
from fastapi.responses import HTMLResponse

from fieldtally.core.templates import render_template

# The URL is a credential, so it must reach no cache, search index or other site.
PRIVATE_HEADERS = {
    "Cache-Control": "private, no-store",
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex",
}
CONTENT_SECURITY_POLICY = (
    "default-src 'none'; img-src 'self' data:; font-src 'self'; style-src 'unsafe-inline'; "
    "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
)


def build_page_response(
    template: str, context: Mapping[str, object], status_code: int = status.HTTP_200_OK
) -> HTMLResponse:
    """`template` extends `pages/templates/layout.html`, which reads `brand_name` in `context`."""
    headers = {**PRIVATE_HEADERS, "Content-Security-Policy": CONTENT_SECURITY_POLICY}
    return HTMLResponse(render_template(template, context), status_code, headers)
