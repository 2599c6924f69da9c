from dev.seed.writer import SeedWriter


def seed_reminders(writer: SeedWriter) -> None:
    pass
