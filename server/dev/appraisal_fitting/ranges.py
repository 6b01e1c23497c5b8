"""Fits the range to out-of-fold residuals by quantile regression."""

import numpy as np
from scipy.optimize import minimize

from dev.appraisal_fitting.regression import build_linear_model
from soglia.appraisal.model.encoding import FloatArray
from soglia.appraisal.model.predictors import LinearModel
from soglia.appraisal.model.ranges import (
    CENTRALITY_INDEX,
    MEDIAN_PRICE_EUR,
    OUTSIDE_INDEX,
    PRICE_COLUMN_COUNT,
    RangeModel,
)

OUTSIDE_MARGIN = 0.02
COVERAGE = 0.8
LOW_TAIL_BY_PRICE_EUR = {180_000: 0.05, MEDIAN_PRICE_EUR: 0.10, 750_000: 0.15}
"""With equal tails, coverage is 80% by predicted price but lower at both ends of actual price."""


def fit_range_model(uncertainty_matrix: FloatArray, residuals: FloatArray) -> RangeModel:
    prices = MEDIAN_PRICE_EUR * np.exp(uncertainty_matrix[:, :PRICE_COLUMN_COUNT].sum(axis=1))
    low_tails = np.interp(
        np.log(prices), np.log(list(LOW_TAIL_BY_PRICE_EUR)), list(LOW_TAIL_BY_PRICE_EUR.values())
    )
    return RangeModel(
        low=_fit_log_quantile(uncertainty_matrix, -residuals, 1 - low_tails),
        high=_fit_log_quantile(uncertainty_matrix, residuals, COVERAGE + low_tails),
    )


def _fit_log_quantile(
    uncertainty_matrix: FloatArray, residuals: FloatArray, quantile_levels: FloatArray
) -> LinearModel:
    matrix = np.column_stack([np.ones(len(residuals)), uncertainty_matrix])

    def compute_pinball_loss(solution: FloatArray) -> tuple[float, FloatArray]:
        """Return the loss and its gradient."""
        quantiles = np.exp(matrix @ solution)
        slopes = quantile_levels - (residuals < quantiles)
        return slopes @ (residuals - quantiles), -(slopes * quantiles) @ matrix

    free_count = 1 + PRICE_COLUMN_COUNT
    solution = minimize(
        compute_pinball_loss,
        x0=np.array([-1.5] + [0.0] * uncertainty_matrix.shape[1]),
        jac=True,
        method="L-BFGS-B",
        bounds=[(-5, 2)] * free_count + [(0, 2)] * (matrix.shape[1] - free_count),
    ).x
    coefficients = solution[1:]
    # No listing measures the error outside the fitted area, so its range exceeds every one inside.
    coefficients[OUTSIDE_INDEX] = max(
        coefficients[OUTSIDE_INDEX], coefficients[CENTRALITY_INDEX] + OUTSIDE_MARGIN
    )
    return build_linear_model(solution[0], coefficients)
