from functools import cache
from pathlib import Path

from PIL import Image, ImageDraw, ImageFont

# Pillow's default font lacks Hangul and accented letters.
FONT_PATH = Path(__file__).with_name("fonts") / "Pretendard-SemiBold.woff2"
FONT_SIZE = 64
# The height of the text as a share of the page's long edge.
TEXT_SIZE_RATIO = 1 / 45
ROTATION_DEGREES = 24
# Dark text with a light outline shows on any background.
TEXT_COLOR = (40, 40, 40, 56)
OUTLINE_COLOR = (255, 255, 255, 70)
OUTLINE_WIDTH = 3


@cache
def load_font() -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(FONT_PATH, FONT_SIZE)


def draw_label(text: str, text_size: float) -> Image.Image:
    font = load_font()
    left, top, right, bottom = font.getbbox(text, stroke_width=OUTLINE_WIDTH)
    label = Image.new("RGBA", (round(right - left), round(bottom - top)))
    ImageDraw.Draw(label).text(
        (-left, -top), text, fill=TEXT_COLOR, font=font, stroke_width=OUTLINE_WIDTH, stroke_fill=OUTLINE_COLOR
    )
    label.thumbnail((label.width * text_size / FONT_SIZE, label.height))
    return label.rotate(ROTATION_DEGREES, Image.Resampling.BICUBIC, expand=True)


def draw_watermark(page: Image.Image, text: str) -> None:
    """Repeat `text` diagonally over the whole of `page`."""
    text_size = max(page.size) * TEXT_SIZE_RATIO
    label = draw_label(text, text_size)
    column_width, row_height = round(label.width + 2 * text_size), round(label.height + text_size)
    for row_index, y in enumerate(range(-row_height // 2, page.height, row_height)):
        for x in range(-(row_index % 2) * column_width // 2, page.width, column_width):
            page.paste(label, (x, y), label)
