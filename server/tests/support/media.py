"""Generates media with the properties of files from real phones."""

import math
import struct
from io import BytesIO

import av
import pillow_heif
import xlsxwriter
from PIL import ExifTags, Image

pillow_heif.register_heif_opener()

VIDEO_LOCATION = "+37.5665+126.9780/"

# The transposition that a camera applies to the scene for each EXIF orientation.
SENSOR_TRANSPOSITIONS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


def draw_scene(size):
    """Return a blue image whose top left quarter is red."""
    image = Image.new("RGB", size, "blue")
    image.paste("red", (0, 0, size[0] // 2, size[1] // 2))
    return image


def is_scene_upright(content):
    image = Image.open(BytesIO(content)).convert("RGB")
    red, _, blue = image.getpixel((image.width // 4, image.height // 4))
    return red > 200 and blue < 60


def encode_image(image, image_format, **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def build_exif(*, orientation=1, has_location=False):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.IFD.Exif] = {
        ExifTags.Base.DateTimeOriginal: "2027:01:08 09:30:00",
        ExifTags.Base.OffsetTimeOriginal: "+09:00",
    }
    if has_location:
        exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N", ExifTags.GPS.GPSLatitude: (37.0, 33.0, 59.0)}
    return exif


def build_photo(*, size=(600, 400), image_format="JPEG", orientation=1, has_location=False):
    """Return a photo that has `size` when displayed upright."""
    image = draw_scene(size)
    if orientation in SENSOR_TRANSPOSITIONS:
        image = image.transpose(SENSOR_TRANSPOSITIONS[orientation])
    exif = build_exif(orientation=orientation, has_location=has_location)
    return encode_image(image, image_format, exif=exif.tobytes())


def read_photo_location(content):
    return dict(Image.open(BytesIO(content)).getexif().get_ifd(ExifTags.IFD.GPSInfo))


def build_video(
    *,
    size=(160, 96),
    duration_sec=1,
    container_format="mp4",
    codec="libx264",
    rotation=0,
    has_location=False,
    **options,
):
    """Return a video that has `size` once a player has turned it `rotation` degrees counterclockwise."""
    frame_rate = 10
    image = draw_scene(size).rotate(-rotation, expand=True)
    buffer = BytesIO()
    with av.open(buffer, "w", format=container_format, container_options=options) as container:
        if has_location:
            container.metadata["location"] = VIDEO_LOCATION
        stream = container.add_stream(codec, frame_rate, width=image.width, height=image.height)
        if rotation:
            stream.set_display_rotation(rotation)
        for _ in range(duration_sec * frame_rate):
            container.mux(stream.encode(av.VideoFrame.from_image(image)))
        container.mux(stream.encode())
    return buffer.getvalue()


def read_video_location(content):
    with av.open(BytesIO(content), "r") as container:
        return {key: value for key, value in container.metadata.items() if "location" in key.lower()}


def build_voice_clip(*, duration_sec=2):
    """Return an M4A clip: a tone for one second, then silence."""
    sample_rate = 8000
    tone = b"".join(struct.pack("<h", round(12000 * math.sin(index / 4))) for index in range(sample_rate))
    frame = av.AudioFrame("s16", "mono", sample_rate * duration_sec)
    frame.sample_rate = sample_rate
    frame.planes[0].update(tone.ljust(frame.planes[0].buffer_size, b"\0"))
    buffer = BytesIO()
    with av.open(buffer, "w", format="ipod") as container:
        stream = container.add_stream("aac", sample_rate, layout="mono")
        container.mux(stream.encode(frame))
        container.mux(stream.encode())
    return buffer.getvalue()


def build_pdf(*, page_count=1):
    pages = [draw_scene((210, 297)) for _ in range(page_count)]
    return encode_image(pages[0], "PDF", save_all=True, append_images=pages[1:])


def build_spreadsheet():
    buffer = BytesIO()
    with xlsxwriter.Workbook(buffer, {"in_memory": True}) as workbook:
        workbook.add_worksheet().write_string(0, 0, "Budget")
    return buffer.getvalue()
