"""Validation and re-encoding of uploaded photos."""

from io import BytesIO

from PIL import Image, ImageOps

from deskbell.errors import PayloadTooLargeError, UnprocessableError

MAX_PHOTO_BYTES = 8 * 1024 * 1024
MAX_PIXEL_COUNT = 25_000_000
MAX_STORED_SIZE = (2000, 2000)
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 85
PHOTO_MEDIA_TYPE = "image/jpeg"


def normalize_photo(content: bytes) -> bytes:
    """Return content as an upright JPEG within MAX_STORED_SIZE, without metadata."""
    if len(content) > MAX_PHOTO_BYTES:
        raise build_size_error()
    image = decode_image(content)
    # Only the pixels are copied, so no EXIF block, color profile or comment survives.
    output_image = Image.new("RGB", image.size, "white")
    output_image.paste(image, mask=image)
    output = BytesIO()
    output_image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def decode_image(content: bytes) -> Image.Image:
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise build_size_error()
            image.thumbnail(MAX_STORED_SIZE)
            return ImageOps.exif_transpose(image).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise build_size_error() from error
    # Pillow raises SyntaxError for a malformed PNG chunk.
    except (OSError, SyntaxError, ValueError) as error:
        raise UnprocessableError(
            "invalid_photo", f"photo must be a valid image in one of {ACCEPTED_FORMATS}"
        ) from error


def build_size_error() -> PayloadTooLargeError:
    return PayloadTooLargeError(
        "photo_too_large", f"photo exceeds {MAX_PHOTO_BYTES} bytes or {MAX_PIXEL_COUNT} pixels"
    )
