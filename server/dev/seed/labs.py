from dev.seed.writer import SeedWriter


def seed_labs(writer: SeedWriter) -> None:
    pass
