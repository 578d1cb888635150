import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '../../../components';
import type { Day } from '../../../domain/dates/days';
import { formatDayAs } from '../../../domain/dates/format';
import { isWorkingDay } from '../../../domain/dates/workingDays';
import type { AttendanceCode } from '../../../domain/hr/attendance';
import { useLanguage } from '../../../hooks/useLanguage';
import { radii, TIGHT_FONT_SCALE, TOUCH_TARGET, useAppTheme } from '../../../theme';
import { CODE_TONES } from '../looks';
import { HALF_GAP } from './WeekColumns';

interface DayCellProps {
  /** The employee's. */
  name: string;
  day: Day;
  code: AttendanceCode | undefined;
  onPress(): void;
  onLongPress(): void;
}

export function DayCell({ name, day, code, ...presses }: DayCellProps): ReactElement {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const date = formatDayAs(day, 'd MMMM', useLanguage());
  const tone = code ? CODE_TONES[code] : 'neutral';
  const isUnmarked = !code && isWorkingDay(day);
  const blank = isUnmarked ? 'hr.attendance.unmarked' : 'hr.attendance.dayOff';
  const meaning = t(code ? `hr.attendance.meanings.${code}` : blank);
  const look = isUnmarked
    ? [styles.unmarked, { borderColor: palette.outline }]
    : { backgroundColor: palette.tones[tone].tint };
  return (
    <Touchable aria-label={`${name}, ${date}: ${meaning}`} {...presses} style={styles.target}>
      <View style={[styles.face, look]}>
        {!isUnmarked && (
          <Text variant="label" bold={!!code} tone={tone} maxFontSizeMultiplier={TIGHT_FONT_SCALE}>
            {code ? t(`hr.attendance.codes.${code}`) : '–'}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { paddingHorizontal: HALF_GAP, borderRadius: radii.sm },
  face: {
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
  },
  unmarked: { borderWidth: 1, borderStyle: 'dashed' },
});
