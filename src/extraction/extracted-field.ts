import type { ExtractedField } from './types';
import type { Reason } from '../domain/field-evidence';
import type { SourceSpan } from '../domain/source-document';

const CONFIDENCE = {
  /** The source states the value. */
  stated: 0.95,
  /** A default or a convention supplies the value. */
  inferred: 0.8,
  /** Another reading is plausible. */
  flagged: 0.55,
  /** The source has no value, and no default is likely to be right. */
  missing: 0.2,
};

export const MAX_ALTERNATIVE_COUNT = 2;

export interface FieldOptions<Alternative> {
  /** A reason lowers the confidence below `LOW_CONFIDENCE_THRESHOLD`. */
  reason?: Reason | null;
  spans?: SourceSpan[];
  alternatives?: Alternative[];
  trace?: string[];
}

function getConfidence(reason: Reason | null, isStated: boolean): number {
  if (reason === null) return isStated ? CONFIDENCE.stated : CONFIDENCE.inferred;
  return reason.code === 'title-missing' || reason.code === 'date-missing' ? CONFIDENCE.missing : CONFIDENCE.flagged;
}

/** The evidence of a value that the source does not state. Events share it, so it must stay empty. */
export const INFERRED_FIELD = createField<never>({});

export function createField<Alternative = never>(options: FieldOptions<Alternative>): ExtractedField<Alternative> {
  const { reason = null, spans = [], alternatives = [], trace = [] } = options;
  return {
    confidence: getConfidence(reason, spans.length > 0),
    reason,
    spans,
    alternatives:
      alternatives.length > MAX_ALTERNATIVE_COUNT ? alternatives.slice(0, MAX_ALTERNATIVE_COUNT) : alternatives,
    trace,
  };
}

/** Returns `field` with a low confidence and further `alternatives`. An existing reason takes precedence. */
export function flagField<Alternative>(
  field: ExtractedField<Alternative>,
  reason: Reason,
  alternatives: Alternative[] = [],
): ExtractedField<Alternative> {
  return createField({
    ...field,
    reason: field.reason ?? reason,
    alternatives: [...field.alternatives, ...alternatives],
  });
}
