import type { ReactElement } from 'react';

import { describeProblem, isScanProblem } from './scan-problem';
import { translate } from '../../i18n/translate';
import type { ImportItemResult, ScanInput } from '../../services/scans/scan-service';
import { Row } from '../../ui/components/row';
import { StatusScreen } from '../../ui/components/status-screen';
import { RowGroup } from '../../ui/components/surface';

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
    const values = { source: translate(`scan.source.${source}`), position: index + 1, problem: title };
    return [<Row key={index} title={translate('processing.failedInput', values)} subtitle={message} />];
  });
  const importedCount = inputs.length - failureRows.length;
  return (
    <StatusScreen
      icon="image-multiple-outline"
      title={translate('processing.imported', { importedCount, totalCount: inputs.length })}
      message={translate('processing.failures', { count: failureRows.length })}
      actions={[{ label: translate(importedCount > 0 ? 'common.continue' : 'common.close'), onPress: onContinue }]}
    >
      <RowGroup>{failureRows}</RowGroup>
    </StatusScreen>
  );
}
