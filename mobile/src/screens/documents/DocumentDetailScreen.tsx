// PENDING(media)
import type { ReactNode } from 'react';

export interface DocumentDetailScreenProps {
  documentId: string;
}

export function DocumentDetailScreen(_props: DocumentDetailScreenProps): ReactNode {
  return null;
}
