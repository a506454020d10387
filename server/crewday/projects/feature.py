from crewday.core.features import Feature
from crewday.core.targets import TargetType
from crewday.projects.access import ProjectPolicy, TaskPolicy
from crewday.projects.router import router

PROJECTS = Feature(
    routers=[router],
    policies={TargetType.PROJECT: ProjectPolicy(), TargetType.TASK: TaskPolicy()},
)
