import asyncio
import sys
from asyncio.subprocess import PIPE
from pathlib import Path


async def run_script(script_path: Path, *arguments: str | Path, input_data: bytes = b"") -> bytes:
    """Return the output of a Python script, run in a child process that cancellation kills."""
    process = await asyncio.create_subprocess_exec(
        sys.executable, "-P", script_path, *arguments, stdin=PIPE, stdout=PIPE, stderr=PIPE
    )
    try:
        output, error_output = await process.communicate(input_data)
    finally:
        if process.returncode is None:
            process.kill()
            await process.wait()
    if process.returncode != 0:
        raise ChildProcessError(process.returncode, error_output.splitlines()[-1:])
    return output
