import { buildContext, buildData, buildDeposit, buildWish, NOW } from '@test/builders';
import { describeInTimeZones } from '@test/describeInTimeZones';
import { expectRuleViolation } from '@test/expectRuleViolation';

import { MAX_AMOUNT_MINOR, MAX_DEPOSIT_COUNT } from '../limits';
import {
  addDeposit,
  addOpeningDeposit,
  deleteDeposit,
  editDeposit,
  restoreDeposits,
} from './depositChanges';
import { getSavedMinor } from './savedTotals';

const OPENING = buildDeposit({ id: 'opening', amountMinor: 300, depositType: 'opening' });
const WITHDRAWAL = buildDeposit({ id: 'withdrawal', amountMinor: -200 });
const DATA = buildData({ wishes: [buildWish()], deposits: [OPENING, WITHDRAWAL] });

function buildInput(amountMinor) {
  return { amountMinor, note: 'Payday', date: '2027-01-05' };
}

function applyDeposit(amountMinor, data = DATA) {
  return addDeposit(data, 'wish-1', buildInput(amountMinor), buildContext());
}

describe('addDeposit', () => {
  it('appends the deposit', () => {
    expect(applyDeposit(50).deposits).toStrictEqual([
      ...DATA.deposits,
      { ...buildInput(50), id: 'id-1', wishId: 'wish-1', createdAt: NOW.toISOString() },
    ]);
  });

  it('keeps the wishes array', () => {
    expect(applyDeposit(50).wishes).toBe(DATA.wishes);
  });

  it.each([0, MAX_AMOUNT_MINOR])('allows a saved total of %d', (savedMinor) => {
    expect(getSavedMinor(applyDeposit(savedMinor - 100).deposits, 'wish-1')).toBe(savedMinor);
  });

  it.each([
    [-101, 'savedBelowZero'],
    [MAX_AMOUNT_MINOR - 99, 'amountLimit'],
    [0, 'amountLimit'],
    [1.5, 'amountLimit'],
    [NaN, 'amountLimit'],
  ] as const)('rejects amountMinor %d with 100 saved as %s', (amountMinor, ruleCode) => {
    expectRuleViolation(() => applyDeposit(amountMinor), ruleCode);
  });

  it('rejects a wish that does not exist', () => {
    expectRuleViolation(() => applyDeposit(50, buildData()), 'recordNotFound');
  });

  it('rejects a deposit beyond MAX_DEPOSIT_COUNT', () => {
    const data = { ...DATA, deposits: Array(MAX_DEPOSIT_COUNT).fill(OPENING) };
    expectRuleViolation(() => applyDeposit(50, data), 'depositLimit');
  });
});

describeInTimeZones('addOpeningDeposit', () => {
  it.each([0, 23])('dates the deposit by the local calendar at %d:30', (hours) => {
    const context = buildContext({ now: new Date(2027, 5, 30, hours, 30) });
    expect(addOpeningDeposit(DATA, 'wish-1', 50, context).deposits[2].date).toBe('2027-06-30');
  });
});

describe('editDeposit', () => {
  it('changes the input fields and keeps depositType', () => {
    expect(editDeposit(DATA, 'opening', buildInput(250)).deposits).toEqual([
      { ...OPENING, ...buildInput(250) },
      WITHDRAWAL,
    ]);
  });

  it('keeps the identity of the other deposits', () => {
    expect(editDeposit(DATA, 'opening', buildInput(250)).deposits[1]).toBe(WITHDRAWAL);
  });

  it('turns a withdrawal into a deposit', () => {
    expect(editDeposit(DATA, 'withdrawal', buildInput(200)).deposits[1].amountMinor).toBe(200);
  });

  it('returns the same data when the input is unchanged', () => {
    expect(editDeposit(DATA, 'opening', OPENING)).toBe(DATA);
  });

  it.each([
    ['opening', 199, 'savedBelowZero'],
    ['withdrawal', -301, 'savedBelowZero'],
    ['withdrawal', MAX_AMOUNT_MINOR, 'amountLimit'],
    ['missing', 1, 'recordNotFound'],
  ] as const)('rejects setting deposit %j to %d as %s', (depositId, amountMinor, ruleCode) => {
    expectRuleViolation(() => editDeposit(DATA, depositId, buildInput(amountMinor)), ruleCode);
  });
});

describe('deleteDeposit', () => {
  it('removes only that deposit', () => {
    expect(deleteDeposit(DATA, 'withdrawal').deposits).toEqual([OPENING]);
  });

  it('rejects deleting +300 after +300 and -200', () => {
    expectRuleViolation(() => deleteDeposit(DATA, 'opening'), 'savedBelowZero');
  });

  it('rejects deleting a withdrawal when the total would exceed MAX_AMOUNT_MINOR', () => {
    const data = applyDeposit(MAX_AMOUNT_MINOR - 100);
    expectRuleViolation(() => deleteDeposit(data, 'withdrawal'), 'amountLimit');
  });
});

describe('restoreDeposits', () => {
  const dataAfterDeletion = deleteDeposit(DATA, 'withdrawal');

  it('undoes deleteDeposit', () => {
    expect(restoreDeposits(dataAfterDeletion, [WITHDRAWAL], 'USD')).toEqual(DATA);
  });

  it('ignores a deposit that is already restored', () => {
    expect(restoreDeposits(DATA, [WITHDRAWAL], 'USD')).toBe(DATA);
  });

  it.each([
    ['the wish is deleted', { wishes: [] }, 'recordNotFound'],
    ['the currency has changed', { wishes: [buildWish({ currency: 'JPY' })] }, 'currencyLocked'],
    ['the savings no longer cover a withdrawal', { deposits: [] }, 'savedBelowZero'],
  ] as const)('is rejected when %s', (_description, dataOverrides, ruleCode) => {
    const data = { ...dataAfterDeletion, ...dataOverrides };
    expectRuleViolation(() => restoreDeposits(data, [WITHDRAWAL], 'USD'), ruleCode);
  });
});
