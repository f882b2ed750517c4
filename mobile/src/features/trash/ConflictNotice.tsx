import type { ConflictDetails } from '@stopfolio/core/trash/conflicts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Notice } from '../../components/Notice';
import { ComparisonSheet } from './ComparisonSheet';
import { useConflict } from './useConflicts';

export interface ConflictNoticeProps {
  recordId: string;
  style?: StyleProp<ViewStyle>;
}

export function ConflictNotice({ recordId, style }: ConflictNoticeProps): ReactNode {
  const details = useConflict(recordId);
  return (
    details && (
      <View style={style}>
        <WaitingConflict details={details} />
      </View>
    )
  );
}

function WaitingConflict({ details }: { details: ConflictDetails }): ReactNode {
  const { t } = useTranslation('trash', { keyPrefix: 'conflicts' });
  const [isComparing, setIsComparing] = useState(false);
  return (
    <>
      <Notice
        tone="warning"
        message={t(details.loser.type === 'trip' ? 'tripNotice' : 'notice')}
        action={{ label: t('compare'), onPress: () => setIsComparing(true) }}
      />
      {isComparing && <ComparisonSheet details={details} onClose={() => setIsComparing(false)} />}
    </>
  );
}
