from dev.seed.writer import SeedWriter


def seed_billing(writer: SeedWriter) -> None:
    pass
