"""The Celery application, which runs the periodic jobs of every feature."""

import asyncio
from contextlib import aclosing

from celery import Celery

from crewday.composition import FEATURES
from crewday.core.context import ServerContext
from crewday.core.features import PeriodicJob
from crewday.core.settings import Settings


async def run_job(job: PeriodicJob, settings: Settings) -> None:
    # Connections cannot cross event loops, so each run has its own context.
    async with aclosing(ServerContext(settings, FEATURES)) as context:
        await job.run(context)


def register_job(celery: Celery, job: PeriodicJob, settings: Settings) -> None:
    @celery.task(name=f"{job.run.__module__}.{job.run.__name__}", shared=False)
    def run_task() -> None:
        asyncio.run(run_job(job, settings))

    interval_seconds = job.interval.total_seconds()
    # A run that has not started when the next one is due is dropped: the next one finds the same rows.
    celery.add_periodic_task(interval_seconds, run_task.s(), expires=interval_seconds)


def create_celery(settings: Settings) -> Celery:
    celery = Celery("crewday", broker=settings.redis_url)
    celery.conf.update(
        broker_transport_options={"global_keyprefix": f"{settings.redis_namespace}:"},
        broker_connection_max_retries=None,
        task_ignore_result=True,
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
        worker_redirect_stdouts=False,
        worker_prefetch_multiplier=1,
    )
    for feature in FEATURES:
        for job in feature.periodic_jobs:
            register_job(celery, job, settings)
    return celery
