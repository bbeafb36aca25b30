import { View } from 'react-native';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Input } from './Input';

export function SearchField({ label = 'Search', value, onChange, className = '', ...props }) {
  return (
    <View className={`justify-center ${className}`}>
      <Input
        role="searchbox"
        label={label}
        placeholder={label}
        value={value}
        onChange={onChange}
        maxLength={200}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-12 rounded-md border border-fieldBorder bg-card px-11"
        {...props}
      />
      <View className="pointer-events-none absolute left-3.5">
        <Icon name="search" size={20} tone="textHint" />
      </View>
      {Boolean(value) && (
        <IconButton
          label="Clear search"
          icon="close"
          look="plain"
          onPress={() => onChange('')}
          className="absolute right-0"
        />
      )}
    </View>
  );
}
