import { clsx } from 'clsx';
import { TextInput, View } from 'react-native';

import { usePalette } from '../../theme/usePalette';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { MAX_FONT_SCALE } from '../common/Text';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  className?: string;
}

export function SearchField({ label, value, onChange, className }: SearchFieldProps) {
  const palette = usePalette();
  return (
    <View className={clsx('flex-row items-center gap-2 rounded-full bg-surface pl-3.5', className)}>
      <Icon name="search" size={18} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.muted}
        cursorColor={palette.primary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-12 min-w-0 flex-1 p-0 font-regular text-[14px] text-foreground"
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="muted"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
