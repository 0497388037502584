import pytest

from squadsheet.database import Database
from squadsheet.polls.repository import PollRepository


@pytest.fixture
async def repository(build_settings):
    database = Database(build_settings())
    yield PollRepository(database)
    await database.close()


@pytest.fixture
def count_rows(query_database):
    query = """
        SELECT (SELECT count(*) FROM polls WHERE id = $1) AS polls,
               (SELECT count(*) FROM poll_players WHERE poll_id = $1) AS poll_players,
               (SELECT count(*) FROM poll_votes WHERE poll_id = $1) AS poll_votes
    """
    return lambda poll_id: dict(query_database(query, poll_id)[0])


@pytest.fixture
def worker(workers):
    return workers[0]


@pytest.fixture
def socket(worker, connect_socket):
    return connect_socket(worker.base_url)
