"""Images for upload tests."""

from io import BytesIO

from PIL import Image


def create_image_file(size=(400, 300), image_format="JPEG", mode="RGB", color="teal", **options):
    image_file = BytesIO()
    Image.new(mode, size, color).save(image_file, image_format, **options)
    image_file.seek(0)
    return image_file
