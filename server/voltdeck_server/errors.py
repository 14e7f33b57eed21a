class VoltdeckError(Exception):
    """An expected failure. Its message is one line that is safe to show to an operator."""
