import { defineWords } from '../../../grammar/word-set';

/** A lesson of this kind usually lasts several periods. */
export const LONG_LESSON_WORDS = defineWords('lab labs laboratory practical practicals workshop project trip');

/** These stand beside the number of a period: "Period 1", "2nd hour", "P3". */
export const PERIOD_WORDS = defineWords('period per pd p lesson l block hour hr slot');
