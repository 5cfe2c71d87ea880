import pytest
from pydantic import ValidationError

from fieldtally.core.settings import Settings


@pytest.mark.parametrize("secret_key", ["changeme", "changeme" * 8, "0123456789abcdef"])
def test_weak_secret_key_is_refused(settings, secret_key):
    with pytest.raises(ValidationError, match="SECRET_KEY must be at least 32 random characters"):
        Settings(_env_file=None, **dict(settings) | {"secret_key": secret_key})
