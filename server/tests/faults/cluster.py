"""A deployment on loopback ports: its own PostgreSQL and Redis, two API processes and two workers."""

import asyncio
import os
import shutil
import signal
import subprocess
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from tests.support.processes import (
    CREWDAY_PATH,
    PROCESS_TIMEOUT_SECONDS,
    ApiProcess,
    ChildProcess,
    ListeningProcess,
    build_environment,
    start_processes,
)
from tests.support.sockets import count_subscribers, wait_until


@cache
def find_postgresql_program(name):
    """Debian keeps the server's programs outside PATH."""
    return Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip(), name)


async def run_postgresql_program(name, *arguments, check=True, **popen_options):
    command = [find_postgresql_program(name), *arguments]
    return await asyncio.to_thread(subprocess.run, command, check=check, stdout=subprocess.DEVNULL, **popen_options)


class PostgresqlProcess(ListeningProcess):
    # The fast shutdown, which `pg_ctl restart` uses. SIGTERM would wait for every client to disconnect.
    stop_signal = signal.SIGINT

    def __init__(self, data_directory, log_path):
        command = [find_postgresql_program("postgres"), "-D", data_directory, "-h", "127.0.0.1", "-k", ""]
        # PostgreSQL refuses to run as root.
        user = "nobody" if os.geteuid() == 0 else None
        super().__init__(command, log_path, port_option="-p", user=user, cwd=data_directory)
        self.data_directory = data_directory

    async def create_data_directory(self):
        if user := self.popen_options["user"]:
            shutil.chown(self.data_directory, user)
        options = ["--username=crewday", "--auth=trust", "--encoding=UTF8", "--no-locale", "--no-sync"]
        await run_postgresql_program("initdb", *options, self.data_directory, **self.popen_options)

    def get_url(self, database_name="postgres"):
        return f"postgresql://crewday@{self.address}/{database_name}"

    async def check_readiness(self):
        return (await run_postgresql_program("pg_isready", "--dbname", self.get_url(), check=False)).returncode == 0

    async def crash(self):
        """Exit without a checkpoint, so that the next start recovers from the write-ahead log."""
        self.process.send_signal(signal.SIGQUIT)
        await self.process.wait()


class RedisProcess(ListeningProcess):
    def __init__(self, log_path):
        super().__init__(["redis-server", "--bind", "127.0.0.1", "--save", ""], log_path, cwd=log_path.parent)


class WorkerProcess(ChildProcess):
    def __init__(self, settings, log_path):
        super().__init__([CREWDAY_PATH, "worker"], log_path, env=build_environment(settings))

    async def check_readiness(self):
        return f'"pid": {self.process.pid}, "event": "worker_ready"' in self.log_path.read_text()


@dataclass
class Cluster:
    postgresql: PostgresqlProcess
    redis: RedisProcess
    apis: list[ApiProcess]
    workers: list[WorkerProcess]

    async def recover(self, context):
        """Start whatever has stopped, and wait until every API process receives events again."""

        async def check_subscribers():
            return await count_subscribers(context) == len(self.apis)

        await start_processes(self.postgresql, self.redis, *self.apis, *self.workers)
        await wait_until(check_subscribers, PROCESS_TIMEOUT_SECONDS)


async def wait_for_log_entry(processes, text):
    """Wait until one of `processes` logs `text` once more."""

    def count_entries():
        return sum(process.log_path.read_text().count(text) for process in processes)

    async def check_entries():
        return count_entries() > initial_count

    initial_count = count_entries()
    await wait_until(check_entries, PROCESS_TIMEOUT_SECONDS)
