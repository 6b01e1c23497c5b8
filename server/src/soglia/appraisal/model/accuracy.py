"""The error figures that the app and the PDF publish."""

from soglia.appraisal.model.parameters import Accuracy, load_model


def get_accuracy() -> Accuracy:
    return load_model().accuracy
