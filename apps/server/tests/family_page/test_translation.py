import re
from datetime import datetime

import pytest

from squadsheet.family_page.translation import TEXTS_BY_LANGUAGE, format_kickoff, negotiate_language

LANGUAGES = ["en", "es", "it", "fr", "de", "pt"]


def get_placeholders_by_key(language):
    return {
        key: re.findall(r"{.*?}", text) for key, text in TEXTS_BY_LANGUAGE[language].items() if text
    }


@pytest.mark.parametrize("language", sorted(TEXTS_BY_LANGUAGE.keys() - {"en"}))
def test_has_the_keys_and_placeholders_of_english(language):
    assert get_placeholders_by_key(language) == get_placeholders_by_key("en")


@pytest.mark.parametrize("language", LANGUAGES)
def test_renders_the_page_in_the_requested_language(client, poll_id, language):
    response = client.get(f"/p/{poll_id}", headers={"Accept-Language": language})

    assert f'<html lang="{language}">' in response.text
    assert response.headers["Content-Language"] == language


@pytest.mark.parametrize(
    ("accept_language", "expected"),
    [
        ("es-419,es;q=0.9,en;q=0.8", "es"),
        ("PT-br", "pt"),
        ("ca-ES, ca;q=0.9, es;q=0.8, en;q=0.7", "es"),
        ("en;q=0.5, de ; q=0.9", "de"),
        ("fr,it", "fr"),
        ("de;q=0", "en"),
        ("de;q=nan,it;q=0.1", "it"),
        ("ja", "en"),
        ("*", "en"),
        ("", "en"),
        ("../en;;,=", "en"),
    ],
)
def test_negotiates_the_language(accept_language, expected):
    assert negotiate_language(accept_language) == expected


@pytest.mark.parametrize(
    ("language", "expected"),
    [
        ("en", "Saturday 16 January, 15:30"),
        ("es", "Sábado 16 de enero, 15:30"),
        ("it", "Sabato 16 gennaio, ore 15:30"),
        ("fr", "Samedi 16 janvier, 15:30"),
        ("de", "Samstag, 16. Januar, 15:30 Uhr"),
        ("pt", "Sábado, 16 de janeiro, 15:30"),
    ],
)
def test_formats_the_kickoff_in_24_hour_form(language, expected):
    assert format_kickoff(datetime.fromisoformat("2027-01-16T15:30+01:00"), language) == expected
