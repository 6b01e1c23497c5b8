"""Finds phrases despite lost spaces, line breaks and misread letters."""

import re
from collections.abc import Iterable
from functools import cache

from rapidfuzz import fuzz
from rapidfuzz.distance import LCSseq

from soglia.bill_reading.text.page import Page
from soglia.bill_reading.text.spans import Span, create_search_key

MAX_WHOLE_WORD_LENGTH = 4
MIN_LENGTHS_BY_ERROR_COUNT = (9, 14)
"""A phrase tolerates one misread letter for each of these lengths that it reaches."""

_get_phrase_key = cache(create_search_key)


def find_phrases(page: Page, phrases: Iterable[str]) -> list[Span]:
    """Where two of `phrases` overlap on the page, only the longer is returned."""
    longest_first = sorted(phrases, key=len, reverse=True)
    spans: list[Span] = []
    for line, wrapped_line in zip(page.lines, page.wrapped_lines, strict=True):
        line_spans: list[Span] = []
        for phrase in longest_first:
            if not (wrapped_span := find_phrase(wrapped_line, phrase)):
                continue
            span = find_phrase(line, phrase)
            if not span and not find_phrase(page.lines[wrapped_line.last.line_index], phrase):
                span = wrapped_span
            if span and not any(span.overlaps_span(other) for other in line_spans):
                line_spans.append(span)
        spans.extend(line_spans)
    return spans


def contains_phrase(span: Span, phrases: Iterable[str]) -> bool:
    return any(find_phrase(span, phrase) for phrase in phrases)


def find_phrase(span: Span, phrase: str) -> Span | None:
    key = _get_phrase_key(phrase)
    if len(key) <= MAX_WHOLE_WORD_LENGTH:
        match = re.search(rf"(?<![a-z]){re.escape(phrase)}(?![a-z])", span.text)
        return span.get_slice(*match.span()) if match else None
    if not (bounds := _locate_key(key, span.search_key)):
        return None
    offsets = [offset for offset, character in enumerate(span.text) if character.isalnum()]
    return span.get_slice(offsets[bounds[0]], offsets[bounds[1] - 1] + 1)


def _locate_key(key: str, text: str) -> tuple[int, int] | None:
    if (start := text.find(key)) >= 0:
        return start, start + len(key)
    max_error_count = sum(len(key) >= length for length in MIN_LENGTHS_BY_ERROR_COUNT)
    min_match_count = len(key) - max_error_count
    if max_error_count == 0 or len(text) < min_match_count:
        return None
    alignment = fuzz.partial_ratio_alignment(key, text, score_cutoff=80)
    if alignment is None:
        return None
    start, end = alignment.dest_start, alignment.dest_end
    return (start, end) if LCSseq.similarity(key, text[start:end]) >= min_match_count else None
