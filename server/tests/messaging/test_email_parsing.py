import pytest

from pinard.messaging.email.html_text import convert_html_to_text
from pinard.messaging.email.parsing import UnreadableEmailError, parse_email
from tests.messaging.emails import build_email

APPLE_MAIL_WITH_PHOTO = b"""\
From: ada@example.com
Content-Type: multipart/alternative; boundary=outer

--outer
Content-Type: text/plain

Before After
--outer
Content-Type: multipart/mixed; boundary=inner

--inner
Content-Type: text/html

<p>Before</p>
--inner
Content-Type: image/jpeg
Content-Disposition: inline; filename=rash.jpg
Content-Transfer-Encoding: base64

/9j/
--inner
Content-Type: text/html

<p>After</p>
--inner--
--outer--
"""


@pytest.mark.parametrize(
    ("html", "expected"),
    [
        ("<p>One</p><p>Two &amp;\n three</p>", "One\n\nTwo & three"),
        ("<div>One</div><div><br></div><div>Two<br>Three</div>", "One\n\nTwo\nThree"),
        ("<title>T</title><style>p{}</style><script>alert(1)</script>Text", "Text"),
        ('<a href="https://example.com/a">results</a>', "results (https://example.com/a)"),
        ('<a href="https://example.com/">https://example.com</a>', "https://example.com"),
        ("<ul><li>Iron</li><li>Folate</li></ul>", "• Iron\n• Folate"),
        ("<table><tr><td>Hb</td><td>11</td></tr><tr><td>A</td></tr></table>", "Hb 11\nA"),
        ("10<sup>3</sup> <s>20 mg</s>", "10^3 [struck out: 20 mg]"),
        ("BP < 140 <img src='https://example.com/pixel'>", "BP < 140"),
    ],
)
def test_converts_html_to_text(html, expected):
    assert convert_html_to_text(html) == expected


def test_reads_an_html_only_email_as_text():
    message = build_email()
    message.set_content("<b>Due</b> in May", subtype="html")

    assert parse_email(bytes(message)).body == "Due in May"


@pytest.mark.parametrize(
    ("charset", "encoding"),
    [("utf-8", "base64"), ("iso-8859-1", "quoted-printable"), ("windows-1252", "8bit")],
)
def test_decodes_the_declared_charset(charset, encoding):
    message = build_email(Subject="Grüße")
    message.set_content("37 °C, señora", charset=charset, cte=encoding)

    email = parse_email(bytes(message))

    assert (email.subject, email.body) == ("Grüße", "37 °C, señora")


def test_keeps_the_text_after_an_attachment():
    message = build_email(body="Before")
    message.add_attachment(b"data", maintype="image", subtype="jpeg", filename="a.jpg")
    message.add_attachment("After", disposition="inline")

    assert parse_email(bytes(message)).body == "Before\n\nAfter"


def test_finds_an_attachment_inside_the_html_alternative():
    email = parse_email(APPLE_MAIL_WITH_PHOTO)

    assert (email.body, [item.name for item in email.attachments]) == ("Before After", ["rash.jpg"])


def test_keeps_a_forwarded_email_as_an_attachment():
    message = build_email()
    message.add_attachment(build_email(body="From the hospital"))

    [attachment] = parse_email(bytes(message)).attachments

    assert parse_email(attachment.content).body == "From the hospital"


def test_attachment_name_holds_no_path():
    message = build_email()
    message.add_attachment(
        b"x", maintype="application", subtype="octet-stream", filename="../a.pdf"
    )

    [attachment] = parse_email(bytes(message)).attachments

    assert (attachment.name, attachment.content_type) == ("_a.pdf", "application/pdf")


@pytest.mark.parametrize(
    ("content", "expected_cause"),
    [
        (b"", "unreadableEmail"),
        (b"\x89PNG\r\n\x1a\n", "unreadableEmail"),
        (
            b"From: a@example.com\nContent-Type: multipart/mixed; boundary=b\n\nText",
            "unreadableEmail",
        ),
        (b"From: a@example.com\nContent-Transfer-Encoding: base64\n\nAAAAA", "unreadableEmail"),
        (b"From: a@example.com\nContent-Type: application/pkcs7-mime\n\nAAAA", "encryptedEmail"),
    ],
)
def test_names_the_cause_of_an_unreadable_email(content, expected_cause):
    with pytest.raises(UnreadableEmailError) as error:
        parse_email(content)

    assert error.value.cause == expected_cause
