from crewday.core.features import Feature

PROJECTS = Feature()
