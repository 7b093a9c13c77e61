"""nginx with `deploy/nginx.conf` and a self-signed certificate, on a loopback port."""

import os
import shutil
import ssl
from pathlib import Path

from tests.support.processes import ServerProcess, find_free_port, run_command

SERVER_DIRECTORY = Path(__file__).parents[2]


class ReverseProxy(ServerProcess):
    def __init__(self, directory, api_port):
        nginx_path = shutil.which("nginx", path=f"{os.environ['PATH']}:/usr/sbin")
        assert nginx_path, "nginx is not installed"
        directory.mkdir()
        port = find_free_port()
        (directory / "nginx.conf").write_text(_build_configuration(directory, port, api_port))
        command = [nginx_path, "-p", directory, "-c", "nginx.conf", "-e", "stderr"]
        super().__init__(command, directory / "nginx.log", port)
        self.url = f"https://127.0.0.1:{port}"
        self.ssl_context = ssl.create_default_context(cafile=_create_certificate(directory))


def _build_configuration(directory, port, api_port):
    site = (
        (SERVER_DIRECTORY / "deploy/nginx.conf")
        .read_text()
        .replace("listen 443", f"listen 127.0.0.1:{port}")
        .replace("127.0.0.1:8000", f"127.0.0.1:{api_port}")
        .replace("/etc/porchnote", str(directory))
    )
    modules = ("client_body", "proxy", "fastcgi", "uwsgi", "scgi")
    temporary_paths = " ".join(f"{module}_temp_path {module};" for module in modules)
    return f"daemon off; pid nginx.pid; events {{}} http {{ access_log off; {temporary_paths}\n{site}}}"


def _create_certificate(directory):
    arguments = "req -x509 -newkey rsa:2048 -nodes -keyout privkey.pem -out fullchain.pem -subj /CN=porchnote"
    run_command("openssl", *arguments.split(), "-addext", "subjectAltName=IP:127.0.0.1", cwd=directory)
    return directory / "fullchain.pem"
