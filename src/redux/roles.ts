import type { Role } from './api/generated-api';

/** Whether role runs the front desk: attendance, the roster, the inbox and schedule requests. */
export function hasDeskAccess(role: Role): boolean {
  return role === 'admin' || role === 'desk';
}
