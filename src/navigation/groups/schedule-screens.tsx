import type { Role } from '../../redux/api/generated-api';
import { Stack } from '../stack';

export function renderScheduleScreens(_role: Role) {
  return <Stack.Group>{null}</Stack.Group>;
}
