from fastapi import FastAPI


def install_portal(app: FastAPI) -> None:
    pass
