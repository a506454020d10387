import pytest

from crewday.core.rich_text import build_preview, extract_plain_text, remove_blank_sections, sanitize_html


@pytest.mark.parametrize(
    ("source", "expected"),
    [
        ("<p>a<script>alert(1)</script></p>", "<p>a</p>"),
        ('<p onclick="alert(1)" style="color:red">a</p>', "<p>a</p>"),
        ('<img src="https://example.com/pixel.png">', ""),
        ('<a href="javascript:alert(1)">a</a>', '<a rel="noopener noreferrer">a</a>'),
    ],
)
def test_active_content_is_removed(source, expected):
    assert sanitize_html(source) == expected


def test_checklist_keeps_its_state():
    item = '<li data-checked="true" data-type="taskItem">'
    source = f'<ul data-type="taskList">{item}<label><input type="checkbox"></label><div><p>a</p></div></li></ul>'

    assert sanitize_html(source) == f'<ul data-type="taskList">{item}<p>a</p></li></ul>'


def test_plain_text_has_one_line_per_block():
    source = "<h3>Done</h3><ul><li><p>R&amp;D <strong>bud</strong>get</p></li><li><p>a &lt; b<br>c</p></li></ul>"

    assert extract_plain_text(source) == "Done\nR&D budget\na < b\nc"


def test_long_preview_ends_with_an_ellipsis():
    assert build_preview("a" * 200) == "a" * 159 + "…"


def test_long_document_with_omitted_end_tags_is_not_refused_as_nested():
    assert sanitize_html("<ul><li><p><b>Item</b><br></ul>" * 200).count("<ul>") == 200


@pytest.mark.parametrize("content_html", ["<p></p>", "<p> &nbsp;</p>", "<ul><li><p></p></li></ul>"])
def test_blank_section_is_removed(content_html):
    filled_html = "<h3>Done</h3><p>Counted</p>"

    assert remove_blank_sections(f"<h3>Blockers</h3>{content_html}{filled_html}") == filled_html


@pytest.mark.parametrize(
    "source",
    [
        pytest.param("<h2>Dock 3</h2><h3>Done</h3><p>Counted</p>", id="heading_above_heading"),
        pytest.param("<p>See</p><blockquote><h3>Closed</h3></blockquote>", id="quoted_heading"),
        pytest.param("<h3>Done</h3><p></p>", id="only_blank_sections"),
    ],
)
def test_heading_that_readers_see_is_kept(source):
    assert remove_blank_sections(source) == source
