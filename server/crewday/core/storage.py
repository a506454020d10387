from datetime import timedelta

from obstore.store import LocalStore, ObjectStore, S3Store

# A download reads from S3 at the speed of the phone, so the default of 30 seconds for a whole request is too short.
S3_REQUEST_TIMEOUT = timedelta(hours=1)
S3_READ_TIMEOUT = timedelta(seconds=30)


def create_object_store(storage_url: str) -> ObjectStore:
    if storage_url.startswith("file://"):
        return LocalStore.from_url(storage_url, mkdir=True)
    return S3Store.from_url(
        storage_url,
        # `allow_http` applies only when AWS_ENDPOINT_URL is an http:// address.
        client_options={"allow_http": True, "timeout": S3_REQUEST_TIMEOUT, "read_timeout": S3_READ_TIMEOUT},
    )
