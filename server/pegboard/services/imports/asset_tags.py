import re
from collections import Counter
from collections.abc import Collection, Iterator
from itertools import count

from pegboard.models.tools import get_asset_tag_key

# The bounds keep every successor within a tag's length limit.
_NUMBERED_TAG = re.compile(r"(?P<prefix>.{0,30}?)(?P<digits>[0-9]{1,9})")
_DEFAULT_PREFIX = "T-"
_DEFAULT_DIGITS = "0000"


def generate_free_tags(used_tags: Collection[str]) -> Iterator[str]:
    """Continue the series that most of `used_tags` belong to, or else count from T-0001."""
    used_keys = {get_asset_tag_key(tag) for tag in used_tags}
    prefix, last_digits = _find_series_end(used_tags)
    for number in count(int(last_digits) + 1):
        tag = f"{prefix}{number:0{len(last_digits)}}"
        if get_asset_tag_key(tag) not in used_keys:
            yield tag


def _find_series_end(tags: Collection[str]) -> tuple[str, str]:
    matches = [match for tag in tags if (match := _NUMBERED_TAG.fullmatch(tag))]
    tag_counts = Counter(match["prefix"] for match in matches)
    majority_prefixes = (prefix for prefix in tag_counts if tag_counts[prefix] > len(tags) / 2)
    prefix = next(majority_prefixes, _DEFAULT_PREFIX)
    series_digits = (match["digits"] for match in matches if match["prefix"] == prefix)
    return prefix, max(series_digits, key=int, default=_DEFAULT_DIGITS)
