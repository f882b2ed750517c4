import { idSchema } from '@stopfolio/core/records/fieldSchemas';
import {
  mediaIdListSchema,
  plaintextReportSchema,
  storedMediaSchema,
} from '@stopfolio/core/sync/protocol';
import { createZodDto } from 'nestjs-zod';
import * as z from 'zod';

export class MediaParametersDto extends createZodDto(z.object({ id: idSchema })) {}
export class MediaIdListDto extends createZodDto(mediaIdListSchema) {}
export class StoredMediaDto extends createZodDto(storedMediaSchema) {}
export class PlaintextReportDto extends createZodDto(plaintextReportSchema) {}
