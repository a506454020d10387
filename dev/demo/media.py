"""Generates the demo company's files. `scene` is a key of `scenes.SCENES`, and each `seed` gives a variation."""

import math
from array import array
from collections.abc import Sequence
from functools import cache
from io import BytesIO
from random import Random
from textwrap import fill
from uuid import UUID

import av
import xlsxwriter
from PIL import Image, ImageDraw

from crewday.core.members import CurrentMember
from crewday.core.session import ServiceSession
from crewday.files.schemas import FileCreate
from crewday.files.service import store_file
from crewday.files.storage import reserve_temporary_path
from dev.demo.scenes import draw_scene

VIDEO_SIZE = (640, 360)
VIDEO_FRAME_RATE = 12
VOICE_SAMPLE_RATE = 8000


async def upload_file(
    session: ServiceSession, member: CurrentMember, name: str, content: bytes, *, folder_id: UUID | None = None
) -> UUID:
    async with reserve_temporary_path() as source:
        source.write_bytes(content)
        file = await store_file(session, member=member, source=source, body=FileCreate(name=name, folder_id=folder_id))
    return file.id


def build_photo(scene: str = "racks", seed: int = 0) -> bytes:
    buffer = BytesIO()
    draw_scene(scene, seed).save(buffer, "JPEG", quality=90)
    return buffer.getvalue()


@cache
def build_video(scene: str = "racks", seed: int = 0, *, duration_sec: int = 12) -> bytes:
    """Return an H.264 MP4 that pans across the scene."""
    image = draw_scene(scene, seed).reduce(2)
    width, height = VIDEO_SIZE
    frame_count = duration_sec * VIDEO_FRAME_RATE
    buffer = BytesIO()
    with av.open(buffer, "w", format="mp4") as container:
        stream = container.add_stream("libx264", VIDEO_FRAME_RATE, {"preset": "ultrafast"}, width=width, height=height)
        for index in range(frame_count):
            left = (image.width - width) * index // frame_count
            top = (image.height - height) * (frame_count + index) // (2 * frame_count)
            container.mux(stream.encode(av.VideoFrame.from_image(image.crop((left, top, left + width, top + height)))))
        container.mux(stream.encode())
    return buffer.getvalue()


def build_voice_clip(duration_sec: int = 8, seed: int = 0) -> bytes:
    """Return an M4A clip of hummed syllables, which has the waveform of speech."""
    random = Random(seed)
    sample_count = duration_sec * VOICE_SAMPLE_RATE
    samples = array("h")
    while len(samples) < sample_count:
        length = random.randint(1000, 2800)
        amplitude = random.choice((1500, 5000, 8000, 12000))
        phase_step = 2 * math.pi * random.uniform(150, 240) / VOICE_SAMPLE_RATE
        samples.extend(
            round(amplitude * math.sin(math.pi * index / length) * math.sin(phase_step * index))
            for index in range(length)
        )
    frame = av.AudioFrame("s16", "mono", sample_count)
    frame.sample_rate = VOICE_SAMPLE_RATE
    frame.planes[0].update(samples[:sample_count].tobytes())
    buffer = BytesIO()
    with av.open(buffer, "w", format="ipod") as container:
        stream = container.add_stream("aac", VOICE_SAMPLE_RATE, layout="mono")
        container.mux(stream.encode(frame))
        container.mux(stream.encode())
    return buffer.getvalue()


def build_pdf(title: str, paragraphs: Sequence[str]) -> bytes:
    """Return one A4 page. Pillow's default font has only ASCII characters."""
    page = Image.new("RGB", (1240, 1754), "white")
    draw = ImageDraw.Draw(page)
    draw.rectangle((120, 130, 220, 142), fill="#375DFB")
    draw.text((120, 175), title, fill="#111827", font_size=52)
    body = "\n\n".join(fill(paragraph, 70) for paragraph in paragraphs)
    draw.multiline_text((120, 300), body, fill="#4B5563", font_size=30, spacing=16)
    buffer = BytesIO()
    page.save(buffer, "PDF", resolution=150, title=title)
    return buffer.getvalue()


def build_spreadsheet(header: Sequence[str], rows: Sequence[Sequence[str | float]]) -> bytes:
    buffer = BytesIO()
    with xlsxwriter.Workbook(buffer, {"in_memory": True}) as workbook:
        worksheet = workbook.add_worksheet()
        worksheet.write_row(0, 0, header, workbook.add_format({"bold": True}))
        for row_index, row in enumerate(rows, start=1):
            worksheet.write_row(row_index, 0, row)
        worksheet.autofit()
    return buffer.getvalue()
