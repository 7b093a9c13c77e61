"""Server processes that a test starts on free loopback ports."""

import asyncio
import os
import signal
import socket
import subprocess
import time
from contextlib import suppress

TIMEOUT_SECONDS = 90


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def is_port_open(port):
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


def run_command(*command, **options):
    """Return the output of `command`, which must succeed. `options` are those of `subprocess.run`."""
    result = subprocess.run(command, stdout=subprocess.PIPE, stderr=subprocess.STDOUT, text=True, **options)
    assert result.returncode == 0, result.stdout
    return result.stdout


async def wait_until(predicate, description):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        assert time.monotonic() < deadline, f"Timed out waiting for {description}: seconds={TIMEOUT_SECONDS}"
        await asyncio.sleep(0.05)


def build_server_environment(settings):
    """Return the environment from which a `porchnote` process reads `settings`."""
    values = settings.model_dump() | {
        "secret_key": settings.secret_key.get_secret_value(),
        "smtp_password": settings.smtp_password.get_secret_value(),
    }
    return {name.upper(): str(value) for name, value in values.items()}


class ServerProcess:
    """A restartable process group whose output goes to `log_path`. `options` are those of `Popen`."""

    def __init__(self, command, log_path, port=None, **options):
        self.command = [str(argument) for argument in command]
        self.log_path = log_path
        self.port = port
        self.options = options
        self.process = None

    async def start_process(self):
        self._spawn_process()
        await wait_until(lambda: not self.is_running() or self.is_ready(), self.command[0])
        assert self.is_running(), self.read_log()

    async def stop_process(self, signal_number=signal.SIGKILL):
        if self.process:
            with suppress(ProcessLookupError):
                os.killpg(self.process.pid, signal_number)
            await asyncio.to_thread(self.process.wait, TIMEOUT_SECONDS)
            self.process = None

    def is_running(self):
        return self.process.poll() is None

    def is_ready(self):
        return self.port is None or is_port_open(self.port)

    def read_log(self):
        return self.log_path.read_text()

    async def __aenter__(self):
        try:
            await self.start_process()
        except BaseException:
            await self.stop_process()
            raise
        return self

    async def __aexit__(self, *_exception):
        await self.stop_process()

    def _spawn_process(self):
        with self.log_path.open("ab") as log_file:
            self.process = subprocess.Popen(
                self.command, stdout=log_file, stderr=log_file, start_new_session=True, **self.options
            )
