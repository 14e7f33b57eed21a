from fastapi import APIRouter, Request, Response, status
from fastapi.responses import JSONResponse

from voltdeck_server.firmware.cache import ReleaseCache
from voltdeck_server.firmware.downloads import build_file_url
from voltdeck_server.firmware.schemas import FirmwareRelease, ModelCode, NoRelease
from voltdeck_server.schemas import DATABASE_UNAVAILABLE_RESPONSES
from voltdeck_server.settings import Settings

# An HTTP cache would delay withdrawals, and could pass one request's host to another client.
NO_STORE_HEADERS = {"Cache-Control": "no-store"}

router = APIRouter(prefix="/firmware", tags=["firmware"], responses=DATABASE_UNAVAILABLE_RESPONSES)


@router.get(
    "/latest",
    operation_id="getLatestRelease",
    response_model=FirmwareRelease,
    response_description="The model's latest release.",
    responses={404: {"model": NoRelease, "description": "The model has no release."}},
)
async def get_latest_release(
    model: ModelCode, request: Request, response: Response
) -> FirmwareRelease | JSONResponse:
    """Return the highest version for `model` that is not withdrawn."""
    settings: Settings = request.state.settings
    release_cache: ReleaseCache = request.state.release_cache

    release = await release_cache.get_release(model)
    if release is None:
        body = NoRelease(code="NO_RELEASE").model_dump()
        return JSONResponse(body, status.HTTP_404_NOT_FOUND, NO_STORE_HEADERS)

    response.headers.update(NO_STORE_HEADERS)
    return FirmwareRelease(
        model_code=model,
        version=str(release.version),
        notes=release.notes,
        file_url=build_file_url(str(settings.public_base_url or request.base_url), release.sha256),
        size_bytes=release.size_bytes,
        sha256=release.sha256,
    )
