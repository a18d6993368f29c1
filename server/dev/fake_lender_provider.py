class FakeLenderProvider:
    pass
