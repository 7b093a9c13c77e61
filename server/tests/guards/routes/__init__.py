"""The route table: the `ROUTES` of every module in this package. Each route of the API needs an entry."""

from importlib import import_module
from pkgutil import iter_modules

ROUTES = [
    route for module in iter_modules(__path__, f"{__name__}.") for route in import_module(module.name).ROUTES
]
