import { defineWords } from '../../../grammar/word-set';

/** A lesson of this kind usually lasts several periods. */
export const LONG_LESSON_WORDS = defineWords('lab labs laboratory practical practicals workshop project trip');
