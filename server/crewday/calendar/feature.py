from crewday.calendar.access import EventPolicy
from crewday.calendar.router import router
from crewday.calendar.signal_handlers import remove_former_project_members, require_no_upcoming_events
from crewday.core.features import Feature
from crewday.core.targets import TargetType
from crewday.organization.signals import DepartmentDeleting
from crewday.projects.signals import ProjectChanged

CALENDAR = Feature(
    routers=[router],
    policies={TargetType.EVENT: EventPolicy()},
    signal_handlers={ProjectChanged: remove_former_project_members, DepartmentDeleting: require_no_upcoming_events},
)
