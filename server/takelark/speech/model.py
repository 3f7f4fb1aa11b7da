"""Runs the bundled Moonshine model on ONNX Runtime, because its library gives no probabilities."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache

import numpy as np
from numpy.typing import NDArray
from onnxruntime import InferenceSession, SessionOptions

from takelark.speech.audio import Samples, normalize_peak
from takelark.speech.subwords import START_ID
from takelark.speech.transcriber import BUNDLED_MODEL_DIRECTORY

ENCODER_FILE_NAME = "encoder_model.ort"
DECODER_FILE_NAME = "decoder_model_merged.ort"
# The decoder's cache inputs, in the order of the outputs that follow its logits.
CACHE_NAMES = [
    f"past_key_values.{layer_index}.{source}.{kind}"
    for layer_index in range(6)
    for source in ("decoder", "encoder")
    for kind in ("key", "value")
]
# Rows, attention heads, positions and head size.
EMPTY_CACHE_SHAPE = (1, 8, 0, 36)

Tensor = NDArray[np.float32]


@dataclass(frozen=True)
class EncodedAudio:
    hidden_states: Tensor
    sample_count: int


@dataclass(frozen=True)
class DecoderState:
    """A batch of texts for one audio, each of which is a row."""

    # Of the next subword, by row, position among the last appended ids, and subword id.
    log_probabilities: Tensor
    # These have one row, which the decoder broadcasts.
    audio_inputs: dict[str, object]
    text_cache: dict[str, Tensor]

    def append_ids(
        self, row_indexes: Sequence[int], ids_by_row: Sequence[Sequence[int]]
    ) -> "DecoderState":
        """Row n of the result is row `row_indexes[n]`, continued with `ids_by_row[n]`."""
        text_cache = {
            name: rows.take(row_indexes, axis=0) for name, rows in self.text_cache.items()
        }
        log_probabilities, caches = _run_decoder(
            ids_by_row, {**self.audio_inputs, **text_cache}, has_cache=True
        )
        return DecoderState(log_probabilities, self.audio_inputs, _select_cache(caches, "decoder"))


def encode_audio(samples: Samples) -> EncodedAudio:
    inputs = {
        "input_values": normalize_peak(samples)[np.newaxis],
        "attention_mask": np.ones((1, len(samples)), dtype=np.int64),
    }
    (hidden_states,) = _load_session(ENCODER_FILE_NAME).run(None, inputs)
    return EncodedAudio(hidden_states, len(samples))


def start_decoder(audio: EncodedAudio) -> DecoderState:
    """Returns the state of one empty text."""
    inputs = {
        "encoder_hidden_states": audio.hidden_states,
        "encoder_attention_mask": np.ones((1, audio.sample_count), dtype=np.int64),
    }
    empty_caches = dict.fromkeys(CACHE_NAMES, np.zeros(EMPTY_CACHE_SHAPE, dtype=np.float32))
    log_probabilities, caches = _run_decoder([[START_ID]], inputs | empty_caches, has_cache=False)
    audio_inputs = inputs | _select_cache(caches, "encoder")
    return DecoderState(log_probabilities, audio_inputs, _select_cache(caches, "decoder"))


def _run_decoder(
    ids_by_row: Sequence[Sequence[int]], inputs: dict[str, object], has_cache: bool
) -> tuple[Tensor, dict[str, Tensor]]:
    logits, *caches = _load_session(DECODER_FILE_NAME).run(
        None,
        {**inputs, "input_ids": np.array(ids_by_row), "use_cache_branch": np.array([has_cache])},
    )
    logits -= logits.max(axis=-1, keepdims=True)
    logits -= np.log(np.exp(logits).sum(axis=-1, keepdims=True))
    return logits, dict(zip(CACHE_NAMES, caches, strict=True))


def _select_cache(caches: dict[str, Tensor], source: str) -> dict[str, Tensor]:
    return {name: tensor for name, tensor in caches.items() if source in name}


@cache
def _load_session(file_name: str) -> InferenceSession:
    options = SessionOptions()
    # Each worker process has one core.
    options.intra_op_num_threads = 1
    return InferenceSession(BUNDLED_MODEL_DIRECTORY / file_name, options)
