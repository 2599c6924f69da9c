from collections.abc import Callable
from dataclasses import dataclass

from pinard.context import AppContext


@dataclass(frozen=True)
class PeriodicJob:
    """Polls PostgreSQL for due rows. `run` must tolerate overlapping and interrupted runs."""

    name: str
    interval_seconds: float
    run: Callable[[AppContext], None]
