from subprocess import PIPE

import pytest

from tests.support.servers import create_http_client, run_api_process


@pytest.fixture(scope="module")
async def read_logged_target(environment):
    """Request a path from an API process, and return what its access log shows of it."""
    async with (
        run_api_process(environment, stdout=PIPE) as (url, process),
        create_http_client(url) as client,
    ):

        async def read_logged_target(path):
            await client.get(path)
            return (await process.stdout.readline()).decode().split('"')[1].split()[1]

        # The line of the readiness request.
        await process.stdout.readline()
        yield read_logged_target


@pytest.mark.parametrize(
    ("path", "expected_target"),
    [
        ("/entries?searchText=Harbour", "/entries"),
        ("/q/0123abcd", "/q/[token]"),
        ("/q/0123abcd/pdf", "/q/[token]/pdf"),
        ("/shared/0123abcd/file?inline=true", "/shared/[token]/file"),
    ],
)
async def test_access_log_has_no_token_or_query(read_logged_target, path, expected_target):
    assert await read_logged_target(path) == expected_target
