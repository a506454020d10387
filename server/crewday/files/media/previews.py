import math
from io import BytesIO

import blurhash
from PIL import Image, ImageOps

from crewday.files.media.results import Previews

DISPLAY_EDGE = 2048
DISPLAY_QUALITY = 82
THUMBNAIL_EDGE = 512
THUMBNAIL_QUALITIES = (78, 65, 50, 35, 20, 10, 5)
MAX_THUMBNAIL_BYTES = 40_000
BLURHASH_EDGE = 16
# Dividing a size by a whole number is several times faster than resampling, and worth a slightly smaller result.
MIN_REDUCED_EDGE_RATIO = 0.9


def create_previews(image: Image.Image) -> Previews:
    display = _convert_to_rgb(ImageOps.exif_transpose(_shrink_image(image, DISPLAY_EDGE)))
    thumbnail = _shrink_image(display, THUMBNAIL_EDGE)
    return Previews(
        thumbnail=_encode_thumbnail(thumbnail),
        display=_encode_jpeg(display, DISPLAY_QUALITY),
        blurhash=_encode_blurhash(thumbnail),
    )


def _shrink_image(image: Image.Image, long_edge: int) -> Image.Image:
    if image.mode.startswith("I"):
        # `convert` would clip 16-bit values instead of scaling them.
        image = image.convert("I").point(lambda value: value / 256).convert("L")
    elif image.mode in ("1", "P"):
        # Pillow resizes these modes without interpolation, which makes the text of a scan unreadable.
        image = image.convert("RGBA")
    scale = long_edge / max(image.size)
    if scale >= 1:
        return image
    factor = math.ceil(1 / scale)
    if max(image.size) / factor >= long_edge * MIN_REDUCED_EDGE_RATIO:
        return image.reduce(factor)
    size = (max(1, round(image.width * scale)), max(1, round(image.height * scale)))
    return image.resize(size, Image.Resampling.HAMMING, reducing_gap=1.5)


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "RGB":
        return image
    rgba_image = image.convert("RGBA")
    background = Image.new("RGB", image.size, "white")
    background.paste(rgba_image, mask=rgba_image)
    return background


def _encode_jpeg(image: Image.Image, quality: int) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=quality, icc_profile=image.info.get("icc_profile"), comment=b"")
    return buffer.getvalue()


def _encode_thumbnail(image: Image.Image) -> bytes:
    for quality in THUMBNAIL_QUALITIES:
        content = _encode_jpeg(image, quality)
        if len(content) <= MAX_THUMBNAIL_BYTES:
            break
    return content


def _encode_blurhash(image: Image.Image) -> str:
    sample = image.resize((BLURHASH_EDGE, BLURHASH_EDGE), Image.Resampling.BOX)
    rows = [[sample.getpixel((x, y)) for x in range(BLURHASH_EDGE)] for y in range(BLURHASH_EDGE)]
    return str(blurhash.encode(rows, 4, 3))
