from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from crewday.boards import administration, posts, reading
from crewday.boards.models import BoardType, WriterRole
from crewday.boards.schemas import BoardCreate, PostCreate
from crewday.comments.schemas import CommentCreate
from crewday.comments.service import create_comment
from crewday.core.targets import TargetType
from dev.demo.media import build_pdf, build_photo, upload_file
from dev.demo.support.demo import Demo


@dataclass(frozen=True)
class DemoPost:
    author: str
    days_ago: int
    time: str
    title: str
    body: str
    pinned: bool = False
    is_draft: bool = False
    # Scene and seed of each photo.
    photos: tuple[tuple[str, int], ...] = ()
    pdf_title: str | None = None
    # Text by login ID.
    comments: dict[str, str] = field(default_factory=dict)
    accepted_author: str | None = None
    readers: tuple[str, ...] = ("jun", "mina", "omar")


NOTICES = [
    DemoPost(
        "grace",
        9,
        "08:10",
        "High-visibility vests on every dock",
        "<p>A vest is required on all docks and in the yard, for visitors too. Spares hang beside the gate office.</p>",
        pinned=True,
    ),
    DemoPost(
        "victor",
        6,
        "14:20",
        "Wi-Fi maintenance in the warehouse",
        "<p>We are replacing the access points in bays A and B. Scanners keep working offline and sync afterwards.</p>",
    ),
    DemoPost(
        "mina",
        2,
        "09:05",
        "Dock 3 is closed for repairs",
        "<p>The leveler at dock 3 is being replaced. Until it reopens:</p>"
        "<ul><li><p>Inbound trucks use <strong>docks 1 and 2</strong>.</p></li>"
        "<li><p>Returns go to dock 5.</p></li></ul>",
        pinned=True,
        comments={"priya": "The carriers have the new dock numbers."},
        readers=("jun", "leo", "priya", "ana", "noah", "seoyeon", "tomas", "daniel", "helen", "omar", "grace", "maria"),
    ),
    DemoPost(
        "grace",
        0,
        "09:30",
        "Budget plan",
        "<p>Teams send their budget requests to Finance by the 22nd. The guide lists what to include.</p>",
        pdf_title="Budget request guide",
        readers=("omar",),
    ),
]
LOUNGE_POSTS = [
    DemoPost(
        "haeun",
        5,
        "11:00",
        "신입 사원 Finn을 소개합니다",
        "<p>이번 주부터 현장 서비스 팀에서 함께 일해요. 만나면 반갑게 인사해 주세요.</p>",
        comments={"marcus": "Welcome aboard, @Finn!"},
    ),
    DemoPost(
        "ravi",
        1,
        "16:45",
        "Notes from the routing workshop",
        "<p>We found two loops that save about 40 minutes a day. Tell me what we missed before we try them.</p>",
        photos=(("whiteboard", 0), ("team_event", 0), ("team_event", 1)),
        comments={"imani": "The bridge is closed after 3 PM.", "priya": "Good catch. I will move that stop."},
        readers=(),
    ),
    DemoPost(
        "zoe",
        0,
        "12:10",
        "Lunchtime running group",
        "<p>An easy 5 km along the harbor, twice a week. We meet at the main gate at noon. Every pace is welcome.</p>",
        readers=(),
    ),
    DemoPost(
        "jun", 1, "18:20", "Carpool from the north side", "<p>I have two free seats.</p>", is_draft=True, readers=()
    ),
]
GALLERY_POSTS = [
    DemoPost(
        "ruth",
        8,
        "17:30",
        "Company anniversary party",
        "<p>Thank you all for coming.</p>",
        photos=(("team_event", 0), ("team_event", 1)),
    ),
    DemoPost(
        "laura",
        3,
        "15:15",
        "Team day at the lake",
        "<p>Twelve kilometers, one picnic and no rain.</p>",
        photos=(("outing", 0), ("outing", 1), ("team_event", 1), ("outing", 2), ("team_event", 0)),
        comments={"noah": "Same place next year, please."},
        readers=(),
    ),
]
QUESTIONS = [
    DemoPost(
        "jun",
        7,
        "10:40",
        "How do I claim mileage?",
        "<p>I drove my own car to the north depot twice.</p>",
        comments={"nadia": "Send an expense approval with the dates and the distance."},
        accepted_author="nadia",
    ),
    DemoPost(
        "jun",
        2,
        "13:25",
        "Can the label printer take 100 mm rolls?",
        "<p>The new rack labels are wider than the old ones.</p>",
        comments={"amara": "Yes, up to 104 mm. Move the green guide outward.", "ana": "The one in receiving can."},
    ),
    DemoPost(
        "ana",
        1,
        "10:15",
        "Where do I return a broken scanner?",
        "<p>Mine stopped charging. Is there a spare for the night shift?</p>",
        comments={
            "priya": "Try the other cradle first. The left one is loose.",
            "leo": "Leave it in the red bin at the IT desk. Spares are in locker 4.",
        },
        accepted_author="leo",
    ),
]
ARCHIVED_BOARD = BoardCreate(name="Office renovation", type=BoardType.GENERAL)
BOARDS = [
    (
        BoardCreate(
            name="Notices",
            description="What everyone needs to know",
            type=BoardType.NOTICE,
            writer_role=WriterRole.ADMIN,
        ),
        NOTICES,
    ),
    (BoardCreate(name="Lounge", description="News, tips and ideas", type=BoardType.GENERAL), LOUNGE_POSTS),
    (BoardCreate(name="Team photos", description="Life at Harbor Supply", type=BoardType.GALLERY), GALLERY_POSTS),
    (BoardCreate(name="Ask anything", description="Someone here knows", type=BoardType.QA), QUESTIONS),
    (
        ARCHIVED_BOARD,
        [DemoPost("ruth", 20, "09:00", "The second floor is open again", "<p>Thanks for bearing with us.</p>")],
    ),
]


