import hashlib
from concurrent.futures import ThreadPoolExecutor

from tests.support.databases import execute_sql


def post_concurrently(post_crash, error_texts):
    with ThreadPoolExecutor(max_workers=20) as executor:
        return {response.status_code for response in executor.map(post_crash, error_texts)}


def insert_crashes(database_url, row_count):
    """Insert `row_count` distinct reports that were last seen within the past day."""
    execute_sql(
        database_url,
        """
        INSERT INTO crash_reports
            (fingerprint, app_version, error_text, occurrence_count, first_seen_at, last_seen_at)
        SELECT int4send(age), '0.9.0', 'Error ' || age, 1, now(), now() - age * interval '1 second'
        FROM generate_series(1, :row_count) AS age
        """,
        row_count=row_count,
    )


def test_returns_204_without_body(post_crash):
    response = post_crash()

    assert (response.status_code, response.content) == (204, b"")


def test_stores_report_verbatim(post_crash, read_crashes):
    error_text = "Größe 🛴: it's 100% <null>\n    at render"

    post_crash(error_text, "1.2.0")

    assert read_crashes() == [(error_text, "1.2.0", 1)]


def test_stores_incompressible_text_above_index_entry_limit(post_crash, read_crashes):
    error_text = hashlib.shake_256().hexdigest(15_000)

    post_crash(error_text)

    assert read_crashes() == [(error_text, "1.0.0", 1)]


def test_counts_identical_reports_in_one_row(post_crash, read_crashes):
    for _ in range(3):
        post_crash()

    assert read_crashes() == [("TypeError", "1.0.0", 3)]


def test_separates_reports_that_differ_in_either_field(post_crash, read_crashes):
    reports = [("0 rows", "1.0.1"), ("0 rows", "1.0.10"), (" rows", "1.0.10")]

    for error_text, app_version in reports:
        post_crash(error_text, app_version)

    assert read_crashes() == [(*report, 1) for report in reports]


def test_counts_concurrent_identical_reports_exactly(post_crash, read_crashes):
    error_texts = [f"Error {index // 20}" for index in range(100)]

    assert post_concurrently(post_crash, error_texts) == {204}
    assert sorted(read_crashes()) == [(f"Error {index}", "1.0.0", 20) for index in range(5)]


def test_limits_table_to_10_000_rows_under_concurrent_posts(post_crash, read_crashes, database_url):
    insert_crashes(database_url, row_count=9_990)
    error_texts = {f"New error {index}" for index in range(40)}

    post_concurrently(post_crash, error_texts)

    stored_texts = [error_text for error_text, _, _ in read_crashes()]
    assert len(stored_texts) == 10_000
    assert error_texts <= set(stored_texts)


def test_evicts_least_recently_seen_report_from_full_table(post_crash, read_crashes, database_url):
    post_crash("Recurring error")
    post_crash("Fixed error")
    execute_sql(database_url, "UPDATE crash_reports SET last_seen_at = now() - interval '1 day'")
    insert_crashes(database_url, row_count=9_998)

    post_crash("Recurring error")
    post_crash("New error")

    assert [row for row in read_crashes() if "1.0.0" in row] == [
        ("Recurring error", "1.0.0", 2),
        ("New error", "1.0.0", 1),
    ]


def test_stores_no_client_address_or_header(post_crash, database_url):
    post_crash(headers={"User-Agent": "RiderPhone", "X-Forwarded-For": "203.0.113.7"})

    [row] = execute_sql(database_url, "SELECT crash_reports::text AS content FROM crash_reports")

    # TestClient's client address is "testclient".
    for private_value in ("RiderPhone", "203.0.113.7", "testclient"):
        assert private_value not in row["content"]
