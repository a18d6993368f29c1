from dev.demo.client import DemoEnvironment


async def seed_offers(environment: DemoEnvironment) -> None:
    pass
