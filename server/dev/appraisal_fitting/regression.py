"""Huber ridge regression on dense columns and sparse, named terms."""

from collections import Counter
from collections.abc import Mapping, Sequence
from dataclasses import dataclass

import numpy as np
from scipy import sparse
from scipy.sparse.linalg import cg

from soglia.appraisal.model.encoding import (
    FEATURE_COLUMNS,
    LOG_AREA_INDEX,
    SEGMENT_COLUMN_INDEXES,
    FloatArray,
)
from soglia.appraisal.model.location import Term
from soglia.appraisal.model.predictors import LinearModel

NOISE_DEVIATION = 0.16
HUBER_THRESHOLD = 0.15
ITERATION_COUNT = 5
STORED_DECIMALS = 4
MIN_LISTINGS_PER_TERM = 5
"""A rarer term is dropped, so that no coefficient describes a single listing."""

# The price per m² may fall as the area rises: only the total is monotone.
NON_NEGATIVE_SEGMENTS = [
    FEATURE_COLUMNS[index].is_monotone and index != LOG_AREA_INDEX
    for index in SEGMENT_COLUMN_INDEXES
]


@dataclass(frozen=True)
class Regression:
    dense: LinearModel
    term_coefficients: dict[str, dict[str, float]]


def fit_regression(
    dense_matrix: FloatArray,
    is_non_negative: Sequence[bool],
    term_rows: Sequence[Mapping[Term, float]],
    prior_deviations: Mapping[str, float],
    targets: FloatArray,
) -> Regression:
    """`prior_deviations` is the prior standard deviation of a coefficient, by term group."""
    counts = Counter(term for row in term_rows for term in row)
    terms = sorted(term for term, count in counts.items() if count >= MIN_LISTINGS_PER_TERM)
    means = dense_matrix.mean(axis=0)
    centered = np.column_stack([np.ones(len(targets)), dense_matrix - means])
    matrix = sparse.hstack(
        [sparse.csr_array(centered), _build_term_matrix(term_rows, terms)], format="csr"
    )
    deviations = [1.0] * centered.shape[1] + [prior_deviations[group] for group, _key in terms]
    solution = _solve_huber_ridge(
        matrix,
        targets,
        penalties=(NOISE_DEVIATION / np.array(deviations)) ** 2,
        is_non_negative=[False, *is_non_negative, *[False] * len(terms)],
    ).round(STORED_DECIMALS)

    (intercept,), coefficients, term_values = np.split(solution, [1, centered.shape[1]])
    term_coefficients: dict[str, dict[str, float]] = {group: {} for group in prior_deviations}
    for (group, key), value in zip(terms, term_values.tolist(), strict=True):
        term_coefficients[group][key] = value
    return Regression(
        build_linear_model(intercept - means @ coefficients, coefficients), term_coefficients
    )


def build_linear_model(intercept: float, coefficients: FloatArray) -> LinearModel:
    return LinearModel(
        intercept=round(intercept, STORED_DECIMALS),
        coefficients=coefficients.round(STORED_DECIMALS).tolist(),
    )


def _build_term_matrix(
    term_rows: Sequence[Mapping[Term, float]], terms: Sequence[Term]
) -> sparse.csr_array:
    column_indexes = {term: index for index, term in enumerate(terms)}
    entries = [
        (value, row_index, column_indexes[term])
        for row_index, row in enumerate(term_rows)
        for term, value in row.items()
        if term in column_indexes
    ]
    values, rows, columns = np.array(entries).T
    return sparse.csr_array(
        (values, (rows.astype(int), columns.astype(int))), shape=(len(term_rows), len(terms))
    )


def _solve_huber_ridge(
    matrix: sparse.csr_array,
    targets: FloatArray,
    penalties: FloatArray,
    is_non_negative: Sequence[bool],
) -> FloatArray:
    """Iteratively reweighted least squares. A coefficient that violates its sign is fixed at 0."""
    weights = np.ones(len(targets))
    is_free = np.ones(len(penalties), bool)
    solution = np.zeros(len(penalties))
    for _iteration in range(ITERATION_COUNT):
        free_matrix = matrix[:, np.flatnonzero(is_free)]
        weighted = free_matrix.T @ sparse.diags_array(weights)
        gram = weighted @ free_matrix + sparse.diags_array(penalties[is_free])
        preconditioner = sparse.diags_array(1 / gram.diagonal())
        solution[is_free], _status = cg(
            gram, weighted @ targets, x0=solution[is_free], M=preconditioner, rtol=1e-6
        )
        is_free &= ~(np.array(is_non_negative) & (solution < 0))
        solution[~is_free] = 0
        weights = HUBER_THRESHOLD / np.maximum(np.abs(targets - matrix @ solution), HUBER_THRESHOLD)
    return solution
