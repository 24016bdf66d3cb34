import type { Selection } from '../../domain/media';
export const ExportSheet: (props: { selection: Selection; onClose: () => void }) => null = () => null;
