import type { TFunction } from 'i18next';
import { getFirstName } from '../../utils/names';

/** "Sofía’s parent" or "Leo and Maya’s parent". */
export function formatGuardianRelation(
  t: TFunction,
  studentNames: string[],
): string | undefined {
  const firstNames = studentNames.map(getFirstName);
  const lastItem = firstNames.pop();
  if (!lastItem) {
    return undefined;
  }
  return firstNames.length === 0
    ? t('messaging.parentOfOne', { name: lastItem })
    : t('messaging.parentOfSeveral', {
        names: firstNames.join(', '),
        name: lastItem,
      });
}
