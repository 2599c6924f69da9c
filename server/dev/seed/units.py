"""The seeded practice uses US units, so its readings are round numbers in those units."""

KG_PER_POUND = 0.45359237
CM_PER_INCH = 2.54
STORED_PRECISION = 4


def convert_pounds_to_kg(pounds: float) -> float:
    return round(pounds * KG_PER_POUND, STORED_PRECISION)


def convert_inches_to_cm(inches: float) -> float:
    return round(inches * CM_PER_INCH, STORED_PRECISION)


def convert_fahrenheit_to_celsius(fahrenheit: float) -> float:
    return round((fahrenheit - 32) / 1.8, STORED_PRECISION)
