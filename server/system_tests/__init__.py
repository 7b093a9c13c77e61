"""Tests of whole installations, on a PostgreSQL, a Redis and an SMTP server that they start themselves."""
