import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Row, Text } from '../../../components';
import type { AttendanceCode } from '../../../domain/hr/attendance';
import { type Tone, useAppTheme } from '../../../theme';
import { CODE_TONES } from '../looks';
import { HOLIDAY_SIGN } from './WeekHeader';

interface EntryProps {
  sign: string;
  tone: Tone;
  meaning: string;
}

function Entry({ sign, tone, meaning }: EntryProps): ReactElement {
  const backgroundColor = useAppTheme().palette.tones[tone].tint;
  return (
    <Row gap="xs">
      <View style={[styles.sign, { backgroundColor }]}>
        <Text variant="tiny" bold tone={tone}>
          {sign}
        </Text>
      </View>
      <Text variant="tiny" muted style={styles.meaning}>
        {meaning}
      </Text>
    </Row>
  );
}

export function Legend(): ReactElement {
  const { t } = useTranslation();
  const entryOf = (code: AttendanceCode): EntryProps => ({
    sign: t(`hr.attendance.codes.${code}`),
    tone: CODE_TONES[code],
    meaning: t(`hr.attendance.meanings.${code}`),
  });
  return (
    <Row wrap gap="none" justify="between">
      <Column gap="xs">
        <Entry {...entryOf('W')} />
        <Entry {...entryOf('A')} />
      </Column>
      <Column gap="xs">
        <Entry {...entryOf('V')} />
        <Entry {...entryOf('CL')} />
      </Column>
      <Column gap="xs">
        <Entry {...entryOf('ML')} />
        <Entry sign={HOLIDAY_SIGN} tone="neutral" meaning={t('hr.attendance.holiday')} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  meaning: { fontWeight: '400' },
  sign: { minWidth: 18, alignItems: 'center', padding: 2, borderRadius: 5 },
});
