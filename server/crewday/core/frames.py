from enum import StrEnum
from typing import Literal

from crewday.core.schemas import ApiModel


class SocketFrame(ApiModel):
    """A socket event. A subclass declares `type` as a literal with a default, and `data`."""


class EmptyData(ApiModel):
    pass


class Resource(StrEnum):
    """The OpenAPI tag of a group of routes. Clients invalidate their cached queries by it."""

    AUTH = "auth"
    DEVICES = "devices"
    ORGANIZATION = "organization"
    NOTIFICATIONS = "notifications"
    COMMENTS = "comments"
    FILES = "files"
    SEARCH = "search"
    REPORTS = "reports"
    CHAT = "chat"
    APPROVALS = "approvals"
    MAIL = "mail"
    PROJECTS = "projects"
    CALENDAR = "calendar"
    BOARDS = "boards"
    DOCUMENTS = "documents"


class RecordsChangedData(ApiModel):
    resource: Resource


class RecordsChangedFrame(SocketFrame):
    type: Literal["records.changed"] = "records.changed"
    data: RecordsChangedData


class ResyncFrame(SocketFrame):
    """Events may have been lost, so the client must refetch."""

    type: Literal["resync"] = "resync"
    data: EmptyData = EmptyData()
