from typing import Literal

GatewayFailure = Literal[
    "notConfigured",
    "settingsUnreadable",
    "unreachable",
    "hostKeyMismatch",
    "certificateInvalid",
    "authenticationFailed",
    "connectionLost",
    "pathNotFound",
    "permissionDenied",
    "fileTooLarge",
    "refused",
    "importFailed",
]


class GatewayError(Exception):
    """A failure of an external system. `message` holds no secret, file name or health data."""

    def __init__(self, failure: GatewayFailure, message: str) -> None:
        super().__init__(message)
        self.failure: GatewayFailure = failure
