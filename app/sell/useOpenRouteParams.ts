import { useNavigationState } from '@react-navigation/native';

/** Returns the parameters of the checkout or order that the buyer left for a trade-in, while it is in the stack. */
export function useOpenRouteParams(routeName: 'Checkout' | 'Order'): object | undefined {
  return useNavigationState((state) => state.routes.findLast(({ name }) => name === routeName)?.params);
}
