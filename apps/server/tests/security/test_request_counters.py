from limits import RateLimitItemPerMinute

from squadsheet.security.request_counters import MemoryCounter

LIMIT = RateLimitItemPerMinute(1)


def count_requests(*requests):
    counter = MemoryCounter()
    return [counter.count_request(LIMIT, address, now) for address, now in requests]


def test_returns_the_remaining_seconds_above_the_limit():
    assert count_requests(("a", 100), ("a", 110), ("a", 159)) == [None, 50, 1]


def test_opens_a_new_window_when_the_previous_one_ends():
    assert count_requests(("a", 0), ("a", 60), ("a", 61)) == [None, None, 59]


def test_keeps_a_window_when_that_of_another_address_ends():
    assert count_requests(("a", 0), ("b", 30), ("a", 70), ("b", 80)) == [None, None, None, 10]
