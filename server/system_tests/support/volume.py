"""A small file system that a test can fill without touching the machine's disk. Linux only."""

import shutil
import subprocess
from contextlib import contextmanager
from pathlib import Path

VOLUME_BYTES = 128 * 1024 * 1024


@contextmanager
def mount_volume(mount_point):
    """Yield the path of a tmpfs in a private user namespace, which needs no privileges.

    The mount lasts until `cat` reads the end of its input, so it cannot outlive this process.
    """
    mount_point.mkdir()
    script = f'mount -t tmpfs -o size={VOLUME_BYTES} tmpfs "$0" && echo mounted && cat'
    command = ["unshare", "--map-root-user", "--mount", "sh", "-c", script, mount_point]
    with subprocess.Popen(command, stdin=subprocess.PIPE, stdout=subprocess.PIPE) as process:
        assert process.stdout.readline(), "Cannot mount a tmpfs: user namespaces must be enabled"
        yield Path(f"/proc/{process.pid}/root{mount_point}")


@contextmanager
def fill_volume(volume_path, remaining_bytes):
    usage = shutil.disk_usage(volume_path)
    assert usage.total == VOLUME_BYTES, f"Not a volume from mount_volume: path={volume_path}"
    filler_path = volume_path / "filler"
    # An unbuffered write stops short when concurrent uploads have used part of `usage.free`.
    with filler_path.open("wb", buffering=0) as filler:
        filler.truncate(filler.write(bytes(usage.free)) - remaining_bytes)
    try:
        yield
    finally:
        filler_path.unlink()
