import pytest

from tests.helpers import read_error, read_field_errors, read_json


async def update_profile(client, **changes):
    read_json(await client.patch("/profile", json=changes))
    return read_json(await client.get("/profile"))


async def merge_guest_preferences(client, topics=(), home_zip=None):
    read_json(await client.post("/profile/guest-preferences", json={"topics": topics, "home_zip": home_zip}))
    return read_json(await client.get("/profile"))


async def test_name_and_zip_are_accepted_as_typed(rider):
    profile = await update_profile(rider, name="  Demo   Rider ", home_zip=" 28801-1234 ")

    assert (profile["name"], profile["home_zip"]) == ("Demo Rider", "28801")


async def test_omitted_fields_keep_their_values(rider):
    await update_profile(rider, name="Demo Rider", home_zip="28801")

    profile = await update_profile(rider, topics=["diy"])

    assert (profile["name"], profile["home_zip"], profile["topics"]) == ("Demo Rider", "28801", ["diy"])


async def test_null_clears_the_home_zip(rider):
    await update_profile(rider, home_zip="28801")

    assert (await update_profile(rider, home_zip=None))["home_zip"] is None


async def test_duplicate_topics_are_stored_once(rider):
    assert (await update_profile(rider, topics=["gear", "diy", "gear"]))["topics"] == ["diy", "gear"]


async def test_role_and_email_cannot_be_changed(rider):
    profile = await update_profile(rider, role="staff", email="other@example.com")

    assert (profile["role"], profile["email"]) == ("user", "rider@example.com")


@pytest.mark.parametrize(
    ("changes", "expected_field"),
    [
        ({"name": "x" * 101}, "name"),
        ({"name": None}, "name"),
        ({"home_zip": "288"}, "home_zip"),
        ({"topics": ["cars"]}, "topics.0"),
    ],
)
async def test_invalid_value_names_its_field(rider, changes, expected_field):
    assert list(read_field_errors(await rider.patch("/profile", json=changes))) == [expected_field]


async def test_guest_cannot_update_a_profile(guest):
    assert read_error(await guest.patch("/profile", json={"name": "Demo Rider"})) == (401, "unauthorized")


async def test_guest_topics_are_added_to_the_profile(rider):
    await update_profile(rider, topics=["diy", "gear"])

    assert (await merge_guest_preferences(rider, topics=["gear", "sport"]))["topics"] == ["diy", "sport", "gear"]


async def test_guest_zip_fills_an_empty_home_zip(rider):
    assert (await merge_guest_preferences(rider, home_zip="78701"))["home_zip"] == "78701"


async def test_guest_zip_does_not_replace_the_home_zip(rider):
    await update_profile(rider, home_zip="28801")

    assert (await merge_guest_preferences(rider, home_zip="78701"))["home_zip"] == "28801"
