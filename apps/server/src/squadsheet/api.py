"""The JSON API's routes and error handlers, which need no settings."""

from importlib.metadata import version

from fastapi import FastAPI
from pydantic.alias_generators import to_camel
from starlette.types import Lifespan

from squadsheet.error_handlers import register_error_handlers
from squadsheet.health import router as health_router
from squadsheet.polls.router import router as polls_router


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    app = FastAPI(
        title="Squadsheet poll API",
        version=version("squadsheet"),
        lifespan=lifespan,
        # The documentation pages would load scripts from a third party.
        openapi_url=None,
        # Spans and log records would contain full poll ids.
        telemetry={"tracing": False, "logs": False, "metrics": False},
        redirect_slashes=False,
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: to_camel(route.name),
    )
    app.include_router(polls_router)
    app.include_router(health_router)
    register_error_handlers(app)
    return app
