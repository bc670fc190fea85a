from pegboard.database import create_database_engine
from tests.support.api_client import get_error


def test_health_answers_503_without_the_database(app, anonymous, monkeypatch, tmp_path):
    unreachable_engine = create_database_engine(f"postgresql:///pegboard?host={tmp_path}")
    monkeypatch.setitem(app.extensions, "read_engine", unreachable_engine)

    assert get_error(anonymous.get("/health")) == (503, "service_unavailable")
