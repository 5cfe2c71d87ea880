"""Recognizes the header row of a price list."""

import re
from dataclasses import dataclass

from fieldtally.core.errors import FieldErrorCode
from fieldtally.core.search import normalize_text
from fieldtally.products.importing.currencies import list_matching_currencies
from fieldtally.products.importing.prices import split_price
from fieldtally.products.importing.tables import InvalidPriceListError, Row

REQUIRED_FIELDS = ("name", "sku", "unitPrice")
MAX_TITLE_LENGTH = 60

# Column titles, normalized and without spaces. Each string is one rank: a later rank is used only
# if no column has a title of an earlier one.
TITLES_BY_FIELD = {
    "name": [
        "name productname itemname nom nombre nome naam produktname artikelname bezeichnung",
        "product item article title produkt artikel produit producto designation",
        "description productdescription itemdescription beschreibung descripcion",
    ],
    "sku": [
        "sku skucode productsku itemsku",
        "code productcode itemcode articlecode stockcode itemno itemnumber partno partnumber"
        " articleno articlenumber productno productnumber artikelnummer artikelnr artnr codigo",
        "ref reference referencia productid itemid",
    ],
    "unitPrice": [
        "price unitprice priceperunit priceeach listprice salesprice sellingprice netprice"
        " preis einzelpreis stuckpreis prix prixunitaire precio preciounitario prezzo prijs pris",
        "rate",
    ],
    "currency": ["currency currencycode wahrung devise moneda valuta"],
    "active": ["active isactive aktiv actif activo"],
}
FIELD_RANKS_BY_TITLE = {
    title: (field, rank)
    for field, ranks in TITLES_BY_FIELD.items()
    for rank, titles in enumerate(ranks)
    for title in titles.split()
}

TITLE_WORDS = re.compile(r"[^\s()\[\]_/,:]+")
PARENTHESES = re.compile(r"\(.*?\)|\[.*?\]")
# Letters and digits without a space, such as `B1` or `AX-100`.
PRODUCT_CODE = re.compile(r"(?=.*\d)(?=.*[^\W\d])\S+")


@dataclass(frozen=True)
class Header:
    cells: list[str]
    column_indexes: dict[str, int]
    # The currency in a title such as `Price (EUR)`.
    currency_marks: list[str]

    def get_cell(self, row: Row, field: str) -> str:
        index = self.column_indexes.get(field)
        return row.cells[index] if index is not None and index < len(row.cells) else ""

    def has_extra_cells(self, row: Row) -> bool:
        """In a CSV file, a delimiter in an unquoted value shifts the cells after it."""
        last_title_index = max(index for index, title in enumerate(self.cells) if title)
        return len(row.cells) > len(self.cells) and any(row.cells[last_title_index + 1 :])


def list_currency_marks(title: str) -> list[str]:
    return [word for word in TITLE_WORDS.findall(title) if list_matching_currencies(word)]


def normalize_title(title: str) -> str:
    words = TITLE_WORDS.findall(PARENTHESES.sub(" ", title))
    kept_words = (word for word in words if word != "in" and not list_matching_currencies(word))
    return re.sub(r"\W", "", normalize_text("".join(kept_words)))


def match_columns(cells: list[str]) -> dict[str, list[int]]:
    """Return, for each field, the indexes of the columns whose titles have its best rank."""
    indexes_by_field_rank: dict[tuple[str, int], list[int]] = {}
    for index, title in enumerate(cells):
        if 0 < len(title) <= MAX_TITLE_LENGTH and (
            field_rank := FIELD_RANKS_BY_TITLE.get(normalize_title(title))
        ):
            indexes_by_field_rank.setdefault(field_rank, []).append(index)
    worst_rank_first = sorted(indexes_by_field_rank.items(), reverse=True)
    return {field: indexes for (field, _rank), indexes in worst_rank_first}


def build_header(cells: list[str], columns: dict[str, list[int]]) -> Header:
    repeated_fields = [field for field, indexes in columns.items() if len(indexes) > 1]
    if repeated_fields:
        raise InvalidPriceListError(
            f"More than one column could hold: {', '.join(repeated_fields)}.",
            dict.fromkeys(repeated_fields, FieldErrorCode.DUPLICATE),
        )
    column_indexes = {field: indexes[0] for field, indexes in columns.items()}
    return Header(cells, column_indexes, list_currency_marks(cells[column_indexes["unitPrice"]]))


def infer_header(cells: list[str]) -> Header | None:
    """Return the header of a row that is evidently a name, a SKU and a price, in this order."""
    if len(cells) != len(REQUIRED_FIELDS):
        return None
    name, sku, price = cells
    if PRODUCT_CODE.fullmatch(name) or not PRODUCT_CODE.fullmatch(sku) or not split_price(price):
        return None
    column_indexes = {field: index for index, field in enumerate(REQUIRED_FIELDS)}
    return Header(list(REQUIRED_FIELDS), column_indexes, [])
