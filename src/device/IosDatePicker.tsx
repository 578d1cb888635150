import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { Button, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fromLocalDate, toLocalDate } from '../domain/dates/days';
import type { DatePickerProps } from './Device';

/** iOS gives only a calendar, which also reports each turn of its month wheel as a choice. */
export function IosDatePicker({
  value,
  min,
  max,
  onPick,
  onDismiss,
}: DatePickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { colors, dark } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const [day, setDay] = useState(value);

  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <View style={[styles.fill, { backgroundColor: colors.backdrop }]}>
        <Pressable accessible={false} style={styles.fill} onPress={onDismiss} />
        <View style={[styles.sheet, { backgroundColor: colors.surface, paddingBottom: bottom }]}>
          <DateTimePicker
            mode="date"
            display="inline"
            value={toLocalDate(day)}
            minimumDate={min ? toLocalDate(min) : undefined}
            maximumDate={max ? toLocalDate(max) : undefined}
            onValueChange={(_event, date) => setDay(fromLocalDate(date))}
            locale={`${i18n.language}-RO`}
            accentColor={colors.primary}
            themeVariant={dark ? 'dark' : 'light'}
          />
          <View style={styles.actions}>
            <Button style={styles.fill} contentStyle={styles.button} onPress={onDismiss}>
              {t('common.cancel')}
            </Button>
            <Button
              mode="contained"
              style={styles.fill}
              contentStyle={styles.button}
              onPress={() => onPick(day)}
            >
              {t('common.done')}
            </Button>
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { alignItems: 'center', borderTopLeftRadius: 20, borderTopRightRadius: 20, paddingTop: 8 },
  actions: { flexDirection: 'row', gap: 12, padding: 16 },
  button: { minHeight: 48 },
});
