import { tidyText } from '../schemas/common';

export function safeFileName(name: string, extension: string): string {
  const safe = tidyText(name.replace(/[/\\:*?"<>|%#]/g, ' ')).replace(/^[. ]+|[. ]+$/g, '');
  return `${safe || 'Dustline'}.${extension}`;
}
