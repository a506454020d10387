from datetime import timedelta

from crewday.core.features import Feature, PeriodicJob
from crewday.notifications.emails import send_unread_emails
from crewday.notifications.router import router
from crewday.notifications.schemas import NotificationNewFrame

NOTIFICATIONS = Feature(
    routers=[router],
    server_frames=[NotificationNewFrame],
    periodic_jobs=[PeriodicJob(send_unread_emails, timedelta(minutes=1))],
)
