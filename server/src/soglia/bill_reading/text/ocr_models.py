"""Runs the detector and the recognizer in the RapidOCR wheel. Each loads once, on first use."""

import math
from collections.abc import Callable
from functools import cache
from importlib.resources import files
from typing import Any, Literal

import numpy as np
from PIL import Image

from soglia.bill_reading.text.geometry import Points

DETECTION_PIXEL_COUNT = 1_500_000
DETECTION_STRIDE = 32

_MODEL_FILES = {
    "Det": "PP-OCRv6_det_small.onnx",
    "Rec": "PP-OCRv6_rec_small.onnx",
}


def detect_boxes(image: Image.Image) -> Points:
    """Return the corners of each line of text, with shape (line count, 4, 2)."""
    scale = math.sqrt(DETECTION_PIXEL_COUNT / (image.width * image.height))
    width, height = (
        math.ceil(side * min(scale, 2) / DETECTION_STRIDE) * DETECTION_STRIDE for side in image.size
    )
    boxes = _load_engine("Det")(image.resize((width, height))).boxes
    if boxes is None:
        return np.empty((0, 4, 2))
    return np.asarray(boxes * (image.width / width, image.height / height), dtype=float)


def recognize_text(crop: Image.Image) -> tuple[str, list[float]]:
    """Return the text of one line, and the confidence of each character."""
    result = _load_engine("Rec")(crop)
    return result.txts[0], result.word_results[0].confs


@cache
def _load_engine(stage: Literal["Det", "Rec"]) -> Callable[[Image.Image], Any]:
    # A module-level import would load OpenCV and ONNX Runtime into every web server process.
    from rapidocr import RapidOCR

    return RapidOCR(
        params={
            # With an explicit `model_path`, RapidOCR never calls its downloader.
            f"{stage}.model_path": str(files("rapidocr") / "models" / _MODEL_FILES[stage]),
            "Global.use_det": stage == "Det",
            "Global.use_rec": stage == "Rec",
            "Global.use_cls": False,
            "Global.log_level": "error",
            "Global.return_word_box": True,
            "Global.use_preprocess_img": False,
            "Global.use_vertical_padding": False,
            "Det.limit_side_len": DETECTION_STRIDE,
            "Det.box_thresh": 0.4,
            # The default pads every crop to 320 pixels, several times the width of a short cell.
            "Rec.rec_img_shape": [3, 48, 64],
            "EngineConfig.onnxruntime.enable_cpu_mem_arena": True,
            # The caller recognizes crops in parallel, one per thread.
            "EngineConfig.onnxruntime.intra_op_num_threads": 2 if stage == "Det" else 1,
        }
    )
