import pytest
from websockets.exceptions import ConnectionClosed, InvalidStatus

from tests.factories import UNKNOWN_POLL_ID, build_join_request


def test_admits_the_owner(socket, poll_id):
    assert socket.join_room(build_join_request(poll_id)) == {"ok": True}


@pytest.mark.parametrize("owner_secret", ["00" * 32, "", None, 5, "\ud800"], ids=ascii)
def test_refuses_a_wrong_secret(socket, poll_id, owner_secret):
    assert socket.join_room(build_join_request(poll_id, owner_secret)) == {"ok": False}


@pytest.mark.parametrize("invalid_id", [UNKNOWN_POLL_ID, "\0", ["a"]], ids=ascii)
def test_refuses_an_unknown_or_malformed_poll_id(socket, invalid_id):
    assert socket.join_room(build_join_request(invalid_id)) == {"ok": False}


@pytest.mark.parametrize("arguments", [[], [None], ["text"], [{}], ["a", "b"]], ids=ascii)
def test_refuses_a_malformed_payload(socket, arguments):
    assert socket.join_room(*arguments) == {"ok": False}


def test_refuses_an_expired_poll(socket, poll_id, expire_poll):
    expire_poll(poll_id)

    assert socket.join_room(build_join_request(poll_id)) == {"ok": False}


def test_limits_a_socket_to_100_distinct_rooms(socket, create_poll):
    poll_ids = [create_poll() for _ in range(101)]

    results = [socket.join_room(build_join_request(poll_id))["ok"] for poll_id in poll_ids]

    assert results == [True] * 100 + [False]


def test_admits_a_repeated_join_at_the_room_limit(socket, create_poll):
    poll_ids = [create_poll() for _ in range(101)]
    for poll_id in poll_ids:
        socket.join_room(build_join_request(poll_id))

    assert socket.join_room(build_join_request(poll_ids[0])) == {"ok": True}


def test_disconnects_after_an_oversized_message(socket):
    with pytest.raises(ConnectionClosed):
        socket.join_room("a" * 1024)


def test_refuses_to_buffer_an_oversized_frame(socket):
    with pytest.raises(ConnectionClosed, match="message too big"):
        socket.join_room("a" * 4096)


def test_accepts_the_public_url_as_origin(worker, connect_socket, poll_id):
    socket = connect_socket(worker.base_url, headers={"Origin": str(worker.base_url)})

    assert socket.join_room(build_join_request(poll_id)) == {"ok": True}


def test_refuses_an_unlisted_origin(worker, connect_socket):
    with pytest.raises(InvalidStatus, match="403"):
        connect_socket(worker.base_url, headers={"Origin": "https://other.example"})


def test_refuses_the_polling_transport(worker):
    assert worker.get("/socket.io/?EIO=4&transport=polling").status_code == 400
