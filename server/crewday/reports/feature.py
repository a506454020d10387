from crewday.core.features import Feature
from crewday.core.targets import TargetType
from crewday.reports import router, rule_router
from crewday.reports.access import ReportPolicy, ReportVersionPolicy

REPORTS = Feature(
    routers=[router.router, rule_router.router],
    policies={TargetType.REPORT: ReportPolicy(), TargetType.REPORT_VERSION: ReportVersionPolicy()},
)
