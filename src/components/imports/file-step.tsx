import { ExampleTable } from '@/components/imports/example-table';
import { ImportFooter } from '@/components/imports/import-footer';
import type { ImportFlow } from '@/components/imports/use-import-flow';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { ScreenBody } from '@/components/ui/screen';
import { IconTile } from '@/components/ui/tile';
import { IMPORT_LIMITS } from '@/constants/limits';
import { formatCount } from '@/lib/text';

export function FileStep({ flow }: { flow: ImportFlow }) {
  return (
    <>
      <ScreenBody>
        <ExampleTable />
        <RowGroup>
          <Row
            leading={<IconTile icon="document-text" tone="green" />}
            title="Use the list you have"
            subtitle={`Excel or CSV, up to ${formatCount(IMPORT_LIMITS.rowCount, 'row')} and ${IMPORT_LIMITS.megabyteCount} MB`}
          />
          <Row
            leading={<IconTile icon="pricetag" tone="blue" />}
            title="Only names are needed"
            subtitle="A tool without a tag gets the next free one"
          />
          <Row
            leading={<IconTile icon="eye" tone="violet" />}
            title="You check it first"
            subtitle="Nothing is saved until you confirm"
          />
        </RowGroup>
      </ScreenBody>
      <ImportFooter flow={flow} label="Choose a file" icon="folder-open" onPress={flow.pickFile} />
    </>
  );
}
