import mmap
import threading
from contextlib import nullcontext
from datetime import UTC, datetime
from pathlib import Path

import pillow_heif
import structlog
from PIL import ExifTags, Image, ImageOps

from crewday.files.media.previews import create_previews
from crewday.files.media.results import ProcessedMedia, StrippedCopy

logger = structlog.get_logger()

DECODED_FORMATS = ("JPEG", "PNG", "HEIF", "AVIF", "WEBP", "GIF", "TIFF", "BMP")
PHOTO_FORMATS = ("JPEG", "MPO", "HEIF")
MAX_PHOTO_PIXELS = 250_000_000
MAX_OTHER_PIXELS = 100_000_000
LARGE_IMAGE_PIXELS = 50_000_000
MAX_ROTATED_PHOTO_PIXELS = 8_000_000
COPY_QUALITY = 92
# The EXIF orientations that exchange width and height.
TRANSPOSED_ORIENTATIONS = (5, 6, 7, 8)

LOCATION_MARKERS = (
    b"\x88\x25\x00\x04\x00\x00\x00\x01",  # EXIF GPS directory, big-endian
    b"\x25\x88\x04\x00\x01\x00\x00\x00",  # EXIF GPS directory, little-endian
    b"GPSLatitude",  # XMP
    b"XML:com.adobe.xmp\x00\x01",  # compressed XMP in PNG
    b"Raw profile type",  # compressed EXIF in PNG
    b"ftypmp4",  # video appended to a motion photo
    b"ftypisom",
)

# Pillow's decoders signal malformed input with any of these.
DECODE_ERRORS = (
    OSError,
    ValueError,
    SyntaxError,
    EOFError,
    RuntimeError,
    LookupError,
    TypeError,
    Image.DecompressionBombError,
)

pillow_heif.register_heif_opener()
Image.MAX_IMAGE_PIXELS = MAX_PHOTO_PIXELS
# glibc returns a freed block above 32 MB to the system. Blocks of Pillow's default size stay with each thread.
Image.core.set_block_size(64 * 1024 * 1024)  # type: ignore[attr-defined]

# A decoded image takes 4 bytes per pixel, so a process holds one large image at a time.
_large_image_lock = threading.Lock()


def process_image(source: Path, *, mime: str, copy_path: Path) -> ProcessedMedia:
    try:
        image = Image.open(source, formats=DECODED_FORMATS)
    except DECODE_ERRORS as error:
        return _describe_undecoded_image(source, mime=mime, cause=repr(error))

    with image:
        pixel_count = image.width * image.height
        if pixel_count > (MAX_PHOTO_PIXELS if image.format in PHOTO_FORMATS else MAX_OTHER_PIXELS):
            return _describe_undecoded_image(source, mime=mime, cause=f"pixel_count={pixel_count}")
        is_large = pixel_count > LARGE_IMAGE_PIXELS

        with _large_image_lock if is_large else nullcontext():
            try:
                is_rewritable = _is_rewritable(image)
                image.load()
                captured_at = _read_capture_time(image)
                _reduce_exif_to_orientation(image)
                # Rotating needs a second buffer, so the copy of a large image keeps the orientation tag instead.
                if pixel_count <= (MAX_ROTATED_PHOTO_PIXELS if image.format in PHOTO_FORMATS else LARGE_IMAGE_PIXELS):
                    ImageOps.exif_transpose(image, in_place=True)
                previews = create_previews(image)
            except DECODE_ERRORS as error:
                return _describe_undecoded_image(source, mime=mime, cause=repr(error))

            is_transposed = image.getexif().get(ExifTags.Base.Orientation) in TRANSPOSED_ORIENTATIONS
            return ProcessedMedia(
                mime=mime,
                width=image.height if is_transposed else image.width,
                height=image.width if is_transposed else image.height,
                captured_at=captured_at,
                previews=previews,
                stripped_copy=_write_stripped_copy(image, copy_path) if is_rewritable else None,
                has_unremovable_location=not is_rewritable and _has_location_marker(source),
            )


def _describe_undecoded_image(source: Path, *, mime: str, cause: str) -> ProcessedMedia:
    logger.info("image_not_decoded", mime=mime, cause=cause)
    return ProcessedMedia(mime=mime, has_unremovable_location=_has_location_marker(source))


def _is_rewritable(image: Image.Image) -> bool:
    """Return False if saving the first frame would lose content: an animation, or the pages or raw data of a TIFF."""
    if image.format in PHOTO_FORMATS:
        return True
    return image.format in ("PNG", "WEBP", "AVIF") and not getattr(image, "is_animated", False)


def _reduce_exif_to_orientation(image: Image.Image) -> None:
    """Delete every other tag. This also keeps `exif_transpose` from failing on a malformed one."""
    exif = image.getexif()
    for tag in set(exif) - {ExifTags.Base.Orientation}:
        del exif[tag]
    image.info["exif"] = exif.tobytes()


def _has_location_marker(source: Path) -> bool:
    with source.open("rb") as file, mmap.mmap(file.fileno(), 0, access=mmap.ACCESS_READ) as content:
        return any(content.find(marker) != -1 for marker in LOCATION_MARKERS)


def _write_stripped_copy(image: Image.Image, copy_path: Path) -> StrippedCopy:
    """Encode the pixels again, which also drops the images and video that phones append to a photo."""
    options = {"exif": image.getexif() or b"", "icc_profile": image.info.get("icc_profile")}

    if image.format == "PNG" or image.has_transparency_data:
        image.save(copy_path, "PNG", compress_level=1, **options)
        return StrippedCopy(path=copy_path, mime="image/png")
    image.save(copy_path, "JPEG", quality=COPY_QUALITY, comment=b"", **options)
    return StrippedCopy(path=copy_path, mime="image/jpeg")


def _read_capture_time(image: Image.Image) -> datetime | None:
    """Return None unless the camera also recorded its UTC offset, without which the time is not an instant."""
    tags = image.getexif().get_ifd(ExifTags.IFD.Exif)
    text = f"{tags.get(ExifTags.Base.DateTimeOriginal)}{tags.get(ExifTags.Base.OffsetTimeOriginal)}"
    try:
        return datetime.strptime(text, "%Y:%m:%d %H:%M:%S%z").astimezone(UTC)
    except (ValueError, OverflowError):
        return None
