"""Sign-in by mailed code, its rate limits, and bearer tokens."""
