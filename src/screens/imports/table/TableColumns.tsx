import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../../themes/ThemeProvider';
import { useWindowSize } from '../../../themes/useWindowSize';

interface TableColumnsProps {
  numberWidth: number;
  number: ReactNode;
  student: ReactNode;
  guardians?: ReactNode;
}

/** The table's three columns. On a narrow screen the guardians go under the student. */
export function TableColumns({
  numberWidth,
  number,
  student,
  guardians,
}: TableColumnsProps) {
  const { tw } = useTheme();
  const { isNarrow } = useWindowSize();

  return (
    <View style={tw`min-h-target flex-row items-center gap-3 px-3 py-2.5`}>
      <View style={{ minWidth: numberWidth }}>{number}</View>
      <View style={tw.style('flex-1', isNarrow ? 'gap-1' : 'flex-row gap-3')}>
        <View style={!isNarrow && tw`flex-6`}>{student}</View>
        {guardians ? (
          <View style={!isNarrow && tw`flex-5`}>{guardians}</View>
        ) : null}
      </View>
    </View>
  );
}
