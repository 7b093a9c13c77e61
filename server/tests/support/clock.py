from datetime import UTC, datetime, timedelta

START_TIME = datetime(2027, 1, 12, 15, 0, tzinfo=UTC)
"""Tuesday, 10:00 in New York."""


class FakeClock:
    def __init__(self):
        self.now = START_TIME

    def __call__(self):
        return self.now

    def advance_time(self, **duration):
        self.now += timedelta(**duration)

    def format_time(self, **offset):
        """Return the current time plus `offset` in ISO 8601."""
        return (self.now + timedelta(**offset)).isoformat()
