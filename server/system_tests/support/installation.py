"""One installation: PostgreSQL, Redis, an SMTP server, the API and the worker."""

import json
import secrets
import sys
from contextlib import AsyncExitStack, asynccontextmanager
from pathlib import Path

from aiosmtpd.controller import Controller

from system_tests.support.postgresql import PostgresqlCluster
from tests.support.processes import ServerProcess, find_free_port, run_command
from tests.support.smtp import SmtpHandler

CHECKOUT_CLI_PATH = Path(sys.executable).with_name("porchnote")


class SmtpServer:
    """Keeps its messages across a restart."""

    def __init__(self):
        self.port = find_free_port()
        self._handler = SmtpHandler()
        self._controller = None

    def start_server(self):
        self._controller = Controller(self._handler, hostname="127.0.0.1", port=self.port)
        self._controller.start()

    def stop_server(self):
        self._controller.stop()

    def get_recipients(self):
        return {message["To"].addresses[0].addr_spec for message in self._handler.messages}

    def list_bodies(self, recipient):
        messages = self._handler.messages
        return [message.get_body().get_content() for message in messages if recipient in message["To"]]


class Installation:
    def __init__(self, directory, *, cli_path=CHECKOUT_CLI_PATH, storage_directory=None):
        directory.mkdir()
        directory.chmod(0o711)
        redis_port, api_port = find_free_port(), find_free_port()
        self.cli_path = cli_path
        self.api_url = f"http://127.0.0.1:{api_port}"
        self.storage_directory = storage_directory or directory / "storage"
        self.storage_directory.mkdir(exist_ok=True)
        self.postgresql = PostgresqlCluster(directory)
        self.smtp = SmtpServer()
        redis_command = ["redis-server", "--port", redis_port, "--bind", "127.0.0.1", "--save", ""]
        self.redis = ServerProcess(redis_command, directory / "redis.log", redis_port, cwd=directory)
        environment = {
            "DATABASE_URL": self.postgresql.database_url,
            "REDIS_URL": f"redis://127.0.0.1:{redis_port}",
            "SECRET_KEY": secrets.token_hex(),
            "STORAGE_DIRECTORY": str(self.storage_directory),
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(self.smtp.port),
            "SMTP_SECURITY": "none",
            "MAIL_FROM": "porchnote@example.com",
        }
        self._options = {"cwd": directory, "env": environment}
        api_command = [cli_path, "serve", "--port", api_port, "--workers", 2]
        self.api = ServerProcess(api_command, directory / "api.log", api_port, **self._options)
        self.worker = ServerProcess([cli_path, "worker"], directory / "worker.log", **self._options)

    @asynccontextmanager
    async def run_services(self):
        """Run PostgreSQL with an empty database, Redis and SMTP."""
        async with self.postgresql, self.redis, AsyncExitStack() as stack:
            self.postgresql.create_database()
            self.smtp.start_server()
            stack.callback(self.smtp.stop_server)
            yield

    @asynccontextmanager
    async def run_server(self):
        """Migrate, then run the API and the worker."""
        self.run_cli("migrate")
        async with self.worker, self.api:
            yield

    def run_cli(self, *arguments):
        return run_command(self.cli_path, *arguments, **self._options)

    def list_log_events(self):
        """Raises if the API or the worker wrote a line that is not JSON."""
        logs = (self.api.read_log(), self.worker.read_log())
        return [json.loads(line) for log in logs for line in log.split("\n")[:-1]]

    def list_api_pids(self):
        """Return the id of every API process that has started, oldest first."""
        return [event["pid"] for event in self.list_log_events() if event["event"] == "api_starting"]
