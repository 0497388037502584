"""Server processes on loopback ports."""

import os
import socket
import subprocess
import sys
import tempfile
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

from squadsheet.settings import Settings

HOST = "127.0.0.1"
SERVER_COMMAND = (
    sys.executable,
    "-m",
    "uvicorn",
    "squadsheet.main:create_app",
    "--factory",
    "--ws-max-size=4096",
    "--ws-per-message-deflate=false",
)
POLLING_INTERVAL_SECONDS = 0.02


@dataclass(frozen=True)
class Server:
    url: str
    process: subprocess.Popen[bytes]
    log_path: Path


def wait_until(predicate: Callable[[], object], timeout_seconds: float = 60) -> object:
    """Return the first truthy result of `predicate`."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := predicate()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"predicate is still false after {timeout_seconds} s")
        time.sleep(POLLING_INTERVAL_SECONDS)
    return result


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as listener:
        port: int = listener.getsockname()[1]
        return port


def _is_listening(port: int) -> bool:
    with socket.socket() as probe:
        return probe.connect_ex((HOST, port)) == 0


@contextmanager
def run_server(
    variables: Mapping[str, str], command: Sequence[str] = SERVER_COMMAND
) -> Iterator[Server]:
    """Run `command --port N`. Settings come from `variables` alone and are never inherited."""
    port = find_free_port()
    url = f"http://{HOST}:{port}"
    inherited_variables = {
        name: value
        for name, value in os.environ.items()
        if name.lower() not in Settings.model_fields
    }
    with (
        tempfile.NamedTemporaryFile(suffix=".log") as log_file,
        subprocess.Popen(
            [*command, "--port", str(port)],
            env={**inherited_variables, "PUBLIC_URL": url, **variables},
            stdout=log_file,
            stderr=subprocess.STDOUT,
        ) as process,
    ):
        server = Server(url, process, Path(log_file.name))
        try:
            wait_until(lambda: process.poll() is not None or _is_listening(port))
            if process.returncode is not None:
                raise RuntimeError(f"server exited at start-up:\n{server.log_path.read_text()}")
            yield server
        finally:
            process.kill()
