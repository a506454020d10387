from crewday.core.features import Feature

BOARDS = Feature()
