"""Trains monotone boosted trees with LightGBM and exports them as plain arrays."""

import math
from typing import Any

import lightgbm

from dev.appraisal_fitting.regression import STORED_DECIMALS
from soglia.appraisal.model.encoding import FEATURE_COLUMNS, FloatArray
from soglia.appraisal.model.predictors import TreeEnsemble

TREE_COUNT = 500
TREE_DEPTH = 5
BOOSTING_OPTIONS = {
    "objective": "huber",
    "alpha": 0.12,
    "learning_rate": 0.06,
    "max_depth": TREE_DEPTH,
    "num_leaves": 2**TREE_DEPTH,
    "min_data_in_leaf": 20,
    "feature_fraction": 0.5,
    "lambda_l2": 5,
    "max_bin": 127,
    "monotone_constraints_method": "intermediate",
    "deterministic": True,
    "force_col_wise": True,
    "seed": 0,
    "num_threads": 1,
    "verbose": -1,
}


def train_booster(tree_matrix: FloatArray, targets: FloatArray) -> lightgbm.Booster:
    constraints = [int(column.is_monotone) for column in FEATURE_COLUMNS]
    location_column_count = tree_matrix.shape[1] - len(constraints)
    options = {
        **BOOSTING_OPTIONS,
        "monotone_constraints": constraints + [0] * location_column_count,
    }
    return lightgbm.train(options, lightgbm.Dataset(tree_matrix, targets), TREE_COUNT)


def export_trees(booster: lightgbm.Booster) -> TreeEnsemble:
    """Pad every tree to `TREE_DEPTH`: a shallower leaf is copied to both sides of a split."""
    split_columns, thresholds, leaf_values = [], [], []
    for tree in booster.dump_model()["tree_info"]:
        splits: list[dict[str, Any]] = []
        level = [tree["tree_structure"]]
        for _depth in range(TREE_DEPTH):
            splits += level
            level = [
                node.get(side, node) for node in level for side in ("left_child", "right_child")
            ]
        split_columns.append([node.get("split_feature", 0) for node in splits])
        # Rounded down, because LightGBM separates 0 from negative values at -1e-35.
        thresholds.append([math.floor(node.get("threshold", 0) * 1000) / 1000 for node in splits])
        leaf_values.append([round(node["leaf_value"], STORED_DECIMALS) for node in level])
    return TreeEnsemble(split_columns=split_columns, thresholds=thresholds, leaf_values=leaf_values)
