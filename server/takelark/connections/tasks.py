from datetime import timedelta

SCHEDULE: dict[str, timedelta] = {}
