import { useFlashListContext } from '@shopify/flash-list';
import type { ComponentProps } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

/** FlashList throws if a row's layout event arrives after the list has become shorter. */
export function ListCell({
  index,
  onLayout,
  ...viewProps
}: ComponentProps<typeof View> & { index: number }) {
  const list = useFlashListContext();

  function handleLayout(event: LayoutChangeEvent) {
    if (list?.getRef()?.getLayout(index)) {
      onLayout?.(event);
    }
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}
