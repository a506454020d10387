from datetime import timedelta

import time_machine

from crewday.core.clock import get_current_time


def advance_clock(minutes):
    return time_machine.travel(get_current_time() + timedelta(minutes=minutes))
