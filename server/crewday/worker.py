"""The Celery application, which runs the periodic jobs of every feature."""

import asyncio
import os
from contextlib import aclosing
from threading import Thread

import structlog
from celery import Celery
from celery.beat import Scheduler
from celery.beat import Service as BeatService
from celery.signals import worker_ready

from crewday.composition import FEATURES
from crewday.core.context import ServerContext
from crewday.core.features import PeriodicJob
from crewday.core.settings import Settings

logger = structlog.get_logger()


async def run_job(job: PeriodicJob, settings: Settings) -> None:
    # Connections cannot cross event loops, so each run has its own context.
    async with aclosing(ServerContext(settings, FEATURES)) as context:
        await job.run(context)


def register_job(celery: Celery, job: PeriodicJob, settings: Settings) -> None:
    @celery.task(name=f"{job.run.__module__}.{job.run.__name__}", shared=False)
    def run_task() -> None:
        try:
            asyncio.run(run_job(job, settings))
        except Exception:
            # Celery would log the exception's message, which can quote users' text. The next run is the retry.
            logger.exception("job_failed", job=job.run.__name__)

    interval_seconds = job.interval.total_seconds()
    # A run that has not started when the next one is due is dropped: the next one finds the same rows.
    celery.add_periodic_task(interval_seconds, run_task.s(), expires=interval_seconds)


def create_celery(settings: Settings) -> Celery:
    celery = Celery("crewday", broker=settings.redis_url)
    celery.conf.update(
        broker_transport_options={"global_keyprefix": f"{settings.redis_namespace}:"},
        broker_connection_max_retries=None,
        task_ignore_result=True,
        # No job is acknowledged late, but without this Celery warns at each lost connection.
        worker_cancel_long_running_tasks_on_connection_loss=True,
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
        worker_redirect_stdouts=False,
        worker_prefetch_multiplier=1,
    )
    for feature in FEATURES:
        for job in feature.periodic_jobs:
            register_job(celery, job, settings)
    return celery


def start_worker(settings: Settings, *, concurrency: int, has_scheduler: bool) -> None:
    """Run until SIGTERM or SIGINT. Jobs claim their rows, so every worker of a deployment can have a scheduler."""
    celery = create_celery(settings)

    def handle_worker_ready(**_arguments: object) -> None:
        if has_scheduler:
            # `celery worker --beat` starts a child process, which outlives a killed worker and, where processes are
            # spawned (macOS), has to unpickle the application. A daemon thread does neither.
            beat = BeatService(celery, scheduler_cls=Scheduler)
            Thread(target=beat.start, name="beat", daemon=True).start()
        logger.info("worker_ready", pid=os.getpid())

    worker_ready.connect(handle_worker_ready)
    options = ["--without-gossip", "--without-mingle", "--without-heartbeat"]
    celery.worker_main(["--quiet", "worker", "--pool=threads", f"--concurrency={concurrency}", *options])
