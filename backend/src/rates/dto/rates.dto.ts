import { rateTableSchema } from '@stopfolio/core/rates/rateTable';
import { createZodDto } from 'nestjs-zod';

export class RateTableDto extends createZodDto(rateTableSchema) {}
