import hashlib

import pytest

from tests.support.cli import IMAGE_CONTENT, IMAGE_SHA256, withdraw_release

ETAG = f'"{IMAGE_SHA256}"'


@pytest.fixture
def file_url(client, publish_release):
    publish_release()
    return client.get("/firmware/latest?model=premiumA").json()["fileUrl"]


def test_serves_published_bytes(client, file_url):
    response = client.get(file_url)

    assert response.headers["Content-Type"] == "application/octet-stream"
    assert response.content == IMAGE_CONTENT


def test_addresses_file_by_its_hash(client, file_url):
    sha256 = hashlib.sha256(client.get(file_url).content).hexdigest()

    assert file_url.endswith(f"/{sha256}.bin")


def test_marks_file_as_public_and_immutable(client, file_url):
    assert client.get(file_url).headers["Cache-Control"] == "public, max-age=31536000, immutable"


def test_uses_hash_as_etag(client, file_url):
    assert client.get(file_url).headers["ETag"] == ETAG


def test_returns_304_for_matching_etag(client, file_url):
    response = client.get(file_url, headers={"If-None-Match": ETAG})

    assert (response.status_code, response.content) == (304, b"")


def test_serves_byte_range(client, file_url):
    response = client.get(file_url, headers={"Range": "bytes=100-199"})

    assert (response.status_code, response.content) == (206, IMAGE_CONTENT[100:200])
    assert response.headers["Content-Range"] == "bytes 100-199/1024"


@pytest.mark.parametrize(("etag", "expected_offset"), [(ETAG, 1000), ('"other"', 0)])
def test_resumes_download_only_for_matching_etag(client, file_url, etag, expected_offset):
    response = client.get(file_url, headers={"Range": "bytes=1000-", "If-Range": etag})

    assert response.content == IMAGE_CONTENT[expected_offset:]


def test_rejects_range_beyond_end_of_file(client, file_url):
    assert client.get(file_url, headers={"Range": "bytes=1024-"}).status_code == 416


def test_answers_head_request(client, file_url):
    response = client.head(file_url)

    assert (response.status_code, response.headers["Content-Length"]) == (200, "1024")


def test_keeps_serving_file_of_withdrawn_release(client, file_url):
    withdraw_release()

    assert client.get(file_url).content == IMAGE_CONTENT


def test_returns_404_without_cache_headers_for_unknown_hash(client):
    response = client.get(f"/firmware/files/{'0' * 64}.bin")

    assert response.status_code == 404
    assert "Cache-Control" not in response.headers


@pytest.mark.parametrize("path", ["notes.txt", "%2e%2e/notes.txt"])
def test_serves_no_other_files(client, firmware_directory, path):
    (firmware_directory / "notes.txt").write_text("private")
    (firmware_directory.parent / "notes.txt").write_text("private")

    assert client.get(f"/firmware/files/{path}").status_code == 404
