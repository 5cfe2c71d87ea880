import asyncio
import os
import socket
import sys
from contextlib import asynccontextmanager, suppress

import httpx
import uvicorn

from tests.support.database import SERVER_DIRECTORY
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
async def run_module(environment, module, *arguments, **options):
    """Yield the process of `python -m module`, and kill it afterwards."""
    process = await asyncio.create_subprocess_exec(
        sys.executable,
        "-m",
        module,
        *arguments,
        cwd=SERVER_DIRECTORY,
        env=os.environ | environment,
        **options,
    )
    try:
        yield process
    finally:
        with suppress(ProcessLookupError):
            process.kill()
        await process.wait()


@asynccontextmanager
async def run_api_process(environment):
    """Yield the URL and the process of an API that is ready for requests."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        descriptor = listener.fileno()
        arguments = ["--factory", "fieldtally.main:create_app", "--fd", str(descriptor)]
        async with run_module(environment, "uvicorn", *arguments, pass_fds=[descriptor]) as process:
            url = get_url(listener)
            listener.close()
            async with httpx.AsyncClient(timeout=TIMEOUT_SECONDS, trust_env=False) as client:
                (await client.get(f"{url}/health")).raise_for_status()
            yield url, process
