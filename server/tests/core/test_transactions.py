from unittest.mock import Mock

from soglia.core.database import commit_transaction, roll_back_transaction, run_after_commit


def test_callback_runs_only_after_commit(app):
    callback = Mock()
    with app.app_context():
        run_after_commit(callback)
        callback.assert_not_called()
        commit_transaction()

    callback.assert_called_once()


def test_rollback_discards_callback(app):
    callback = Mock()
    with app.app_context():
        run_after_commit(callback)
        roll_back_transaction()
        commit_transaction()

    callback.assert_not_called()


def test_failing_callback_does_not_skip_the_next(app):
    callback = Mock()
    with app.app_context():
        run_after_commit(Mock(side_effect=ConnectionError))
        run_after_commit(callback)
        commit_transaction()

    callback.assert_called_once()
