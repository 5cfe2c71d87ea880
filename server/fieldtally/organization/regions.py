"""The currencies and time zones to choose from. Hermes cannot list either."""

from functools import cache
from importlib.resources import files

from babel import Locale
from babel.numbers import get_territory_currencies

from fieldtally.organization.schemas import Currency, RegionalOptions, TimeZone

LOCALE = Locale("en")


def read_zone_countries() -> dict[str, str]:
    """Return the country code of each zone in the IANA table `zone.tab`, which has no aliases."""
    lines = files("tzdata.zoneinfo").joinpath("zone.tab").read_text("utf-8").splitlines()
    rows = (line.split("\t") for line in lines if not line.startswith("#"))
    return {zone_name: country_code for country_code, _coordinates, zone_name, *_ in rows}


@cache
def list_regional_options() -> RegionalOptions:
    zone_countries = read_zone_countries()
    currency_codes = {
        currency_code
        for country_code in zone_countries.values()
        for currency_code in get_territory_currencies(country_code)
    }
    time_zones = [
        TimeZone(name=zone_name, country=LOCALE.territories.get(country_code))
        for zone_name, country_code in sorted(zone_countries.items())
    ]
    return RegionalOptions(
        currencies=[
            Currency(code=code, name=LOCALE.currencies.get(code, code))
            for code in sorted(currency_codes)
        ],
        time_zones=[*time_zones, TimeZone(name="UTC", country=None)],
    )
