"""Writes a JPEG thumbnail: `thumbnail_renderer.py MIME_TYPE SOURCE_PATH THUMBNAIL_PATH`."""

import sys

import av
import pypdfium2
from PIL import Image, ImageOps

MAX_EDGE_PIXELS = 640
MAX_DECODED_PIXELS = 50_000_000
JPEG_QUALITY = 80


def check_dimensions(width: int, height: int) -> None:
    if width * height > MAX_DECODED_PIXELS:
        raise ValueError(f"{width}x{height} exceeds MAX_DECODED_PIXELS={MAX_DECODED_PIXELS}")


def load_image(path: str) -> Image.Image:
    image = Image.open(path, formats=["JPEG", "PNG"])
    # JPEG decodes at a reduced scale, so a camera's full resolution stays within the limit.
    image.draft(None, (MAX_EDGE_PIXELS, MAX_EDGE_PIXELS))
    check_dimensions(*image.size)
    return ImageOps.exif_transpose(image)


def load_first_page(path: str) -> Image.Image:
    page = pypdfium2.PdfDocument(path)[0]
    image: Image.Image = page.render(scale=MAX_EDGE_PIXELS / max(page.get_size())).to_pil()
    return image


def load_video_frame(path: str) -> Image.Image:
    # Naming the demuxer keeps FFmpeg from treating the content as a playlist of other URLs.
    with av.open(path, format="mov") as container:
        stream = container.streams.video[0]
        check_dimensions(stream.cctx.width, stream.cctx.height)
        # Many videos fade in from black, so take the key frame before the first quarter.
        container.seek((container.duration or 0) // 4)
        frame = next(container.decode(stream))
        image: Image.Image = frame.to_image()
        return image.rotate(frame.rotation, expand=True)


def render_thumbnail(mime_type: str, source_path: str, thumbnail_path: str) -> None:
    loaders = {"image": load_image, "application": load_first_page, "video": load_video_frame}
    image = loaders[mime_type.partition("/")[0]](source_path).convert("RGBA")
    image.thumbnail((MAX_EDGE_PIXELS, MAX_EDGE_PIXELS))
    thumbnail = Image.new("RGB", image.size, "white")
    thumbnail.paste(image, mask=image)
    thumbnail.save(thumbnail_path, "JPEG", quality=JPEG_QUALITY)


if __name__ == "__main__":
    render_thumbnail(*sys.argv[1:])
