from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from crewday.core.dependencies import SessionDep
from crewday.core.models import Tombstone
from crewday.core.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthStatus(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health() -> HealthStatus:
    """Succeeds while the process is running."""
    return HealthStatus()


@router.get("/ready")
async def get_readiness(session: SessionDep) -> HealthStatus:
    """Succeeds when the database answers. Redis is not checked, because reads and writes work without it."""
    await session.execute(select(Tombstone.record_id).limit(1))
    return HealthStatus()
