from datetime import timedelta

from crewday.core.features import Feature, PeriodicJob
from crewday.notifications.emails import send_unread_emails
from crewday.notifications.router import router
from crewday.notifications.schemas import NotificationNewFrame
from crewday.notifications.service import count_unread_notifications

NOTIFICATIONS = Feature(
    routers=[router],
    server_frames=[NotificationNewFrame],
    version_probes={"unreadNotifications": count_unread_notifications},
    periodic_jobs=[PeriodicJob(send_unread_emails, timedelta(minutes=1))],
)
