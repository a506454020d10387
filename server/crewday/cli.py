"""The `crewday` command. Alembic and Celery are imported where they are used, to keep them out of API processes."""

import asyncio
from collections.abc import Awaitable, Callable, Coroutine
from contextlib import aclosing
from pathlib import Path

import click
import uvicorn
from pydantic import TypeAdapter, ValidationError
from sqlalchemy import select

from crewday.api import render_openapi_document
from crewday.auth import devices
from crewday.auth import service as auth_service
from crewday.auth.models import Device, DeviceState
from crewday.auth.passwords import hash_password
from crewday.composition import FEATURES
from crewday.core.context import ServerContext
from crewday.core.error_handlers import DATABASE_ERRORS
from crewday.core.errors import ApiError
from crewday.core.limits import MAX_JSON_BYTES
from crewday.core.logs import configure_logging
from crewday.core.session import ServiceSession
from crewday.core.settings import Settings
from crewday.core.translations import Language
from crewday.organization import service as organization_service
from crewday.organization.fields import NewPassword, normalize_company_code, normalize_login_id
from crewday.organization.models import Member
from crewday.organization.schemas import MemberCreate, OrganizationCreate

KEEP_ALIVE_SECONDS = 75
SHUTDOWN_TIMEOUT_SECONDS = 10


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"CREWDAY_{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise click.ClickException("; ".join(problems)) from None


def run_operation(operation: Coroutine[None, None, None]) -> None:
    """Run `operation`, and report an expected failure as one line."""
    try:
        asyncio.run(operation)
    except ValidationError as error:
        problems = [f"{'.'.join(map(str, item['loc'])) or 'input'}: {item['msg']}" for item in error.errors()]
        raise click.ClickException("; ".join(problems)) from None
    except ApiError as error:
        raise click.ClickException(error.build_body(Language.ENGLISH).message) from None
    except DATABASE_ERRORS as error:
        cause = getattr(error, "orig", error)
        raise click.ClickException(f"{cause}. Check CREWDAY_DATABASE_URL, and run `crewday migrate` first.") from None


def run_transaction(operation: Callable[[ServiceSession], Awaitable[None]]) -> None:
    async def run_in_context(settings: Settings) -> None:
        async with aclosing(ServerContext(settings, FEATURES)) as context, context.begin_transaction() as session:
            await operation(session)

    run_operation(run_in_context(load_settings()))


async def find_member(session: ServiceSession, company_code: str, login_id: str) -> Member:
    statement = auth_service.select_member_by_login(normalize_company_code(company_code), normalize_login_id(login_id))
    member = await session.scalar(statement)
    if member is None:
        raise click.ClickException(f"No member has company_code={company_code!r} and login_id={login_id!r}.")
    return member


@click.group()
def run_cli() -> None:
    """The Crewday server. Settings come from CREWDAY_* environment variables."""


@run_cli.command("migrate")
def migrate_database() -> None:
    """Create or upgrade the database schema."""
    from crewday.migrations.runner import upgrade_database

    run_operation(upgrade_database(load_settings().database_url))
    click.echo("The database is up to date.")


@run_cli.command("serve")
@click.option("--host", default="127.0.0.1", show_default=True)
@click.option("--port", default=8000, show_default=True)
@click.option("--workers", default=1, show_default=True, help="Number of server processes.")
def serve_api(host: str, port: int, workers: int) -> None:
    """Serve the HTTP API and the WebSocket."""
    load_settings()
    configure_logging()
    uvicorn.run(
        "crewday.api:create_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        log_config=None,
        access_log=False,
        server_header=False,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        ws_max_size=MAX_JSON_BYTES,
        # Frames are small, and a compressor for each socket would dominate its memory.
        ws_per_message_deflate=False,
    )


@run_cli.command("worker")
@click.option("--beat/--no-beat", default=True, show_default=True, help="Schedule the periodic jobs too.")
@click.option("--concurrency", default=4, show_default=True, help="Number of jobs that run at once.")
def run_worker(beat: bool, concurrency: int) -> None:
    """Run scheduled mail, outgoing mail, reminders and clean-up."""
    from crewday.worker import start_worker

    settings = load_settings()
    configure_logging()
    start_worker(settings, concurrency=concurrency, has_scheduler=beat)


