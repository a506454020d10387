import FileIcon from 'lucide-react-native/icons/file';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileImage from 'lucide-react-native/icons/file-image';
import FileMusic from 'lucide-react-native/icons/file-music';
import FilePlay from 'lucide-react-native/icons/file-play';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Presentation from 'lucide-react-native/icons/presentation';
import type { ReactNode } from 'react';

import { IconTile, type TileAppearance } from '../IconTile';

/** A search result has only the name. */
type TypedFile = { name: string; mime?: string };

const FILE_APPEARANCES: (TileAppearance & { mimePrefix?: string; namePattern: RegExp })[] = [
  { mimePrefix: 'image/', namePattern: /\.(jpe?g|png|gif|heic|webp)$/i, icon: FileImage, tone: 'violet' },
  { mimePrefix: 'video/', namePattern: /\.(mp4|mov|webm)$/i, icon: FilePlay, tone: 'pink' },
  { mimePrefix: 'audio/', namePattern: /\.(m4a|mp3|wav)$/i, icon: FileMusic, tone: 'teal' },
  { mimePrefix: 'application/pdf', namePattern: /\.pdf$/i, icon: FileText, tone: 'red' },
  { namePattern: /\.(xls[xm]?|csv|ods|numbers)$/i, icon: FileSpreadsheet, tone: 'green' },
  { namePattern: /\.(pptx?|odp|key)$/i, icon: Presentation, tone: 'amber' },
  { namePattern: /\.(docx?|hwpx?|odt|pages|rtf|txt|md)$/i, icon: FileText, tone: 'blue' },
  { namePattern: /\.(zip|7z|rar|tar|gz)$/i, icon: FileArchive, tone: 'gray' },
];

export function getFileAppearance({ name, mime }: TypedFile): TileAppearance {
  const appearance =
    FILE_APPEARANCES.find(({ mimePrefix }) => mimePrefix && mime?.startsWith(mimePrefix)) ??
    FILE_APPEARANCES.find(({ namePattern }) => namePattern.test(name));
  return appearance ?? { icon: FileIcon, tone: 'gray' };
}

type Props = { file: TypedFile; size?: number };

export function FileTypeTile({ file, size }: Props): ReactNode {
  const { icon, tone } = getFileAppearance(file);
  return <IconTile icon={icon} tone={tone} size={size} />;
}
