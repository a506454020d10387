"""Records that are created when a request first refers to them, as `{room}` in its path or body."""

import re
from dataclasses import dataclass, field
from uuid import uuid4

from crewday.core.clock import get_current_date
from tests.support.approvals import build_approval
from tests.support.calendar import build_event
from tests.support.company import PASSWORD
from tests.support.mail import build_mail, get_future_time
from tests.support.media import build_photo
from tests.support.reports import build_report

PLACEHOLDER_PATTERN = re.compile(r"\{(\w+)\}")
MEMBER_ROLES = {"owner": "admin", "colleague": "member", "second_colleague": "member"}


@dataclass(frozen=True)
class Request:
    """`line` is the method and the URL. With `file`, the body is a multipart form. `actor` is in MEMBER_ROLES."""

    line: str
    body: dict | bytes | None = None
    file: bytes | None = field(default=None, kw_only=True, repr=False)
    actor: str = field(default="owner", kw_only=True)


GENERATED_VALUES = {
    "unique": lambda: str(uuid4()),
    "today": lambda: get_current_date("UTC").isoformat(),
    "next_hour": lambda: get_future_time(60),
    "in_two_hours": lambda: get_future_time(120),
    "zero": lambda: "0",
}

NEW_ID = {"id": "{unique}"}
FILES = {"fileIds": ["{file}"]}
MEMBERS = {"memberIds": ["{colleague}"]}
REPORT = build_report(recipientIds=["{colleague}"], **NEW_ID, **FILES)
REVISION = {"baseRevision": 1, "mutationId": "{unique}"}
APPROVAL = build_approval(approverIds=["{colleague}"], **FILES)
MAIL = build_mail(to=["{colleague_address}"], **NEW_ID, **FILES)
EVENT = build_event(start="{next_hour}", end="{in_two_hours}", attendeeIds=["{colleague}"])
POST = {"title": "Budget plan", "body": "<p>Due on Friday.</p>"}
TASK = {"projectId": "{project}", "title": "Order labels", "assigneeId": "{owner}", "due": "{today}"}
COMMENT = {"targetType": "report", "targetId": "{report}", "text": "Thanks"}
FOLDER = {"name": "{unique}", "scope": "personal"}
MEMBER = {"loginId": "{unique}", "name": "New Member", "password": PASSWORD, "phones": ["202-555-0142"]}
RULE = {
    "workingDays": [1, 2, 3, 4, 5, 6, 7],
    "dueTime": "00:00",
    "timeZone": "UTC",
    "recipientIds": ["{owner}"],
    "supervisorIds": ["{owner}"],
}

CREATE_REQUESTS = {
    "file": Request("POST /files", {"name": "photo.jpg"}, file=build_photo(size=(60, 40))),
    "upload": Request("POST /uploads", {"name": "minutes.txt", "size": 7}),
    "room": Request("POST /rooms", {"kind": "group", "name": "Shift leads", **MEMBERS}),
    "message": Request("POST /rooms/{room}/messages", {"kind": "image", "text": "Dock 3", **FILES}),
    "report": Request("POST /reports", REPORT),
    "draft_report": Request("POST /reports", REPORT | {"state": "draft"}),
    "comment": Request("POST /comments", COMMENT),
    "approval": Request("POST /approvals", APPROVAL),
    "draft_approval": Request("POST /approvals", APPROVAL | {"state": "draft"}),
    "mail": Request("POST /mails", MAIL),
    "draft_mail": Request("POST /mails", MAIL | {"isDraft": True}),
    "secure_mail": Request("POST /mails", MAIL | {"secure": True}),
    "scheduled_mail": Request("POST /mails", MAIL | {"sendAt": "{next_hour}"}),
    "unapproved_mail": Request("POST /mails", MAIL | {"approverId": "{colleague}"}),
    "project": Request("POST /projects", {"name": "{unique}", **MEMBERS}),
    "task": Request("POST /tasks", TASK),
    "finished_task": Request("POST /tasks", TASK | {"status": "done"}),
    "todo": Request("POST /todos", {"text": "Call the carrier"}),
    "event": Request("POST /events", EVENT),
    "board": Request("POST /boards", {"name": "{unique}", "type": "qa"}),
    "notice_board": Request("POST /boards", {"name": "{unique}", "type": "notice"}),
    "post": Request("POST /boards/{board}/posts", POST),
    "draft_post": Request("POST /boards/{board}/posts", POST | {"isDraft": True}),
    "notice": Request("POST /boards/{notice_board}/posts", POST),
    "answer": Request("POST /comments", COMMENT | {"targetType": "post", "targetId": "{post}"}, actor="colleague"),
    "folder": Request("POST /folders", FOLDER),
    "second_folder": Request("POST /folders", FOLDER),
    "folder_file": Request("POST /files", {"name": "{unique}", "folderId": "{folder}"}, file=b"Budget"),
    "document_file": Request("POST /files", {"name": "budget.txt", "folderId": "{folder}"}, file=b"Budget"),
    "department": Request("POST /departments", {"name": "{unique}"}),
    "second_department": Request("POST /departments", {"name": "{unique}"}),
    "department_member": Request("POST /members", MEMBER | {"deptId": "{department}"}),
}


