import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Icon } from '../display/Icon';
import { IconButton } from '../display/IconButton';
import { BareInput } from '../forms/BareInput';
import { FieldOutline } from '../forms/FieldOutline';
import { Row } from '../layout/Row';

interface SearchBoxProps {
  value: string;
  /** Also its accessible name. */
  placeholder: string;
  onChange(text: string): void;
  /** Adds the filter button. */
  onFilter?(): void;
  activeFilters?: number;
}

export function SearchBox({
  value,
  placeholder,
  onChange,
  onFilter,
  activeFilters,
}: SearchBoxProps): ReactElement {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  return (
    <Row weights={[1, 0]} align="center">
      <FieldOutline corners="md" focused={focused}>
        <View style={styles.icon}>
          <Icon name="magnify" size={22} />
        </View>
        <BareInput
          role="searchbox"
          aria-label={placeholder}
          placeholder={placeholder}
          value={value}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
        />
        {value !== '' && (
          <IconButton
            plain
            icon="close"
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
          />
        )}
      </FieldOutline>
      {onFilter && (
        <IconButton
          icon="tune-variant"
          label={t('common.filters')}
          count={activeFilters}
          onPress={onFilter}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  icon: { marginLeft: spacing.md, marginRight: -spacing.xs },
});
