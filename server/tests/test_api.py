import json
from pathlib import Path

from tests.support.cli import run_cli

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def test_health_reports_ok(client):
    response = client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


def test_has_no_admin_routes(client):
    paths = client.get("/openapi.json").json()["paths"]

    assert {path: list(operations) for path, operations in paths.items()} == {
        "/firmware/latest": ["get"],
        "/crash": ["post"],
        "/health": ["get"],
    }


def test_rejects_firmware_upload(client):
    assert client.put(f"/firmware/files/{'0' * 64}.bin", content=b"image").status_code == 405


def test_sends_no_cors_headers(client):
    response = client.get("/health", headers={"Origin": "http://localhost:8081"})

    assert "Access-Control-Allow-Origin" not in response.headers


def test_committed_openapi_file_is_current():
    assert run_cli("openapi").stdout == OPENAPI_PATH.read_text(encoding="utf-8")


def test_openapi_command_needs_no_settings(monkeypatch):
    monkeypatch.delenv("DATABASE_URL")
    monkeypatch.delenv("FIRMWARE_DIRECTORY")

    assert json.loads(run_cli("openapi").stdout)["info"]["title"] == "Voltdeck API"


def test_openapi_documents_no_release_body(client):
    operation = client.get("/openapi.json").json()["paths"]["/firmware/latest"]["get"]

    schema = operation["responses"]["404"]["content"]["application/json"]["schema"]

    assert schema == {"$ref": "#/components/schemas/NoRelease"}
