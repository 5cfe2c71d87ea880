from dataclasses import dataclass, field
from datetime import datetime, timedelta
from random import Random

from sqlalchemy.ext.asyncio import AsyncSession

from fieldtally.core.settings import Settings
from fieldtally.users.models import User

WORKDAY_START_HOUR = 8
WORKDAY_DURATION = timedelta(hours=9)


@dataclass
class SeedContext:
    session: AsyncSession
    settings: Settings
    # In the machine's time zone, so that working hours look right in the app.
    now: datetime = field(default_factory=lambda: datetime.now().astimezone())
    random: Random = field(default_factory=lambda: Random(1))
    # Active members who have joined. The test manager is first, the test salesperson second.
    members: list[User] = field(default_factory=list)

    def get_day_start(self, days_ago: int) -> datetime:
        day = self.now - timedelta(days=days_ago)
        return day.replace(hour=0, minute=0, second=0, microsecond=0)

    def choose_instant(self, days_ago: int) -> datetime:
        """Return a random instant in that day's working hours. It is never in the future."""
        day_start = self.get_day_start(days_ago)
        end = min(self.now, day_start + timedelta(hours=WORKDAY_START_HOUR) + WORKDAY_DURATION)
        start = max(day_start, end - WORKDAY_DURATION)
        instant = start + (end - start) * self.random.random()
        return instant.replace(minute=instant.minute // 5 * 5, second=0, microsecond=0)
