"""Child processes that a test can stop, kill and start again."""

import asyncio
import os
import signal
import socket
import sys
from contextlib import asynccontextmanager
from pathlib import Path

from httpx import AsyncClient

from tests.support.sockets import wait_until

CREWDAY_PATH = Path(sys.executable).with_name("crewday")
# Only a failing test waits this long, so it allows for an overloaded machine.
PROCESS_TIMEOUT_SECONDS = 120


class HttpClient(AsyncClient):
    def __init__(self, address, token="none"):
        headers = {"Authorization": f"Bearer {token}"}
        super().__init__(
            base_url=f"http://{address}", headers=headers, timeout=PROCESS_TIMEOUT_SECONDS, trust_env=False
        )


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def build_environment(settings):
    return os.environ | {
        "CREWDAY_DATABASE_URL": settings.database_url,
        "CREWDAY_REDIS_URL": settings.redis_url,
        "CREWDAY_SECRET_KEY": settings.secret_key.get_secret_value(),
        "CREWDAY_STORAGE_URL": settings.storage_url,
        "CREWDAY_SMTP_URL": settings.smtp_url or "",
        "CREWDAY_PASSWORD_HASH_ROUNDS": str(settings.password_hash_rounds),
    }


class ChildProcess:
    stop_signal = signal.SIGTERM

    def __init__(self, command, log_path, **popen_options):
        self.command = command
        self.log_path = log_path
        self.popen_options = popen_options
        self.process = None

    @property
    def is_running(self):
        return self.process is not None and self.process.returncode is None

    async def check_readiness(self):
        return True

    async def start(self):
        """Start the process unless it is running, and wait until it is ready."""

        async def check_startup():
            assert self.is_running, f"{self.command[0]} exited during startup:\n{self.log_path.read_text()}"
            return await self.check_readiness()

        if self.is_running:
            return
        with self.log_path.open("ab") as log_file:
            self.process = await asyncio.create_subprocess_exec(
                *self.command, stdout=log_file, stderr=log_file, **self.popen_options
            )
        await wait_until(check_startup, PROCESS_TIMEOUT_SECONDS)

    async def stop(self):
        if not self.is_running:
            return
        self.process.send_signal(self.stop_signal)
        try:
            await asyncio.wait_for(self.process.wait(), PROCESS_TIMEOUT_SECONDS)
        finally:
            await self.kill()

    async def kill(self):
        if self.is_running:
            self.process.kill()
            await self.process.wait()


class ListeningProcess(ChildProcess):
    """A server on a free loopback port, which it keeps across restarts."""

    def __init__(self, command, log_path, *, port_option="--port", **popen_options):
        self.port = find_free_port()
        self.address = f"127.0.0.1:{self.port}"
        super().__init__([*command, port_option, str(self.port)], log_path, **popen_options)

    async def check_readiness(self):
        try:
            _, writer = await asyncio.open_connection("127.0.0.1", self.port)
        except ConnectionError:
            return False
        writer.close()
        return True


class ApiProcess(ListeningProcess):
    def __init__(self, settings, log_path):
        super().__init__([CREWDAY_PATH, "serve"], log_path, env=build_environment(settings))


async def start_processes(*processes):
    async with asyncio.TaskGroup() as group:
        for process in processes:
            group.create_task(process.start())


@asynccontextmanager
async def run_processes(*processes):
    try:
        await start_processes(*processes)
        yield
    finally:
        await asyncio.gather(*(process.stop() for process in processes))
