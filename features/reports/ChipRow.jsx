import { useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { Chip } from '@/components/Chip';

// Enough of the chip before the chosen one stays in view to show that the row scrolls.
const LEAD_IN = 72;

/** One choice among chips that scroll sideways, with the chosen one in view. `choices` maps values to `{ label }`. */
export function ChipRow({ label, choices, value, onChange }) {
  const scroller = useRef(null);
  const [places, setPlaces] = useState({});
  const place = places[value];
  useEffect(() => {
    if (place !== undefined) scroller.current?.scrollTo({ x: Math.max(place - LEAD_IN, 0), animated: false });
  }, [place]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      className="grow-0"
      contentContainerClassName="gap-2"
    >
      {Object.entries(choices).map(([name, choice]) => (
        <Chip
          key={name}
          role="radio"
          label={choice.label}
          chosen={name === value}
          onPress={() => onChange(name)}
          onLayout={({ nativeEvent: { layout } }) => setPlaces((known) => ({ ...known, [name]: layout.x }))}
        />
      ))}
    </ScrollView>
  );
}
