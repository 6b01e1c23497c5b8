"""Reports, moderators' decisions and their audit log."""
