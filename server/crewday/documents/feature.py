from crewday.core.features import Feature

DOCUMENTS = Feature()
