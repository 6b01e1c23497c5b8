"""Composes a listing's text from the sentence templates in `wording/<language>.toml`."""

import re
from collections.abc import Mapping, Sequence
from random import Random

from soglia.core.formatting import Language
from soglia.listing_drafts.facts import DraftFacts
from soglia.listing_drafts.phrases import PhraseBuilder, load_wording
from soglia.listing_drafts.schemas import DraftTone, ListingDraftResponse

_PLACEHOLDER = re.compile(r"{(\w+)}")
_PARAGRAPHS = (
    ("opening", "position", "interior", "outdoor", "storage", "energy"),
    ("transport", "park", "shops", "schools"),
    ("closing",),
)


def write_draft(
    facts: DraftFacts, language: Language, tone: DraftTone, seed: int
) -> ListingDraftResponse:
    """`seed` selects among the equivalent templates of each sentence."""
    templates = load_wording(language)["tones"][tone]
    phrases = PhraseBuilder(facts, language).build_phrases()
    random = Random(seed)

    paragraphs = []
    for topics in _PARAGRAPHS:
        sentences = [_write_sentence(templates.get(topic, []), phrases, random) for topic in topics]
        paragraphs.append(templates["separator"].join(filter(None, sentences)))
    description = "\n\n".join(filter(None, paragraphs))
    return ListingDraftResponse(description=description, language=language, tone=tone)


def _write_sentence(templates: Sequence[str], phrases: Mapping[str, str], random: Random) -> str:
    """Fill one of the templates that state the most known facts and no unknown one."""
    fact_counts = {
        template: len(names)
        for template in templates
        if (names := set(_PLACEHOLDER.findall(template))) <= phrases.keys()
    }
    if not fact_counts:
        return ""
    max_count = max(fact_counts.values())
    candidates = [template for template, count in fact_counts.items() if count == max_count]
    sentence = random.choice(candidates).format_map(phrases)
    return re.sub(r"\w", lambda match: match[0].upper(), sentence, count=1)
