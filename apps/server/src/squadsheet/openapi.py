"""`python -m squadsheet.openapi` writes the OpenAPI document to standard output."""

import json
import sys

from squadsheet.api import create_api

if __name__ == "__main__":
    sys.stdout.write(json.dumps(create_api().openapi(), indent=2) + "\n")
