import tempfile
from pathlib import Path

import pytest

from system_tests.support.client import AdminClient

pytest.register_assert_rewrite("system_tests.support.write_load")


@pytest.fixture(scope="module")
def work_directory():
    """Unlike `tmp_path`, it can be entered by the user that PostgreSQL runs as when the tests run as root."""
    with tempfile.TemporaryDirectory(prefix="porchnote-") as name:
        Path(name).chmod(0o711)
        yield Path(name)


@pytest.fixture
async def admin(installation):
    """The admin of a new organisation in the test module's `installation`."""
    async with AdminClient(installation.api_url) as admin:
        await admin.register_agency(installation.smtp)
        yield admin


def pytest_terminal_summary(terminalreporter):
    """Print the measurements that tests passed to `record_property`."""
    for report in terminalreporter.getreports("passed"):
        if report.user_properties:
            measurements = " ".join(f"{name}={value}" for name, value in report.user_properties)
            terminalreporter.write_line(f"{report.head_line}: {measurements}")
