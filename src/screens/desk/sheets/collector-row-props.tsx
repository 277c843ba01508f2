import { CallButton } from '../CallButton';
import { DetailLine } from '../DetailLine';
import type { CollectorOption } from './collectors';

/** The props that show a collector in a ListRow or a RadioRow. */
export function getCollectorRowProps({
  title,
  subtitle,
  phone,
  isRevoked,
}: CollectorOption) {
  return {
    title,
    subtitle: subtitle ? (
      <DetailLine text={subtitle} tone={isRevoked ? 'danger' : 'neutral'} />
    ) : undefined,
    action: phone ? <CallButton name={title} phone={phone} /> : undefined,
  };
}
