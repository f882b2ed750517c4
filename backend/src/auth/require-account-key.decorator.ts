import { applyDecorators } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiHeader } from '@nestjs/swagger';
import { KEY_ID_HEADER } from '@stopfolio/core/sync/protocol';

export const AccountKeyRequirement = Reflector.createDecorator<boolean>();

/** Refuses a device that encrypts with another key than the account's, or not at all. */
export function RequireAccountKey(): ClassDecorator {
  return applyDecorators(
    AccountKeyRequirement(true),
    ApiHeader({ name: KEY_ID_HEADER, required: true }),
  );
}
