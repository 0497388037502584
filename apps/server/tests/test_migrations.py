import asyncio

from alembic import command

from harness.database import configure_alembic, create_temporary_database, execute_sql

SELECT_TABLE_NAMES = "SELECT tablename FROM pg_tables WHERE schemaname = 'public'"


def test_migrations_match_the_models(database_url, capsys):
    with configure_alembic(database_url) as config:
        command.check(config)

    assert capsys.readouterr().out == "No new upgrade operations detected.\n"


def test_downgrade_drops_the_poll_tables():
    with create_temporary_database("squadsheet_test") as url, configure_alembic(url) as config:
        command.downgrade(config, "base")
        tables = asyncio.run(execute_sql(url, SELECT_TABLE_NAMES))

    assert [table["tablename"] for table in tables] == ["alembic_version"]
