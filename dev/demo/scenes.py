"""Draws the demo company's photos. Coordinates are on a canvas of 400 by 300 units."""

from collections.abc import Callable, Sequence
from random import Random

from PIL import Image, ImageDraw

WIDTH, HEIGHT = 400, 300
PIXELS_PER_UNIT = 4

CARTON_COLORS = ("#C99B61", "#D8AE78", "#B98850")
SHIRT_COLORS = ("#375DFB", "#E06F1F", "#1FA26B", "#D9409A", "#6337D6", "#0B8A99", "#E3B23C", "#39445A")
SKIN_COLORS = ("#F3CFB0", "#E5B48C", "#C68B60", "#8D5A3B")
HAIR_COLORS = ("#231F20", "#3B2A20", "#6B4528", "#231F20")
NOTE_COLORS = ("#FFE27A", "#FFB8C6", "#A8E6C1", "#AFCBFF")


class Canvas:
    def __init__(self, background: str) -> None:
        self.image = Image.new("RGB", (WIDTH * PIXELS_PER_UNIT, HEIGHT * PIXELS_PER_UNIT), background)
        self._draw = ImageDraw.Draw(self.image, "RGBA")

    def draw_rectangle(self, x: float, y: float, width: float, height: float, color: str, radius: float = 0) -> None:
        bounds = [round(value * PIXELS_PER_UNIT) for value in (x, y, x + width, y + height)]
        self._draw.rounded_rectangle(bounds, radius * PIXELS_PER_UNIT, fill=color)

    def draw_circle(self, x: float, y: float, radius: float, color: str) -> None:
        self._draw.circle((x * PIXELS_PER_UNIT, y * PIXELS_PER_UNIT), radius * PIXELS_PER_UNIT, fill=color)

    def draw_polygon(self, points: Sequence[tuple[float, float]], color: str) -> None:
        self._draw.polygon([(x * PIXELS_PER_UNIT, y * PIXELS_PER_UNIT) for x, y in points], fill=color)


def draw_carton(canvas: Canvas, random: Random, x: float, bottom: float, width: float, height: float) -> None:
    top = bottom - height
    canvas.draw_rectangle(x, top, width, height, random.choice(CARTON_COLORS), radius=1)
    canvas.draw_rectangle(x + width * 0.9, top, width * 0.1, height, "#00000012")
    canvas.draw_rectangle(x + width * 0.43, top, width * 0.14, height * 0.3, "#F0DDB8")
    canvas.draw_rectangle(x + width * 0.12, bottom - height * 0.36, width * 0.3, height * 0.2, "#F8F5EE")


def draw_pallet(canvas: Canvas, random: Random, x: float, bottom: float, *, layer_count: int) -> None:
    canvas.draw_rectangle(x - 2, bottom - 7, 58, 3, "#9A7345")
    for offset in (-2, 23, 48):
        canvas.draw_rectangle(x + offset, bottom - 4, 8, 4, "#7D5B34")
    for layer in range(layer_count):
        for column in range(2):
            draw_carton(canvas, random, x + column * 27.5, bottom - 7 - layer * 21, 26.5, 20.5)


def draw_person(canvas: Canvas, random: Random, x: float, bottom: float) -> None:
    top = bottom - random.uniform(112, 128)
    shirt_color, skin_color = random.choice(SHIRT_COLORS), random.choice(SKIN_COLORS)
    for side in (-1, 1):
        canvas.draw_rectangle(x + side * 7 - 6, top + 66, 12, bottom - top - 66, "#2F384B", radius=3)
        canvas.draw_circle(x + side * 17, top + 72, 4, skin_color)
        canvas.draw_rectangle(x + side * 17 - 4, top + 34, 8, 38, shirt_color, radius=4)
    canvas.draw_rectangle(x - 13, top, 26, random.choice((22, 22, 36)), random.choice(HAIR_COLORS), radius=11)
    canvas.draw_rectangle(x - 15, top + 30, 30, 44, shirt_color, radius=7)
    canvas.draw_rectangle(x - 10, top + 8, 20, 22, skin_color, radius=9)


