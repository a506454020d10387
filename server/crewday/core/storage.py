from obstore.store import LocalStore, ObjectStore, S3Store


def create_object_store(storage_url: str) -> ObjectStore:
    if storage_url.startswith("file://"):
        return LocalStore.from_url(storage_url, mkdir=True)
    return S3Store.from_url(storage_url)
