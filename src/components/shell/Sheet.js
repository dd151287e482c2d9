import { useEffect } from 'react';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { animate, useAnimatedValue } from '../../hooks/useAnimation';
import useLocale from '../../hooks/useLocale';
import { ARRIVAL_MS } from '../../store/arrival';
import { closeSheet } from '../../store/overlays';
import { useToasts } from '../../store/toasts';
import Field from '../common/form/Field';
import IconButton from '../common/IconButton';
import { KeyboardAvoidingView } from '../common/keyboard';
import Text from '../common/Text';
import Layer from './Layer';
import Scrim from './Scrim';

export default function Sheet({ title, content, isCovered }) {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  // Toasts lie under the sheet, so a failure is said inside it as well.
  const failure = useToasts(({ notice }) => notice?.isError && notice.message);
  const drop = useAnimatedValue(48);
  useEffect(() => animate(drop, 0, { duration: ARRIVAL_MS }), [drop]);

  return (
    <Layer label={title} onClose={closeSheet} isCovered={isCovered}>
      <Scrim onPress={closeSheet} />
      <KeyboardAvoidingView
        behavior="padding"
        style={{
          flex: 1,
          justifyContent: 'flex-end',
          paddingTop: insets.top + 16,
          pointerEvents: 'box-none',
        }}
      >
        <Animated.View
          style={{ flexShrink: 1, pointerEvents: 'box-none', transform: [{ translateY: drop }] }}
        >
          <View
            className="w-full max-w-120 shrink gap-3 self-center rounded-t-card bg-surface px-4 pt-3"
            style={{ paddingBottom: insets.bottom + 16 }}
          >
            <View className="flex-row items-center gap-2">
              <Text variant="section" level={2} numberOfLines={3} className="flex-1">
                {title}
              </Text>
              <IconButton icon="close" tone="muted" label={t('common.close')} onPress={closeSheet} />
            </View>
            {failure && <Field error={failure} />}
            {content}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </Layer>
  );
}
