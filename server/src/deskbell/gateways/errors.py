class DeliveryError(Exception):
    """A gateway did not accept a message. The text never contains the message's body."""

    def __init__(self, message: str, *, is_permanent: bool) -> None:
        super().__init__(message)
        self.is_permanent = is_permanent