async def upload_attachments(demo: Demo, post: DemoPost, photo_ids: dict[tuple[str, int], UUID]) -> list[UUID]:
    """`photo_ids` holds the photos of earlier posts, which are attached again instead of being generated twice."""
    async with demo.act_as(post.author, at=demo.get_past_time(post.days_ago, post.time)) as (session, author):
        for photo in post.photos:
            if photo not in photo_ids:
                name = f"IMG_{4100 + len(photo_ids)}.jpg"
                photo_ids[photo] = await upload_file(session, author, name, build_photo(*photo))
        file_ids = [photo_ids[photo] for photo in post.photos]
        if post.pdf_title:
            content = build_pdf(post.pdf_title, ["List each request with its cost, quarter and owner."])
            file_ids.append(await upload_file(session, author, f"{post.pdf_title}.pdf", content))
    return file_ids


async def load_responses(demo: Demo, post: DemoPost, post_id: UUID, published_at: datetime) -> None:
    interval = (demo.now - published_at) / 60
    for number, login_id in enumerate(post.readers, start=1):
        async with demo.act_as(login_id, at=published_at + interval * number) as (session, reader):
            await reading.mark_post_read(session, member=reader, post_id=post_id)
    for number, (login_id, text) in enumerate(post.comments.items(), start=1):
        async with demo.act_as(login_id, at=published_at + interval * number) as (session, commenter):
            body = CommentCreate(target_type=TargetType.POST, target_id=post_id, text=text)
            await create_comment(session, member=commenter, body=body)
            if login_id == post.accepted_author:
                asker = demo.members[post.author]
                await posts.accept_answer(session, member=asker, post_id=post_id, comment_id=body.id)


async def load_demo(demo: Demo) -> None:
    photo_ids: dict[tuple[str, int], UUID] = {}
    for board, board_posts in BOARDS:
        async with demo.act_as("victor", at=demo.get_past_time(30, "10:00")) as (session, admin):
            await administration.create_board(session, admin=admin, body=board)
        for post in board_posts:
            file_ids = await upload_attachments(demo, post, photo_ids)
            body = PostCreate(
                title=post.title, body=post.body, pinned=post.pinned, is_draft=post.is_draft, file_ids=file_ids
            )
            published_at = demo.get_past_time(post.days_ago, post.time)
            async with demo.act_as(post.author, at=published_at) as (session, author):
                await posts.create_post(session, member=author, board_id=board.id, body=body)
            await load_responses(demo, post, body.id, published_at)
    async with demo.act_as("victor", at=demo.get_past_time(15, "10:00")) as (session, admin):
        await administration.set_board_archived(session, admin=admin, board_id=ARCHIVED_BOARD.id, is_archived=True)
