from crewday.boards.access import PostPolicy
from crewday.boards.router import router
from crewday.core.features import Feature
from crewday.core.targets import TargetType

BOARDS = Feature(routers=[router], policies={TargetType.POST: PostPolicy()})
