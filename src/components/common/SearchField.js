import { TextInput, View } from 'react-native';
import useLocale from '../../hooks/useLocale';
import { FIELD_CAPACITY } from '../../utils/text';
import Icon from './Icon';
import IconButton from './IconButton';

export default function SearchField({ value, onChange, placeholder, className = '' }) {
  const { t } = useLocale();
  return (
    <View className={`justify-center ${className}`}>
      <TextInput
        aria-label={t('common.search')}
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={FIELD_CAPACITY}
        placeholder={placeholder ?? t('common.search')}
        placeholderTextColorClassName="accent-muted"
        value={value}
        onChangeText={onChange}
        className="min-h-11 rounded-full border border-edge bg-surface px-11 font-regular text-[16px] text-body outline-accent"
      />
      <View className="pointer-events-none absolute left-4">
        <Icon name="search-outline" size={18} tone="muted" />
      </View>
      {value !== '' && (
        <IconButton
          icon="close-circle"
          tone="muted"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
          className="absolute right-0"
        />
      )}
    </View>
  );
}
