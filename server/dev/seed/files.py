from dev.seed.writer import SeedWriter


def seed_files(writer: SeedWriter) -> None:
    pass
