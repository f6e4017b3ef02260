import type { ArchivePicker } from './archive-picker';
import type { ShareService } from './share-service';

export interface TransferServices {
  shareService: ShareService;
  archivePicker: ArchivePicker;
}
