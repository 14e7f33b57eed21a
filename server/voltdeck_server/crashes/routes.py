from fastapi import APIRouter, Response, status

from voltdeck_server.crashes.schemas import CrashReport
from voltdeck_server.crashes.service import record_crash
from voltdeck_server.dependencies import DatabaseDependency
from voltdeck_server.schemas import DATABASE_UNAVAILABLE_RESPONSES

MAX_REQUEST_BODY_BYTES = 32 * 1024

router = APIRouter(tags=["crashes"], responses=DATABASE_UNAVAILABLE_RESPONSES)


@router.post(
    "/crash",
    operation_id="reportCrash",
    max_body_size=MAX_REQUEST_BODY_BYTES,
    status_code=status.HTTP_204_NO_CONTENT,
    response_class=Response,
    response_description="The report was recorded.",
    responses={
        400: {"description": "The body cannot be decoded."},
        413: {"description": "The body exceeds 32 KiB."},
    },
)
async def report_crash(report: CrashReport, database: DatabaseDependency) -> None:
    """Record an anonymous crash report. Identical reports are counted together."""
    await record_crash(database, report)
