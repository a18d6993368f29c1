from dev.demo.client import DemoEnvironment


async def seed_orders(environment: DemoEnvironment) -> None:
    pass
