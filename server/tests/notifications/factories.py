from kickstand.notifications.service import notify_user


async def create_notification(context, user, title="Your offer is ready", **fields):
    async with context.open_system_session() as session:
        await notify_user(session, user.user_id, **{"title": title, "body": "We can pay $4,000.", **fields})
