from dev.seed.writer import SeedWriter


def seed_paperwork(writer: SeedWriter) -> None:
    pass
