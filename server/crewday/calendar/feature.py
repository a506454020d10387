from crewday.core.features import Feature

CALENDAR = Feature()
