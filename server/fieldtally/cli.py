"""Administrative commands: `python -m fieldtally.cli --help`."""

import asyncio
import json
import sys
from typing import Annotated, NoReturn

import typer
from pydantic import ValidationError

from fieldtally.auth.passwords import hash_password
from fieldtally.auth.schemas import NewPassword
from fieldtally.core.database import create_session_factory, open_engine
from fieldtally.core.errors import InvalidFieldsError
from fieldtally.core.settings import DatabaseSettings
from fieldtally.main import build_api
from fieldtally.users.models import Role
from fieldtally.users.schemas import UserCreate
from fieldtally.users.service import create_user

app = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


class ManagerCreate(UserCreate):
    password: NewPassword


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(1)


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

    try:
        values = ManagerCreate(name=name, email=email, role=Role.MANAGER, password=password)
        asyncio.run(insert_manager(DatabaseSettings(), values))
    except ValidationError as error:
        exit_with_error("; ".join(f"{item['loc'][0]}: {item['msg']}" for item in error.errors()))
    except InvalidFieldsError:
        exit_with_error(f"A user with the address {email} already exists.")
    except ConnectionError as error:
        exit_with_error(str(error))
    typer.echo(f"Created the manager {values.email}.")


@app.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI document. Needs no settings and no database."""
    typer.echo(json.dumps(build_api().openapi(), indent=2))


if __name__ == "__main__":
    app()
