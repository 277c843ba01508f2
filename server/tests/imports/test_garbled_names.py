import pytest

from tests.imports.factories import ANA_ROW, BEN_ROW, HEADER, build_csv, build_upload, preview_file


def build_text(replaced_name, name):
    return build_csv(HEADER, BEN_ROW, ANA_ROW.replace(replaced_name, name)).decode()


def upload_file(client, content):
    return client.post("/imports", data=build_upload(content)).json


@pytest.mark.parametrize(
    "name",
    [
        "José Ruiz",
        "Ana Muñoz",
        "Ana López",
        "Ana Pérez",
        "Ana Suárez",
        "Ana García",
        "María Ruiz",
        "Sofía Ruiz",
        "Matías Ruiz",
        "Ana Díaz",
        "Ana Ríos",
        "Ana Rodríguez",
        "Ana Martínez",
        "Ana Ramírez",
    ],
)
def test_mac_roman_file_with_an_accented_name_is_refused(admin_client, name):
    error = upload_file(admin_client, build_text("Ana Ruiz", name).encode("mac_roman"))

    assert error["code"] == "import_garbled_name"


@pytest.mark.parametrize("replaced_name", ["Ana Ruiz", "Marta Ruiz"])
@pytest.mark.parametrize("name", ["JosÃ© Ruiz", "ANA MUÃ‘OZ", "Ana JoviÄ‡", "Jos\ufffd Ruiz"])
def test_refusal_names_the_garbled_name_and_its_row(admin_client, replaced_name, name):
    error = upload_file(admin_client, build_text(replaced_name, name).encode("utf-8-sig"))

    assert error["details"] == {"rowNumber": 3, "name": name}


@pytest.mark.parametrize(
    "name",
    [
        "JOÃO GUIMARÃES",
        "Žana Šimić",
        "DUŠAN JOVIĆ",
        "Ka’iulani O’Brien",
        "Ja’quez D’Souza",
        "Mar’tez De’Andre",
        "Mu’az Jum’a",
        "Mar’ya Kuz’mina",
        "Il’as Raf’a",
        "De’Mar’a Mar’rez",
        "Kim Min–jun",
        "Ana Smith–van Dijk",
        "ÅSA MÄKELÄ",
        "Ân Đỗ",
    ],
)
def test_real_name_with_unusual_characters_is_kept(admin_client, name):
    job = preview_file(admin_client, build_text("Ana Ruiz", name).encode())

    assert job["rows"][-1]["studentName"] == name
