"""The random steps of a `Scenario`. Each one updates the model only if the server accepts its request."""

from uuid import uuid4

from tests.search.scenario import attempt_request, is_accepted
from tests.support.approvals import build_approval
from tests.support.documents import create_folder, upload_document
from tests.support.mail import build_mail, get_future_time
from tests.support.records import build_revision
from tests.support.reports import build_report


def build_content(scenario, scope, author, keyword):
    """Return the body of a request that creates or edits a record of `scope` so that it contains `keyword`."""
    colleagues = scenario.choose_colleagues(author)
    is_draft = scenario.choose_boolean(0.25)
    match scope:
        case "report":
            return build_report(*colleagues, title=keyword, state="draft" if is_draft else "submitted")
        case "approval":
            return build_approval(*colleagues, title=keyword, state="draft" if is_draft else "inProgress")
        case "mail":
            return build_mail(
                *colleagues,
                subject=keyword,
                isDraft=is_draft,
                secure=scenario.choose_boolean(0.3),
                sendAt=get_future_time(24 * 60) if scenario.choose_boolean(0.25) else None,
                approverId=scenario.choose_colleagues(author)[0].member_id if scenario.choose_boolean(0.5) else None,
            )
        case "board":
            return {"title": keyword, "isDraft": is_draft}
        case "document":
            return {"name": f"{keyword} {uuid4()}.txt"}
        case "task":
            return {"title": keyword}
        case "chat":
            return {"text": keyword}


async def create_record(scenario, scope):
    author, keyword = scenario.choose_member(), scenario.choose_keyword()
    content = build_content(scenario, scope, author, keyword)
    if scope == "document":
        root = scenario.random.choice([root for root in await author.get_items("/folders") if not root["isReadOnly"]])
        folder = await create_folder(author, str(uuid4()), parent=root)
        scenario.folder_ids.append(folder["id"])
        view = await upload_document(author, folder, content["name"])
    else:
        path = {
            "report": "/reports",
            "approval": "/approvals",
            "mail": "/mails",
            "board": f"/boards/{scenario.random.choice(scenario.boards)['id']}/posts",
            # A project's room has the project's id.
            "chat": f"/rooms/{scenario.random.choice(scenario.rooms + scenario.projects)['id']}/messages",
            "task": "/tasks",
        }[scope]
        if scope == "task":
            content["projectId"] = scenario.random.choice(scenario.projects)["id"]
        view = await attempt_request(author, "POST", path, content)
    if view:
        scenario.add_record(scope, author, keyword, view)


async def edit_record(scenario):
    record, keyword = scenario.random.choice(scenario.records), scenario.choose_keyword()
    content = build_content(scenario, record.scope, record.author, keyword)
    if record.scope == "document":
        response = await record.author.post(f"/folder-entries/{record.id}/rename", json=content)
    elif record.scope in {"chat", "task"}:
        response = await record.author.patch(record.path, json=content)
    elif view := await record.fetch_view(record.author):
        response = await record.author.put(record.path, json=content | build_revision(view))
    else:
        return
    if is_accepted(response):
        record.keyword = keyword


async def delete_record(scenario):
    record = scenario.random.choice(scenario.records)
    if record.scope == "document":
        await attempt_request(record.author, "POST", f"/folder-entries/{record.id}/trash")
    else:
        # A recipient deletes their own copy of a mail, and an admin deletes any post.
        await attempt_request(scenario.random.choice([record.author, scenario.choose_member()]), "DELETE", record.path)


async def request_as_any_member(scenario, method, path, body=None):
    """Send the request as each member in turn until one is allowed to."""
    for member in scenario.choose_members(len(scenario.members)):
        if is_accepted(await member.request(method, path, json=body)):
            return


async def change_mail_state(scenario):
    record, action = scenario.choose_record("mail"), scenario.random.choice(["approve", "approve", "reject", "cancel"])
    await request_as_any_member(scenario, "POST", f"{record.path}/{action}", {"reason": "Too early"})


async def act_on_approval(scenario):
    body = {"action": scenario.random.choice(["approve", "reject", "withdraw"]), "comment": "Checked"}
    await request_as_any_member(scenario, "POST", f"{scenario.choose_record('approval').path}/act", body)


async def change_folder(scenario):
    root_ids = [str(scenario.company.id), *scenario.dept_ids, *(project["id"] for project in scenario.projects)]
    body = {"parentId": scenario.random.choice([*root_ids, scenario.choose_member().member_id])}
    action = scenario.random.choice(["move", "move", "trash", "restore"])
    await request_as_any_member(
        scenario, "POST", f"/folder-entries/{scenario.random.choice(scenario.folder_ids)}/{action}", body
    )


async def change_project_members(scenario):
    path, member_id = (
        f"/projects/{scenario.random.choice(scenario.projects)['id']}/members",
        scenario.choose_member().member_id,
    )
    if scenario.choose_boolean(0.5):
        await request_as_any_member(scenario, "POST", path, {"memberIds": [member_id]})
    else:
        await request_as_any_member(scenario, "DELETE", f"{path}/{member_id}")


async def change_room_members(scenario):
    path, member = f"/rooms/{scenario.random.choice(scenario.rooms)['id']}", scenario.choose_member()
    if scenario.choose_boolean(0.5):
        await request_as_any_member(scenario, "POST", f"{path}/members", {"memberIds": [member.member_id]})
    else:
        await attempt_request(member, "POST", f"{path}/leave")


async def change_department_and_role(scenario):
    member = scenario.choose_colleagues(scenario.admin)[0]
    body = {
        "deptId": scenario.random.choice(scenario.dept_ids),
        "role": "admin" if scenario.choose_boolean(0.25) else "member",
    }
    await scenario.admin.patch_json(f"/members/{member.member_id}", body)


async def archive_or_restore_board(scenario):
    action = scenario.random.choice(["archive", "restore"])
    await scenario.admin.post_json(f"/boards/{scenario.boards[0]['id']}/{action}")


CHANGE_WEIGHTS = {
    edit_record: 8,
    delete_record: 3,
    change_mail_state: 3,
    act_on_approval: 1,
    change_folder: 2,
    change_project_members: 2,
    change_room_members: 2,
    change_department_and_role: 1,
    archive_or_restore_board: 1,
}
