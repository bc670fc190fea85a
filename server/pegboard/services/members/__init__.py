"""Organisations, their users and invites."""
