"""The web page on which families answer a poll."""

from fastapi import FastAPI
from starlette.middleware.gzip import GZipMiddleware

from squadsheet.family_page.router import PAGE_PATH, router
from squadsheet.family_page.static_files import STATIC_DIRECTORY, STATIC_PATH, ImmutableStaticFiles


def register_family_page(app: FastAPI) -> None:
    # Mounts stay out of openapi.json, and confine compression to the page.
    app.mount(PAGE_PATH, GZipMiddleware(router))
    app.mount(STATIC_PATH, GZipMiddleware(ImmutableStaticFiles(directory=STATIC_DIRECTORY)))
