"""Business rules.

A read takes a session and the acting user. A write to an organisation's data takes a
`WriteContext` and never commits.
"""
