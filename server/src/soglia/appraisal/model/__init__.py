"""The fitted appraisal model: pure functions of a home and `data/appraisal_model.json`.

An effect is an additive term of the log ratio, `log(asking price / (area × zone price))`.
"""
