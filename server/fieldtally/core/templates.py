from collections.abc import Mapping

from jinja2 import Environment, FileSystemLoader, StrictUndefined, select_autoescape

from fieldtally.core.models import PACKAGE_DIRECTORY

environment = Environment(
    loader=FileSystemLoader(PACKAGE_DIRECTORY),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_template(path: str, context: Mapping[str, object]) -> str:
    """Render `path`, relative to the package. Values are escaped in an `.html` template."""
    return environment.get_template(path).render(context)
