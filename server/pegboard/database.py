from sqlalchemy import Engine, create_engine, make_url


def create_database_engine(database_url: str) -> Engine:
    """Create an engine for a plain `postgresql://` URL, whose connections return UTC times."""
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        connect_args={"options": "-c timezone=UTC"},
        hide_parameters=True,
    )
