"""Filters that bring any source to limited-range BT.709, and apply a look to it."""

from collections.abc import Sequence

from PIL import ImageColor

from takelark.media.info import MediaInfo
from takelark.media.timeline import ColorLayer

BT709_TAG_FILTER = "setparams=range=tv:colorspace=bt709:color_primaries=bt709:color_trc=bt709"
BT709_TAG_ARGUMENTS = (
    *("-color_range", "tv", "-colorspace", "bt709"),
    *("-color_primaries", "bt709", "-color_trc", "bt709"),
)
RGB_TO_BT709_FILTER = "scale=out_range=tv:out_color_matrix=bt709:flags=bicubic+accurate_rnd"

# Luminance in nits of the signal in ld(0), from BT.2100. HLG assumes a 1000-nit display.
LUMINANCE_EXPRESSIONS = {
    "hlg": "1000*pow(if(lt(ld(0),0.5),ld(0)^2/3,(exp((ld(0)-0.559911)/0.178833)+0.284669)/12),1.2)",
    "pq": "10000*pow(max(ld(0)^0.012683-0.835938,0)/(18.851563-18.6875*ld(0)^0.012683),6.277395)",
}
REFERENCE_WHITE_NITS = 203
# Linear up to 0.3 of reference white, then a Moebius curve that reaches 1 at 1000 nits.
HIGHLIGHT_EXPRESSION = "if(lt(ld(1),0.3),ld(1),1.1247*(ld(1)-0.08)/(ld(1)+0.5247))"
# Near grey, converting BT.2020 primaries to BT.709 only scales U and V, by these factors.
GAMUT_GAINS = (1.14, 1.77)
# The slope of each luma curve at skin tones. Chroma must stretch as much as luma does.
MIDTONE_SLOPES = {"hlg": 1.0, "pq": 2.25}


def build_scale_filter(info: MediaInfo, width: int, height: int) -> str:
    """Resize a video to `width` x `height`, and convert it to 8-bit limited-range BT.709."""
    input_range = "pc" if info.is_full_range else "tv"
    scale = (
        f"scale={width}:{height}:flags=bicubic:in_range={input_range}:out_range=tv"
        f":in_color_matrix={info.color_matrix}:out_color_matrix="
    )
    if info.hdr_transfer is None:
        return f"{scale}bt709,format=yuv420p,{BT709_TAG_FILTER}"
    return (
        f"{scale}{info.color_matrix},format=yuv420p10le,{build_tone_map_filter(info.hdr_transfer)},"
        f"{BT709_TAG_FILTER},scale,format=yuv420p"
    )


def build_tone_map_filter(hdr_transfer: str) -> str:
    """Tone-map 10-bit YUV with one lookup table per plane, which avoids a conversion to RGB."""
    luma = (
        "st(0,clip((val-64)/876,0,1));"
        f"st(1,{LUMINANCE_EXPRESSIONS[hdr_transfer]}/{REFERENCE_WHITE_NITS});"
        f"64.5+876*pow(min({HIGHLIGHT_EXPRESSION},1),1/2.4)"
    )
    u, v = (
        f"clip(512.5+(val-512)*{gain * MIDTONE_SLOPES[hdr_transfer]:.3f},64,960)"
        for gain in GAMUT_GAINS
    )
    return f"lutyuv=y='{luma}':u='{u}':v='{v}'"


def build_look_filter(color_layers: Sequence[ColorLayer]) -> str:
    """Blend `color_layers` over 8-bit YUV. Blending is affine, so it equals the blend in RGB."""
    gain = 1.0
    offsets = [0.0, 0.0, 0.0]
    for layer in color_layers:
        gain *= 1 - layer.opacity
        offsets = [
            offset * (1 - layer.opacity) + component * layer.opacity
            for offset, component in zip(offsets, convert_to_yuv(layer.color), strict=True)
        ]
    # lutyuv truncates, so 0.5 is added to round.
    y, u, v = (f"val*{gain:.5f}+{offset + 0.5:.3f}" for offset in offsets)
    return f"lutyuv=y={y}:u={u}:v={v}"


def convert_to_yuv(color: str) -> tuple[float, float, float]:
    """Convert a hex colour to limited-range BT.709."""
    red, green, blue = (component / 255 for component in ImageColor.getrgb(color))
    luma = 0.2126 * red + 0.7152 * green + 0.0722 * blue
    return 16 + 219 * luma, 128 + 224 * (blue - luma) / 1.8556, 128 + 224 * (red - luma) / 1.5748
