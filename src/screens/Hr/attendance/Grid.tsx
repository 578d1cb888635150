import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, Stepper, Text } from '../../../components';
import { GRID_PAGE_SIZE } from '../../../domain/hr/attendance';
import type { Week } from '../../../domain/hr/weeks';
import type { MarksStore } from '../../../store/marksStore';
import { EmployeeWeek } from './EmployeeWeek';
import { RangeSheet, type RangeStart } from './RangeSheet';
import { type GridPage, type GridRow, hasOtherPages } from './useGridPage';
import { useMayEdit } from './useMayEdit';
import { WeekHeader } from './WeekHeader';

export interface GridProps {
  week: Week;
  page: GridPage;
  rows: GridRow[];
  marks: MarksStore;
}

function GridFoot({ page, rows }: Pick<GridProps, 'page' | 'rows'>): ReactElement {
  const { t } = useTranslation();
  const skipped = (page.starts.length - 1) * GRID_PAGE_SIZE;
  return (
    <Column padding="md">
      {hasOtherPages(page) && (
        <Stepper
          title={t('hr.attendance.page', { first: skipped + 1, last: skipped + rows.length })}
          previousLabel={t('hr.attendance.previousPage')}
          nextLabel={t('hr.attendance.nextPage')}
          hasPrevious={skipped > 0}
          hasNext={page.hasNext}
          onPrevious={page.previous}
          onNext={page.next}
        />
      )}
      {!page.isClosed && (
        <Text variant="caption" muted align="center">
          {t('hr.attendance.hint')}
        </Text>
      )}
    </Column>
  );
}

export function Grid({ week, page, rows, marks }: GridProps): ReactElement {
  const mayEdit = useMayEdit(week.month, page.isClosed === true);
  const [rangeStart, setRangeStart] = useState<RangeStart | null>(null);
  return (
    <>
      <Card divided style={styles.grid}>
        <WeekHeader week={week} />
        <FlashList
          data={rows}
          keyExtractor={row => row.employee.id}
          renderItem={({ item }) => (
            <EmployeeWeek
              row={item}
              week={week}
              marks={marks}
              mayEdit={mayEdit}
              onRange={setRangeStart}
            />
          )}
          ListFooterComponent={<GridFoot page={page} rows={rows} />}
        />
      </Card>
      {rangeStart && (
        <RangeSheet
          {...rangeStart}
          onMark={marks.getState().add}
          onClose={() => setRangeStart(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
});
