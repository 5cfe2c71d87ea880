"""Renders a quotation with Typst. The template receives JSON, so no value is read as markup."""

import asyncio
import json
from concurrent.futures import ThreadPoolExecutor
from dataclasses import asdict
from datetime import date
from pathlib import Path

from fieldtally.core.processes import run_script
from fieldtally.core.settings import Settings
from fieldtally.files.storage import convert_storage_errors, get_content_path
from fieldtally.organization.models import Organization
from fieldtally.quotations import pdf_compiler
from fieldtally.quotations.presentation import QuotationView, format_day

PDF_MIME_TYPE = "application/pdf"

# Typst keeps the layout of the last ten documents, up to 160 MB each, and has no call that frees
# it. So a large document is compiled in a child process.
MAX_IN_PROCESS_CHARACTERS = 6000
# A line break takes about as much memory as this many characters.
LINE_BREAK_CHARACTERS = 10
MAX_CHILD_PROCESS_COUNT = 2

child_process_semaphore = asyncio.Semaphore(MAX_CHILD_PROCESS_COUNT)
# One thread, because the allocator keeps freed memory for each thread that has compiled.
compiler_thread = ThreadPoolExecutor(max_workers=1)


def build_file_name(view: QuotationView) -> str:
    return f"{view.number or 'Draft quotation'}.pdf"


async def compile_values(values_json: str, root_directory: Path) -> bytes:
    weighted_length = len(values_json) + LINE_BREAK_CHARACTERS * values_json.count("\\n")
    if weighted_length <= MAX_IN_PROCESS_CHARACTERS:
        return await asyncio.get_running_loop().run_in_executor(
            compiler_thread, pdf_compiler.compile_pdf, values_json, root_directory
        )
    async with child_process_semaphore:
        script_path = Path(pdf_compiler.__file__)
        return await run_script(script_path, root_directory, input_data=values_json.encode())


async def render_pdf(
    settings: Settings, view: QuotationView, organization: Organization, *, day: date
) -> bytes:
    """`day` is the date of issue. Commit first, so that no database connection is held."""
    logo_id = organization.logo_storage_id
    logo_path = get_content_path(settings, logo_id) if logo_id else None
    if logo_path is not None:
        # Typst would report unavailable storage as an error in the template.
        with convert_storage_errors():
            await asyncio.to_thread(logo_path.stat)
    values = asdict(view) | {
        "date": format_day(day),
        "seller_address": organization.address,
        "seller_tax_number": organization.tax_number,
        "logo": logo_path and logo_path.name,
    }
    root_directory = (logo_path or pdf_compiler.TEMPLATE_PATH).parent
    return await compile_values(json.dumps(values), root_directory)
