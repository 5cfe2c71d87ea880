import asyncio
import os
import signal
import socket
import sys
from contextlib import asynccontextmanager, suppress
from subprocess import DEVNULL, PIPE, STDOUT
from uuid import uuid4

import httpx
import uvicorn

from tests.support.database import SERVER_DIRECTORY
from tests.support.network import is_listening
from tests.support.waiting import TIMEOUT_SECONDS, wait_until


def get_url(listener):
    return f"http://127.0.0.1:{listener.getsockname()[1]}"


@asynccontextmanager
async def serve_app(app):
    """Yield the URL of `app`, whose lifespan has started, served on the current event loop."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        task = asyncio.create_task(server.serve([listener]))
        await wait_until(lambda: server.started)
        try:
            yield get_url(listener)
        finally:
            server.should_exit = True
            await task


@asynccontextmanager
async def run_process(*command, **options):
    """Yield the process of `command`, and kill it and its children afterwards."""
    process = await asyncio.create_subprocess_exec(*command, start_new_session=True, **options)
    try:
        yield process
    finally:
        if process.returncode is None:
            with suppress(ProcessLookupError):
                os.killpg(process.pid, signal.SIGKILL)
        await process.wait()


def run_module(environment, module, *arguments, cwd=SERVER_DIRECTORY, **options):
    command = [sys.executable, "-m", module, *arguments]
    return run_process(*command, cwd=cwd, env=os.environ | environment, **options)


async def run_to_completion(environment, module, *arguments, input_text="", **options):
    """Return the exit status of `python -m module`, and its standard output and error."""
    async with run_module(
        environment, module, *arguments, stdin=PIPE, stdout=PIPE, stderr=STDOUT, **options
    ) as process:
        output, _ = await process.communicate(input_text.encode())
        return process.returncode, output.decode().strip()


def create_http_client(url, headers=None):
    return httpx.AsyncClient(
        base_url=url, headers=headers, timeout=TIMEOUT_SECONDS, trust_env=False
    )


@asynccontextmanager
async def run_api_process(environment, **options):
    """Yield the URL and the process of an API that is ready for requests."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        # Uvicorn takes an inherited socket for a Unix socket, and leaves this option unset.
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        descriptor = listener.fileno()
        arguments = ["--factory", "fieldtally.main:create_app", "--fd", str(descriptor)]
        async with run_module(
            environment, "uvicorn", *arguments, pass_fds=[descriptor], **options
        ) as process:
            url = get_url(listener)
            listener.close()
            async with create_http_client(url) as client:
                (await client.get("/health")).raise_for_status()
            yield url, process


def run_worker_process(environment, *, has_beat=True):
    arguments = ["--quiet", "--app=fieldtally.worker", "worker", "--concurrency=1"]
    arguments += [f"--hostname={uuid4().hex}@localhost", *(["--beat"] if has_beat else [])]
    return run_module(environment, "celery", *arguments)


@asynccontextmanager
async def run_redis_process(port):
    """Yield the process of a Redis server that accepts connections and persists nothing."""
    arguments = ["--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    async with run_process("redis-server", *arguments, stdout=DEVNULL) as process:
        await wait_until(lambda: is_listening(port))
        yield process
