"""Module discovery, so that a feature's routes, tasks and models need no central list."""

from importlib import import_module
from types import ModuleType

from werkzeug.utils import find_modules


def import_modules(package_name: str, name_suffix: str = "") -> list[ModuleType]:
    """Import the modules below package_name whose name ends with name_suffix, sorted by name."""
    module_names = sorted(find_modules(package_name, recursive=True))
    return [import_module(name) for name in module_names if name.endswith(name_suffix)]
