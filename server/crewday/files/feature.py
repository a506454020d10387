from crewday.core.features import Feature
from crewday.files import attachments  # noqa: F401

FILES = Feature()
