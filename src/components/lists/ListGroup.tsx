import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../themes/ThemeProvider';
import { Divider } from './Divider';

/** A filled card of rows with dividers between them. */
export function ListGroup({ children }: { children: ReactNode }) {
  const { tw } = useTheme();
  return (
    <View style={tw`rounded-card bg-surface px-4`}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}
