from typing import Annotated

from fastapi import APIRouter, Query, status

from fieldtally.auth.dependencies import AUTHENTICATION_ERRORS, CurrentManager, CurrentUser
from fieldtally.core.errors import ErrorCode, declare_errors
from fieldtally.core.parameters import PathId
from fieldtally.core.resources import DatabaseSession
from fieldtally.products import schemas, service

router = APIRouter(prefix="/products", tags=["products"], responses=AUTHENTICATION_ERRORS)


@router.get("")
async def list_products(
    query: Annotated[schemas.ProductQuery, Query()], _user: CurrentUser, session: DatabaseSession
) -> schemas.ProductPage:
    """List the catalog by name. The search covers name and SKU."""
    return schemas.ProductPage.model_validate(await service.list_products(session, query=query))


@router.get("/changes")
async def list_catalog_changes(
    query: Annotated[schemas.CatalogQuery, Query()], _user: CurrentUser, session: DatabaseSession
) -> schemas.CatalogChanges:
    """Return what changed after `afterVersion`, or the whole catalog without it."""
    return await service.list_catalog_changes(session, after_version=query.after_version)


@router.post("", status_code=status.HTTP_201_CREATED)
async def create_product(
    values: schemas.ProductWrite, _manager: CurrentManager, session: DatabaseSession
) -> schemas.Product:
    return schemas.Product.model_validate(await service.create_product(session, values=values))


@router.get("/{id}", responses=declare_errors(ErrorCode.NOT_FOUND))
async def get_product(
    product_id: PathId, _user: CurrentUser, session: DatabaseSession
) -> schemas.Product:
    return schemas.Product.model_validate(await service.get_product(session, product_id=product_id))


@router.put("/{id}", responses=declare_errors(ErrorCode.NOT_FOUND))
async def update_product(
    product_id: PathId,
    values: schemas.ProductWrite,
    _manager: CurrentManager,
    session: DatabaseSession,
) -> schemas.Product:
    product = await service.update_product(session, product_id=product_id, values=values)
    return schemas.Product.model_validate(product)


@router.delete(
    "/{id}", status_code=status.HTTP_204_NO_CONTENT, responses=declare_errors(ErrorCode.NOT_FOUND)
)
async def delete_product(
    product_id: PathId, _manager: CurrentManager, session: DatabaseSession
) -> None:
    """Hide the product and free its SKU. Records that name it do not change."""
    await service.delete_product(session, product_id=product_id)
