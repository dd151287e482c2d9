import { ScrollView, View } from 'react-native';
import useLocale from '../../hooks/useLocale';
import Button from '../common/Button';
import IconDisc from '../common/IconDisc';
import Text from '../common/Text';
import Layer from './Layer';
import Scrim from './Scrim';

/** `isSecond` swaps the buttons, so that tapping twice in one place cannot answer two questions. */
export default function Confirmation({ title, message, action, icon = 'trash-outline', isSecond, answer }) {
  const { t } = useLocale();
  const cancel = () => answer(false);
  return (
    <Layer label={title} onClose={cancel}>
      <View className="flex-1 items-center justify-center px-6 py-16">
        <Scrim onPress={cancel} />
        <View className="w-full max-w-96 shrink gap-5 rounded-lead bg-surface p-6">
          <ScrollView contentContainerClassName="items-center gap-3">
            <IconDisc icon={icon} tone="danger" />
            <Text variant="section" level={2} className="max-w-full text-center">
              {title}
            </Text>
            <Text tone="muted" className="text-center">
              {message}
            </Text>
          </ScrollView>
          <View className={`flex-wrap gap-2 ${isSecond ? 'flex-row-reverse' : 'flex-row'}`}>
            <Button kind="outline" title={t('common.cancel')} onPress={cancel} className="grow" />
            <Button kind="danger" title={action} onPress={() => answer(true)} className="grow" />
          </View>
        </View>
      </View>
    </Layer>
  );
}
