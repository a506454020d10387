"""An API process whose storage or temporary directory is a real file system of 1 MB."""

import shutil
import subprocess

import pytest

from tests.support.files import post_file
from tests.support.processes import ApiProcess, HttpClient, run_processes

DISK_BYTES = 1024 * 1024


def build_mount_prefix(directory):
    """Return the start of a command that runs in a private mount namespace, which ends with its process."""
    script = f'mount -t tmpfs -o size={DISK_BYTES} tmpfs "$0" && exec "$@"'
    return ["unshare", "--map-root-user", "--mount", "sh", "-c", script, directory]


@pytest.fixture(params=["CREWDAY_STORAGE_URL", "TMPDIR"])
def small_disk_api(request, settings, tmp_path):
    disk_directory = tmp_path / "disk"
    disk_directory.mkdir()
    mount_prefix = build_mount_prefix(disk_directory)
    if not shutil.which("unshare") or subprocess.run([*mount_prefix, "true"]).returncode != 0:
        pytest.skip("requires Linux user namespaces")
    small_disk_api = ApiProcess(settings, tmp_path / "api.log")
    small_disk_api.command = [*mount_prefix, *small_disk_api.command]
    small_disk_api.popen_options["env"][request.param] = (
        str(disk_directory) if request.param == "TMPDIR" else disk_directory.as_uri()
    )
    return small_disk_api


async def test_upload_to_a_full_disk_gets_507_and_frees_its_space(small_disk_api, member_client):
    async with run_processes(small_disk_api), HttpClient(small_disk_api.address, member_client.token) as client:
        failed_response = await post_file(client, bytes(2 * DISK_BYTES))
        next_response = await post_file(client, bytes(DISK_BYTES * 3 // 4))

    assert (failed_response.status_code, failed_response.json()["code"]) == (507, "storage_full")
    assert next_response.status_code == 201
