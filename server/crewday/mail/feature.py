from crewday.core.features import Feature

MAIL = Feature()
