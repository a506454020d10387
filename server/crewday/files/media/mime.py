from pathlib import Path, PurePosixPath

import pillow_heif
import puremagic

UNKNOWN_MIME = "application/octet-stream"
HEADER_SIZE = 8192
MAX_SIGNATURE_OFFSET = 8
# ZIP and OLE, the containers of XLSX, DOC, HWP and many other formats.
GENERIC_CONTAINER_SIGNATURES = (b"PK\x03\x04", b"\xd0\xcf\x11\xe0")


def detect_mime(source: Path, *, name: str) -> str:
    """Return the type of the bytes in `source`.

    The extension of `name` never makes a file a photo, video or recording. It only chooses among types that share a
    signature (ZIP, XLSX, DOCX) or have none (CSV).
    """
    with source.open("rb") as file:
        header = file.read(HEADER_SIZE)
    return _detect_media_mime(header) or _detect_document_mime(header, PurePosixPath(name).suffix.lower())


def _detect_media_mime(header: bytes) -> str | None:
    # Text can start with a short media signature: "BM" is a bitmap and "The free" a QuickTime movie.
    if _is_text(header):
        return None
    mimes = (match.mime_type for match in _match_signatures(header) if _is_media_mime(match.mime_type))
    if header[4:8] == b"ftyp":
        # HEIC, MP4 and MOV share one container. puremagic takes some HEIC for MP4 and lacks several camera brands.
        return pillow_heif.get_file_mimetype(header) or next(mimes, "video/mp4")
    return next(mimes, None)


def _detect_document_mime(header: bytes, extension: str) -> str:
    matches = [match for match in _match_signatures(header, extension) if not _is_media_mime(match.mime_type)]
    if header.startswith(GENERIC_CONTAINER_SIGNATURES):
        matches = [match for match in matches if match.extension == extension]
    if matches:
        return str(matches[0].mime_type)
    if _is_text(header):
        return "text/csv" if extension == ".csv" else "text/plain"
    return UNKNOWN_MIME


def _match_signatures(header: bytes, extension: str | None = None) -> list[puremagic.PureMagicWithConfidence]:
    """Return the typed signatures at the start of `header`, best first."""
    try:
        matches = puremagic.magic_string(header, filename=extension) if header else []
    except puremagic.PureError:
        return []
    return [match for match in matches if match.mime_type and 0 <= match.offset <= MAX_SIGNATURE_OFFSET]


def _is_text(header: bytes) -> bool:
    return b"\0" not in header


def _is_media_mime(mime: str) -> bool:
    return mime.startswith(("image/", "video/", "audio/"))
