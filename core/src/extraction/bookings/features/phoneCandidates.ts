import type { BookingFamily } from '../Booking';
import { findTokenSpans, type TokenizedText } from '../text/Token';
import { isKeyword } from '../vocabulary/findConcept';
import { getBucket, listContextFeatures, type Candidate } from './contextFeatures';

const SECTION_TOKEN_COUNT = 25;
const MAX_CANDIDATE_COUNT = 50;

export function listPhoneCandidates({ tokens }: TokenizedText, family: BookingFamily): Candidate[] {
  return findTokenSpans(tokens, token => token.symbol === 'phoneNumber')
    .slice(0, MAX_CANDIDATE_COUNT)
    .map((span, spanIndex) => {
      const features = [
        ...listContextFeatures(tokens, span),
        ...tokens
          .slice(Math.max(0, span.firstIndex - SECTION_TOKEN_COUNT), span.firstIndex)
          .filter(({ symbol }) => isKeyword(symbol))
          .map(({ symbol }) => `section:${symbol}`),
        `family:${family}`,
        `ordinal:${getBucket(spanIndex, [0, 1])}`,
      ];
      return { ...span, features: [...new Set(features)] };
    });
}
