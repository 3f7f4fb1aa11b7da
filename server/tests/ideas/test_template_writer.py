import pytest
from hypothesis import given, settings, strategies

from dev.writer.offerings import extract_offerings
from dev.writer.template_writer import TemplateWriter
from dev.writer.vocabulary import build_vocabulary
from takelark.integrations.publishers.interface import Platform
from takelark.integrations.writing.interface import BrandProfile, RewriteGoal, count_words

DESCRIPTIONS = [
    "Neighbourhood bakery. We bake sourdough and cinnamon buns every morning.",
    "Family-run plumber in Bristol. Boiler repairs and leak detection.",
    "We make invoicing software that helps freelancers get paid.",
    "Hair salon",
    "Handmade candles",
    "Coffee shop",
    "Pizza restaurant",
    "Electrician",
    "Gym",
    "",
]

writer = TemplateWriter()


def build_brand(description):
    return BrandProfile(name="Hart & Co.", description=description, audience="Locals", tone="Warm")


def list_all_ideas(brand, topic):
    ideas = []
    while batch := writer.write_ideas(brand, topic, [idea.title for idea in ideas]):
        ideas += batch
    return ideas


@pytest.mark.parametrize(
    ("description", "expected"),
    [
        (DESCRIPTIONS[0], ["sourdough", "cinnamon buns"]),
        (DESCRIPTIONS[1], ["boiler repairs", "leak detection"]),
        (DESCRIPTIONS[2], ["invoicing software"]),
        ("We fix leaks and service boilers. Call today!", ["fixing leaks", "servicing boilers"]),
        ("We rent out goats to clear brambles.", ["renting goats"]),
        ("We repair and restore antique clocks", ["restoring antique clocks"]),
        ("Wedding photographer based in Leeds", ["wedding photography"]),
        ("The best pizza in town!", ["pizza"]),
        ("We are a family bakery", []),
    ],
)
def test_offerings_come_from_the_description(description, expected):
    assert extract_offerings(description) == expected


def test_earliest_keyword_selects_the_sector():
    vocabulary = build_vocabulary(build_brand("Ordering software for bakeries"))

    assert vocabulary.values["field"] == "business software"


@pytest.mark.parametrize("topic", ["", "Our spring launch"])
@pytest.mark.parametrize("description", DESCRIPTIONS)
def test_every_script_lasts_about_30_to_45_seconds(description, topic):
    brand = build_brand(description)

    for idea in list_all_ideas(brand, topic):
        draft = writer.write_script(brand, idea.title, idea.summary, pace_wpm=140)
        duration_seconds = count_words([line.text for line in draft.lines]) / 140 * 60
        assert 28 <= duration_seconds <= 45, idea.title


def test_first_batch_has_five_different_formats():
    ideas = writer.write_ideas(build_brand(DESCRIPTIONS[0]), "", [])

    assert len({idea.category for idea in ideas}) == 5


def test_first_idea_is_specific_to_the_field_of_work():
    [idea, *_] = writer.write_ideas(build_brand(DESCRIPTIONS[1]), "", [])

    assert idea.title == "Could you turn your water off in the dark?"


def test_shorter_script_keeps_each_numbered_tip():
    brand = build_brand(DESCRIPTIONS[0])
    draft = writer.write_script(brand, "Sourdough: three things to know first", "", 140)

    lines = writer.rewrite_script(brand, [line.text for line in draft.lines], RewriteGoal.SHORTER)

    assert [line.text.split()[0] for line in lines[1:-1]] == ["One.", "Two.", "And"]


def test_own_points_become_script_lines():
    brand = build_brand(DESCRIPTIONS[0])

    draft = writer.write_script(brand, "Why we close on Mondays", "the starter needs a rest", 140)

    assert [line.text for line in draft.lines[:2]] == [
        "Ever wondered why we close on Mondays?",
        "The starter needs a rest.",
    ]


@settings(derandomize=True, deadline=None, max_examples=60)
@given(strategies.text("aB {}|.\n🍞é-", min_size=1, max_size=60).filter(str.strip))
def test_any_brand_text_gives_drafts(text):
    brand = BrandProfile(name=text, description=text, audience=text, tone=text)

    [idea, *_] = writer.write_ideas(brand, text, [])

    assert writer.write_script(brand, idea.title, idea.summary, 140).lines
    assert writer.write_script(brand, text, text, 140).lines
    assert all(writer.write_captions(brand, text, text, list(Platform)).values())
