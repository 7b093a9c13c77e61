from io import BytesIO

from PIL import Image


def encode_image(size=(64, 32), image_format="JPEG", mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()
