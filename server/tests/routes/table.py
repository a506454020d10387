"""One valid request for every HTTP route. A route that is missing here fails test_table.py."""

from dataclasses import KW_ONLY, dataclass, field
from typing import NamedTuple

from tests.routes.records import (
    APPROVAL,
    COMMENT,
    EVENT,
    FILES,
    FOLDER,
    MAIL,
    MEMBER,
    MEMBERS,
    POST,
    REPORT,
    REVISION,
    RULE,
    TASK,
    Request,
)
from tests.support.company import PASSWORD

ALLOWED = "allowed"
# The request succeeds on the caller's own data, and the response has the id of none of the actor's records.
ISOLATED = "isolated"


class Access(NamedTuple):
    """What an uninvolved member, an uninvolved admin and another organization's admin get."""

    member: int | str
    admin: int | str
    foreign_admin: int | str


PRIVATE = Access(404, 404, 404)
OWN_DATA = Access(ISOLATED, ISOLATED, ISOLATED)
COMPANY_RECORD = Access(ALLOWED, ALLOWED, 404)
COMPANY_DATA = Access(ALLOWED, ALLOWED, ISOLATED)
ADMIN_RECORD = Access(403, ALLOWED, 404)
ADMIN_DATA = Access(403, ALLOWED, ISOLATED)
OWNER_OR_ADMIN = Access(404, ALLOWED, 404)
AUTHOR_ONLY = Access(403, 403, 404)
SUPERVISOR_ONLY = Access(403, 403, 403)
# Anyone can call these routes, but the body names the actor's file or colleague.
FILE_REFERENCE = Access(422, 422, 422)
COLLEAGUE_REFERENCE = Access(ALLOWED, ALLOWED, 422)


@dataclass(frozen=True)
class Route(Request):
    """The body of a GET is its query.

    `references` are the id fields that the body leaves out. `lists` names the record that adds a row to the response.
    """

    _: KW_ONLY
    access: Access = PRIVATE
    references: dict = field(default_factory=dict)
    lists: str | None = None


PUBLIC_LINES = ["POST /auth/sign-in", "POST /auth/device-state", "GET /health", "GET /ready"]

NAME = {"name": "{unique}"}
MENTIONS = {"mentions": ["{colleague}"]}
NEW_MEMBERS = {"memberIds": ["{second_colleague}"]}
NEW_APPROVER = {"approverId": "{second_colleague}"}
TODAY = {"start": "{today}", "end": "{today}"}
REPORT_FILTERS = {"authorId": "{owner}", "deptId": "{department}"}
MAIL_REFERENCES = {"approverId": "{colleague}", "forwardedMailId": "{mail}"}
MESSAGE_REFERENCES = {
    "id": "{message}",
    "replyToId": "{message}",
    **FILES,
    "link": {"sourceType": "report", "sourceId": "{report}", "title": "Report"},
    **MENTIONS,
}
MEMBER_LIST = b"Login ID,Name\nleo,Leo Rossi\n"

