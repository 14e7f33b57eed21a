"""The HTTP API's routes and error responses. Needs no settings."""

from importlib.metadata import version

from fastapi import FastAPI, Request, status
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.types import Lifespan

from voltdeck_server import health
from voltdeck_server.crashes import routes as crash_routes
from voltdeck_server.database import DatabaseUnavailableError
from voltdeck_server.firmware import routes as firmware_routes
from voltdeck_server.schemas import DatabaseUnavailable


async def handle_database_unavailable(_request: Request, _error: Exception) -> JSONResponse:
    return JSONResponse(
        DatabaseUnavailable(code="DATABASE_UNAVAILABLE").model_dump(),
        status.HTTP_503_SERVICE_UNAVAILABLE,
        headers={"Cache-Control": "no-store"},
    )


async def handle_invalid_request(_request: Request, error: RequestValidationError) -> JSONResponse:
    # FastAPI's handler echoes the input, and fails with 500 on invalid Unicode and on NaN.
    details = [{key: detail[key] for key in ("loc", "msg", "type")} for detail in error.errors()]
    return JSONResponse({"detail": details}, status.HTTP_422_UNPROCESSABLE_CONTENT)


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    api = FastAPI(
        title="Voltdeck API",
        summary="Firmware releases and anonymous crash reports.",
        version=version("voltdeck-server"),
        lifespan=lifespan,
        exception_handlers={
            DatabaseUnavailableError: handle_database_unavailable,
            RequestValidationError: handle_invalid_request,
        },
        # Both pages load scripts from third-party hosts.
        docs_url=None,
        redoc_url=None,
        # An OpenTelemetry agent on the host would otherwise export a record of each request.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    api.include_router(firmware_routes.router)
    api.include_router(crash_routes.router)
    api.include_router(health.router)
    return api
