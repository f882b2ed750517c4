import { HttpStatus } from '@nestjs/common';
import { normalizeTypedText } from '@stopfolio/core/foundation/text/normalizeTypedText';
import { ApiException } from '../common/api-exception';
import { hashToken } from './secrets';

/** Ignores case, spaces and punctuation, which keyboards and messengers change. */
export function normalizeInvitationCode(code: string): string {
  return normalizeTypedText(code)
    .toLowerCase()
    .replace(/[\s\p{P}]/gu, '');
}

/** Without an `expectedCode`, registration is open. Comparing hashes hides how much of it matched. */
export function assertInvitationCode(expectedCode: string | undefined, typedCode = ''): void {
  const hashCode = (code: string): string => hashToken(normalizeInvitationCode(code));
  if (expectedCode !== undefined && hashCode(typedCode) !== hashCode(expectedCode)) {
    throw new ApiException(
      HttpStatus.FORBIDDEN,
      'invalid_invitation_code',
      "invitationCode is missing or is not this server's",
    );
  }
}
