import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, Section, SelectField, SelectInput, TextField, useField } from '../../components';
import { cityAfterMove, SECTORS } from '../../domain/parties/address';
import { COUNTIES, type County, COUNTY_NAMES } from '../../domain/parties/counties';
import type { Party } from '../../domain/parties/party';

const COUNTY_OPTIONS = COUNTIES.map(value => ({ value, label: COUNTY_NAMES[value] }));
const SECTOR_OPTIONS = SECTORS.map(value => ({ value, label: value }));

export function AddressFields(): ReactElement {
  const { t } = useTranslation();
  const { control, getValues, setValue } = useFormContext<Party>();
  const county = useField({ control, name: 'address.county' });

  function moveTo(chosen: County): void {
    county.onChange(chosen);
    setValue('address.city', cityAfterMove(getValues('address.city'), chosen));
  }

  return (
    <Section title={t('companies.address')}>
      <Card>
        <SelectInput
          label={t('companies.county')}
          options={COUNTY_OPTIONS}
          value={county.value as County | null}
          onChange={moveTo}
        />
        {county.value === 'B' ? (
          <SelectField
            control={control}
            name="address.city"
            label={t('companies.sector')}
            options={SECTOR_OPTIONS}
          />
        ) : (
          <TextField
            control={control}
            name="address.city"
            kind="name"
            label={t('companies.city')}
          />
        )}
        <TextField control={control} name="address.street" label={t('companies.street')} />
      </Card>
    </Section>
  );
}
