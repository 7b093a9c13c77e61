"""Prints the OpenAPI document: `python -m porchnote.openapi`."""

import json

from porchnote.main import create_app

if __name__ == "__main__":
    print(json.dumps(create_app().openapi(), indent=2))
