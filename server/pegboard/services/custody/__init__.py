"""Who holds a tool: check-outs, check-ins, transfers and missing reports."""
