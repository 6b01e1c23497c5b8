"""Evaluates fitted linear models and tree ensembles with NumPy alone."""

from functools import cached_property

import numpy as np
from numpy.typing import NDArray
from pydantic import BaseModel, ConfigDict

from soglia.appraisal.model.encoding import FloatArray


class FittedParameters(BaseModel):
    """A section of the model file."""

    model_config = ConfigDict(extra="forbid", frozen=True)


class LinearModel(FittedParameters):
    intercept: float
    coefficients: list[float]

    def predict(self, matrix: FloatArray) -> FloatArray:
        return np.asarray(matrix @ self.coefficients + self.intercept)


class TreeEnsemble(FittedParameters):
    """Perfect binary trees of equal depth, one a row, with their nodes in breadth-first order."""

    split_columns: list[list[int]]
    thresholds: list[list[float]]
    leaf_values: list[list[float]]

    @cached_property
    def _arrays(self) -> tuple[NDArray[np.intp], FloatArray, FloatArray]:
        return np.array(self.split_columns), np.array(self.thresholds), np.array(self.leaf_values)

    def predict(self, matrix: FloatArray) -> FloatArray:
        split_columns, thresholds, leaf_values = self._arrays
        tree_count, split_count = thresholds.shape
        trees = np.arange(tree_count)
        rows = np.arange(len(matrix))[:, np.newaxis]
        nodes = np.zeros((len(matrix), tree_count), np.intp)
        for _level in range(split_count.bit_length()):
            is_right = matrix[rows, split_columns[trees, nodes]] > thresholds[trees, nodes]
            nodes = 2 * nodes + 1 + is_right
        return np.asarray(leaf_values[trees, nodes - split_count].sum(axis=1))
