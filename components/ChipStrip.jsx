import { ScrollView } from 'react-native';

/** One edge-to-edge line of Chips, which scrolls sideways when they do not fit. */
export function ChipStrip({ label, children }) {
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4 py-2"
    >
      {children}
    </ScrollView>
  );
}
