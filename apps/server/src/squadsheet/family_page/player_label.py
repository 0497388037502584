import re
from typing import NamedTuple

_NUMBERED_LABEL = re.compile(r"#([0-9]{1,2}) (.+)")


class PlayerLabel(NamedTuple):
    shirt_number: str
    name: str


def parse_label(label: str) -> PlayerLabel:
    """Split `#7 Mateo R.`. Any other label is a name with an empty `shirt_number`."""
    match = _NUMBERED_LABEL.fullmatch(label)
    return PlayerLabel(match[1], match[2]) if match else PlayerLabel("", label)
