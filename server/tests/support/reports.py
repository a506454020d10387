from uuid import uuid4

from tests.support.records import build_revision

CONTENT_FIELDS = ("type", "date", "title", "body", "recipientIds", "fileIds", "state")


def build_report(*recipients, **fields):
    return {
        "id": str(uuid4()),
        "type": "adhoc",
        "date": "2026-06-01",
        "title": "Rack relabeling",
        "body": "<p>Aisles 7 to 9 are done.</p>",
        "recipientIds": [recipient.member_id for recipient in recipients],
        "fileIds": [],
        "state": "submitted",
        **fields,
    }


def build_report_update(report, **fields):
    content = {name: report[name] for name in CONTENT_FIELDS}
    return {**content, **build_revision(report), **fields}


async def create_report(author, *recipients, **fields):
    return await author.post_json("/reports", build_report(*recipients, **fields))


async def put_report(author, report, **fields):
    return await author.put(f"/reports/{report['id']}", json=build_report_update(report, **fields))


async def update_report(author, report, **fields):
    return await author.put_json(f"/reports/{report['id']}", build_report_update(report, **fields))


async def read_report(recipient, report):
    await recipient.post_json(f"/reports/{report['id']}/read", {"version": report["version"]})


def build_rule(recipient, **fields):
    return {
        "workingDays": [1, 2, 3, 4, 5],
        "dueTime": "18:00",
        "timeZone": "Asia/Seoul",
        "template": "<h3>Done today</h3>",
        "recipientIds": [recipient.member_id],
        **fields,
    }
