"""The list of tools: editing it, reading it and syncing it to phones."""
