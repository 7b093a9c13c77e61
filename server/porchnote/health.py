from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from porchnote.auth.dependencies import PublicContext
from porchnote.core.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def check_health(context: PublicContext) -> HealthResponse:
    await context.session.execute(select(1))
    return HealthResponse(status="ok")
