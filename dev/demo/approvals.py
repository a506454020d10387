from datetime import timedelta
from typing import Literal
from uuid import UUID

from crewday.approvals.drafts import create_approval
from crewday.approvals.handover import pass_step
from crewday.approvals.schemas import ApprovalAction, ApprovalCreate, StepHandover
from crewday.approvals.workflow import act_on_approval
from crewday.comments.schemas import CommentCreate
from crewday.comments.service import create_comment
from crewday.core.targets import Target, TargetType
from crewday.notifications.delivery import mark_source_read
from dev.demo.media import build_pdf, upload_file
from dev.demo.support.demo import Demo


async def add_document(
    demo: Demo, drafter: str, approvers: str, days_ago: int, title: str, text: str, **fields: object
) -> UUID:
    content = {
        "form_type": "general",
        "title": title,
        "body": f"<p>{text}</p>",
        "currency": "USD",
        "approver_ids": demo.get_member_ids(*approvers.split()),
        "state": "inProgress",
        **fields,
    }
    async with demo.act_as(drafter, at=demo.get_past_time(days_ago, "09:40")) as (session, member):
        return (await create_approval(session, member=member, body=ApprovalCreate.model_validate(content))).id


async def apply_action(
    demo: Demo,
    approval_id: UUID,
    login_id: str,
    days_ago: int,
    action: Literal["approve", "reject", "withdraw"],
    comment: str | None = None,
) -> None:
    async with demo.act_as(login_id, at=demo.get_past_time(days_ago, "16:50")) as (session, member):
        body = ApprovalAction(action=action, comment=comment)
        approval = await act_on_approval(session, member=member, approval_id=approval_id, body=body)
        if days_ago > 1:
            await mark_source_read(session, approval.reader_ids, Target(TargetType.APPROVAL, approval_id))


async def add_finished_documents(demo: Demo) -> None:
    text = "Four scanners for the new packing line, with charging docks."
    scanners_id = await add_document(
        demo, "jun", "mina omar", 16, "Handheld scanners", text, form_type="purchase", amount="2396.00"
    )
    await apply_action(demo, scanners_id, "mina", 16, "approve")
    await apply_action(demo, scanners_id, "omar", 15, "approve", "Order them under the framework contract.")

    text = "Dinner for the nine people who stayed for the night count."
    dinner_id = await add_document(
        demo, "jun", "mina omar", 12, "Stocktake team dinner", text, form_type="expense", amount="284.60"
    )
    await apply_action(demo, dinner_id, "mina", 12, "approve")
    await apply_action(demo, dinner_id, "omar", 11, "approve")

    text = "Wrapping by hand takes about six minutes a pallet."
    wrapper_id = await add_document(
        demo, "jun", "mina omar grace", 9, "Pallet wrapping machine", text, form_type="purchase", amount="7850.00"
    )
    await apply_action(demo, wrapper_id, "mina", 9, "approve")
    await apply_action(demo, wrapper_id, "omar", 8, "reject", "Anything above $5,000 needs a second quote.")

    overtime_id = await add_document(demo, "jun", "mina", 7, "Saturday overtime", "Three people, four hours each.")
    await apply_action(demo, overtime_id, "jun", 7, "withdraw")


async def add_battery_purchase(demo: Demo) -> None:
    async with demo.act_as("leo", at=demo.get_past_time(4, "09:30")) as (session, leo):
        quote = build_pdf("Quote 4471", ["2 x 48 V traction battery, fitted.", "Total: USD 4,180.00"])
        quote_id = await upload_file(session, leo, "Supplier quote.pdf", quote)
    approval_id = await add_document(
        demo,
        "leo",
        "mina jun omar",
        4,
        "Forklift battery replacement",
        "Two batteries no longer last a shift. Charged to the equipment budget for Q1.",
        form_type="purchase",
        amount="4180.00",
        file_ids=[quote_id],
    )
    async with demo.act_as("mina", at=demo.get_past_time(1, "16:05")) as (session, mina):
        comment = CommentCreate(
            target_type=TargetType.APPROVAL, target_id=approval_id, text="Needed before the February peak."
        )
        await create_comment(session, member=mina, body=comment)
    await apply_action(demo, approval_id, "mina", 0, "approve")


async def add_open_documents(demo: Demo) -> None:
    text = "Refresher course and exam fees for Noah and Tomás."
    training_id = await add_document(
        demo, "jun", "daniel omar", 3, "Forklift license renewals", text, form_type="expense", amount="1250.50"
    )
    async with demo.act_as("daniel", at=demo.get_past_time(3, "14:15")) as (session, daniel):
        handover = StepHandover(approver_id=demo.members["mina"].id, comment="I’m at the Pier Road site all week.")
        await pass_step(session, member=daniel, approval_id=training_id, body=handover)
    await apply_action(demo, training_id, "mina", 2, "approve", "Both licenses expire next month.")

    monday = demo.today + timedelta(days=14 - demo.today.weekday())
    leave = {"form_type": "leave", "start_date": monday, "end_date": monday + timedelta(days=2)}
    await add_document(demo, "noah", "jun mina", 1, "Family visit", "Tomás covers my shifts.", **leave)
    text = "The movers need the gate open from 6 AM on both days."
    await add_document(demo, "jun", "mina daniel", 1, "Weekend access to Pier Road", text)
    text = "Twelve rolls for the new aisles."
    await add_document(
        demo, "jun", "mina omar", 0, "Floor marking tape", text, form_type="purchase", amount="318.00", state="draft"
    )


async def load_demo(demo: Demo) -> None:
    await add_finished_documents(demo)
    await add_battery_purchase(demo)
    await add_open_documents(demo)
