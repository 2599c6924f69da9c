from dev.seed.writer import SeedWriter


def seed_messaging(writer: SeedWriter) -> None:
    pass
