import type { FileContent } from '@/platform';

export interface ViewerProps {
  file: FileContent;
  title: string;
  onError: () => void;
}
