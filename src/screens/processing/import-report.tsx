import type { ReactElement } from 'react';

import { describeProblem, isScanProblem } from './scan-problem';
import { getString } from '../../i18n/get-string';
import type { ImportItemResult, ScanInput } from '../../services/scans/scan-service';
import { Row } from '../../ui/components/row';
import { RowGroup } from '../../ui/components/row-group';
import { StatusScreen } from '../../ui/components/status-screen';

interface ImportReportProps {
  inputs: ScanInput[];
  /** In the order of `inputs`. */
  items: ImportItemResult[];
  onContinue: () => void;
}

/** Lists the failed inputs of a batch, before the others are reviewed. */
export function ImportReport({ inputs, items, onContinue }: ImportReportProps): ReactElement {
  const failureRows = inputs.flatMap(({ source }, index) => {
    const result = items[index]?.result;
    if (result === undefined || !isScanProblem(result)) return [];
    const { title, message } = describeProblem(result);
    const values = { source: getString(`scan.source.${source}`), position: index + 1, problem: title };
    return [<Row key={index} title={getString('processing.failedInput', values)} subtitle={message} />];
  });
  const importedCount = inputs.length - failureRows.length;
  return (
    <StatusScreen
      icon="image-multiple-outline"
      title={getString('processing.imported', { importedCount, totalCount: inputs.length })}
      message={getString('processing.failures', { count: failureRows.length })}
      actions={[{ label: getString(importedCount > 0 ? 'common.continue' : 'common.close'), onPress: onContinue }]}
    >
      <RowGroup>{failureRows}</RowGroup>
    </StatusScreen>
  );
}
