import type { Document } from '@rollbook/contract/files';
import { Button, Column } from '@/ui';
import { open } from './document-actions';

/** A phone reads a PDF in the viewer that its system brings. */
export function PdfPages({ file }: { file: Document }) {
  return (
    <Column padding={12}>
      <Button label="Read the PDF" aria-label={`Read the PDF ${file.name}`} onPress={() => open(file)} />
    </Column>
  );
}
