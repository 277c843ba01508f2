from collections import Counter

import pytest

from deskbell.api.schemas import Schema


def list_subclasses(base_class):
    direct_subclasses = set(base_class.__subclasses__())
    return direct_subclasses.union(*map(list_subclasses, direct_subclasses))


@pytest.mark.usefixtures("app")
def test_schema_class_names_are_unique():
    name_counts = Counter(schema.__name__ for schema in list_subclasses(Schema))

    assert [name for name, count in name_counts.items() if count > 1] == []
