import pytest


@pytest.fixture
def unavailable_storage(resources, settings, monkeypatch, tmp_path):
    """Points the storage directory at a regular file, in which not even root can write."""
    path = tmp_path / "regular_file"
    path.touch()
    monkeypatch.setattr(settings, "storage_directory", path)
