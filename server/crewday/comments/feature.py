from crewday.comments.router import router
from crewday.core.features import Feature

COMMENTS = Feature(routers=[router])
