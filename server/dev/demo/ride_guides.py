from dev.demo.client import DemoEnvironment


async def seed_ride_guides(environment: DemoEnvironment) -> None:
    pass