CHAT_ROUTES = [
    Route("GET /rooms", access=OWN_DATA, lists="room"),
    Route("POST /rooms", {"kind": "group", **NAME, **MEMBERS}, access=COLLEAGUE_REFERENCE, references={"id": "{room}"}),
    Route("POST /rooms", {"kind": "project", "projectId": "{project}"}),
    Route("GET /rooms/{room}"),
    Route("PATCH /rooms/{room}", NAME),
    Route("POST /rooms/{room}/members", NEW_MEMBERS),
    Route("POST /rooms/{room}/leave"),
    Route("PUT /rooms/{room}/mute", {"isMuted": True}),
    Route("POST /rooms/{room}/read", {"messageId": "{message}"}),
    Route("GET /rooms/{room}/messages", references={"around": "{message}"}, lists="message"),
    Route("POST /rooms/{room}/messages", {"kind": "image", "fileId": "{file}"}, references=MESSAGE_REFERENCES),
    Route("PATCH /rooms/{room}/messages/{message}", {"text": "Dock 4", **MENTIONS}),
    Route("DELETE /rooms/{room}/messages/{message}"),
    Route("GET /rooms/{room}/changes", {"cursor": 0}, lists="message"),
    Route("GET /rooms/{room}/files", {"filter": "media"}, lists="message"),
]
NOTIFICATION_ROUTES = [
    Route("GET /notifications", actor="colleague", access=OWN_DATA, lists="report"),
    Route(
        "GET /notifications/alerts", {"since": "2000-01-01T00:00Z"}, actor="colleague", access=OWN_DATA, lists="report"
    ),
    Route("GET /notifications/unread-count", access=OWN_DATA),
    Route("GET /notifications/settings", access=OWN_DATA),
    Route("PATCH /notifications/settings", {"emailEnabled": False}, access=OWN_DATA),
    Route("POST /notifications/read-all", {}, access=OWN_DATA),
    Route("POST /notifications/{notification}/read", actor="colleague"),
]
REPORT_ROUTES = [
    Route(
        "GET /reports",
        {"box": "received"},
        actor="colleague",
        access=OWN_DATA,
        references=REPORT_FILTERS,
        lists="report",
    ),
    Route("GET /reports/unread", actor="colleague", access=OWN_DATA, lists="report"),
    Route("GET /reports/export", access=OWN_DATA, references=REPORT_FILTERS),
    Route("POST /reports", REPORT, access=FILE_REFERENCE, references={"id": "{report}"}),
    Route("GET /reports/{report}"),
    Route("PUT /reports/{draft_report}", REPORT | REVISION | {"state": "draft"}),
    Route("DELETE /reports/{draft_report}"),
    Route("POST /reports/{report}/read", {"version": 1}, actor="colleague"),
    Route("GET /reports/{report}/versions", lists="report_edit"),
    Route("GET /reporting/overview", access=OWN_DATA),
    Route("GET /reporting/days", TODAY, access=OWN_DATA),
    Route("PUT /reporting/days-off/{today}", access=OWN_DATA),
    Route("DELETE /reporting/days-off/{today}", access=OWN_DATA),
    Route("GET /reporting/team/{today}", access=SUPERVISOR_ONLY, lists="reporting_department"),
    Route("POST /reporting/team/{today}/remind", access=SUPERVISOR_ONLY, lists="reporting_department"),
    Route("GET /reporting/rules", access=ADMIN_DATA, lists="reporting_department"),
    Route(
        "PUT /departments/{department}/reporting-rule",
        RULE | {"exemptMemberIds": ["{department_member}"]},
        access=ADMIN_RECORD,
    ),
    Route("DELETE /departments/{reporting_department}/reporting-rule", access=ADMIN_RECORD),
]
FILE_ROUTES = [
    Route("POST /files", {"folderId": "{folder}", **NAME}, file=b"Minutes", references={"id": "{file}"}),
    Route("GET /files/{file}"),
    Route("GET /files/{file}/stream.mp4"),
    Route("GET /files/{file}/thumbnail"),
    Route("GET /files/{file}/display"),
    Route("POST /uploads", {"size": 7, **NAME}, access=OWN_DATA, references={"id": "{upload}", "folderId": "{folder}"}),
    Route("PUT /uploads/{upload}/chunks/{zero}", b"Minutes"),
    Route("POST /uploads/{received_upload}/complete"),
]
COMMENT_AND_SEARCH_ROUTES = [
    Route("GET /comments", {"targetType": "report", "targetId": "{report}"}, lists="comment"),
    Route("POST /comments", COMMENT | MENTIONS, references={"id": "{comment}"}),
    Route("PATCH /comments/{comment}", {"text": "Thank you", **MENTIONS}),
    Route("DELETE /comments/{comment}"),
    Route("GET /search", {"q": "dock"}, access=OWN_DATA, references={"parentId": "{room}"}, lists="message"),
]
APPROVAL_ROUTES = [
    Route("GET /approvals", {"box": "inProgress"}, access=OWN_DATA, lists="approval"),
    Route("GET /approvals/overview", access=OWN_DATA),
    Route("POST /approvals", APPROVAL, access=FILE_REFERENCE, references={"id": "{approval}"}),
    Route("GET /approvals/{approval}"),
    Route("PUT /approvals/{draft_approval}", APPROVAL | REVISION | {"state": "draft"}),
    Route("DELETE /approvals/{draft_approval}"),
    Route("POST /approvals/{approval}/act", {"action": "approve"}, actor="colleague"),
    Route("POST /approvals/{approval}/pass", NEW_APPROVER, actor="colleague"),
    Route("GET /approvers", access=ADMIN_DATA, lists="approver"),
    Route("POST /approvers/{approver}/reassign", NEW_APPROVER, access=ADMIN_RECORD),
]
MAIL_ROUTES = [
    Route("GET /mails", {"box": "inbox"}, actor="colleague", access=OWN_DATA, lists="mail"),
    Route("GET /mails/overview", access=OWN_DATA),
    Route("POST /mails", MAIL, access=FILE_REFERENCE, references=MAIL_REFERENCES | {"id": "{mail}"}),
    Route("GET /mails/{mail}"),
    Route("PUT /mails/{draft_mail}", MAIL | REVISION | MAIL_REFERENCES | {"isDraft": True}),
    Route("DELETE /mails/{mail}"),
    Route("POST /mails/{mail}/read", {"isRead": True}, actor="colleague"),
    Route("POST /mails/{scheduled_mail}/cancel"),
    Route("POST /mails/{unapproved_mail}/approve", {}, actor="colleague"),
    Route("POST /mails/{unapproved_mail}/reject", {"reason": "Wrong price"}, actor="colleague"),
    Route("GET /mails/{secure_mail}/files/{file}/pages", actor="colleague"),
    Route("GET /mails/{secure_mail}/files/{file}/pages/{zero}", actor="colleague"),
]
PROJECT_ROUTES = [
    Route("GET /projects", access=OWN_DATA, lists="project"),
    Route("POST /projects", NAME | MEMBERS, access=COLLEAGUE_REFERENCE, references={"id": "{project}"}),
    Route("GET /projects/{project}"),
    Route("PUT /projects/{project}", NAME),
    Route("POST /projects/{project}/close"),
    Route("POST /projects/{project}/reopen"),
    Route("POST /projects/{project}/members", NEW_MEMBERS),
    Route("DELETE /projects/{project}/members/{colleague}"),
    Route("POST /projects/{project}/transfer", {"ownerId": "{colleague}"}, access=OWNER_OR_ADMIN),
    Route("GET /project-ownerships", access=ADMIN_DATA, lists="project"),
    Route("GET /projects/{project}/tasks", {"assigneeId": "{owner}"}, lists="task"),
    Route("GET /tasks/assigned", access=OWN_DATA, lists="task"),
    Route(
        "GET /tasks/finished",
        {"start": "2000-01-01T00:00Z", "end": "{next_hour}"},
        access=OWN_DATA,
        lists="finished_task",
    ),
    Route("POST /tasks", TASK, references={"id": "{task}"}),
    Route("GET /tasks/{task}"),
    Route("PATCH /tasks/{task}", {"assigneeId": "{colleague}"}),
    Route("DELETE /tasks/{task}"),
    Route("GET /todos", access=OWN_DATA, references={"projectId": "{project}"}, lists="todo"),
    Route("POST /todos", {"text": "Call the carrier", "projectId": "{project}"}, references={"id": "{todo}"}),
    Route("PATCH /todos/{todo}", {"done": True}),
    Route("DELETE /todos/{todo}"),
]
CALENDAR_ROUTES = [
    Route("GET /events", {"start": "{today}", "end": "{in_two_hours}"}, access=OWN_DATA, lists="event"),
    Route("GET /events/upcoming", access=OWN_DATA, lists="event"),
    Route("POST /events", EVENT | {"repeat": "daily"}, access=COLLEAGUE_REFERENCE, references={"id": "{event}"}),
    Route("POST /events", EVENT | {"layer": "project", "ownerRef": "{project}"}),
    Route("GET /events/{event}"),
    Route("PATCH /events/{event}", {"layer": "project", "ownerRef": "{project}", "attendeeIds": ["{colleague}"]}),
    Route("DELETE /events/{event}"),
    Route("PUT /events/{event}/response", {"response": "accepted"}, actor="colleague"),
    Route("GET /calendar/tasks", TODAY, access=OWN_DATA, lists="task"),
    Route("GET /calendar/sharing", access=OWN_DATA),
    Route("PUT /calendar/sharing", {"viewerIds": []}, access=OWN_DATA, references={"viewerIds": ["{colleague}"]}),
]
BOARD_ROUTES = [
    Route("GET /boards", access=COMPANY_DATA, lists="board"),
    Route("POST /boards", {"type": "general", **NAME}, access=ADMIN_DATA, references={"id": "{board}"}),
    Route("PUT /boards/order", {"boardIds": ["{board}"]}, access=ADMIN_DATA),
    Route("GET /boards/{board}", access=COMPANY_RECORD),
    Route("PUT /boards/{board}", {"writerRole": "all", **NAME}, access=ADMIN_RECORD),
    Route("POST /boards/{board}/archive", access=ADMIN_RECORD),
    Route("POST /boards/{board}/restore", access=ADMIN_RECORD),
    Route("POST /boards/{board}/read", access=COMPANY_RECORD),
    Route("GET /boards/{board}/posts", access=COMPANY_RECORD, lists="post"),
    Route(
        "POST /boards/{board}/posts",
        POST,
        access=COMPANY_RECORD,
        references=FILES | {"id": "{draft_post}"},
    ),
    Route("GET /posts/{post}", access=COMPANY_RECORD),
    Route("GET /posts/{draft_post}"),
    Route("PUT /posts/{draft_post}", POST | REVISION | FILES),
    Route("DELETE /posts/{post}", access=ADMIN_RECORD),
    Route("DELETE /posts/{draft_post}/draft"),
    Route("PUT /posts/{notice}/pin", {"pinned": True}, access=ADMIN_RECORD),
    Route("PUT /posts/{post}/accepted-answer", {"commentId": "{answer}"}, access=AUTHOR_ONLY),
    Route("POST /posts/{post}/read", access=COMPANY_RECORD),
    Route("GET /posts/{notice}/readers", {"hasRead": False}, access=ADMIN_RECORD, lists="department_member"),
]
DOCUMENT_ROUTES = [
    Route("GET /folders", access=OWN_DATA, lists="project"),
    Route("POST /folders", FOLDER | {"parentId": "{folder}"}, references={"id": "{folder}"}),
    Route("GET /folders/{folder}"),
    Route("GET /folders/{folder}/entries", lists="folder_file"),
    Route("GET /folder-entries/trashed", access=OWN_DATA, lists="trashed_folder"),
    Route("POST /folder-entries/{document}/rename", NAME),
    Route("POST /folder-entries/{document}/move", {"parentId": "{second_folder}"}),
    Route("POST /folder-entries/{document}/trash"),
    Route("POST /folder-entries/{trashed_folder}/restore"),
    Route("DELETE /folder-entries/{trashed_folder}"),
    Route("GET /documents", access=OWN_DATA, lists="folder_file"),
    Route("GET /documents/{document}"),
    Route("GET /documents/{document}/versions", lists="document_file"),
    Route(
        "POST /documents/{document}/versions",
        {"sourceVersionId": "{document_version}"},
        references={"id": "{document_version}"},
    ),
]
ACCOUNT_ROUTES = [
    Route("POST /auth/sign-out", access=OWN_DATA),
    Route("POST /auth/change-password", {"currentPassword": PASSWORD, "newPassword": "{unique}"}, access=OWN_DATA),
    Route("GET /me", access=OWN_DATA),
    Route("PUT /me/phones", {"phones": []}, access=OWN_DATA),
    Route("PUT /me/photo", {"fileId": "{file}"}, access=FILE_REFERENCE),
    Route("GET /me/devices", access=OWN_DATA, lists="device"),
    Route("POST /me/devices/{device}/revoke", access=OWNER_OR_ADMIN),
    Route("GET /devices", access=ADMIN_DATA, lists="device"),
    Route("GET /devices/counts", access=ADMIN_DATA),
    Route("POST /devices/{device}/approve", access=ADMIN_RECORD),
    Route("POST /devices/{device}/revoke", access=ADMIN_RECORD),
]
ORGANIZATION_ROUTES = [
    Route("GET /directory", access=COMPANY_DATA, lists="department_member"),
    Route("GET /caller-directory", access=COMPANY_DATA, lists="department_member"),
    Route("GET /time-zones", access=ADMIN_DATA),
    Route("GET /audit-entries", access=ADMIN_DATA, lists="holiday"),
    Route("PUT /organization", {"timeZone": "UTC", "phoneRegion": "KR", **NAME}, access=ADMIN_DATA),
    Route("PUT /organization/calendar-settings", {"firstDayOfWeek": 1}, access=ADMIN_DATA),
    Route("GET /organization/holidays", access=COMPANY_DATA, lists="holiday"),
    Route("PUT /organization/holidays/{today}", NAME, access=ADMIN_DATA),
    Route("DELETE /organization/holidays/{today}", access=ADMIN_DATA),
    Route("POST /members", MEMBER, access=ADMIN_DATA, references={"id": "{colleague}", "deptId": "{department}"}),
    Route("PATCH /members/{colleague}", {"deptId": "{department}"}, access=ADMIN_RECORD),
    Route("POST /members/{colleague}/disable", access=ADMIN_RECORD),
    Route("POST /members/{colleague}/enable", access=ADMIN_RECORD),
    Route("POST /members/{colleague}/reset-password", {"password": "{unique}"}, access=ADMIN_RECORD),
    Route("POST /departments", NAME, access=ADMIN_DATA, references={"id": "{department}", "parentId": "{department}"}),
    Route("PATCH /departments/{department}", {"parentId": "{second_department}"}, access=ADMIN_RECORD),
    Route("DELETE /departments/{department}", access=ADMIN_RECORD),
    Route("POST /member-import/preview", MEMBER_LIST, access=ADMIN_DATA),
    Route("POST /member-import", MEMBER_LIST, access=ADMIN_DATA),
    Route("GET /member-import/template", access=ADMIN_DATA),
    Route("GET /member-import/passwords", access=ADMIN_DATA),
    Route("GET /member-import/passwords/count", access=ADMIN_DATA),
]

ROUTES = [
    *CHAT_ROUTES,
    *NOTIFICATION_ROUTES,
    *REPORT_ROUTES,
    *FILE_ROUTES,
    *COMMENT_AND_SEARCH_ROUTES,
    *APPROVAL_ROUTES,
    *MAIL_ROUTES,
    *PROJECT_ROUTES,
    *CALENDAR_ROUTES,
    *BOARD_ROUTES,
    *DOCUMENT_ROUTES,
    *ACCOUNT_ROUTES,
    *ORGANIZATION_ROUTES,
]


def get_route_line(route):
    return route.line
