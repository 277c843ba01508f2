import ListChecks from 'lucide-react-native/icons/list-checks';
import ScanText from 'lucide-react-native/icons/scan-text';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../../components/images/IconCircle';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';

const STEPS = [
  { name: 'read', icon: ScanText, tone: 'accent' },
  { name: 'check', icon: ListChecks, tone: 'teal' },
  { name: 'invite', icon: Send, tone: 'info' },
] as const;

export function ImportSteps() {
  const { t } = useTranslation();

  return (
    <ListGroup>
      {STEPS.map(({ name, icon, tone }) => (
        <ListRow
          key={name}
          leading={<IconCircle icon={icon} tone={tone} />}
          title={t(`imports.steps.${name}.title`)}
          subtitle={t(`imports.steps.${name}.description`)}
        />
      ))}
    </ListGroup>
  );
}
