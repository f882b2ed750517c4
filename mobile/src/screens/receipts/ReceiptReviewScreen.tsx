import type { ReceiptScan } from '@stopfolio/core/extraction/receipts/scans/receiptScans';
import type { Trip } from '@stopfolio/core/records/recordTypes';
import { useState, type ReactNode } from 'react';
import { RecordPlaceholder } from '../../components/RecordPlaceholder';
import { useOpenedRecord } from '../../hooks/useStoreQuery';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { useExpenseContext } from '../../features/budget/useBudget';
import { ReviewForm } from '../../features/receipts/ReviewForm';
import { ScanStatusScreen } from '../../features/receipts/ScanStatusScreen';
import { useScanPhase, useTripScans } from '../../features/receipts/useScans';

export interface ReceiptReviewScreenProps {
  tripId: string;
  scanId: string;
}

export function ReceiptReviewScreen({ tripId, scanId }: ReceiptReviewScreenProps): ReactNode {
  const navigation = useAppNavigation();
  const trip = useOpenedRecord('trip', tripId);
  const scans = useTripScans(tripId);
  const storedScan = scans?.find(({ id }) => id === scanId);
  // Saving removes the scan, which must stay on screen until the navigation ends.
  const [scan, setScan] = useState(storedScan);
  if (storedScan && storedScan !== scan) {
    setScan(storedScan);
  }

  function showNextScan(): void {
    const nextScan = scans?.find(
      ({ id, status, receipt }) => id !== scanId && (status === 'queued' || receipt?.total),
    );
    if (nextScan) {
      navigation.setParams({ scanId: nextScan.id });
    } else {
      navigation.popTo('TripDetail', { tripId, screen: 'Budget' });
    }
  }

  return trip && scan ? (
    <ScanReview key={scan.id} trip={trip} scan={scan} onFinished={showNextScan} />
  ) : (
    <RecordPlaceholder isMissing={trip === null || (scans !== undefined && !storedScan)} />
  );
}

interface ScanReviewProps {
  trip: Trip;
  scan: ReceiptScan;
  onFinished: () => void;
}

function ScanReview({ trip, scan, onFinished }: ScanReviewProps): ReactNode {
  const context = useExpenseContext(trip);
  const phase = useScanPhase(scan);
  const [isManual, setIsManual] = useState(false);
  if (phase !== 'ready' && !isManual) {
    return <ScanStatusScreen scan={scan} phase={phase} onManualEntry={() => setIsManual(true)} />;
  }
  return context ? (
    <ReviewForm scan={scan} context={context} onFinished={onFinished} />
  ) : (
    <RecordPlaceholder isMissing={false} />
  );
}
