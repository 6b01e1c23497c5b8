"""Fits and evaluates the appraisal model. docs/appraisal.md describes the method."""
