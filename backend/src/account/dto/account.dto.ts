import { keyChangeSchema, proofSchema } from '@stopfolio/core/account/accountProtocol';
import { createZodDto } from 'nestjs-zod';

export class KeyChangeDto extends createZodDto(keyChangeSchema) {}
export class ProofDto extends createZodDto(proofSchema) {}
