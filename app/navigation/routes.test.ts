import { routes } from './routes';

const staffRoutes = Object.entries(routes).filter(([, route]) => route.access === 'staff');

test.each(staffRoutes)('%s loads its screen on demand', (_name, route) => {
  const screen = 'getComponent' in route ? route.getComponent() : undefined;

  expect(screen).toBeInstanceOf(Function);
});
