from crewday.core.features import Feature
from crewday.notifications.router import router
from crewday.notifications.schemas import NotificationNewFrame

NOTIFICATIONS = Feature(routers=[router], server_frames=[NotificationNewFrame])
