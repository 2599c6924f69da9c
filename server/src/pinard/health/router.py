from typing import Literal

from fastapi import APIRouter, Response
from redis import RedisError
from sqlalchemy import select
from sqlalchemy.exc import OperationalError

from pinard.context import AppContext, Context
from pinard.schemas import ApiModel

router = APIRouter(tags=["health"])

ServiceStatus = Literal["ok", "unavailable"]


class HealthResponse(ApiModel):
    database: ServiceStatus
    redis: ServiceStatus


def check_database(context: AppContext) -> ServiceStatus:
    try:
        with context.engine.connect() as connection:
            connection.execute(select(1))
    except OperationalError:
        return "unavailable"
    return "ok"


def check_redis(context: AppContext) -> ServiceStatus:
    try:
        context.redis.ping()
    except RedisError:
        return "unavailable"
    return "ok"


@router.get("/health", responses={503: {"model": HealthResponse}})
def get_health(context: Context, response: Response) -> HealthResponse:
    health = HealthResponse(database=check_database(context), redis=check_redis(context))
    if health.database != "ok":
        response.status_code = 503
    return health
