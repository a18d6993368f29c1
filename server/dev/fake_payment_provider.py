from pathlib import Path


class FakePaymentProvider:
    def __init__(self, data_directory: Path) -> None:
        self.data_directory = data_directory
