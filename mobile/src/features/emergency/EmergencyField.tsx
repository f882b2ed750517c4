import type { FieldName } from '@stopfolio/core/records/fields/fieldTables';
import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { getFieldLabel } from '../../i18n/getFieldLabel';
import { StyleSheet } from 'react-native';
import { TranslatedHeading } from './TranslatedText';

export interface EmergencyFieldProps {
  name: FieldName<'emergencyInfo'>;
  children: ReactNode;
}

/** A value under its label in both languages. */
export function EmergencyField({ name, children }: EmergencyFieldProps): ReactNode {
  return (
    <Column gap="xs">
      <LanguagePair>
        <AppText variant="help">{getFieldLabel('emergencyInfo', name)}</AppText>
        <TranslatedHeading name={name} />
      </LanguagePair>
      {children}
    </Column>
  );
}

/** Sets a translation beside its original, or under it where both do not fit. */
export function LanguagePair({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row wraps gap="md" align="baseline" justify="space-between" style={styles.pair}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ pair: { rowGap: 0 } });
