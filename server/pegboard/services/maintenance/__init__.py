"""Repair tickets and their effect on a tool's status."""
