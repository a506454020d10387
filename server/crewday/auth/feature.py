from datetime import timedelta

from crewday.auth import device_router, router
from crewday.auth.rate_limit import delete_expired_failures
from crewday.core.features import Feature, PeriodicJob

AUTH = Feature(
    routers=[router.router, device_router.router],
    periodic_jobs=[PeriodicJob(delete_expired_failures, timedelta(hours=1))],
)
