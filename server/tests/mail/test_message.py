import email
import email.policy

import pytest
from hypothesis import example, given, strategies
from hypothesis import settings as hypothesis_settings

from fieldtally.mail.message import Attachment, Mailbox, serialize_mail
from tests.mail.factories import build_mail
from tests.support.smtp import get_html, get_text

HEADER_NAMES = [
    "From",
    "To",
    "Reply-To",
    "Subject",
    "Date",
    "Message-ID",
    "MIME-Version",
    "Content-Type",
]
HEADER_FRAGMENTS = [*'"\\,;:<>@()é北 .\n\r\x0b\u2028', "=?utf-8?q?=0A?=", "x@y.example", "a" * 30]


def parse_mail(settings, mail):
    return email.message_from_bytes(serialize_mail(settings, mail), policy=email.policy.default)


def test_markup_in_a_name_is_escaped_in_html(settings):
    message = parse_mail(settings, build_mail(name="<b>Nina</b>"))

    assert "Hi &lt;b&gt;Nina&lt;/b&gt;," in get_html(message)


def test_markup_in_a_name_is_literal_in_plain_text(settings):
    message = parse_mail(settings, build_mail(name="<b>Nina</b>"))

    assert "Hi <b>Nina</b>," in get_text(message)


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("<b>Nina</b>", "<b>Nina</b>"),
        ("Nina\r\nBcc: x@y.example", "Nina Bcc: x@y.example"),
        ("Łąka, 北京", "Łąka, 北京"),
    ],
)
def test_name_stays_text_in_a_header(settings, name, expected_name):
    [address] = parse_mail(settings, build_mail(name=name))["To"].addresses

    assert address.display_name == expected_name


@hypothesis_settings(derandomize=True, deadline=None, max_examples=200)
@given(strategies.lists(strategies.sampled_from(HEADER_FRAGMENTS), max_size=30).map("".join))
@example("Northwind Trading and Distribution Company of the Northern Territories, x@y.example, Ltd")
def test_no_text_adds_a_header_or_an_address(settings, text):
    reply_to = Mailbox("sam@team.example", text)
    mail = build_mail(name=text, subject=text, sender_name=text, reply_to=reply_to)

    message = parse_mail(settings, mail)

    assert message.keys() == HEADER_NAMES
    assert [
        address.addr_spec for name in HEADER_NAMES[:3] for address in message[name].addresses
    ] == [
        "no-reply@fieldtally.example",
        "nina@customer.example",
        "sam@team.example",
    ]


def test_internationalized_domain_is_sent_as_ascii(settings):
    [address] = parse_mail(settings, build_mail("nina@münchen.example"))["To"].addresses

    assert address.domain == "xn--mnchen-3ya.example"


def test_attachment_keeps_its_name_and_content(settings):
    mail = build_mail(attachments=[Attachment("価格表.pdf", "application/pdf", b"%PDF\x00\xff")])

    [attachment] = parse_mail(settings, mail).iter_attachments()

    assert (attachment.get_filename(), attachment.get_content()) == ("価格表.pdf", b"%PDF\x00\xff")


def test_attachments_of_several_lines_keep_their_own_content(settings):
    contents = [bytes(range(256)) * 10, b"", b"a,b\r\n" * 100]
    attachments = [Attachment("data.pdf", "application/pdf", content) for content in contents]

    message = parse_mail(settings, build_mail(attachments=attachments))

    assert [part.get_content() for part in message.iter_attachments()] == contents
