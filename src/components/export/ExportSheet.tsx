export function ExportSheet(_props: {
  scanId: string;
  isOpen: boolean;
  onClose: () => void;
}): null {
  return null;
}
