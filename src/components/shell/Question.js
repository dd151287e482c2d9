import { ScrollView, View } from 'react-native';
import useLocale from '../../hooks/useLocale';
import Button from '../common/Button';
import IconDisc from '../common/IconDisc';
import Text from '../common/Text';
import Layer from './Layer';
import Scrim from './Scrim';

/** Cancel, and a button for each of `choices`: [{ label, value }]. */
export default function Question({ title, message, choices, tone, icon = 'trash-outline', answer }) {
  const { t } = useLocale();
  const cancel = () => answer(null);
  return (
    <Layer label={title} onClose={cancel}>
      <View className="flex-1 items-center justify-center px-6 py-16">
        <Scrim onPress={cancel} />
        <View className="w-full max-w-96 shrink gap-5 rounded-lead bg-surface p-6">
          <ScrollView contentContainerClassName="items-center gap-3">
            <IconDisc icon={icon} tone={tone} />
            <Text variant="section" level={2} className="max-w-full text-center">
              {title}
            </Text>
            <Text tone="muted" className="max-w-full text-center">
              {message}
            </Text>
          </ScrollView>
          <View className={`gap-2 ${choices.length === 1 ? 'flex-row flex-wrap' : 'flex-col-reverse'}`}>
            <Button kind="outline" title={t('common.cancel')} onPress={cancel} className="grow" />
            {choices.toReversed().map(({ label, value }) => (
              <Button
                key={label}
                kind={tone === 'danger' ? 'danger' : 'main'}
                title={label}
                onPress={() => answer(value)}
                className="grow"
              />
            ))}
          </View>
        </View>
      </View>
    </Layer>
  );
}
