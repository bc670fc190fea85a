"""What every route shares: authentication, validation, writes and error responses."""
