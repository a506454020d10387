from crewday.core.features import Feature
from crewday.organization.router import router

ORGANIZATION = Feature(routers=[router])
