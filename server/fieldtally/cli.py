"""Administrative commands: `python -m fieldtally.cli --help`."""

import asyncio
import json
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated, NoReturn

import typer
from pydantic import ValidationError

from fieldtally.auth.passwords import hash_password
from fieldtally.auth.schemas import NewPassword
from fieldtally.core.database import create_session_factory, open_engine
from fieldtally.core.errors import InvalidFieldsError
from fieldtally.core.resources import open_resources
from fieldtally.core.settings import DatabaseSettings, Settings
from fieldtally.health.checks import CHECKS
from fieldtally.main import build_api
from fieldtally.quotations.numbering import NUMBER_PATTERN, reserve_numbers
from fieldtally.users.models import Role
from fieldtally.users.schemas import UserCreate
from fieldtally.users.service import create_user

app = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


class ManagerCreate(UserCreate):
    password: NewPassword


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(1)


@contextmanager
def report_errors() -> Iterator[None]:
    """Exit with one line on an invalid value or setting, or an unreachable database."""
    try:
        yield
    except ValidationError as error:
        exit_with_error("; ".join(f"{item['loc'][0]}: {item['msg']}" for item in error.errors()))
    except ConnectionError as error:
        exit_with_error(str(error))


async def insert_manager(settings: DatabaseSettings, values: ManagerCreate) -> None:
    password_hash = await hash_password(settings, values.password)
    profile = UserCreate(name=values.name, email=values.email, role=values.role)
    async with open_engine(settings) as engine, create_session_factory(engine).begin() as session:
        await create_user(session, values=profile, password_hash=password_hash)


@app.command()
def create_manager(
    email: Annotated[str, typer.Option(help="The address to sign in with.")],
    name: Annotated[str, typer.Option(help="The manager's full name.")],
    password_stdin: Annotated[
        bool, typer.Option("--password-stdin", help="Read the password from standard input.")
    ] = False,
) -> None:
    """Create a manager account."""
    if password_stdin:
        password = sys.stdin.readline().rstrip("\r\n")
    else:
        password = typer.prompt("Password", hide_input=True, confirmation_prompt=True)

    with report_errors():
        values = ManagerCreate(name=name, email=email, role=Role.MANAGER, password=password)
        try:
            asyncio.run(insert_manager(DatabaseSettings(), values))
        except InvalidFieldsError:
            exit_with_error(f"A user with the address {email} already exists.")
    typer.echo(f"Created the manager {values.email}.")


async def run_checks(settings: Settings) -> int:
    """Print one line for each check, and return the number of failures."""
    failure_count = 0
    async with open_resources(settings) as resources:
        for name, run_check in CHECKS.items():
            try:
                typer.echo(f"ok      {name}: {await run_check(resources)}")
            except Exception as error:
                failure_count += 1
                first_line = str(error).partition("\n")[0]
                typer.echo(f"FAILED  {name}: {first_line or repr(error)}")
    return failure_count


@app.command("check")
def check_deployment() -> None:
    """Report whether the database, migrations, storage, files, SMTP and worker are usable."""
    with report_errors():
        settings = Settings()
    if asyncio.run(run_checks(settings)) > 0:
        raise typer.Exit(1)


async def store_counter(settings: DatabaseSettings, year: int, sequence_number: int) -> str:
    async with open_engine(settings) as engine, create_session_factory(engine).begin() as session:
        return await reserve_numbers(session, year, sequence_number)


@app.command()
def raise_counter(
    number: Annotated[str, typer.Argument(help="The highest number in use, such as Q-2027-0042.")],
) -> None:
    """Make quotation numbers continue after NUMBER. The counter is never lowered."""
    match = NUMBER_PATTERN.fullmatch(number)
    if match is None:
        exit_with_error(f"number must have the form Q-2027-0042, got {number!r}.")
    year, sequence_number = int(match["year"]), int(match["sequence_number"])
    with report_errors():
        next_number = asyncio.run(store_counter(DatabaseSettings(), year, sequence_number))
    typer.echo(f"The next quotation of {year} is {next_number}.")


@app.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI document. Needs no settings and no database."""
    typer.echo(json.dumps(build_api().openapi(), indent=2))


if __name__ == "__main__":
    app()
