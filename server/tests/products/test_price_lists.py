"""Price lists as people save them."""

import pytest
from openpyxl import Workbook

from fieldtally.core.errors import ApiError
from fieldtally.products.importing.previews import build_preview
from fieldtally.products.importing.price_lists import read_price_list
from tests.products.factories import build_workbook, save_workbook

HEADER = ["Name", "SKU", "Price"]
CSV = "Name;SKU;Price\nCafé crème;007;1234,50\n"
EXPECTED_PRODUCT = ("Café crème", "007", "1234.50", "EUR")


def preview_file(content):
    content = content.encode() if isinstance(content, str) else content
    return build_preview(read_price_list(content), {}, "EUR")


def list_products(content):
    values = (row.values for row in preview_file(content).accepted_rows)
    return [(each.name, each.sku, str(each.unit_price), each.currency) for each in values]


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(CSV.encode("utf-8-sig"), id="bom"),
        pytest.param(CSV.encode("cp1252"), id="windows-1252"),
        pytest.param(CSV.replace(";", "\t").encode("utf-16"), id="utf-16"),
        pytest.param(CSV.replace("\n", "\r"), id="carriage-returns"),
        pytest.param(f"sep=;\nPrices, 2027\n\n;;\n{CSV}\n;;\n", id="title-and-empty-rows"),
        pytest.param(f"{CSV}Name;SKU;Price\n", id="repeated-header"),
        pytest.param(
            '"UNIT PRICE","sku","Product_Name"\n"1,234.50","007","Café crème"', id="order"
        ),
        pytest.param("Bezeichnung;Art.-Nr.;Preis in €\nCafé crème;007;1.234,50", id="german"),
        pytest.param("Description;Name;SKU;Price\nHot;Café crème;007;1234.5", id="description"),
        pytest.param('Name,SKU,Price\nCafé crème,="007",1234.5', id="text-formula"),
    ],
)
def test_csv_variation_gives_the_same_product(content):
    assert list_products(content) == [EXPECTED_PRODUCT]


@pytest.mark.parametrize("content", ["Bolt;B1;12,50", 'Bolt,B1,"12,50"\n', "Bolt\tB1\t12.50"])
def test_csv_without_a_header_is_read_as_name_sku_and_price(content):
    assert list_products(content) == [("Bolt", "B1", "12.50", "EUR")]


@pytest.mark.parametrize(
    "content",
    [
        pytest.param("B1;Bolt;12,50", id="sku-first"),
        pytest.param("Bolt M8;Nut M8;12,50", id="two-names"),
        pytest.param("B1;M8;12,50", id="two-codes"),
        pytest.param("Bolt;100;12,50", id="quantity-or-sku"),
        pytest.param("Bolt;B1;9,00;12,50", id="two-prices"),
        pytest.param("Bolt,B1,12,50", id="unquoted-decimal-comma"),
    ],
)
def test_csv_without_a_header_is_refused_unless_its_columns_are_evident(content):
    with pytest.raises(ApiError) as error:
        preview_file(content)

    assert error.value.fields == {"name": "required", "sku": "required", "unitPrice": "required"}


def test_workbook_keeps_the_leading_zeros_that_it_shows():
    content = build_workbook([HEADER, ["Café crème", 7, 1234.5]], {"B2": "000"})

    assert list_products(content) == [EXPECTED_PRODUCT]


def test_workbook_price_is_rounded_as_it_is_shown():
    content = build_workbook([HEADER, ["Café crème", "007", 1234.495]], {"C2": "#,##0.00"})

    assert list_products(content) == [EXPECTED_PRODUCT]


def test_sheet_without_a_header_is_skipped():
    workbook = Workbook()
    workbook.active.append(["Read me first"])
    sheet = workbook.create_sheet()
    sheet.append(HEADER)
    sheet.append(["Café crème", "007", 1234.5])

    assert list_products(save_workbook(workbook)) == [EXPECTED_PRODUCT]


