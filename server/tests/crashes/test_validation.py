import pytest

VALID_BODY = b'{"errorText":"TypeError","appVersion":"1.0.0"}'


def post_body(client, content, content_type="application/json"):
    return client.post("/crash", content=content, headers={"Content-Type": content_type})


@pytest.mark.parametrize(
    "report",
    [
        {"errorText": "TypeError", "appVersion": "1.0.0", "deviceId": "7F21"},
        {"error_text": "TypeError", "app_version": "1.0.0"},
        {"errorText": "TypeError", "appVersion": "1.0.0", "error_text": "TypeError"},
        {"errorText": "TypeError"},
        {"appVersion": "1.0.0"},
        {"errorText": "", "appVersion": "1.0.0"},
        {"errorText": 500, "appVersion": "1.0.0"},
        {"errorText": "TypeError", "appVersion": "1" * 65},
        ["TypeError", "1.0.0"],
    ],
)
def test_rejects_anything_but_error_text_and_app_version(client, read_crashes, report):
    assert client.post("/crash", json=report).status_code == 422
    assert read_crashes() == []


def test_names_invalid_field_without_echoing_its_value(post_crash):
    assert post_crash(app_version=["888888"]).json()["detail"] == [
        {
            "loc": ["body", "appVersion"],
            "msg": "Input should be a valid string",
            "type": "string_type",
        }
    ]


@pytest.mark.parametrize(("body_bytes", "expected_status"), [(32_768, 204), (32_769, 413)])
def test_limits_body_to_32_kib(client, body_bytes, expected_status):
    assert post_body(client, VALID_BODY.ljust(body_bytes)).status_code == expected_status


@pytest.mark.parametrize("escape_sequence", [r"\u0000", r"\ud83d", r"\udc00"])
def test_replaces_nul_and_unpaired_surrogate(client, read_crashes, escape_sequence):
    body = f'{{"errorText":"a{escape_sequence}z","appVersion":"1{escape_sequence}"}}'

    assert post_body(client, body).status_code == 204
    assert read_crashes() == [("a\ufffdz", "1\ufffd", 1)]


def test_preserves_surrogate_pair(client, read_crashes):
    post_body(client, r'{"errorText":"\ud83d\udef4","appVersion":"1.0.0"}')

    assert read_crashes() == [("🛴", "1.0.0", 1)]


@pytest.mark.parametrize(
    ("body", "expected_status"),
    [
        pytest.param(b'{"errorText":"\xff","appVersion":"1"}', 400, id="invalid UTF-8"),
        pytest.param(b'{"errorText":"\x00","appVersion":"1"}', 422, id="unescaped NUL"),
        pytest.param(rb'{"errorText":"a","appVersion":"1","\ud83d":1}', 422, id="surrogate key"),
        pytest.param(rb'{"errorText":["\ud83d"]}', 422, id="surrogate in invalid value"),
        pytest.param(b'{"errorText":NaN,"appVersion":"1"}', 422, id="NaN"),
        pytest.param(VALID_BODY[:-5], 422, id="truncated"),
        pytest.param(b"", 422, id="empty"),
    ],
)
def test_rejects_malformed_body(client, body, expected_status):
    assert post_body(client, body).status_code == expected_status


def test_rejects_deeply_nested_body(client):
    assert post_body(client, b"[" * 30_000).is_client_error


def test_rejects_binary_body_with_other_content_type(client):
    assert post_body(client, b"\xff\xfe\x00", "text/plain").status_code == 422
