import { View } from 'react-native';
import useLocale from '../../hooks/useLocale';
import Input from './form/Input';
import Icon from './Icon';
import IconButton from './IconButton';

export default function SearchField({ value, onChange, placeholder, className = '', ...props }) {
  const { t } = useLocale();
  return (
    <View className={`justify-center ${className}`}>
      <Input
        label={t('common.search')}
        autoCorrect={false}
        enterKeyHint="search"
        placeholder={placeholder ?? t('common.search')}
        value={value}
        onChange={onChange}
        className="min-h-11 rounded-full border border-edge bg-surface px-11"
        {...props}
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
