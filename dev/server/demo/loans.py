"""The demo company's loans. Each tool's events are sent in the order of their times."""

from calendar import SATURDAY
from random import Random

from dev.server.demo.clock import get_local_time, set_clock
from dev.server.demo.member import Member

FREQUENT_TAGS = ["B-01", "D-01", "D-02", "G-04", "H-22", "L-02", "M-03", "S-07", "T-01", "T-11"]
NOTES = [None, None, None, "Maple Street job", "Riverside clinic", "Panel upgrade on 5th Ave"]

# Username, asset tag, days ago and time of the check-out.
CURRENT_LOANS = [
    ("jonas", "P-04", 12, "07:20"),
    ("sam", "L-02", 6, "06:48"),
    ("luis", "D-04", 5, "07:02"),
    ("dana", "T-11", 4, "06:55"),
    ("tasha", "H-05", 3, "07:31"),
    ("mei", "C-02", 2, "07:09"),
    ("mei", "C-03", 2, "07:10"),
    ("sam", "T-06", 1, "06:57"),
    ("luis", "B-02", 1, "07:15"),
    ("luis", "D-02", 0, "06:52"),
    ("jonas", "P-03", 0, "07:04"),
    ("dana", "S-07", 0, "07:12"),
    ("dana", "H-09", 0, "09:30"),
]


def create_past_loans(members: dict[str, Member]) -> None:
    """Lend three tools from morning to afternoon on each weekday, until a week ago."""
    random = Random(1)
    for days_ago in range(29, 6, -1):
        if get_local_time(days_ago, "12:00").weekday() >= SATURDAY:
            continue
        for asset_tag in random.sample(FREQUENT_TAGS, 3):
            member = random.choice(list(members.values()))
            with set_clock(days_ago, f"07:{random.randrange(45):02}"):
                member.check_out(asset_tag, note=random.choice(NOTES))
            with set_clock(days_ago, f"16:{random.randrange(60):02}"):
                member.check_in(asset_tag)


def create_unusual_loans(members: dict[str, Member]) -> None:
    """Create a missing tool, a forced check-in, a loan made by an admin and a transfer."""
    with set_clock(5, "07:25"):
        members["jonas"].check_out("M-01", note="Riverside clinic")
        members["tasha"].check_out("D-01")
    with set_clock(3, "15:48"):
        note = "Last had it on the second floor at the clinic."
        members["jonas"].send_tool_action("M-01", "report-missing", note=note)
    with set_clock(3, "17:10"):
        note = "Left in van 2. Back on its shelf."
        members["priya"].send_tool_action("D-01", "check-in", force=True, is_back=True, note=note)
    with set_clock(2, "06:50"):
        members["priya"].check_out("T-01", holder_id=members["mei"].get_user_id())
    with set_clock(1, "12:35"):
        recipient = members["tasha"]
        tool = members["mei"].send_tool_action(
            "T-01", "transfer/offer", recipient_id=recipient.get_user_id()
        )
        recipient.send_tool_action(
            "T-01", "transfer/accept", offer_id=tool.offer_id, condition="good"
        )


def create_current_loans(members: dict[str, Member]) -> None:
    for username, asset_tag, days_ago, time_of_day in CURRENT_LOANS:
        with set_clock(days_ago, time_of_day):
            members[username].check_out(asset_tag)
    with set_clock(0, "09:41"):
        recipient_id = members["luis"].get_user_id()
        members["sam"].send_tool_action("T-06", "transfer/offer", recipient_id=recipient_id)
