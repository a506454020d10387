"""Loads the demo into a database that has no organization: `python -m dev.demo TIME_ZONE`."""

import asyncio
import sys
from collections.abc import Awaitable, Callable
from contextlib import aclosing
from importlib import import_module
from pathlib import Path
from zoneinfo import ZoneInfo

from sqlalchemy import select

from crewday.composition import FEATURES
from crewday.core.context import ServerContext
from crewday.core.settings import Settings
from crewday.organization.models import Organization
from dev.demo.support.companies import create_demo_company, create_empty_company
from dev.demo.support.demo import Demo
from dev.demo.support.logins import TEST_LOGINS

# Chat, calendar and documents refer to projects, and Home lists every feature's notifications. The default is 0.
LOAD_ORDER = {"projects": -1, "home": 1}


def find_loaders() -> list[Callable[[Demo], Awaitable[None]]]:
    """Return the `load_demo` function of each module in this directory that has one."""
    names = sorted(path.stem for path in Path(__file__).parent.glob("[!_]*.py"))
    names.sort(key=lambda name: LOAD_ORDER.get(name, 0))
    modules = [import_module(f"dev.demo.{name}") for name in names]
    return [module.load_demo for module in modules if hasattr(module, "load_demo")]


async def main(time_zone: ZoneInfo) -> None:
    async with aclosing(ServerContext(Settings(), FEATURES)) as context:
        async with context.open_read_session() as session:
            organization_names = list(await session.scalars(select(Organization.name)))
        # The empty company is created last, so its absence means that an earlier load was interrupted.
        if organization_names == [TEST_LOGINS["companyName"]]:
            sys.exit("The demo is incomplete. Run: npm run demo:reset")
        if organization_names:
            return
        print("Loading the demo company.")
        demo = Demo(context, time_zone)
        await create_demo_company(demo)
        for load_demo in find_loaders():
            await load_demo(demo)
        await create_empty_company(demo)


asyncio.run(main(ZoneInfo(sys.argv[1])))
