"""Decoding of untrusted images, and encoding without metadata."""

from http import HTTPStatus
from io import BytesIO
from typing import IO

from PIL import ExifTags, Image, ImageOps

from soglia.core.errors import ApiError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 60_000_000
JPEG_QUALITY = 82


class ImageTooLargeError(ApiError):
    def __init__(self, limit: str) -> None:
        super().__init__(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE, "photo_too_large", f"The image exceeds {limit}"
        )


def decode_image(content: IO[bytes], max_side_pixels: int) -> Image.Image:
    """Return `content` as an upright RGB image whose sides fit `max_side_pixels`."""
    try:
        image = Image.open(content, formats=ACCEPTED_FORMATS)
        # `open` reads only the header, so an oversized image is never decoded.
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        image.thumbnail((max_side_pixels, max_side_pixels), reducing_gap=1)
        rgb_image = _convert_to_rgb(image)
        # `exif_transpose` re-serializes every tag of its input, and raises on a malformed one.
        orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
        rgb_image.getexif()[ExifTags.Base.Orientation] = orientation
        return ImageOps.exif_transpose(rgb_image)
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(f"{MAX_PIXEL_COUNT} pixels") from error
    except (IndexError, OSError, SyntaxError, ValueError) as error:
        raise ApiError(
            HTTPStatus.UNSUPPORTED_MEDIA_TYPE,
            "unsupported_photo",
            f"The file is not a complete image in one of: {', '.join(ACCEPTED_FORMATS)}",
        ) from error


def encode_jpeg(image: Image.Image, max_side_pixels: int) -> BytesIO:
    resized_image = image.copy()
    resized_image.thumbnail((max_side_pixels, max_side_pixels))
    output = BytesIO()
    resized_image.save(
        output, "JPEG", quality=JPEG_QUALITY, icc_profile=image.info.get("icc_profile")
    )
    output.seek(0)
    return output


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    """Copy the pixels onto white. Of the metadata, only an RGB colour profile is kept."""
    rgba_image = image.convert("RGBA")
    rgb_image = Image.new("RGB", image.size, "white")
    rgb_image.paste(rgba_image, mask=rgba_image)
    if image.mode in ("RGB", "RGBA"):
        rgb_image.info["icc_profile"] = image.info.get("icc_profile")
    return rgb_image
