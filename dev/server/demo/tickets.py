"""The demo company's repair tickets, at least one in each status."""

from dev.server.demo.clock import set_clock
from dev.server.demo.member import Member


def create_finished_tickets(members: dict[str, Member]) -> None:
    dana, luis, priya = members["dana"], members["luis"], members["priya"]
    with set_clock(21, "07:05"):
        luis.check_out("P-01", note="Maple Street job")
    with set_clock(19, "15:30"):
        ticket_id = luis.check_in_broken(
            "P-01", "Won't start", "Ran rough all morning, then stopped. The tank is half full."
        )
    with set_clock(18, "08:10"):
        priya.start_ticket(ticket_id)
    with set_clock(16, "14:25"):
        priya.resolve_ticket(
            ticket_id, "Cleaned the carburettor and fitted a new spark plug.", confirm_good=True
        )
    with set_clock(13, "09:00"):
        priya.update_ticket(ticket_id, status="closed")

    with set_clock(9, "13:40"):
        ticket_id = luis.report_problem(
            "S-04", "medium", "Blade clamp sticks", "It takes pliers to get a blade out."
        )
    with set_clock(8, "08:20"):
        dana.start_ticket(ticket_id)
    with set_clock(5, "11:15"):
        dana.resolve_ticket(ticket_id, "Cleaned out the clamp and replaced its spring.")
    with set_clock(4, "16:02"):
        luis.add_comment(ticket_id, "Works like new. Thanks!")


def create_unfinished_tickets(members: dict[str, Member]) -> None:
    dana, luis, mei, sam = members["dana"], members["luis"], members["mei"], members["sam"]
    with set_clock(4, "07:08"):
        luis.check_out("G-04")
        luis.check_out("S-07")
    with set_clock(3, "14:05"):
        luis.report_problem(
            "S-07", "low", "Dust port is cracked", "Cuts fine, but the vacuum hose falls off."
        )
    with set_clock(2, "15:52"):
        ticket_id = luis.check_in_broken(
            "G-04",
            "Sparks from the motor",
            "Sparks and a burning smell under load. I stopped using it straight away.",
        )
    with set_clock(1, "08:15"):
        dana.start_ticket(ticket_id)
    with set_clock(1, "08:40"):
        dana.add_comment(ticket_id, "The brushes are worn out. New ones are on order.")
    with set_clock(1, "10:22"):
        luis.add_comment(ticket_id, "No rush. I can use the die grinder until then.")
    with set_clock(1, "16:41"):
        luis.check_in("S-07")

    with set_clock(1, "11:30"):
        mei.report_problem(
            "L-03", "medium", "Rubber foot is worn", "The back left foot slides on smooth concrete."
        )
    with set_clock(1, "07:22"):
        sam.check_out("D-06", note="Riverside clinic")
    with set_clock(0, "08:47"):
        sam.check_in_broken(
            "D-06", "Damaged cord", "The jacket is cut near the plug and copper is showing."
        )
