"""QR values for tools, and printable labels."""
