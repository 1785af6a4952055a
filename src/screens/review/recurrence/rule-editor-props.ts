import type { Recurrence } from '../../../domain/recurrence';
import type { LocalDate } from '../../../domain/time';

export interface RuleEditorProps {
  recurrence: Recurrence;
  startDate: LocalDate;
  onChange: (recurrence: Recurrence) => void;
}
