import { useNavigationState, useRoute } from '@react-navigation/native';

/** Whether this screen is the selected tab. Unlike focus, it holds under a pushed screen too. */
export function useIsTabSelected(): boolean {
  const { key } = useRoute();
  return useNavigationState(state => state.routes[state.index]?.key === key);
}
