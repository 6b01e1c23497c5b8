<%!
    import re

    def strip_markers(operations):
        return re.sub(r"\s*# ###.*###", "", operations).strip()
%>"""${message}."""

import sqlalchemy as sa
from alembic import op
${imports if imports else ""}

revision = ${repr(up_revision)}
down_revision = ${repr(down_revision)}


def upgrade() -> None:
    ${strip_markers(upgrades) if upgrades else "pass"}


def downgrade() -> None:
    ${strip_markers(downgrades) if downgrades else "pass"}
