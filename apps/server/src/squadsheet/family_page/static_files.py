"""Static files, under a path that changes with their content so that they can be cached forever."""

import hashlib
from pathlib import Path

from starlette.responses import Response
from starlette.staticfiles import StaticFiles
from starlette.types import Scope


def compute_fingerprint(directory: Path) -> str:
    digest = hashlib.sha256()
    for path in sorted(directory.rglob("*")):
        if path.is_file():
            digest.update(path.read_bytes())
    return digest.hexdigest()[:10]


STATIC_DIRECTORY = Path(__file__).parent / "static"
# One fingerprint for the directory lets the files refer to each other without a build step.
STATIC_PATH = f"/static/{compute_fingerprint(STATIC_DIRECTORY)}"


class ImmutableStaticFiles(StaticFiles):
    async def get_response(self, path: str, scope: Scope) -> Response:
        response = await super().get_response(path, scope)
        response.headers["Cache-Control"] = "public, max-age=31536000, immutable"
        return response