def draw_racks(random: Random) -> Canvas:
    wall_color, post_color, beam_color = random.choice(
        [("#C9D3DF", "#2F5496", "#E8792B"), ("#D9D4C7", "#3B6E55", "#E3B23C"), ("#B9C2CE", "#44546A", "#D2553F")]
    )
    canvas = Canvas(wall_color)
    canvas.draw_rectangle(0, 268, WIDTH, 32, "#8C929C")
    canvas.draw_rectangle(0, 286, WIDTH, 3, "#F2C94C")
    post_positions = range(random.randint(-60, 0), WIDTH, 148)
    for shelf_y in (58, 124, 190, 256):
        for post_x in post_positions:
            for slot in range(3):
                if random.random() < 0.86:
                    draw_carton(canvas, random, post_x + 12 + slot * 45, shelf_y, 41, random.uniform(30, 52))
        canvas.draw_rectangle(0, shelf_y, WIDTH, 6, beam_color)
    for post_x in post_positions:
        canvas.draw_rectangle(post_x, 0, 7, 274, post_color)
    return canvas


def draw_dock(random: Random) -> Canvas:
    canvas = Canvas("#BFDDF5")
    canvas.draw_rectangle(0, 44, WIDTH, 170, "#DDE1E6")
    canvas.draw_rectangle(0, 38, WIDTH, 14, "#2F5496")
    canvas.draw_rectangle(0, 196, WIDTH, 104, "#777E89")
    for door_x in (20, 152, 284):
        canvas.draw_rectangle(door_x - 5, 80, 106, 116, "#2B303A")
        draw_pallet(canvas, random, door_x + random.randint(6, 36), 190, layer_count=2)
        for slat in range(random.choice((3, 4, 11))):
            canvas.draw_rectangle(door_x, 85 + slat * 9.6, 96, 9, "#A9B4C2")
        canvas.draw_rectangle(door_x - 5, 190, 106, 6, "#F2C94C")
        canvas.draw_circle(door_x + 48, 67, 5, random.choice(("#1FA26B", "#D2553F")))
    truck_x = random.randint(130, 170)
    canvas.draw_rectangle(truck_x - 4, 272, 226, 8, "#00000030", radius=4)
    canvas.draw_rectangle(truck_x, 246, 212, 12, "#2B303A")
    canvas.draw_rectangle(truck_x, 156, 156, 92, "#FAFBFC", radius=3)
    livery_color = random.choice(SHIRT_COLORS[:3])
    canvas.draw_rectangle(truck_x, 220, 156, 10, livery_color)
    canvas.draw_rectangle(truck_x + 160, 186, 56, 68, livery_color, radius=9)
    canvas.draw_rectangle(truck_x + 180, 194, 30, 24, "#D6ECFA", radius=4)
    for wheel_x in (truck_x + 36, truck_x + 184):
        canvas.draw_circle(wheel_x, 260, 16, "#1D2128")
        canvas.draw_circle(wheel_x, 260, 7, "#B8BFC9")
    draw_pallet(canvas, random, random.randint(24, 56), 276, layer_count=3)
    return canvas


def draw_damage(random: Random) -> Canvas:
    canvas = draw_racks(random)
    canvas.draw_rectangle(0, 0, WIDTH, HEIGHT, "#E6E9EEB0")
    canvas.draw_rectangle(0, 226, WIDTH, 74, "#8C929C")
    canvas.draw_rectangle(72, 256, 256, 10, "#9A7345")
    for block_x in (72, 184, 296):
        canvas.draw_rectangle(block_x, 266, 32, 16, "#7D5B34")
    draw_carton(canvas, random, 96, 256, 208, 170)
    for bar in range(14):
        canvas.draw_rectangle(127 + bar * 3.7, 201, random.choice((1, 1.6, 2.4)), 21, "#2B303A")
    canvas.draw_polygon([(232, 86), (304, 86), (304, 176), (280, 152), (262, 150), (252, 118)], "#946838")
    canvas.draw_polygon([(256, 92), (299, 91), (298, 146), (283, 126), (271, 128), (268, 108)], "#4A3319")
    return canvas


