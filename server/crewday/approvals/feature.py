from crewday.core.features import Feature

APPROVALS = Feature()
