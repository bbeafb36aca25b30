import { ScrollView } from 'react-native';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';

/** Underlined tabs, which scroll sideways where they do not fit. `choices` maps values to `{ label }`. */
export function Tabs({ label, choices, value, onChange, size = 'body', className = '' }) {
  return (
    <ScrollView
      horizontal
      role="tablist"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      className={`grow-0 border-b border-line ${className}`}
      contentContainerClassName="grow"
    >
      {Object.entries(choices).map(([name, choice]) => (
        <Touch
          key={name}
          role="tab"
          aria-selected={name === value}
          onPress={() => onChange(name)}
          className={`min-h-12 min-w-12 grow items-center justify-center border-b-[3px] px-1.5 md:grow-0 md:px-5 ${name === value ? 'border-brand' : 'border-transparent'}`}
        >
          <Text size={size} weight="semibold" tone={name === value ? 'brandText' : 'textSoft'}>
            {choice.label}
          </Text>
        </Touch>
      ))}
    </ScrollView>
  );
}