def draw_team_event(random: Random) -> Canvas:
    canvas = Canvas(random.choice(("#F4E9DA", "#E3ECF7", "#E9F2E6")))
    canvas.draw_rectangle(0, 232, WIDTH, 68, "#C9A77C")
    for window_x in (28, 156, 284):
        canvas.draw_rectangle(window_x, 72, 88, 96, "#FFFFFF", radius=3)
        canvas.draw_rectangle(window_x + 4, 76, 80, 88, "#C6E2F7")
    for flag_x in range(0, WIDTH, 25):
        left_y, right_y = (40 - (x - 200) ** 2 / 1300 for x in (flag_x, flag_x + 24))
        points = [(flag_x, left_y), (flag_x + 24, right_y), (flag_x + 12, left_y + 22)]
        canvas.draw_polygon(points, random.choice(SHIRT_COLORS[:7]))
    for person_x in range(68, 340, 53):
        draw_person(canvas, random, person_x, 248)
    for person_x in range(42, 370, 53):
        draw_person(canvas, random, person_x, 284)
    return canvas


def draw_outing(random: Random) -> Canvas:
    canvas = Canvas(random.choice(("#BFE0F7", "#FBDDBF")))
    canvas.draw_circle(random.randint(50, 350), 48, 22, "#FFF3C4")
    for base_y, color in ((120, "#9DB6CF"), (160, "#6F9C94"), (205, "#4E8A62")):
        ridge = [(x, base_y - (index % 2) * random.uniform(25, 60)) for index, x in enumerate(range(-40, 480, 65))]
        canvas.draw_polygon([*ridge, (WIDTH, HEIGHT), (0, HEIGHT)], color)
    canvas.draw_rectangle(0, 228, WIDTH, 72, "#8DBB6A")
    for tree_x in (14, 48, 356, 388):
        top = random.uniform(130, 165)
        canvas.draw_rectangle(tree_x - 3, 225, 6, 20, "#6B4528")
        canvas.draw_polygon([(tree_x, top), (tree_x + 24, 230), (tree_x - 24, 230)], "#2F6B49")
    for person_x in range(104, 310, 48):
        draw_person(canvas, random, person_x, random.uniform(276, 286))
    return canvas


def draw_whiteboard(random: Random) -> Canvas:
    canvas = Canvas("#D8DEE6")
    canvas.draw_rectangle(16, 18, 368, 256, "#9AA3B0", radius=5)
    canvas.draw_rectangle(20, 22, 360, 248, "#FCFDFE", radius=3)
    for divider_x in (139, 259):
        canvas.draw_rectangle(divider_x, 36, 1.2, 220, "#39445A")
    for column_x in (32, 152, 272):
        canvas.draw_rectangle(column_x, 42, random.uniform(44, 80), 4, "#2F5496", radius=2)
        for index in range(random.randint(3, 8)):
            x = column_x + index % 2 * 50 + random.uniform(0, 5)
            y = 60 + index // 2 * 50 + random.uniform(0, 5)
            canvas.draw_rectangle(x + 1, y + 2, 42, 40, "#00000018")
            canvas.draw_rectangle(x, y, 42, 40, random.choice(NOTE_COLORS))
            for line in range(3):
                canvas.draw_rectangle(x + 6, y + 10 + line * 8, random.uniform(14, 30), 1.5, "#39445AB0")
    return canvas


def draw_portrait(random: Random) -> Canvas:
    canvas = Canvas(random.choice(NOTE_COLORS))
    skin_color, hair_color = random.choice(SKIN_COLORS), random.choice(HAIR_COLORS)
    canvas.draw_circle(200, 345, 125, random.choice(SHIRT_COLORS))
    canvas.draw_rectangle(178, 180, 44, 66, skin_color, radius=22)
    canvas.draw_rectangle(178, 180, 44, 66, "#00000018", radius=22)
    canvas.draw_rectangle(134, 48, 132, 120, hair_color, radius=58)
    canvas.draw_rectangle(146, 84, 108, 124, skin_color, radius=50)
    for side in (-1, 1):
        canvas.draw_circle(200 + side * 55, 146, 11, skin_color)
        canvas.draw_circle(200 + side * 22, 140, 5, hair_color)
    canvas.draw_rectangle(184, 172, 32, 9, "#FFFFFF", radius=4)
    return canvas


SCENES: dict[str, Callable[[Random], Canvas]] = {
    "racks": draw_racks,
    "dock": draw_dock,
    "damage": draw_damage,
    "team_event": draw_team_event,
    "outing": draw_outing,
    "whiteboard": draw_whiteboard,
    "portrait": draw_portrait,
}


def draw_scene(scene: str, seed: int) -> Image.Image:
    return SCENES[scene](Random(seed)).image
