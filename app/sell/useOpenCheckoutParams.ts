import { useNavigationState } from '@react-navigation/native';

/** Returns the parameters of the checkout beneath this screen, when the buyer left it to get a trade-in value. */
export function useOpenCheckoutParams(): object | undefined {
  return useNavigationState((state) => state.routes.find(({ name }) => name === 'Checkout')?.params);
}
