"""Draws a tool on a workbench, in place of a photograph."""

import json
from functools import cache
from io import BytesIO
from pathlib import Path
from random import Random

from PIL import Image, ImageChops, ImageDraw, ImageFilter, ImageFont, ImageOps

ICON_PACKAGE_DIRECTORY = (
    Path(__file__).parents[3] / "node_modules/@react-native-vector-icons/material-design-icons"
)
WIDTH, HEIGHT = SIZE = (720, 960)
PLANK_HEIGHT = 210
GLYPH_SIZE = 400
WOOD_COLORS = [("#8A5A2B", "#DDB27C"), ("#6F4A2A", "#C2935F"), ("#9B7547", "#E6CB9F")]


@cache
def draw_tool_photo(glyph_name: str, color: str, variant: int) -> bytes:
    """Return a JPEG; equal arguments give an equal picture."""
    random = Random(f"{glyph_name}{variant}")
    photo = draw_workbench(variant % len(WOOD_COLORS)).copy()
    upright_mask = draw_drill_mask() if glyph_name == "drill" else draw_glyph_mask(glyph_name)
    mask = upright_mask.rotate(random.uniform(-16, 16), Image.Resampling.BILINEAR)

    shadow = ImageChops.offset(mask, 16, 28).filter(ImageFilter.GaussianBlur(14))
    photo.paste("#1C1208", mask=shadow.point(lambda value: value * 0.6))
    for depth in range(12, 0, -3):
        photo.paste("#22262B", mask=ImageChops.offset(mask, depth // 2, depth))
    photo.paste(draw_paint(color), mask=mask)
    highlight = ImageChops.subtract(mask, ImageChops.offset(mask, 2, 4), scale=2.2)
    photo.paste("white", mask=highlight)

    output = BytesIO()
    photo.save(output, "JPEG", quality=80)
    return output.getvalue()


@cache
def draw_workbench(color_index: int) -> Image.Image:
    random = Random(color_index)
    grain = Image.new("L", SIZE)
    for top in range(-60, HEIGHT, PLANK_HEIGHT):
        # Noise that is stretched along the plank looks like wood grain.
        coarse, fine = (
            Image.frombytes("L", (columns, rows), random.randbytes(columns * rows)).resize(
                (WIDTH, PLANK_HEIGHT - 4), Image.Resampling.BICUBIC
            )
            for columns, rows in [(3, 14), (14, 120)]
        )
        grain.paste(Image.blend(coarse, fine, 0.45).point(lambda value: 90 + value * 0.6), (0, top))
    workbench = ImageOps.colorize(grain, *WOOD_COLORS[color_index])
    vignette = Image.radial_gradient("L").resize(SIZE).point(lambda value: value**2 / 620)
    workbench.paste("#1C1208", mask=vignette)
    return workbench


@cache
def draw_paint(color: str) -> Image.Image:
    gradient = Image.linear_gradient("L").resize(SIZE).point(lambda value: 50 + value * 0.62)
    return ImageOps.colorize(gradient, black="white", mid=color, white="black")


@cache
def draw_glyph_mask(glyph_name: str) -> Image.Image:
    glyph_map_path = ICON_PACKAGE_DIRECTORY / "glyphmaps/MaterialDesignIcons.json"
    character = chr(json.loads(glyph_map_path.read_text())[glyph_name])
    font = ImageFont.truetype(ICON_PACKAGE_DIRECTORY / "fonts/MaterialDesignIcons.ttf", GLYPH_SIZE)
    mask = Image.new("L", SIZE)
    ImageDraw.Draw(mask).text((WIDTH / 2, HEIGHT / 2), character, fill=255, font=font, anchor="mm")
    return mask


def draw_drill_mask() -> Image.Image:
    """Draw a cordless drill, which the icon font lacks."""
    mask = Image.new("L", SIZE)
    canvas = ImageDraw.Draw(mask)
    bit, chuck, motor = (180, 377, 252, 391), (248, 352, 308, 416), (317, 330, 530, 438)
    trigger, battery = (370, 444, 402, 477), (372, 571, 537, 630)
    for box, radius in [(bit, 5), (chuck, 16), (motor, 32), (trigger, 8), (battery, 15)]:
        canvas.rounded_rectangle(box, radius, fill=255)
    handle = [(406, 431), (477, 431), (503, 562), (432, 562)]
    canvas.polygon(handle, fill=255)
    for vent_top in (356, 379, 402):
        canvas.rounded_rectangle((451, vent_top, 503, vent_top + 10), 5, fill=0)
    return mask
