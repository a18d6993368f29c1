from PIL import ImageColor

HIGHLIGHT_COLOR = "#FFFFFF"
SHADE_COLOR = "#1C0814"


def mix_colors(base_color: str, overlay_color: str, overlay_ratio: float) -> str:
    channel_pairs = zip(ImageColor.getrgb(base_color), ImageColor.getrgb(overlay_color), strict=True)
    channels = (round(base + (overlay - base) * overlay_ratio) for base, overlay in channel_pairs)
    return "#" + bytes(channels).hex()


def build_palette(paint_color: str, accent_color: str) -> dict[str, str]:
    """Return the value of each color placeholder in the vehicle templates."""
    return {
        "paint": paint_color,
        "paint_light": mix_colors(paint_color, HIGHLIGHT_COLOR, 0.22),
        "paint_dark": mix_colors(paint_color, SHADE_COLOR, 0.34),
        "accent": accent_color,
        "accent_dark": mix_colors(accent_color, SHADE_COLOR, 0.3),
    }
