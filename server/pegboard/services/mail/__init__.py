"""Notification mail, which a user can turn off."""