class Records:
    """The records of an owner and two colleagues. The `create_*` methods are for those that take several requests."""

    def __init__(self, company):
        self.company = company
        self.clients = {}
        self.ids = {}

    async def get_client(self, name="owner"):
        if name not in self.clients:
            self.clients[name] = await self.company.add_member(name, loginId=uuid4().hex, role=MEMBER_ROLES[name])
        return self.clients[name]

    async def get_value(self, name):
        if name in GENERATED_VALUES:
            return GENERATED_VALUES[name]()
        if name in MEMBER_ROLES:
            return (await self.get_client(name)).member_id
        if name == "colleague_address":
            return (await self.get_client("colleague")).member["mailAddress"]
        if name not in self.ids:
            self.ids[name] = await self.create_record(name)
        return self.ids[name]

    async def create_record(self, name):
        if name in CREATE_REQUESTS:
            return (await self.fetch_json(CREATE_REQUESTS[name]))["id"]
        return await getattr(self, f"create_{name}")()

    async def resolve_placeholders(self, value):
        if isinstance(value, dict):
            return {key: await self.resolve_placeholders(item) for key, item in value.items()}
        if isinstance(value, list):
            return [await self.resolve_placeholders(item) for item in value]
        if isinstance(value, str):
            return value.format_map({name: await self.get_value(name) for name in PLACEHOLDER_PATTERN.findall(value)})
        return value

    async def build_arguments(self, request):
        """Return the keyword arguments of `AsyncClient.request`."""
        method, url = (await self.resolve_placeholders(request.line)).split()
        body = await self.resolve_placeholders(request.body)
        if request.file:
            return {"method": method, "url": url, "data": body, "files": {"file": request.file}}
        body_argument = "params" if method == "GET" else "content" if isinstance(body, bytes) else "json"
        return {"method": method, "url": url, body_argument: body}

    async def send_request(self, request):
        return await (await self.get_client(request.actor)).request(**await self.build_arguments(request))

    async def fetch_json(self, request):
        response = await self.send_request(request)
        assert response.is_success, f"{request.line} returned {response.status_code}: {response.text}"
        return response.json() if response.content else None

    async def fetch_first_id(self, line, actor="owner"):
        return (await self.fetch_json(Request(line, actor=actor)))["items"][0]["id"]

    async def create_notification(self):
        await self.create_record("report")
        return await self.fetch_first_id("GET /notifications", "colleague")

    async def create_device(self):
        return (await self.company.request_device(await self.get_client()))["id"]

    async def create_received_upload(self):
        await self.fetch_json(Request("PUT /uploads/{upload}/chunks/0", b"Minutes"))
        return self.ids["upload"]

    async def create_reporting_department(self):
        department_id = await self.create_record("department")
        await self.fetch_json(Request("POST /members", MEMBER | {"deptId": department_id}))
        await self.fetch_json(Request(f"PUT /departments/{department_id}/reporting-rule", RULE))
        return department_id

    async def create_report_edit(self):
        report = await self.fetch_json(Request("GET /reports/{report}"))
        edit = REPORT | REVISION | {"title": "{unique}", "baseRevision": report["revision"]}
        await self.fetch_json(Request("POST /reports/{report}/read", {"version": report["version"]}, actor="colleague"))
        return (await self.fetch_json(Request("PUT /reports/{report}", edit)))["id"]

    async def create_approver(self):
        approver_id = await self.create_record("department_member")
        await self.fetch_json(Request("POST /approvals", APPROVAL | {"approverIds": [approver_id]}))
        return approver_id

    async def create_document(self):
        await self.get_value("document_file")
        return await self.fetch_first_id("GET /folders/{folder}/entries")

    async def create_document_version(self):
        version_id = await self.fetch_first_id("GET /documents/{document}/versions")
        await self.create_record("document_file")
        return version_id

    async def create_trashed_folder(self):
        folder_id = await self.create_record("folder")
        await self.fetch_json(Request(f"POST /folder-entries/{folder_id}/trash"))
        return folder_id

    async def create_holiday(self):
        """Return its unique name, because a holiday has no id."""
        day = len((await self.fetch_json(Request("GET /organization/holidays")))["items"]) + 1
        name = str(uuid4())
        await self.fetch_json(Request(f"PUT /organization/holidays/2100-01-{day:02}", {"name": name}))
        return name
