import type { LucideIcon } from 'lucide-react-native';
import FileBraces from 'lucide-react-native/icons/file-braces';
import Images from 'lucide-react-native/icons/images';
import Sheet from 'lucide-react-native/icons/sheet';

import type { ExportFormat } from '@/device/interfaces/SharingService';

export const FORMAT_ICONS: Record<ExportFormat, LucideIcon> = {
  json: FileBraces,
  csv: Sheet,
  zip: Images,
};
