import { useState, type ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

/** While its content overflows it is a tab stop, so that a keyboard can scroll plain text too. */
export function FormScroll(props: ScrollViewProps): ReactNode {
  const [height, setHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  return (
    <ScrollView
      {...props}
      keyboardShouldPersistTaps="handled"
      tabIndex={contentHeight > height + 1 ? 0 : undefined}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onContentSizeChange={(_, measured) => setContentHeight(measured)}
    />
  );
}
