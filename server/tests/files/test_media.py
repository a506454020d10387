from datetime import UTC, datetime
from io import BytesIO
from random import Random

import av
import pytest
from PIL import Image, ImageOps

from crewday.files.media import images
from crewday.files.media.processing import process_media
from tests.support.media import (
    build_pdf,
    build_photo,
    build_spreadsheet,
    build_video,
    build_voice_clip,
    draw_scene,
    encode_image,
    is_scene_upright,
    read_photo_location,
    read_video_location,
)

XLSX_MIME = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"


@pytest.fixture
def process_content(tmp_path):
    def process(content, name="upload"):
        source = tmp_path / "source"
        source.write_bytes(content)
        return process_media(source, name=name, copy_path=tmp_path / "copy")

    return process


@pytest.mark.parametrize(
    ("build_content", "name", "expected_mime"),
    [
        (build_photo, "photo.pdf", "image/jpeg"),
        (lambda: build_photo(image_format="HEIF"), "photo.jpeg", "image/heic"),
        (lambda: build_video(container_format="mov"), "video.txt", "video/quicktime"),
        (lambda: build_video(brand="XAVC"), "camera", "video/mp4"),
        (build_voice_clip, "voice.mp4", "audio/mp4"),
        (build_pdf, "plan.jpg", "application/pdf"),
        (build_spreadsheet, "budget.xlsx", XLSX_MIME),
        (build_spreadsheet, "minutes.hwpx", "application/octet-stream"),
        (lambda: b"not a photo", "photo.jpg", "text/plain"),
        (lambda: b"BM,count\n1,2", "stock.csv", "text/csv"),
        (lambda: b"The free bays are 7 and 9", "note.txt", "text/plain"),
        (lambda: b"", "empty.txt", "text/plain"),
    ],
)
def test_type_comes_from_content(process_content, build_content, name, expected_mime):
    assert process_content(build_content(), name).mime == expected_mime


@pytest.mark.parametrize("orientation", range(1, 9))
def test_photo_is_upright_for_every_exif_orientation(process_content, orientation):
    media = process_content(build_photo(size=(1024, 512), orientation=orientation))

    assert (media.width, media.height) == (1024, 512)
    assert Image.open(BytesIO(media.previews.thumbnail)).size == (512, 256)
    assert is_scene_upright(media.previews.thumbnail)
    assert is_scene_upright(media.previews.display)
    assert is_scene_upright(media.stripped_copy.path.read_bytes())


def test_large_photo_is_upright_without_rotating_its_pixels(process_content, monkeypatch):
    monkeypatch.setattr(images, "MAX_ROTATED_PHOTO_PIXELS", 1000)

    media = process_content(build_photo(size=(600, 400), orientation=6))

    assert (media.width, media.height) == (600, 400)
    assert is_scene_upright(media.previews.thumbnail)
    assert ImageOps.exif_transpose(Image.open(media.stripped_copy.path)).size == (600, 400)


@pytest.mark.parametrize("rotation", [0, 90, 180, -90])
def test_video_poster_is_upright_for_every_rotation(process_content, rotation):
    media = process_content(build_video(size=(96, 160), rotation=rotation))

    assert (media.width, media.height) == (96, 160)
    assert is_scene_upright(media.previews.thumbnail)


def test_video_copy_keeps_rotation(process_content):
    media = process_content(build_video(rotation=-90))

    with av.open(media.stripped_copy.path, "r") as container:
        assert next(container.decode(video=0)).rotation == -90


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF", "AVIF", "WEBP"])
def test_photo_copy_has_no_location(process_content, image_format):
    content = build_photo(image_format=image_format, has_location=True)

    media = process_content(content)

    assert read_photo_location(content)
    assert not read_photo_location(media.stripped_copy.path.read_bytes())
    assert not read_photo_location(media.previews.display)


def test_large_photo_copy_has_no_location(process_content, monkeypatch):
    monkeypatch.setattr(images, "MAX_ROTATED_PHOTO_PIXELS", 1000)

    media = process_content(build_photo(orientation=6, has_location=True))

    assert not read_photo_location(media.stripped_copy.path.read_bytes())


