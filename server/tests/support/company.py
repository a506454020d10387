"""An organization for one test, and signed-in clients for its members."""

from uuid import uuid4

from httpx import ASGITransport, AsyncClient

from crewday.organization.schemas import MemberCreate, OrganizationCreate
from crewday.organization.service import create_organization

PASSWORD = "correct horse battery"


class ApiClient(AsyncClient):
    """The `*_json` methods are for set-up and reads: they assert success and return the parsed body."""

    def __init__(self, app, client_address="127.0.0.1"):
        super().__init__(transport=ASGITransport(app, client=(client_address, 1)), base_url="http://localhost")

    async def request_json(self, method, path, **options):
        response = await self.request(method, path, **options)
        assert response.is_success, f"{method} {path} returned {response.status_code}: {response.text}"
        return response.json() if response.content else None

    async def get_json(self, path, **query):
        return await self.request_json("GET", path, params=query or None)

    async def get_items(self, path, **query):
        return (await self.get_json(path, **query))["items"]

    async def post_json(self, path, body=None):
        return await self.request_json("POST", path, json=body)

    async def put_json(self, path, body=None):
        return await self.request_json("PUT", path, json=body)

    async def patch_json(self, path, body):
        return await self.request_json("PATCH", path, json=body)

    async def delete_json(self, path):
        return await self.request_json("DELETE", path)


class MemberClient(ApiClient):
    def __init__(self, app, sign_in_result, device_id):
        super().__init__(app)
        self.token = sign_in_result["token"]
        self.member = sign_in_result["member"]
        self.member_id = self.member["id"]
        self.login_id = self.member["loginId"]
        self.device_id = device_id
        self.headers["Authorization"] = f"Bearer {self.token}"


class Company:
    def __init__(self, app, context):
        self.app = app
        self.context = context
        self.code = uuid4().hex.upper()

    @classmethod
    async def create(cls, app, context):
        company = cls(app, context)
        admin = MemberCreate(login_id="admin", name="Ada Admin", email="admin@example.com", password=PASSWORD)
        body = OrganizationCreate(name="Test Company", company_code=company.code, admin=admin)
        async with context.begin_transaction() as session:
            company.id = (await create_organization(session, body)).org_id
        company.admin_client = await company.sign_in("admin")
        return company

    def build_sign_in(self, login_id, **fields):
        return {
            "companyCode": self.code,
            "loginId": login_id,
            "password": PASSWORD,
            "deviceId": str(uuid4()),
            "platform": "ios",
            **fields,
        }

    async def sign_in(self, login_id, **fields):
        body = self.build_sign_in(login_id, **fields)
        return MemberClient(self.app, await ApiClient(self.app).post_json("/auth/sign-in", body), body["deviceId"])

    async def add_member(self, name, **fields):
        """Create a member and return their signed-in client. "Mina Kim" gets the login ID mina.kim."""
        login_id = fields.get("loginId", name.lower().replace(" ", "."))
        body = {"loginId": login_id, "name": name, "email": f"{login_id}@example.com", "password": PASSWORD, **fields}
        await self.admin_client.post_json("/members", body)
        return await self.sign_in(login_id)

    async def add_department(self, name, parent_id=None):
        return (await self.admin_client.post_json("/departments", {"name": name, "parentId": parent_id}))["id"]

    async def find_device(self, device_id):
        devices = await self.admin_client.get_items("/devices", limit=100)
        return next(device for device in devices if device["deviceId"] == device_id)

    async def request_device(self, client):
        """Sign the member of `client` in on an unknown device, and return the pending device."""
        body = self.build_sign_in(client.login_id)
        await ApiClient(self.app).post_json("/auth/sign-in", body)
        return await self.find_device(body["deviceId"])

    async def add_device(self, client):
        """Return a client for the same member on a second, approved device."""
        device = await self.request_device(client)
        await self.admin_client.post_json(f"/devices/{device['id']}/approve")
        return await self.sign_in(client.login_id, deviceId=device["deviceId"])

    async def revoke_device(self, client):
        device = await self.find_device(client.device_id)
        await self.admin_client.post_json(f"/devices/{device['id']}/revoke")


async def disable_member(admin_client, client):
    await admin_client.post_json(f"/members/{client.member_id}/disable")
