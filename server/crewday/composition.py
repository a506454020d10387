"""The one list of features that the API and the worker are built from."""

from crewday.approvals.feature import APPROVALS
from crewday.auth.feature import AUTH
from crewday.boards.feature import BOARDS
from crewday.calendar.feature import CALENDAR
from crewday.chat.feature import CHAT
from crewday.comments.feature import COMMENTS
from crewday.documents.feature import DOCUMENTS
from crewday.files.feature import FILES
from crewday.mail.feature import MAIL
from crewday.notifications.feature import NOTIFICATIONS
from crewday.organization.feature import ORGANIZATION
from crewday.projects.feature import PROJECTS
from crewday.realtime.feature import REALTIME
from crewday.reports.feature import REPORTS
from crewday.search.feature import SEARCH

FEATURES = (
    CHAT,
    NOTIFICATIONS,
    REPORTS,
    FILES,
    COMMENTS,
    SEARCH,
    APPROVALS,
    MAIL,
    PROJECTS,
    CALENDAR,
    BOARDS,
    DOCUMENTS,
    AUTH,
    ORGANIZATION,
    REALTIME,
)
