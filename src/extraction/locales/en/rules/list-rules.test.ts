import { listRules } from './list-rules';
import { compileRules } from '../../../grammar/compile-rules';
import { matchRules } from '../../../grammar/match-rules';
import { selectSpans } from '../../../grammar/select-spans';
import { tokenizeLine } from '../../../grammar/tokenize-line';

const rules = listRules();
const automaton = compileRules(rules);

function removeBraces(example) {
  return example.replace(/[{}]/g, '');
}

function listMatches(text) {
  const tokens = tokenizeLine(text);
  const matches = [];
  for (let entry = matchRules(tokens, automaton); entry; entry = entry.left) {
    for (let match = entry.firstMatch; match; match = match.next) {
      matches.push({ ...match, text: text.slice(tokens[entry.tokenIndex].start, tokens[match.endIndex - 1].end) });
    }
  }
  return matches;
}

test('rule ids are unique', () => {
  expect(new Set(rules.map((rule) => rule.id)).size).toBe(rules.length);
});

describe.each(rules)('$id', (rule) => {
  test.each(rule.examples)('matches "%s"', (example) => {
    const expectedText = /\{(.*)\}/.exec(example)?.[1] ?? example;
    const matches = listMatches(removeBraces(example)).filter((match) => match.rule === rule);
    expect(matches.map((match) => match.text)).toContain(expectedText);
  });

  for (const counterexample of rule.counterexamples ?? []) {
    test(`rejects "${counterexample}"`, () => {
      const matches = listMatches(counterexample).filter((match) => match.rule === rule && !match.isLatent);
      expect(matches.map((match) => match.text)).toEqual([]);
    });
  }
});

test('selected spans are independent of rule order', () => {
  const reversedAutomaton = compileRules([...rules].reverse());
  for (const text of rules.flatMap((rule) => [...rule.examples, ...(rule.counterexamples ?? [])])) {
    const tokens = tokenizeLine(removeBraces(text));
    const getSpans = (compiledRules) =>
      selectSpans(tokens, matchRules(tokens, compiledRules), 0).map((span) => ({ ...span, text, ruleId: '' }));
    expect(getSpans(reversedAutomaton)).toEqual(getSpans(automaton));
  }
});
