"""A real SMTP server on a loopback port."""

import socket
from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller


@contextmanager
def reserve_closed_port():
    """Yield a loopback port that refuses connections, and that no other process can take meanwhile."""
    with socket.socket() as reservation:
        reservation.bind(("127.0.0.1", 0))
        yield reservation.getsockname()[1]


class SmtpHandler:
    """Collects `messages`. `refusals` maps a recipient to the reply that refuses it."""

    def __init__(self):
        self.messages = []
        self.refusals = {}

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.refusals.get(address, "250 OK")

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@contextmanager
def run_smtp_server():
    with reserve_closed_port() as port:
        controller = Controller(SmtpHandler(), hostname="127.0.0.1", port=port)
    controller.start()
    try:
        yield controller
    finally:
        controller.stop()
