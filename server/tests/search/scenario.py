"""The state of a random scenario: members, the groups that they belong to, and a model of each record."""

from dataclasses import dataclass
from random import Random

from tests.support.boards import create_board
from tests.support.chat import create_group
from tests.support.projects import create_project

KEYWORDS = ("walnut", "quartz")
MEMBER_NAMES = ("Jun Park", "Mina Kim", "Leo Rossi", "Ana Silva")
DETAIL_PATHS = {
    "mail": "/mails",
    "board": "/posts",
    "document": "/documents",
    "report": "/reports",
    "approval": "/approvals",
    "task": "/tasks",
}


@dataclass
class Record:
    scope: str
    id: str
    author: object
    # The one of `KEYWORDS` that its text contains.
    keyword: str
    room_id: str | None

    @property
    def path(self):
        if self.scope == "chat":
            return f"/rooms/{self.room_id}/messages/{self.id}"
        return f"{DETAIL_PATHS[self.scope]}/{self.id}"

    async def fetch_view(self, client):
        """Return the record as its detail route gives it to `client`, or None if they cannot read it."""
        if self.scope != "chat":
            return await attempt_request(client, "GET", self.path)
        page = await attempt_request(client, "GET", f"/rooms/{self.room_id}/messages?around={self.id}")
        messages = page["items"] if page else []
        return next((message for message in messages if message["id"] == self.id and not message["deletedAt"]), None)


def is_accepted(response):
    """A random request is often forbidden or in conflict with the record's state. Any other error fails the test."""
    assert response.is_success or response.status_code in {403, 404, 409}, f"{response.request}: {response.text}"
    return response.is_success


async def attempt_request(client, method, path, body=None):
    """Return the response body, or None if it is empty or the request is refused."""
    response = await client.request(method, path, json=body)
    return response.json() if is_accepted(response) and response.content else None


class Scenario:
    def __init__(self, company, seed):
        self.company = company
        self.admin = company.admin_client
        self.random = Random(seed)
        self.members = [self.admin]
        self.records = []
        self.projects = []
        self.rooms = []
        self.folder_ids = []

    @classmethod
    async def create(cls, company, seed):
        scenario = cls(company, seed)
        parent_id = await company.add_department("Operations")
        scenario.dept_ids = [
            parent_id,
            await company.add_department("Logistics", parent_id),
            await company.add_department("Finance"),
        ]
        for name in MEMBER_NAMES:
            scenario.members.append(await company.add_member(name, deptId=scenario.random.choice(scenario.dept_ids)))
        for _ in range(2):
            scenario.projects.append(await create_project(*scenario.choose_members(3)))
            scenario.rooms.append(await create_group(*scenario.choose_members(3)))
        scenario.boards = [await create_board(scenario.admin, board_type) for board_type in ("notice", "general")]
        return scenario

    def choose_member(self):
        return self.random.choice(self.members)

    def choose_members(self, member_count):
        return self.random.sample(self.members, member_count)

    def choose_colleagues(self, author):
        colleagues = [member for member in self.members if member is not author]
        return self.random.sample(colleagues, self.random.randint(1, 2))

    def choose_keyword(self):
        return self.random.choice(KEYWORDS)

    def choose_boolean(self, probability):
        return self.random.random() < probability

    def choose_record(self, scope):
        return self.random.choice([record for record in self.records if record.scope == scope])

    def add_record(self, scope, author, keyword, view):
        self.records.append(Record(scope, view["id"], author, keyword, view.get("roomId")))
