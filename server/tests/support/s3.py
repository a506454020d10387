import os
from urllib.parse import urlsplit
from uuid import uuid4

import pytest

from crewday.core.smtp import LOOPBACK_HOSTS

BUCKET_NAME = "crewday-test"
REQUIRED_VARIABLES = ("AWS_ENDPOINT_URL", "AWS_ACCESS_KEY_ID", "AWS_SECRET_ACCESS_KEY")


def build_s3_url():
    """Return an unused prefix in the test bucket."""
    # Without an endpoint the client would contact AWS, and without keys the instance metadata service.
    if missing_names := [name for name in REQUIRED_VARIABLES if not os.environ.get(name)]:
        pytest.exit(f"--s3 requires {', '.join(missing_names)}. See docs/development.md.")
    if urlsplit(os.environ["AWS_ENDPOINT_URL"]).hostname not in LOOPBACK_HOSTS:
        pytest.exit("--s3 requires a loopback address in AWS_ENDPOINT_URL.")
    return f"s3://{BUCKET_NAME}/{uuid4().hex}"
