from datetime import timedelta

from crewday.core.features import Feature, PeriodicJob
from crewday.core.targets import TargetType
from crewday.mail.access import MailPolicy
from crewday.mail.router import router
from crewday.mail.sending import send_due_mails
from crewday.mail.smtp_delivery import deliver_outside_mails

POLL_INTERVAL = timedelta(seconds=5)

MAIL = Feature(
    routers=[router],
    policies={TargetType.MAIL: MailPolicy()},
    periodic_jobs=[PeriodicJob(send_due_mails, POLL_INTERVAL), PeriodicJob(deliver_outside_mails, POLL_INTERVAL)],
)
