"""Fits the range to out-of-fold residuals by quantile regression."""

import numpy as np
from scipy.optimize import minimize

from dev.appraisal_fitting.regression import build_linear_model
from soglia.appraisal.model.encoding import FloatArray
from soglia.appraisal.model.predictors import LinearModel
from soglia.appraisal.model.ranges import (
    CENTRALITY_INDEX,
    OUTSIDE_INDEX,
    RANGE_QUANTILE,
    RangeModel,
)

OUTSIDE_MARGIN = 0.02


def fit_range_model(uncertainty_matrix: FloatArray, residuals: FloatArray) -> RangeModel:
    return RangeModel(
        low=_fit_log_quantile(uncertainty_matrix, -residuals),
        high=_fit_log_quantile(uncertainty_matrix, residuals),
    )


def _fit_log_quantile(uncertainty_matrix: FloatArray, residuals: FloatArray) -> LinearModel:
    matrix = np.column_stack([np.ones(len(residuals)), uncertainty_matrix])

    def compute_pinball_loss(solution: FloatArray) -> tuple[float, FloatArray]:
        """Return the loss and its gradient."""
        quantiles = np.exp(matrix @ solution)
        slopes = RANGE_QUANTILE - (residuals < quantiles)
        return slopes @ (residuals - quantiles), -(slopes * quantiles) @ matrix

    column_count = uncertainty_matrix.shape[1]
    solution = minimize(
        compute_pinball_loss,
        x0=np.array([-1.5] + [0.0] * column_count),
        jac=True,
        method="L-BFGS-B",
        bounds=[(-5, 0)] + [(0, 2)] * column_count,
    ).x
    coefficients = solution[1:]
    # No listing measures the error outside the fitted area, so its range exceeds every one inside.
    coefficients[OUTSIDE_INDEX] = max(
        coefficients[OUTSIDE_INDEX], coefficients[CENTRALITY_INDEX] + OUTSIDE_MARGIN
    )
    return build_linear_model(solution[0], coefficients)
