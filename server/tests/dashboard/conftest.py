import pytest

from fieldtally.core import time
from tests.dashboard.factories import NOW


@pytest.fixture
def get_dashboard(manager_client, monkeypatch):
    """Request the dashboard on the day of `now`."""

    async def get_dashboard(time_zone="America/Phoenix", now=NOW, **params):
        monkeypatch.setattr(time, "get_current_time", lambda: now)
        response = await manager_client.get("/dashboard", params={"timeZone": time_zone} | params)
        return response.raise_for_status().json()

    return get_dashboard
