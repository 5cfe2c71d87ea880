from typing import Annotated

from pydantic import Field

from fieldtally.core.schemas import Email, RawText, Schema, Text
from fieldtally.users.schemas import User

Password = Annotated[RawText, Field(min_length=1, max_length=128)]
NewPassword = Annotated[RawText, Field(min_length=10, max_length=128)]
Token = Annotated[RawText, Field(min_length=1, max_length=1024)]


class Credentials(Schema):
    email: Email
    password: Password


class RefreshRequest(Schema):
    refresh_token: Token


class ResetRequest(Schema):
    email: Email


class ResetConfirmation(Schema):
    email: Email
    code: Text = Field(min_length=1, max_length=32)
    password: NewPassword


class PasswordChange(Schema):
    current_password: Password
    new_password: NewPassword


class SignInResult(Schema):
    access_token: str
    refresh_token: str
    user: User
