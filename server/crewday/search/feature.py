from crewday.core.features import Feature
from crewday.search.router import router

SEARCH = Feature(routers=[router])
