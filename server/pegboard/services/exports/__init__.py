"""Exports of tools, events and tickets, read and written a page at a time."""