def test_photo_with_malformed_exif_tag_has_a_preview(process_content):
    # The entry of GPSLatitudeRef, with its type changed from text to a 16-bit integer.
    valid_entry, malformed_entry = bytes.fromhex("0001 0002 00000002"), bytes.fromhex("0001 0003 00000002")
    content = build_photo(orientation=6, has_location=True).replace(valid_entry, malformed_entry)

    assert malformed_entry in content
    assert is_scene_upright(process_content(content).previews.thumbnail)


def test_photo_copy_drops_comment_xmp_and_appended_video(process_content):
    content = encode_image(draw_scene((60, 40)), "JPEG", comment=b"Seoul", xmp=b"Seoul") + b"Seoul"

    media = process_content(content)

    assert b"Seoul" not in media.stripped_copy.path.read_bytes() + media.previews.display


@pytest.mark.parametrize(("container_format", "codec"), [("mp4", "libx264"), ("mov", "libx264"), ("webm", "libvpx")])
def test_video_copy_has_no_location(process_content, container_format, codec):
    content = build_video(container_format=container_format, codec=codec, has_location=True)

    media = process_content(content)

    assert read_video_location(content)
    assert not read_video_location(media.stripped_copy.path.read_bytes())


def test_video_copy_has_its_index_before_its_data(process_content):
    content = process_content(build_video()).stripped_copy.path.read_bytes()

    assert content.index(b"moov") < content.index(b"mdat")


def test_hevc_copy_has_the_codec_tag_that_ios_plays(process_content):
    media = process_content(build_video(codec="libx265"))

    with av.open(media.stripped_copy.path, "r") as container:
        assert container.streams.video[0].cctx.codec_tag == "hvc1"


@pytest.mark.parametrize("has_location", [True, False])
def test_damaged_photo_is_flagged_only_if_it_has_a_location(process_content, has_location):
    media = process_content(build_photo(has_location=has_location)[:1500])

    assert media.previews is None
    assert media.has_unremovable_location is has_location


def test_damaged_video_is_flagged(process_content):
    media = process_content(build_video()[:900])

    assert media.previews is None
    assert media.has_unremovable_location


def test_png_above_100_megapixels_has_no_preview(process_content):
    media = process_content(encode_image(Image.new("1", (10_001, 10_000)), "PNG"))

    assert media.mime == "image/png"
    assert media.previews is None


def test_animation_is_not_reduced_to_its_first_frame(process_content):
    second_frame = Image.new("RGB", (60, 40))

    media = process_content(encode_image(draw_scene((60, 40)), "WEBP", save_all=True, append_images=[second_frame]))

    assert media.previews is not None
    assert media.stripped_copy is None


def test_transparent_pixels_are_white_in_previews(process_content):
    media = process_content(encode_image(Image.new("RGBA", (40, 40)), "PNG"))

    assert Image.open(BytesIO(media.previews.thumbnail)).getpixel((20, 20)) == (255, 255, 255)


def test_thumbnail_of_noise_is_at_most_40_kb(process_content):
    noise = Image.frombytes("RGB", (512, 512), Random(0).randbytes(512 * 512 * 3))

    assert len(process_content(encode_image(noise, "PNG")).previews.thumbnail) <= 40_000


def test_capture_time_applies_the_recorded_utc_offset(process_content):
    assert process_content(build_photo()).captured_at == datetime(2027, 1, 8, 0, 30, tzinfo=UTC)


def test_webm_without_duration_header_is_measured(process_content):
    content = build_video(duration_sec=3, container_format="webm", codec="libvpx", live="1")

    assert process_content(content).duration_sec == pytest.approx(3, abs=0.1)


def test_waveform_follows_loudness(process_content):
    waveform = process_content(build_voice_clip(duration_sec=2)).waveform

    assert len(waveform) == 48
    assert waveform[12] > 90
    assert waveform[40] == 0
