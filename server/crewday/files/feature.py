from datetime import timedelta

from crewday.core.features import Feature, PeriodicJob
from crewday.files.router import router
from crewday.files.tasks import delete_abandoned_uploads

FILES = Feature(routers=[router], periodic_jobs=[PeriodicJob(delete_abandoned_uploads, timedelta(hours=1))])
