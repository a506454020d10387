"""The backup and restore procedure of docs/deployment.md."""

import asyncio
import subprocess
from contextlib import aclosing

from crewday.api import build_app
from crewday.composition import FEATURES
from crewday.core.context import ServerContext
from crewday.migrations.runner import upgrade_database
from tests.faults.cluster import run_postgresql_program
from tests.support.company import ApiClient
from tests.support.files import upload_file
from tests.support.reports import create_report


async def run_tar(*arguments):
    await asyncio.to_thread(subprocess.run, ["tar", *arguments], check=True)


async def create_backup(context, directory):
    options = ["--format=custom", "--file", directory / "database.dump"]
    await run_postgresql_program("pg_dump", *options, context.settings.database_url)
    await run_tar("-cf", directory / "files.tar", "-C", context.storage.prefix, ".")


async def restore_backup(postgresql, directory):
    """Return the settings that select the restored database and files."""
    database_url = postgresql.get_url("restored")
    await run_postgresql_program("createdb", "--maintenance-db", postgresql.get_url(), "restored")
    options = ["--no-owner", "--single-transaction", "--dbname", database_url]
    await run_postgresql_program("pg_restore", *options, directory / "database.dump")
    storage_directory = directory / "restored"
    storage_directory.mkdir()
    await run_tar("-xf", directory / "files.tar", "-C", storage_directory)
    await upgrade_database(database_url)
    return {"database_url": database_url, "storage_url": storage_directory.as_uri()}


async def test_restored_server_has_the_sessions_records_files_and_search_index(
    postgresql, context, member_client, colleague_client, tmp_path
):
    file = await upload_file(member_client, b"Pallet count")
    report = await create_report(member_client, colleague_client, title="Inventory", fileIds=[file["id"]])
    await create_backup(context, tmp_path)
    await create_report(member_client, colleague_client, title="Inventory after the backup")

    restored_settings = context.settings.model_copy(update=await restore_backup(postgresql, tmp_path))

    async with aclosing(ServerContext(restored_settings, FEATURES)) as restored_context:
        client = ApiClient(build_app(restored_context))
        client.headers.update(colleague_client.headers)
        assert (await client.get_json(f"/reports/{report['id']}"))["title"] == "Inventory"
        assert (await client.get(f"/files/{file['id']}")).content == b"Pallet count"
        assert [item["sourceId"] for item in await client.get_items("/search", q="inventory")] == [report["id"]]
