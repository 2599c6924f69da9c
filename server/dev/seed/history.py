from dev.seed.writer import SeedWriter


def seed_history(writer: SeedWriter) -> None:
    pass
