from crewday.core.features import Feature

SEARCH = Feature()
