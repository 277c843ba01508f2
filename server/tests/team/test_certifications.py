from io import BytesIO

import pytest
from PIL import ExifTags, Image

from deskbell.gateways.registry import get_gateways
from deskbell.team.photos import MAX_PHOTO_BYTES
from tests.team.factories import build_certification_form, create_certification, encode_image
from tests.team.queries import list_items, list_values


def upload_photo(client, photo):
    return client.post("/certifications", data=build_certification_form(photo))


def fetch_stored_photo(client, photo):
    return client.get(upload_photo(client, photo).json["fileUrl"]).data


@pytest.mark.parametrize(
    ("expires_on", "expected_status"),
    [
        ("2027-01-12", "expired"),
        ("2027-01-13", "expiring"),
        ("2027-02-12", "expiring"),
        ("2027-02-13", "valid"),
    ],
)
def test_status_warns_within_thirty_days(tutor_client, expires_on, expected_status):
    form = build_certification_form(expiresOn=expires_on)

    assert tutor_client.post("/certifications", data=form).json["status"] == expected_status


def test_only_an_admin_sees_the_certifications_of_others(tutor, admin_client, desk_client):
    create_certification(tutor)

    assert list_values(admin_client, "/certifications", "staffName") == ["Marcus Bell"]
    assert list_items(desk_client, "/certifications") == []


def test_photo_is_stored_without_metadata(tutor_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"

    content = fetch_stored_photo(tutor_client, encode_image(exif=exif, comment="private"))

    assert b"private" not in content


def test_photo_is_rotated_upright(tutor_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    content = fetch_stored_photo(tutor_client, encode_image((40, 20), exif=exif))

    assert Image.open(BytesIO(content)).size == (20, 40)


def test_large_png_is_stored_as_a_smaller_jpeg(tutor_client):
    content = fetch_stored_photo(tutor_client, encode_image((4000, 100), "PNG", "RGBA"))

    image = Image.open(BytesIO(content))
    assert (image.format, image.size) == ("JPEG", (2000, 50))


@pytest.mark.parametrize(
    "content", [b"", b"%PDF-1.7", encode_image()[:-20]], ids=["empty", "pdf", "truncated"]
)
def test_file_that_is_no_image_is_rejected(tutor_client, content):
    assert upload_photo(tutor_client, content).json["code"] == "invalid_photo"


def test_photo_over_the_byte_limit_is_rejected(tutor_client):
    response = upload_photo(tutor_client, bytes(MAX_PHOTO_BYTES + 1))

    assert response.json["code"] == "photo_too_large"


def test_photo_over_the_pixel_limit_is_rejected(tutor_client):
    response = upload_photo(tutor_client, encode_image((6000, 6000), "PNG", "1"))

    assert response.json["code"] == "photo_too_large"


@pytest.mark.parametrize("photo", [None, b"invalid"])
def test_update_without_a_valid_photo_keeps_the_stored_one(tutor, tutor_client, photo):
    certification = create_certification(tutor)
    photo_path = f"/certification-photos/{certification.file_id}"

    tutor_client.put(f"/certifications/{certification.id}", data=build_certification_form(photo))

    assert tutor_client.get(photo_path).status_code == 200


def test_update_can_remove_the_photo(tutor, tutor_client):
    form = build_certification_form(removesPhoto="true")

    response = tutor_client.put(f"/certifications/{create_certification(tutor).id}", data=form)

    assert response.json["fileUrl"] is None


def test_deletion_removes_the_stored_file(tutor, tutor_client):
    certification = create_certification(tutor)
    file_id = certification.file_id

    tutor_client.delete(f"/certifications/{certification.id}")

    with pytest.raises(FileNotFoundError):
        get_gateways().file_storage.read_file(file_id)
