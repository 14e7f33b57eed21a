"""Firmware downloads. They need no database."""

import os
import re
from pathlib import Path

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.responses import FileResponse, Response
from starlette.staticfiles import NotModifiedResponse, PathLike, StaticFiles
from starlette.types import Scope

from voltdeck_server.firmware.images import SHA256_PATTERN, get_image_file_name

DOWNLOAD_PATH = "/firmware/files"
FILE_NAME_PATTERN = re.compile(rf"{SHA256_PATTERN}\.bin")
IMMUTABLE_CACHE_CONTROL = "public, max-age=31536000, immutable"


def build_file_url(base_url: str, sha256: str) -> str:
    return f"{base_url.rstrip('/')}{DOWNLOAD_PATH}/{get_image_file_name(sha256)}"


class FirmwareFiles(StaticFiles):
    """Serves the images of a directory, and none of its other files."""

    async def get_response(self, path: str, scope: Scope) -> Response:
        if not FILE_NAME_PATTERN.fullmatch(path):
            raise HTTPException(status_code=404)
        return await super().get_response(path, scope)

    def file_response(
        self, full_path: PathLike, stat_result: os.stat_result, scope: Scope, status_code: int = 200
    ) -> Response:
        # The default ETag depends on the modification time, which differs between copies.
        headers = {"ETag": f'"{Path(full_path).stem}"', "Cache-Control": IMMUTABLE_CACHE_CONTROL}
        response = FileResponse(
            full_path, status_code, headers, "application/octet-stream", stat_result=stat_result
        )
        if self.is_not_modified(response.headers, Headers(scope=scope)):
            return NotModifiedResponse(response.headers)
        return response
