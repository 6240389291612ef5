import type { RuleCode } from '@/domain/change';

export function expectRuleViolation(applyChange: () => unknown, ruleCode: RuleCode) {
  expect(applyChange).toThrow(expect.objectContaining({ ruleCode }));
}
