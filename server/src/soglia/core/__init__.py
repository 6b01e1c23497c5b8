"""Infrastructure shared by every domain: HTTP, database, jobs, mail, storage, sockets."""
