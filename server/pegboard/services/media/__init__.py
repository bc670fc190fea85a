"""Uploaded photos: their rows and their files."""
