import { screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { renderComponent } from '../../../test/render';
import { AppText } from '../text/AppText';
import { BottomSheet } from './BottomSheet';

function renderNestedSheets(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  renderComponent(
    <BottomSheet title="Maya" onClose={jest.fn()}>
      <BottomSheet title="Check out" onClose={jest.fn()}>
        <AppText>Great reading</AppText>
      </BottomSheet>
    </BottomSheet>,
  );
}

afterEach(() => jest.restoreAllMocks());

describe('a sheet inside a sheet', () => {
  it('presents no second modal on iOS', () => {
    renderNestedSheets('ios');

    expect(screen.getByText('Great reading')).toBeOnTheScreen();
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  it('has its own modal on Android, which receives the back button', () => {
    renderNestedSheets('android');

    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(2);
  });
});
