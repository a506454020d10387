"""Video and audio."""

import errno
from datetime import UTC, datetime
from pathlib import Path

import av
import structlog
from av.container import InputContainer
from av.stream import Disposition

from crewday.files.media.previews import create_previews
from crewday.files.media.results import ProcessedMedia, StrippedCopy

logger = structlog.get_logger()

# FFmpeg also reads playlists, which would let an upload make the server open other files and URLs.
ALLOWED_DEMUXERS = "mov,matroska,avi,asf,flv,mpeg,mpegts,mp3,wav,aac,flac,ogg,amr,aiff"
MUXERS = {"video/quicktime": "mov", "video/webm": "webm", "video/x-matroska": "matroska"}
MAX_FRAME_PIXELS = 50_000_000
# Voice messages are shorter than this; decoding a longer recording would only delay its upload.
MAX_WAVEFORM_DURATION_SEC = 330
WAVEFORM_BAR_COUNT = 48
WAVEFORM_SAMPLE_RATE = 4000


def process_recording(source: Path, *, mime: str, copy_path: Path) -> ProcessedMedia:
    try:
        with _open_container(source) as container:
            if video_stream := _find_video_stream(container):
                return _process_video(source, container, video_stream, mime=mime, copy_path=copy_path)
            return _process_audio(source, container, mime=mime)
    except (av.FFmpegError, ValueError) as error:
        if isinstance(error, av.FFmpegError) and error.errno == errno.ENOSPC:
            raise
        logger.info("recording_not_decoded", mime=mime, cause=repr(error))
        # A video can record its location in any track, so only a complete copy is known to be free of it.
        return ProcessedMedia(mime=mime, has_unremovable_location=mime.startswith("video/"))


def _open_container(source: Path) -> InputContainer:
    return av.open(
        source,
        "r",
        container_options={"format_whitelist": ALLOWED_DEMUXERS},
        options={"max_pixels": str(MAX_FRAME_PIXELS)},
    )


def _find_video_stream(container: InputContainer) -> av.VideoStream | None:
    """Return the first video stream that is not the cover art of an audio file."""
    streams = (stream for stream in container.streams.video if Disposition.attached_pic not in stream.disposition)
    return next(streams, None)


def _process_video(
    source: Path, container: InputContainer, stream: av.VideoStream, *, mime: str, copy_path: Path
) -> ProcessedMedia:
    frame = next(container.decode(stream), None)
    if frame is None:
        raise ValueError("The video stream has no frame")
    poster = frame.to_image().rotate(frame.rotation, expand=True)
    return ProcessedMedia(
        mime=mime,
        width=poster.width,
        height=poster.height,
        duration_sec=_measure_duration(source),
        captured_at=_read_capture_time(container),
        previews=create_previews(poster),
        stripped_copy=_write_stripped_copy(source, video_index=stream.index, mime=mime, copy_path=copy_path),
    )


def _process_audio(source: Path, container: InputContainer, *, mime: str) -> ProcessedMedia:
    if not container.streams.audio:
        raise ValueError("The container has no video or audio stream")
    duration_sec = _measure_duration(source)
    return ProcessedMedia(
        # MP4 and WebM have the same signature with and without video.
        mime=mime.replace("video/", "audio/"),
        duration_sec=duration_sec,
        waveform=_compute_waveform(container) if duration_sec <= MAX_WAVEFORM_DURATION_SEC else None,
    )


def _measure_duration(source: Path) -> float:
    with _open_container(source) as container:
        if container.duration is not None:
            return container.duration / av.time_base
        # A WebM file that was written as a live stream has no duration in its header.
        end_times = (
            float((packet.pts + (packet.duration or 0)) * packet.time_base)
            for packet in container.demux()
            if packet.pts is not None
        )
        return max(end_times, default=0.0)


def _read_capture_time(container: InputContainer) -> datetime | None:
    # On an iPhone, `creation_time` is the time of the export.
    text = container.metadata.get("com.apple.quicktime.creationdate") or container.metadata.get("creation_time", "")
    try:
        return datetime.fromisoformat(text).astimezone(UTC)
    except (ValueError, OverflowError):
        return None


def _write_stripped_copy(source: Path, *, video_index: int, mime: str, copy_path: Path) -> StrippedCopy:
    """Copy the packets of the picture and the first sound track, without tags or data tracks. This is lossless."""
    with _open_container(source) as container:
        demuxer = container.format.name
        muxer = MUXERS.get(mime, "mp4" if "mp4" in demuxer else demuxer)
        # faststart puts the index first, so that playback starts before the download ends.
        options = {"movflags": "+faststart"} if muxer in ("mp4", "mov") else {}
        with av.open(copy_path, "w", format=muxer, container_options=options) as output:
            input_streams = (container.streams[video_index], *container.streams.audio[:1])
            output_streams = {stream.index: output.add_stream_from_template(stream) for stream in input_streams}
            codec_context = output.streams.video[0].cctx
            if muxer in ("mp4", "mov") and codec_context.codec.canonical_name == "hevc":
                # iOS does not play FFmpeg's default tag, `hev1`.
                codec_context.codec_tag = "hvc1"
            for packet in container.demux(input_streams):
                if packet.size > 0:
                    packet.stream = output_streams[packet.stream_index]
                    output.mux(packet)
    return StrippedCopy(path=copy_path, mime=mime)


def _compute_waveform(container: InputContainer) -> list[int]:
    """Return WAVEFORM_BAR_COUNT peak levels from 0 to 100, relative to the loudest."""
    resampler = av.AudioResampler(format="s16", layout="mono", rate=WAVEFORM_SAMPLE_RATE)
    peaks = [
        max(memoryview(frame.planes[0]).cast("h")[: frame.samples])
        for decoded_frame in container.decode(audio=0)
        for frame in resampler.resample(decoded_frame)
    ]
    bar_peaks = []
    for index in range(WAVEFORM_BAR_COUNT):
        start = index * len(peaks) // WAVEFORM_BAR_COUNT
        end = max(start + 1, (index + 1) * len(peaks) // WAVEFORM_BAR_COUNT)
        bar_peaks.append(max([0, *peaks[start:end]]))
    loudest_peak = max(bar_peaks) or 1
    return [round(100 * peak / loudest_peak) for peak in bar_peaks]