@pytest.mark.parametrize(
    "content",
    [
        pytest.param("Name;SKU;Price\nBolt;B1;£5", id="sign"),
        pytest.param("Name;SKU;Price (GBP)\nBolt;B1;5", id="title"),
        pytest.param("Name;SKU;Price;Currency\nBolt;B1;5;gbp", id="column"),
        pytest.param(
            build_workbook([HEADER, ["Bolt", "B1", 5]], {"C2": "[$£-809]0.00"}), id="format"
        ),
    ],
)
def test_currency_comes_from_the_file(content):
    assert list_products(content) == [("Bolt", "B1", "5.00", "GBP")]


@pytest.mark.parametrize(
    ("line", "expected_reason"),
    [
        (",B1,5", "missing_name"),
        (f"{'x' * 121},B1,5", "invalid_name"),
        ("Bolt,,5", "missing_sku"),
        ("Bolt,4.00638E+12,5", "rounded_sku"),
        ("Bolt,B1,1.250", "ambiguous_price"),
        ("Bolt,B1,$5", "ambiguous_currency"),
        ("Bolt,B1,£5,USD", "conflicting_currency"),
        ("Bolt,B1,5,gold", "invalid_currency"),
        ("Bolt,B1,5,EUR,maybe", "invalid_active"),
        ("Bolt,B1,12,50,EUR,yes", "extra_cells"),
    ],
)
def test_row_is_refused_with_its_number_and_reason(line, expected_reason):
    preview = preview_file(f"Prices\nName,SKU,Price,Currency,Active\n\n{line}\n")

    assert [(row.row_number, row.reason) for row in preview.refused_rows] == [(4, expected_reason)]


def test_another_price_can_show_that_a_separator_marks_thousands():
    products = list_products("Name;SKU;Price\nPump;P1;1.200\nTank;T1;1.234,50")

    assert products[0] == ("Pump", "P1", "1200.00", "EUR")


@pytest.mark.parametrize("other_rows", ["Bolt;B1;12,50", "Tank;T1;1.234,50\nBolt;B1;12.50"])
def test_price_stays_ambiguous_without_clear_evidence(other_rows):
    preview = preview_file(f"Name;SKU;Price\nPump;P1;1.200\n{other_rows}")

    assert [row.reason for row in preview.refused_rows] == ["ambiguous_price"]


def test_every_row_of_a_repeated_sku_is_refused():
    preview = preview_file("Name,SKU,Price\nBolt,B1,5\nNut,b1,6")

    assert [row.reason for row in preview.refused_rows] == ["repeated_sku", "repeated_sku"]


def build_two_price_lists():
    workbook = Workbook()
    for sheet in (workbook.active, workbook.create_sheet()):
        sheet.append(HEADER)
        sheet.append(["Bolt", "B1", 5])
    return save_workbook(workbook)


@pytest.mark.parametrize(
    ("content", "expected_fields"),
    [
        pytest.param("Name;Price\nBolt;5", {"sku": "required"}, id="no-sku"),
        pytest.param(
            "Name,SKU,Price,List price\nBolt,B1,5,6", {"unitPrice": "duplicate"}, id="two-prices"
        ),
        pytest.param("Name,SKU,Price\n", {"rows": "required"}, id="no-rows"),
        pytest.param(
            "Name,SKU,Price\n" + "Bolt,B1,5\n" * 10_001, {"rows": "too_long"}, id="too-long"
        ),
        pytest.param(
            'Name,SKU,Price\n"Bolt,B1,5\nNut,N1,6', {"quotes": "invalid"}, id="open-quote"
        ),
        pytest.param(build_workbook([HEADER])[:900], {"file": "invalid"}, id="truncated"),
        pytest.param(build_two_price_lists(), {"sheets": "duplicate"}, id="two-sheets"),
    ],
)
def test_file_is_refused_with_its_cause(content, expected_fields):
    with pytest.raises(ApiError) as error:
        preview_file(content)

    assert error.value.fields == expected_fields
