from crewday.approvals.access import ApprovalPolicy
from crewday.approvals.router import router
from crewday.core.features import Feature
from crewday.core.targets import TargetType

APPROVALS = Feature(routers=[router], policies={TargetType.APPROVAL: ApprovalPolicy()})
