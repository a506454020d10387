from crewday.core.features import Feature
from crewday.core.targets import TargetType
from crewday.projects.access import ProjectPolicy, TaskPolicy
from crewday.projects.router import router
from crewday.projects.tasks.router import router as task_router
from crewday.projects.todos.router import router as todo_router

PROJECTS = Feature(
    routers=[router, task_router, todo_router],
    policies={TargetType.PROJECT: ProjectPolicy(), TargetType.TASK: TaskPolicy()},
)
