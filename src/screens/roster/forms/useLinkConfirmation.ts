import {
  useLazyListStudentsQuery,
  type GuardianSchema,
} from '../../../redux/api/generated-api';
import { findGuardiansByPhone } from '../families';
import { useConfirmation } from './useConfirmation';

/**
 * Asks before a student is linked to a phone that already belongs to a guardian, unless that
 * guardian is already linked to studentId.
 */
export function useLinkConfirmation(studentId?: string) {
  const [fetchStudents] = useLazyListStudentsQuery();
  const { confirmation, requestConfirmation } =
    useConfirmation<GuardianSchema[]>();

  async function confirmLinks(phones: string[]): Promise<boolean> {
    // A stale list could miss a guardian, who would then see the student without the question.
    const { items } = await fetchStudents().unwrap();
    const student = items.find(({ id }) => id === studentId);
    const guardians = findGuardiansByPhone(items, phones).filter(
      guardian => !student?.guardians.some(({ id }) => id === guardian.id),
    );
    return guardians.length === 0 || requestConfirmation(guardians);
  }

  return { linkConfirmation: confirmation, confirmLinks };
}
