from typing import Annotated
from uuid import UUID

from fastapi import Path

# The `{id}` of a route, under any parameter name.
PathId = Annotated[UUID, Path(alias="id")]
StorageId = Annotated[UUID, Path(alias="storageId")]
