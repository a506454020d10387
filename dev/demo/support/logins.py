import csv
import json
from pathlib import Path

DEV_DIRECTORY = Path(__file__).parents[2]

TEST_LOGINS = json.loads((DEV_DIRECTORY / "testLogins.json").read_bytes())
PASSWORD: str = TEST_LOGINS["password"]
# The dev entry supplies this ID on every phone and in every browser.
DEV_DEVICE_ID: str = json.loads((DEV_DIRECTORY / "device.json").read_bytes())["deviceId"]

MEMBER_ROWS = list(csv.DictReader(Path(__file__).with_name("members.csv").read_text(encoding="utf-8").splitlines()))
