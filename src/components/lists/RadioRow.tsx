import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Icon } from '../images/Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface RadioRowProps extends Omit<ListRowProps, 'leading'> {
  isSelected: boolean;
  onPress: () => void;
}

/** One choice among several. Pass role="checkbox" where more than one can be selected. */
export function RadioRow({ isSelected, ...rowProps }: RadioRowProps) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      leading={
        <Icon
          icon={isSelected ? CircleCheck : Circle}
          size={24}
          color={isSelected ? 'primaryText' : 'textSecondary'}
        />
      }
      {...rowProps}
    />
  );
}
