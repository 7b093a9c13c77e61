from datetime import date, timedelta


def get_workweek_start_date(local_date: date, start_weekday: int) -> date:
    """Return the first date of the workweek of `local_date`. `start_weekday` is ISO: Monday is 1."""
    return local_date - timedelta(days=(local_date.isoweekday() - start_weekday) % 7)
