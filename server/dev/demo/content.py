from dev.demo.client import DemoEnvironment


async def seed_content(environment: DemoEnvironment) -> None:
    pass
