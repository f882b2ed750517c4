import type { CardData } from '@stopfolio/core/cards/cardTimes';
import { addAttachedBarcodes } from '@stopfolio/core/extraction/review/addAttachedBarcodes';
import { listTickets } from '@stopfolio/core/tickets/listTickets';
import { useQueries } from '@tanstack/react-query';
import { useServices } from '../../../services/useServices';

/** `card` with the barcodes of its attached tickets. Until one is read, its file is shown instead. */
export function useAttachedBarcodes(card: CardData): CardData {
  const { mediaFiles, documentDecoder } = useServices().adapters;
  const results = useQueries({
    queries: listTickets(card)
      .flatMap(({ barcode, attachment }) => (attachment && !barcode ? [attachment.mediaId] : []))
      .map(mediaId => ({
        queryKey: ['ticketBarcodes', mediaId],
        staleTime: Infinity,
        retry: false,
        async queryFn() {
          const bytes = await mediaFiles.readFile(mediaId);
          if (!bytes) {
            throw new Error(`no file has mediaId (${mediaId})`);
          }
          const { readTicketBarcodes } =
            await import('@stopfolio/core/extraction/imports/readTicketBarcodes');
          return { mediaId, barcodes: await readTicketBarcodes(documentDecoder, bytes) };
        },
      })),
  });
  return {
    ...card,
    travelers: addAttachedBarcodes(
      card,
      results.flatMap(({ data }) => data ?? []),
    ),
  };
}
