"""Converts an uploaded image to upright JPEG files without metadata."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from porchnote.core.errors import PayloadTooLargeError, RuleError
from porchnote.core.limits import MAX_PHOTO_PIXELS
from porchnote.photos.storage import PhotoSize

ACCEPTED_FORMATS = ("JPEG", "PNG")
MAX_EDGE_PIXELS = {PhotoSize.FULL: 2048, PhotoSize.THUMBNAIL: 400}
JPEG_QUALITY = 85

# Decoding takes up to 8 bytes per pixel, so the thread count bounds a process's memory.
_DECODER_POOL = ThreadPoolExecutor(max_workers=1, thread_name_prefix="photo-decoder")


async def convert_image(file: BinaryIO) -> dict[PhotoSize, bytes]:
    return await asyncio.get_running_loop().run_in_executor(_DECODER_POOL, _convert_image, file)


def _convert_image(file: BinaryIO) -> dict[PhotoSize, bytes]:
    try:
        image = _decode_image(file)
    except (Image.DecompressionBombError, Image.DecompressionBombWarning):
        raise PayloadTooLargeError(
            "photo_too_large", f"Image exceeds limit_pixels={MAX_PHOTO_PIXELS}"
        ) from None
    except MemoryError:
        raise
    except Exception:
        # Pillow raises many types for malformed input, and a 5xx would make the phone retry for ever.
        raise RuleError(
            "photo_invalid", f"File is not a complete image: accepted_formats={','.join(ACCEPTED_FORMATS)}"
        ) from None
    return {size: encode_jpeg(image, edge_pixels) for size, edge_pixels in MAX_EDGE_PIXELS.items()}


def _decode_image(file: BinaryIO) -> Image.Image:
    """Return a new RGB image that has the upright pixels of `file` and none of its metadata."""
    # `open` reads only the header, so the size is checked before any pixel is decoded.
    with Image.open(file, formats=ACCEPTED_FORMATS) as source:
        if source.width * source.height > MAX_PHOTO_PIXELS:
            raise Image.DecompressionBombError
        edge_pixels = MAX_EDGE_PIXELS[PhotoSize.FULL]
        # With `reducing_gap=1`, a large JPEG is decoded directly at a reduced scale.
        source.thumbnail((edge_pixels, edge_pixels), reducing_gap=1)
        upright = ImageOps.exif_transpose(source).convert("RGBA")
    image = Image.new("RGB", upright.size, "white")
    image.paste(upright, mask=upright)
    return image


def encode_jpeg(image: Image.Image, edge_pixels: int) -> bytes:
    resized = image.copy()
    resized.thumbnail((edge_pixels, edge_pixels))
    output = BytesIO()
    resized.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
