"""Compiles the Typst template. It imports no application code, so it starts fast as a script."""

import sys
from pathlib import Path
from typing import cast

import typst

TEMPLATE_PATH = Path(__file__).with_name("templates") / "quotation.typ"
FONTS = typst.Fonts(
    include_system_fonts=False,
    include_embedded_fonts=False,
    font_paths=[Path(__file__).with_name("fonts")],
)


def compile_pdf(values_json: str, root_directory: Path) -> bytes:
    """The template can read files in `root_directory` only."""
    compiler = typst.Compiler(
        TEMPLATE_PATH.read_bytes(),
        root=root_directory,
        font_paths=FONTS,
        sys_inputs={"values": values_json},
    )
    return cast(bytes, compiler.compile())


if __name__ == "__main__":
    sys.stdout.buffer.write(compile_pdf(sys.stdin.read(), Path(sys.argv[1])))
