import type { DocumentInput } from '@stopfolio/core/documents/saveDocument';
import type { PassportDetails } from '@stopfolio/core/extraction/passports/readPassport';
import { isImageAttachment, type Attachment } from '@stopfolio/core/records/attachment';
import { useQueries } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import type { EditorForm } from '../../hooks/useEditorForm';
import { useServices } from '../../services/useServices';

/** Fills a passport's empty fields from its newly added pictures. Returns what to tell the user. */
export function usePassportReading(
  form: EditorForm<DocumentInput>,
  savedPages: Attachment[],
): 'reading' | 'filled' | null {
  const { adapters } = useServices();
  const { kind, pages } = form.values;
  const results = useQueries({
    queries: (kind === 'passport' ? pages : [])
      .filter(
        page =>
          isImageAttachment(page) && !savedPages.some(({ mediaId }) => mediaId === page.mediaId),
      )
      .map(({ mediaId }) => ({
        queryKey: ['passportDetails', mediaId],
        staleTime: Infinity,
        gcTime: 0,
        retry: false,
        async queryFn({ signal }: { signal: AbortSignal }) {
          const { recognizePassport } =
            await import('@stopfolio/core/extraction/passports/recognizePassport');
          return recognizePassport(adapters, mediaId, signal);
        },
      })),
  });
  const details = results.find(({ data }) => data)?.data;
  const appliedDetails = useRef<PassportDetails>(null);
  useEffect(() => {
    if (details && details !== appliedDetails.current) {
      appliedDetails.current = details;
      const values = form.getValues();
      form.setValues(
        Object.fromEntries(
          Object.entries(details).filter(([field]) => !values[field as keyof PassportDetails]),
        ),
      );
    }
  }, [details, form]);
  if (details) {
    return 'filled';
  }
  return results.some(({ isPending }) => isPending) ? 'reading' : null;
}
