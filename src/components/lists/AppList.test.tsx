import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Text } from 'react-native';
import { pressButton } from '../../../test/actions';
import { renderScreen } from '../../../test/render';
import { AppList } from './AppList';

const LAYOUT_EVENT = { nativeEvent: { layout: { width: 390, height: 70 } } };

function FilterableList() {
  const [names, setNames] = useState(['Ana', 'Ben', 'Cleo']);
  return (
    <AppList
      data={names}
      renderItem={({ item }) => (
        <Text role="button" onPress={() => setNames([item])}>
          {item}
        </Text>
      )}
    />
  );
}

it('ignores a layout event of a row that a filter has removed', async () => {
  await renderScreen(FilterableList);
  let cell = screen.getByText('Cleo');
  while (!cell.props.onLayout) {
    cell = cell.parent;
  }
  const { onLayout } = cell.props;

  await pressButton('Ana');

  expect(() => onLayout(LAYOUT_EVENT)).not.toThrow();
});
