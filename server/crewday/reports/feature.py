from crewday.core.features import Feature

REPORTS = Feature()
