import pytest

from crewday.core.storage import create_object_store


@pytest.fixture
def list_stored_keys(context, create_storage_url, monkeypatch):
    """Give the test an empty file storage, and return a function that lists its keys."""
    monkeypatch.setattr(context, "storage", create_object_store(create_storage_url()))
    return lambda: [stored_object["path"] for stored_object in context.storage.list().collect()]
