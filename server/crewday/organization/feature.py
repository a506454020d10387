from crewday.core.features import Feature
from crewday.core.targets import TargetType
from crewday.organization.access import MemberPolicy
from crewday.organization.calendar_router import router as calendar_router
from crewday.organization.callers import router as caller_router
from crewday.organization.imports.router import router as import_router
from crewday.organization.router import router

ORGANIZATION = Feature(
    routers=[router, caller_router, import_router, calendar_router], policies={TargetType.MEMBER: MemberPolicy()}
)
