import pytest

from tests.support.cli import IMAGE_CONTENT, IMAGE_SHA256, withdraw_release

FILE_PATH = f"/firmware/files/{IMAGE_SHA256}.bin"


def get_latest_release(client, model="premiumA", headers=None):
    return client.get("/firmware/latest", params={"model": model}, headers=headers)


def test_returns_exactly_the_firmware_release_fields(client, publish_release):
    publish_release()

    response = get_latest_release(client)

    assert response.status_code == 200
    assert response.json() == {
        "modelCode": "premiumA",
        "version": "2.4.1",
        "notes": "Smoother brake curve",
        "fileUrl": f"http://testserver{FILE_PATH}",
        "sizeBytes": len(IMAGE_CONTENT),
        "sha256": IMAGE_SHA256,
    }


@pytest.mark.parametrize(
    ("higher_version", "lower_version"),
    [("2.10.0", "2.9.0"), ("10.0.0", "9.99.99"), ("2.4.10", "2.4.9"), ("2.5.0", "2.4.99")],
)
def test_returns_highest_version_regardless_of_publication_order(
    client, publish_release, higher_version, lower_version
):
    publish_release(higher_version)
    publish_release(lower_version)

    assert get_latest_release(client).json()["version"] == higher_version


def test_returns_each_model_its_own_release(client, publish_release):
    publish_release("2.4.1", model="premiumA")
    publish_release("3.0.0", model="premiumAPlus")

    assert get_latest_release(client, "premiumA").json()["version"] == "2.4.1"
    assert get_latest_release(client, "premiumAPlus").json()["version"] == "3.0.0"


def test_skips_withdrawn_release(client, publish_release):
    publish_release("2.4.1")
    publish_release("2.5.0")
    withdraw_release("2.5.0")

    assert get_latest_release(client).json()["version"] == "2.4.1"


@pytest.mark.parametrize("model", ["premiumB", "standard"])
def test_returns_no_release_code_for_model_without_release(client, publish_release, model):
    publish_release(model="premiumA")

    response = get_latest_release(client, model)

    assert (response.status_code, response.json()) == (404, {"code": "NO_RELEASE"})


def test_returns_no_release_code_when_all_releases_are_withdrawn(client, publish_release):
    publish_release()
    withdraw_release()

    assert get_latest_release(client).json() == {"code": "NO_RELEASE"}


def test_omits_no_release_code_for_unknown_path(client):
    response = client.get("/api/firmware/latest?model=premiumA")

    assert response.status_code == 404
    assert "NO_RELEASE" not in response.text


@pytest.mark.parametrize("query", ["?model=premiumC", "?model=", "?model=%00", "?model=%ff", ""])
def test_rejects_unknown_or_missing_model(client, query):
    response = client.get(f"/firmware/latest{query}")

    assert response.status_code == 422
    assert response.json()["detail"][0]["loc"] == ["query", "model"]


def test_builds_file_url_from_request_host(client, publish_release):
    publish_release()

    response = get_latest_release(client, headers={"Host": "laptop.test:8000"})

    assert response.json()["fileUrl"] == f"http://laptop.test:8000{FILE_PATH}"


def test_does_not_cache_host_of_earlier_request(create_client, publish_release):
    client = create_client(RELEASE_CACHE_TTL_SECONDS="3600")
    publish_release()
    get_latest_release(client, headers={"Host": "first.test"})

    response = get_latest_release(client, headers={"Host": "second.test"})

    assert response.json()["fileUrl"] == f"http://second.test{FILE_PATH}"


@pytest.mark.parametrize(
    ("public_base_url", "expected_prefix"),
    [
        ("https://cdn.test", "https://cdn.test"),
        ("https://cdn.test/", "https://cdn.test"),
        (" https://cdn.test/voltdeck/\n", "https://cdn.test/voltdeck"),
    ],
)
def test_builds_file_url_from_public_base_url(
    create_client, publish_release, public_base_url, expected_prefix
):
    client = create_client(PUBLIC_BASE_URL=public_base_url)
    publish_release()

    assert get_latest_release(client).json()["fileUrl"] == expected_prefix + FILE_PATH


@pytest.mark.parametrize("model", ["premiumA", "premiumB"])
def test_forbids_http_caching(client, publish_release, model):
    publish_release(model="premiumA")

    assert get_latest_release(client, model).headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize(("ttl_seconds", "expected_version"), [("3600", "2.4.1"), ("0", "2.5.0")])
def test_applies_configured_cache_ttl(
    create_client, publish_release, ttl_seconds, expected_version
):
    client = create_client(RELEASE_CACHE_TTL_SECONDS=ttl_seconds)
    publish_release("2.4.1")
    get_latest_release(client)

    publish_release("2.5.0")

    assert get_latest_release(client).json()["version"] == expected_version
