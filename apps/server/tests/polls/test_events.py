import pytest

from tests.factories import OWNER_HEADERS, build_join_request, build_vote, build_withdrawal


@pytest.fixture
def subscriber(socket, poll_id):
    socket.join_room(build_join_request(poll_id))
    return socket


def test_emits_a_vote_with_its_poll_id(worker, subscriber, poll_id):
    vote = worker.post(f"/polls/{poll_id}/votes", json=build_vote()).json()

    assert subscriber.receive_event() == ["vote", {"pollId": poll_id, **vote}]


def test_emits_a_withdrawal(worker, poll_id, cast_vote, subscriber):
    worker.post(f"/polls/{poll_id}/votes", json=build_withdrawal(cast_vote(poll_id)))

    event, payload = subscriber.receive_event()

    assert (event, payload["answer"]) == ("vote", "none")


def test_emits_closed(worker, subscriber, poll_id):
    worker.post(f"/polls/{poll_id}/close", headers=OWNER_HEADERS)

    assert subscriber.receive_event() == ["closed", {"pollId": poll_id}]


def test_emits_nothing_for_a_rejected_request(worker, subscriber, poll_id):
    worker.post(f"/polls/{poll_id}/votes", json=build_vote("unknown"))
    worker.post(f"/polls/{poll_id}/close", headers={"X-Owner-Secret": "00" * 32})
    worker.post(f"/polls/{poll_id}/votes", json=build_vote("ada"))

    _, first_payload = subscriber.receive_event()

    assert first_payload["playerKey"] == "ada"


def test_serves_only_the_joined_polls_on_one_socket(worker, socket, create_poll):
    refused_poll_id, *joined_poll_ids = [create_poll() for _ in range(3)]
    socket.join_room(build_join_request(refused_poll_id, "00" * 32))
    for poll_id in joined_poll_ids:
        socket.join_room(build_join_request(poll_id))

    for poll_id in [refused_poll_id, *joined_poll_ids]:
        worker.post(f"/polls/{poll_id}/votes", json=build_vote())

    assert [socket.receive_event()[1]["pollId"] for _ in range(2)] == joined_poll_ids


@pytest.mark.usefixtures("redis_url")
def test_delivers_a_vote_from_another_worker(workers, subscriber, poll_id):
    vote = workers[1].post(f"/polls/{poll_id}/votes", json=build_vote()).json()

    assert subscriber.receive_event() == ["vote", {"pollId": poll_id, **vote}]
