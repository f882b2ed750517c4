import { Module } from '@nestjs/common';
import { MediaSweepService } from './media-sweep.service';
import { MediaController } from './media.controller';
import { MediaService } from './media.service';
import { PlaintextController } from './plaintext.controller';
import { UploadSlots } from './upload-slots';

@Module({
  controllers: [MediaController, PlaintextController],
  providers: [MediaService, MediaSweepService, UploadSlots],
  exports: [MediaSweepService],
})
export class MediaModule {}
