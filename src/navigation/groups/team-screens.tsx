import type { Role } from '../../redux/api/generated-api';
import { Stack } from '../stack';

export function renderTeamScreens(_role: Role) {
  return <Stack.Group>{null}</Stack.Group>;
}
