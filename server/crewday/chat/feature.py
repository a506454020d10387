from crewday.core.features import Feature

CHAT = Feature()
