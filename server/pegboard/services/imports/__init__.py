"""Importing tools: a file is read into a table, its rows are validated, then planned and saved."""