@run_cli.command("create-organization")
@click.option("--name", required=True)
@click.option("--company-code", required=True, help="What members type at sign-in.")
@click.option("--time-zone", default="UTC", show_default=True, help="IANA name, such as Asia/Seoul.")
@click.option("--phone-region", default="US", show_default=True, help="Country of national phone numbers.")
@click.option("--admin-login-id", required=True)
@click.option("--admin-name", required=True)
@click.option("--admin-email", required=True)
@click.password_option("--admin-password", envvar="CREWDAY_ADMIN_PASSWORD", hidden=True)
def create_organization(
    admin_login_id: str, admin_name: str, admin_email: str, admin_password: str, **organization_fields: str
) -> None:
    """Create a company and its first admin. Prompts for the password, or reads CREWDAY_ADMIN_PASSWORD."""

    async def insert_organization(session: ServiceSession) -> None:
        admin = MemberCreate(login_id=admin_login_id, name=admin_name, email=admin_email, password=admin_password)
        await organization_service.create_organization(session, OrganizationCreate(**organization_fields, admin=admin))

    run_transaction(insert_organization)
    click.echo(f"Created. Sign in with company code {organization_fields['company_code']} and ID {admin_login_id}.")


@run_cli.command("approve-device")
@click.option("--company-code", required=True)
@click.option("--login-id", required=True)
@click.option("--device-id", help="Required when the member has several pending devices.")
def approve_device(company_code: str, login_id: str, device_id: str | None) -> None:
    """Approve a member's pending device, for when no admin can sign in."""

    async def approve_pending_device(session: ServiceSession) -> None:
        member = await find_member(session, company_code, login_id)
        statement = select(Device).where(Device.member_id == member.id, Device.state == DeviceState.PENDING)
        if device_id:
            statement = statement.where(Device.device_id == device_id)
        pending_devices = (await session.scalars(statement.with_for_update())).all()
        if not pending_devices:
            raise click.ClickException(f"login_id={login_id!r} has no such pending device. Sign in on it first.")
        if len(pending_devices) > 1:
            choices = ", ".join(f"{device.device_id!r} ({device.device_name!r})" for device in pending_devices)
            raise click.ClickException(f"Several devices are pending. Pass --device-id with one of: {choices}")
        await devices.set_device_state(session, device=pending_devices[0], state=DeviceState.APPROVED, actor_id=None)

    run_transaction(approve_pending_device)
    click.echo("The device is approved.")


@run_cli.command("reset-password")
@click.option("--company-code", required=True)
@click.option("--login-id", required=True)
@click.password_option("--temporary-password", envvar="CREWDAY_TEMPORARY_PASSWORD", hidden=True)
def reset_password(company_code: str, login_id: str, temporary_password: str) -> None:
    """Give a member a temporary password. Prompts for it, or reads CREWDAY_TEMPORARY_PASSWORD."""

    async def set_temporary_password(session: ServiceSession) -> None:
        password = TypeAdapter(NewPassword).validate_python(temporary_password)
        password_hash = await hash_password(password, session.context.settings)
        member = await find_member(session, company_code, login_id)
        await auth_service.reset_password(session, member=member, password_hash=password_hash, actor_id=None)

    run_transaction(set_temporary_password)
    click.echo("The password is reset, and the member's sessions have ended.")


@run_cli.command("export-openapi")
@click.argument("output_path", type=click.Path(dir_okay=False, path_type=Path))
def export_openapi(output_path: Path) -> None:
    """Write the OpenAPI document, socket events included."""
    output_path.write_text(render_openapi_document(), encoding="utf-8")


@run_cli.command("create-migration")
@click.argument("message")
def create_migration(message: str) -> None:
    """Write a migration for the difference between the models and the database."""
    from crewday.migrations.runner import generate_migration

    run_operation(generate_migration(load_settings().database_url, message))
