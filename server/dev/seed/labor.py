from dev.seed.writer import SeedWriter


def seed_labor(writer: SeedWriter) -> None:
    pass
