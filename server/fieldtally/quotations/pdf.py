"""Renders a quotation with Typst. The template receives JSON, so no value is read as markup."""

import asyncio
import json
from dataclasses import asdict
from datetime import date
from pathlib import Path
from typing import cast

import typst

from fieldtally.core.settings import Settings
from fieldtally.files.storage import convert_storage_errors, get_content_path
from fieldtally.organization.models import Organization
from fieldtally.quotations.presentation import QuotationView, format_day

PDF_MIME_TYPE = "application/pdf"
TEMPLATE_PATH = Path(__file__).with_name("templates") / "quotation.typ"
FONTS = typst.Fonts(
    include_system_fonts=False,
    include_embedded_fonts=False,
    font_paths=[Path(__file__).with_name("fonts")],
)


def build_file_name(view: QuotationView) -> str:
    return f"{view.number or 'Draft quotation'}.pdf"


def compile_pdf(values: dict[str, object], logo_path: Path | None) -> bytes:
    if logo_path is not None:
        # Typst would report unavailable storage as an error in the template.
        with convert_storage_errors():
            logo_path.stat()
    compiler = typst.Compiler(
        TEMPLATE_PATH.read_bytes(),
        root=(logo_path or TEMPLATE_PATH).parent,
        font_paths=FONTS,
        sys_inputs={"values": json.dumps(values | {"logo": logo_path and logo_path.name})},
    )
    return cast(bytes, compiler.compile())


async def render_pdf(
    settings: Settings, view: QuotationView, organization: Organization, *, day: date
) -> bytes:
    """`day` is the date of issue. Commit first, so that no database connection is held."""
    values = asdict(view) | {
        "date": format_day(day),
        "seller_address": organization.address,
        "seller_tax_number": organization.tax_number,
    }
    logo_id = organization.logo_storage_id
    logo_path = get_content_path(settings, logo_id) if logo_id else None
    return await asyncio.to_thread(compile_pdf, values, logo_path)
